import { StyleSheet, View } from "react-native";
import OptionRow from "./OptionRow";
import Sheet from "./Sheet";

/** Picks one of `options` ({value, label, detail?, icon?, initials?}) and then closes. */
export default function OptionSheet({ title, options, value, onSelect, onClose }) {
  function selectOption(option) {
    onSelect(option.value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            isSelected={option.value === value}
            icon={option.icon}
            initials={option.initials}
            title={option.label}
            subtitle={option.detail}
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
