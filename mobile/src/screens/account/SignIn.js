import { zodResolver } from "@hookform/resolvers/zod";
import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import BrandBackdrop from "../../components/common/BrandBackdrop";
import Button from "../../components/common/Button";
import Notice from "../../components/common/Notice";
import TextField from "../../components/fields/TextField";
import { useStyles } from "../../context/PaletteContext";
import { useAppStore } from "../../context/StoreContext";
import { createEmailStepSchema } from "../../domain/signInSchemas";
import { t } from "../../locales/i18n";
import { radius, spacing } from "../../styles/tokens";
import { describeRequestError } from "./describeRequestError";
import ProviderButtons from "./ProviderButtons";
import SignInHeadline from "./SignInHeadline";

const CIRCLES = [
  { cx: "100%", cy: "14%", r: 130, opacity: 0.12 },
  { cx: "0%", cy: "46%", r: 90, opacity: 0.08 },
];
// Keeps the submit button visible between the email field and the keyboard.
const SUBMIT_BUTTON_CLEARANCE = 130;

export default function SignIn({ navigation }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const signOutReason = useAppStore((state) => state.signOutReason);
  const expiredEmail = useAppStore((state) => state.expiredEmail);
  const requestSignInCode = useAppStore((state) => state.requestSignInCode);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(createEmailStepSchema()),
    defaultValues: { email: expiredEmail ?? "" },
  });

  const submitEmail = handleSubmit(async ({ email }) => {
    try {
      await requestSignInCode(email);
      navigation.navigate("SignInCode", { email });
    } catch (error) {
      setError("email", { message: describeRequestError(error) });
    }
  });

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <BrandBackdrop circles={CIRCLES} />
      <KeyboardAwareScrollView
        bottomOffset={SUBMIT_BUTTON_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SignInHeadline />
        <View style={[styles.form, { paddingBottom: insets.bottom + spacing.gutter }]}>
          {signOutReason && (
            <Notice tone="brand" message={t(`signIn.reason.${signOutReason}`)} isAnnounced />
          )}
          <TextField
            control={control}
            name="email"
            label={t("signIn.email")}
            placeholder={t("signIn.emailPlaceholder")}
            icon="mail-outline"
            keyboardType="email-address"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={submitEmail}
          />
          <Button
            label={t("signIn.sendCode")}
            isBusy={formState.isSubmitting}
            onPress={submitEmail}
          />
          <ProviderButtons />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.brandFill },
    content: { flexGrow: 1 },
    form: {
      gap: spacing.gap,
      paddingHorizontal: 22,
      paddingTop: 26,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: palette.surface,
    },
  });
