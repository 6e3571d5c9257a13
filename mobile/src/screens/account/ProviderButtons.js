import { noop } from "es-toolkit";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import Notice from "../../components/common/Notice";
import { useDevice } from "../../context/DeviceContext";
import { useAppStore } from "../../context/StoreContext";
import { t } from "../../locales/i18n";
import { describeRequestError } from "./describeRequestError";

/** One button for each social sign-in provider that the server has configured. */
export default function ProviderButtons() {
  const { network } = useDevice();
  const fetchProviders = useAppStore((state) => state.fetchProviders);
  const signInWithProvider = useAppStore((state) => state.signInWithProvider);
  const [providers, setProviders] = useState([]);
  const [activeProvider, setActiveProvider] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  useEffect(() => {
    // An unreachable server is reported when the landlord asks for a code.
    const loadProviders = () => fetchProviders().then(setProviders, noop);
    loadProviders();
    return network.onChange(loadProviders);
  }, [fetchProviders, network]);

  async function signIn(provider) {
    setActiveProvider(provider);
    setErrorMessage(null);
    try {
      await signInWithProvider(provider);
    } catch (error) {
      if (error.code !== "cancelled") setErrorMessage(describeRequestError(error));
    }
    setActiveProvider(null);
  }

  if (providers.length === 0) return null;

  return (
    <>
      <AppText variant="caption" color="textSecondary" style={styles.separator}>
        {t("signIn.or")}
      </AppText>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {providers.map((provider) => (
        <Button
          key={provider}
          label={t(`signIn.provider.${provider}`)}
          icon={`logo-${provider}`}
          variant="outline"
          isBusy={activeProvider === provider}
          disabled={activeProvider !== null}
          onPress={() => signIn(provider)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  separator: { textAlign: "center" },
});
