import { clamp, xor } from "es-toolkit";
import { useCallback, useEffect, useRef } from "react";
import { useController } from "react-hook-form";
import { useWindowDimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useDevice } from "../../context/DeviceContext";
import { spacing } from "../../styles/tokens";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import FieldFrame from "./FieldFrame";

// Leaves part of the next chip visible, which shows that the row scrolls.
const TRAILING_SPACE = 64;

/**
 * A form's choice among `options` ({value, label, icon?}). With `isMultiple` the value is an array;
 * with `isOptional` a second tap clears it to null. `leading` is a chip before the options.
 * `onSelect` runs only for the user's own choice.
 */
export default function ChipField({
  control,
  name,
  label,
  hint,
  options,
  isMultiple = false,
  isOptional = false,
  isWrapped,
  leading,
  onSelect,
}) {
  const { haptics } = useDevice();
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const scrollRef = useRef(null);
  const chipLayoutsRef = useRef(new Map());

  // A prefilled choice can be beyond the edge of the screen.
  const scrollToSelection = useCallback(() => {
    const layout = chipLayoutsRef.current.get(value);
    if (!layout) return;
    const endOffset = layout.x + layout.width + TRAILING_SPACE - windowWidth;
    const x = clamp(endOffset, 0, layout.x - spacing.gutter);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [value, windowWidth, isMotionReduced]);

  useEffect(scrollToSelection, [scrollToSelection]);

  function handleChipLayout(optionValue, layout) {
    chipLayoutsRef.current.set(optionValue, layout);
    if (optionValue === value) scrollToSelection();
  }

  function getNextValue(optionValue) {
    if (isMultiple) return xor(value, [optionValue]);
    return isOptional && optionValue === value ? null : optionValue;
  }

  function selectOption(optionValue) {
    const nextValue = getNextValue(optionValue);
    haptics.notifySelection();
    onChange(nextValue);
    onSelect?.(nextValue);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <ChipRow
        role={isMultiple ? "group" : "radiogroup"}
        aria-label={label}
        isWrapped={isWrapped}
        scrollRef={scrollRef}
      >
        {leading}
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role={isMultiple ? "checkbox" : "radio"}
            label={option.label}
            icon={option.icon}
            isSelected={isMultiple ? value.includes(option.value) : option.value === value}
            onLayout={(event) => handleChipLayout(option.value, event.nativeEvent.layout)}
            onPress={() => selectOption(option.value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
