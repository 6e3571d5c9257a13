import { useController } from "react-hook-form";
import SwitchRow from "./SwitchRow";

export default function SwitchField({ control, name, ...switchRowProps }) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...switchRowProps} />;
}
