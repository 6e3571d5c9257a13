import { Children, Fragment } from "react";
import Divider from "./Divider";
import Surface from "./Surface";

/** A card with a divider between each of its children. */
export default function RowList({ children }) {
  return (
    <Surface>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Surface>
  );
}
