import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import FormScreen from "../../components/common/FormScreen";
import TitleBar from "../../components/common/TitleBar";
import TextField from "../../components/fields/TextField";
import { useFeedback } from "../../context/FeedbackContext";
import { useAppStore } from "../../context/StoreContext";
import {
  createCodeStepSchema,
  extractDigits,
  SIGN_IN_CODE_LENGTH,
} from "../../domain/signInSchemas";
import { t } from "../../locales/i18n";
import { fonts } from "../../styles/tokens";
import { describeRequestError } from "./describeRequestError";

export default function SignInCode({ route }) {
  const { email } = route.params;
  const { showToast } = useFeedback();
  const requestSignInCode = useAppStore((state) => state.requestSignInCode);
  const verifySignInCode = useAppStore((state) => state.verifySignInCode);
  const [isResending, setIsResending] = useState(false);
  const { control, handleSubmit, setError, clearErrors, getValues, setValue, reset, formState } =
    useForm({
      resolver: zodResolver(createCodeStepSchema()),
      defaultValues: { code: "" },
    });
  const { isSubmitting } = formState;

  const showRequestError = (error) => setError("code", { message: describeRequestError(error) });
  const submitCode = handleSubmit(({ code }) =>
    verifySignInCode(email, code).catch(showRequestError),
  );

  // Typing, pasting or autofilling the last digit submits the code.
  function handleChangeText(text) {
    const code = extractDigits(text).slice(0, SIGN_IN_CODE_LENGTH);
    if (code === getValues("code")) return;
    setValue("code", code);
    clearErrors();
    if (code.length === SIGN_IN_CODE_LENGTH && !isSubmitting) submitCode();
  }

  async function resendCode() {
    setIsResending(true);
    try {
      await requestSignInCode(email);
      reset();
      showToast({ message: t("signInCode.resent") });
    } catch (error) {
      showRequestError(error);
    }
    setIsResending(false);
  }

  return (
    <FormScreen
      titleBar={<TitleBar leading="back" />}
      footer={<Button label={t("signInCode.submit")} isBusy={isSubmitting} onPress={submitCode} />}
    >
      <AppText role="heading" variant="screenTitle">
        {t("signInCode.title")}
      </AppText>
      <AppText color="textSecondary">{t("signInCode.message", { email })}</AppText>
      <TextField
        control={control}
        name="code"
        label={t("signInCode.code")}
        hint={t("signInCode.hint")}
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        onChangeText={handleChangeText}
        inputStyle={styles.code}
      />
      <Button
        label={t("signInCode.resend")}
        icon="refresh"
        variant="secondary"
        isCompact
        isBusy={isResending}
        onPress={resendCode}
        style={styles.resend}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.extraBold, fontSize: 26, letterSpacing: 8, textAlign: "center" },
  resend: { alignSelf: "flex-start" },
});
