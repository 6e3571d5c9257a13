import Icon from "./Icon";
import ListRow from "./ListRow";

/** A ListRow that is one choice of several. */
export default function OptionRow({ isSelected, ...listRowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="checkmark-circle" size={24} />}
      {...listRowProps}
    />
  );
}
