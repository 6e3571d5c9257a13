import { Modal, Pressable, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStyles } from "../../context/PaletteContext";
import { spacing } from "../../styles/tokens";
import FadeIn from "./FadeIn";

/** The modal layer of a sheet or dialog. The backdrop and Android's back button call `onClose`. */
export default function Overlay({ label, justifyContent, onClose, children }) {
  const styles = useStyles(createStyles);
  const paddingTop = useSafeAreaInsets().top + spacing.gutter;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.container, { justifyContent, paddingTop }]}
      >
        <FadeIn style={StyleSheet.absoluteFill}>
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        </FadeIn>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    container: { flex: 1 },
    backdrop: { flex: 1, backgroundColor: palette.backdrop },
  });
