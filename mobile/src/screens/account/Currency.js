import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import EmptyState from "../../components/common/EmptyState";
import OptionRow from "../../components/common/OptionRow";
import Screen from "../../components/common/Screen";
import TitleBar from "../../components/common/TitleBar";
import { useBottomInset } from "../../components/common/useBottomInset";
import SearchBox from "../../components/fields/SearchBox";
import SearchIllustration from "../../components/illustrations/SearchIllustration";
import { useDevice } from "../../context/DeviceContext";
import { useFeedback } from "../../context/FeedbackContext";
import { useAppStore } from "../../context/StoreContext";
import { useFormat } from "../../context/useFormat";
import { useSave } from "../../context/useSave";
import { searchCurrencies } from "../../domain/currencies";
import { formatMoney } from "../../domain/money";
import { t } from "../../locales/i18n";
import { spacing } from "../../styles/tokens";

const COMMON_CODES = ["AUD", "CAD", "EUR", "GBP", "USD"];
const EXAMPLE_CENTS = 10_000;

export default function Currency({ navigation }) {
  const save = useSave();
  const { confirm } = useFeedback();
  const { currencyCode: localeCurrency } = useDevice().locale;
  const { currency: currentCurrency, languageTag, formatCents } = useFormat();
  const updateAccount = useAppStore((state) => state.updateAccount);
  const paddingBottom = useBottomInset();
  const [query, setQuery] = useState("");

  async function selectCurrency(currency) {
    if (currency === currentCurrency) return navigation.goBack();
    const isConfirmed = await confirm({
      title: t("currency.confirmTitle", { currency }),
      message: t("currency.confirmMessage", {
        before: formatCents(EXAMPLE_CENTS),
        after: formatMoney(EXAMPLE_CENTS, { languageTag, currency }),
      }),
      confirmLabel: t("currency.confirm", { currency }),
    });
    if (!isConfirmed) return;
    const isSaved = await save(() => updateAccount({ currency }), {
      message: t("currency.saved", { currency }),
    });
    if (isSaved) navigation.goBack();
  }

  return (
    <Screen>
      <TitleBar
        leading="back"
        content={<SearchBox label={t("currency.search")} value={query} onChangeText={setQuery} />}
      />
      <FlashList
        data={searchCurrencies(query, [currentCurrency, localeCurrency, ...COMMON_CODES])}
        keyExtractor={({ code }) => code}
        renderItem={({ item: { code, name } }) => (
          <View style={styles.row}>
            <OptionRow
              initials={code}
              title={name}
              isSelected={code === currentCurrency}
              onPress={() => selectCurrency(code)}
            />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            illustration={<SearchIllustration size={150} />}
            title={t("currency.noMatchTitle")}
            message={t("currency.noMatchMessage")}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
});
