import { ScrollView, StyleSheet, View } from "react-native";
import { useStyles } from "../../context/PaletteContext";
import { t } from "../../locales/i18n";
import { radius } from "../../styles/tokens";
import AppText from "./AppText";
import Button from "./Button";
import FadeIn from "./FadeIn";
import Overlay from "./Overlay";

const PADDING = 22;

/** Shows a request of `useFeedback().confirm`. `onAnswer` gets "confirm", "alternative" or "cancel". */
export default function ConfirmDialog({ request, onAnswer }) {
  const styles = useStyles(createStyles);
  const { title, message, confirmLabel, cancelLabel, isDestructive, alternative } = request;

  return (
    <Overlay label={title} justifyContent="center" onClose={() => onAnswer("cancel")}>
      <FadeIn offsetY={12} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </ScrollView>
        <View style={styles.actions}>
          {alternative && (
            <Button label={alternative.label} onPress={() => onAnswer("alternative")} />
          )}
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            onPress={() => onAnswer("confirm")}
          />
          <Button
            label={cancelLabel ?? t("common.cancel")}
            variant="secondary"
            onPress={() => onAnswer("cancel")}
          />
        </View>
      </FadeIn>
    </Overlay>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    dialog: {
      flexShrink: 1,
      width: "88%",
      maxWidth: 326,
      alignSelf: "center",
      marginBottom: 56,
      borderRadius: radius.sheet,
      borderWidth: 1,
      borderColor: palette.buttonOutline,
      overflow: "hidden",
      backgroundColor: palette.surface,
    },
    content: { gap: 8, padding: PADDING, paddingBottom: 8 },
    actions: { gap: 8, padding: PADDING, paddingTop: 12 },
  });
