import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo } from "react";
import { StyleSheet } from "react-native";
import ContractorCard from "../../components/cards/ContractorCard";
import BottomBar from "../../components/common/BottomBar";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import FadeIn from "../../components/common/FadeIn";
import PullToRefresh from "../../components/common/PullToRefresh";
import Screen from "../../components/common/Screen";
import ScrollScreen from "../../components/common/ScrollScreen";
import TitleBar from "../../components/common/TitleBar";
import ToolboxIllustration from "../../components/illustrations/ToolboxIllustration";
import { useAppStore } from "../../context/StoreContext";
import { sumCentsBy } from "../../domain/totals";
import { t } from "../../locales/i18n";
import { selectContractors, selectRecords } from "../../store/selectors";
import { spacing } from "../../styles/tokens";
import FirstDownloadFallback from "../account/FirstDownloadFallback";

export default function Contractors({ navigation }) {
  const contractors = useAppStore(selectContractors);
  const records = useAppStore(selectRecords);
  const syncNow = useAppStore((state) => state.syncNow);
  const totals = useMemo(() => sumCentsBy(records, (record) => record.contractorId), [records]);

  const openContractor = useCallback(
    (contractor) => navigation.navigate("ContractorDetail", { contractorId: contractor.id }),
    [navigation],
  );

  const titleBar = <TitleBar leading="back" title={t("contractors.title")} />;
  const addButton = (
    <Button
      label={t("contractors.add")}
      icon="add"
      onPress={() => navigation.navigate("ContractorForm")}
    />
  );

  if (contractors.length === 0) {
    return (
      <ScrollScreen titleBar={titleBar} onRefresh={syncNow}>
        <FirstDownloadFallback>
          <EmptyState
            illustration={<ToolboxIllustration />}
            title={t("contractors.emptyTitle")}
            message={t("contractors.emptyMessage")}
          >
            {addButton}
          </EmptyState>
        </FirstDownloadFallback>
      </ScrollScreen>
    );
  }

  function renderContractor({ item: contractor }) {
    return (
      <FadeIn style={styles.card}>
        <ContractorCard
          contractor={contractor}
          totalCents={totals.get(contractor.id) ?? 0}
          onPress={openContractor}
        />
      </FadeIn>
    );
  }

  return (
    <Screen>
      {titleBar}
      <FlashList
        data={contractors}
        renderItem={renderContractor}
        keyExtractor={(contractor) => contractor.id}
        refreshControl={<PullToRefresh onRefresh={syncNow} />}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <BottomBar>{addButton}</BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginBottom: spacing.gap },
});
