import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import HouseIllustration from "../../components/illustrations/HouseIllustration";
import ReceiptIllustration from "../../components/illustrations/ReceiptIllustration";
import { useAppStore } from "../../context/StoreContext";
import { t } from "../../locales/i18n";

export default function UnitsEmptyState({ hasArchivedUnits }) {
  const navigation = useNavigation();
  const isFirstDownload = useAppStore((state) => state.syncStatus.isFirstDownload);
  const [isWaiting, setIsWaiting] = useState(true);

  // "Add your first unit" would suggest to a returning landlord that the records are gone.
  if (isFirstDownload && isWaiting) {
    return (
      <EmptyState
        illustration={<ReceiptIllustration />}
        title={t("units.downloadingTitle")}
        message={t("units.downloadingMessage")}
      >
        <Button
          label={t("units.skipWaiting")}
          variant="secondary"
          onPress={() => setIsWaiting(false)}
        />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      illustration={<HouseIllustration />}
      title={t(hasArchivedUnits ? "units.allArchivedTitle" : "units.emptyTitle")}
      message={t("units.emptyMessage")}
    >
      <Button label={t("units.add")} icon="add" onPress={() => navigation.navigate("UnitForm")} />
      <Button
        label={t("units.import")}
        variant="secondary"
        onPress={() => navigation.navigate("Import")}
      />
    </EmptyState>
  );
}
