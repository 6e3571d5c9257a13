import IconTile from "./IconTile";
import Touchable from "./Touchable";

export default function IconButton({ icon, label, tone, ...touchableProps }) {
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <IconTile icon={icon} tone={tone} />
    </Touchable>
  );
}
