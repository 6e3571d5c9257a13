import { StyleSheet, View } from "react-native";
import Icon from "./Icon";
import ListRow from "./ListRow";
import Sheet from "./Sheet";

/** A sheet that picks one of `options` ({value, label, detail?, icon?}) and then closes. */
export default function OptionSheet({ title, options, value, onSelect, onClose }) {
  function selectOption(option) {
    onSelect(option.value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            icon={option.icon}
            title={option.label}
            subtitle={option.detail}
            trailing={option.value === value && <Icon name="checkmark-circle" size={24} />}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
});
