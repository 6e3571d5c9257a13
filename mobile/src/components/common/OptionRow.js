import Icon from "./Icon";
import ListRow from "./ListRow";

/** A ListRow that is one choice of several. */
export default function OptionRow({ isSelected, ...listRowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          size={24}
          color={isSelected ? "brandForeground" : "fieldOutline"}
        />
      }
      {...listRowProps}
    />
  );
}
