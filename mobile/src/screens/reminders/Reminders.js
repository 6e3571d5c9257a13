import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import FadeIn from "../../components/common/FadeIn";
import IconButton from "../../components/common/IconButton";
import PullToRefresh from "../../components/common/PullToRefresh";
import Screen from "../../components/common/Screen";
import ScrollScreen from "../../components/common/ScrollScreen";
import TitleBar from "../../components/common/TitleBar";
import { useAppStore } from "../../context/StoreContext";
import { buildReminderItems } from "../../domain/reminderSchedule";
import { t } from "../../locales/i18n";
import { selectActiveUnits, selectReminders } from "../../store/selectors";
import { spacing } from "../../styles/tokens";
import SyncNotices from "../account/SyncNotices";
import AlertsOffNotice from "./AlertsOffNotice";
import NoReminders from "./NoReminders";
import ReminderListItem from "./ReminderListItem";
import { useReminderActions } from "./useReminderActions";

export default function Reminders({ navigation }) {
  const reminders = useAppStore(selectReminders);
  const units = useAppStore((state) => state.units);
  const hasUnits = useAppStore((state) => selectActiveUnits(state).length > 0);
  const today = useAppStore((state) => state.today);
  const syncNow = useAppStore((state) => state.syncNow);
  const actions = useReminderActions();
  const items = useMemo(() => buildReminderItems(reminders, today), [reminders, today]);

  if (items.length === 0) {
    return (
      <ScrollScreen titleBar={<TitleBar title={t("tabs.Reminders")} />} onRefresh={syncNow}>
        <SyncNotices />
        <AlertsOffNotice hasReminders={false} />
        <NoReminders hasUnits={hasUnits} />
      </ScrollScreen>
    );
  }

  function renderItem({ item }) {
    const unitName = units.get(item.reminder?.unitId)?.name;
    return (
      <FadeIn style={styles.item}>
        <ReminderListItem item={item} today={today} unitName={unitName} actions={actions} />
      </FadeIn>
    );
  }

  return (
    <Screen>
      <TitleBar title={t("tabs.Reminders")}>
        <IconButton
          icon="add"
          label={t("reminders.add")}
          onPress={() => navigation.navigate("ReminderForm")}
        />
      </TitleBar>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        ListHeaderComponent={
          <View style={styles.header}>
            <SyncNotices />
            <AlertsOffNotice />
          </View>
        }
        refreshControl={<PullToRefresh onRefresh={syncNow} />}
        // Anchoring would scroll the list after a reminder that moves to another section.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
  header: { gap: spacing.gap, paddingBottom: 8 },
  item: { paddingBottom: spacing.gap },
});
