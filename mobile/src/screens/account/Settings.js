import { useState } from "react";
import ListRow from "../../components/common/ListRow";
import OptionSheet from "../../components/common/OptionSheet";
import RowList from "../../components/common/RowList";
import ScrollScreen from "../../components/common/ScrollScreen";
import SectionHeading from "../../components/common/SectionHeading";
import TitleBar from "../../components/common/TitleBar";
import { useFeedback } from "../../context/FeedbackContext";
import { useAppStore } from "../../context/StoreContext";
import { useSave } from "../../context/useSave";
import { t } from "../../locales/i18n";
import { selectUnsentCount } from "../../store/selectors";
import AlertSettings from "./AlertSettings";
import SyncSummaryRow from "./SyncSummaryRow";

const APPEARANCE_ICONS = {
  system: "phone-portrait-outline",
  light: "sunny-outline",
  dark: "moon-outline",
};

export default function Settings({ navigation }) {
  const save = useSave();
  const { confirm } = useFeedback();
  const user = useAppStore((state) => state.user);
  const appearance = useAppStore((state) => state.appearance);
  const setAppearance = useAppStore((state) => state.setAppearance);
  const signOut = useAppStore((state) => state.signOut);
  const unsentCount = useAppStore(selectUnsentCount);
  const [isAppearanceSheetOpen, setIsAppearanceSheetOpen] = useState(false);

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t("settings.signOutTitle"),
      message: t("settings.signOutMessage", { count: unsentCount }),
      confirmLabel: t(unsentCount > 0 ? "settings.signOutAnyway" : "settings.signOut"),
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) await save(signOut);
  }

  return (
    <ScrollScreen
      titleBar={<TitleBar leading="back" title={t("settings.title")} subtitle={user?.email} />}
    >
      <RowList>
        <SyncSummaryRow onPress={() => navigation.navigate("SyncStatus")} />
      </RowList>

      <SectionHeading title={t("settings.preferences")} />
      <RowList>
        <ListRow
          icon="cash-outline"
          title={t("settings.currency")}
          subtitle={user?.currency}
          onPress={() => navigation.navigate("Currency")}
        />
        <ListRow
          icon={APPEARANCE_ICONS[appearance]}
          title={t("settings.appearance")}
          subtitle={t(`settings.appearances.${appearance}`)}
          onPress={() => setIsAppearanceSheetOpen(true)}
        />
      </RowList>

      <SectionHeading title={t("tabs.Reminders")} />
      <AlertSettings />

      <SectionHeading title={t("settings.data")} />
      <RowList>
        <ListRow
          icon="download-outline"
          title={t("units.import")}
          onPress={() => navigation.navigate("Import")}
        />
        <ListRow
          icon="share-outline"
          title={t("settings.exportAll")}
          onPress={() => navigation.navigate("ExportAllData")}
        />
      </RowList>

      <SectionHeading title={t("settings.account")} />
      <RowList>
        <ListRow icon="log-out-outline" title={t("settings.signOut")} onPress={confirmSignOut} />
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t("deleteAccount.title")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </RowList>

      {isAppearanceSheetOpen && (
        <OptionSheet
          title={t("settings.appearance")}
          options={Object.entries(APPEARANCE_ICONS).map(([value, icon]) => ({
            value,
            icon,
            label: t(`settings.appearances.${value}`),
          }))}
          value={appearance}
          onSelect={(value) => save(() => setAppearance(value))}
          onClose={() => setIsAppearanceSheetOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
