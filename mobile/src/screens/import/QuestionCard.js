import { isEqual } from "es-toolkit";
import { View } from "react-native";
import AppText from "../../components/common/AppText";
import Chip from "../../components/common/Chip";
import ChipRow from "../../components/common/ChipRow";
import Surface from "../../components/common/Surface";
import { useDevice } from "../../context/DeviceContext";

/** Asks for one of `options` ({value, label}). `children` are further chips. */
export default function QuestionCard({ title, hint, options, answer, onAnswer, children }) {
  const { haptics } = useDevice();

  function selectOption(option) {
    haptics.notifySelection();
    onAnswer(option.value);
  }

  return (
    <Surface>
      <View>
        <AppText role="heading" variant="rowTitle">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      </View>
      <ChipRow role="radiogroup" aria-label={title} isWrapped>
        {options.map((option, index) => (
          <Chip
            key={index}
            role="radio"
            label={option.label}
            isSelected={isEqual(option.value, answer)}
            onPress={() => selectOption(option)}
          />
        ))}
        {children}
      </ChipRow>
    </Surface>
  );
}
