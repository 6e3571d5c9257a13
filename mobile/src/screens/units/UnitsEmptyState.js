import { useNavigation } from "@react-navigation/native";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import HouseIllustration from "../../components/illustrations/HouseIllustration";
import { t } from "../../locales/i18n";
import FirstDownloadFallback from "../account/FirstDownloadFallback";

export default function UnitsEmptyState({ hasArchivedUnits }) {
  const navigation = useNavigation();

  return (
    <FirstDownloadFallback>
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
    </FirstDownloadFallback>
  );
}
