import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { spacing } from "../../styles/tokens";
import BottomBar from "./BottomBar";
import Screen from "./Screen";
import { useBottomInset } from "./useBottomInset";

// Keeps the rest of the focused field and its error message visible below the caret.
const CARET_CLEARANCE = 48;

/** A screen with text fields. The focused field and `footer` stay above the keyboard. */
export default function FormScreen({ titleBar, footer, scrollRef, children }) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      {titleBar}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight - bottomInset + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.content}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <BottomBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </BottomBar>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
