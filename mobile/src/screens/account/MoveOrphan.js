import { useMemo } from "react";
import EmptyState from "../../components/common/EmptyState";
import ListRow from "../../components/common/ListRow";
import RowList from "../../components/common/RowList";
import Screen from "../../components/common/Screen";
import ScrollScreen from "../../components/common/ScrollScreen";
import TitleBar from "../../components/common/TitleBar";
import { useAppStore } from "../../context/StoreContext";
import { useSave } from "../../context/useSave";
import { getUnitInitials } from "../../domain/initials";
import { sortRecordsNewestFirst } from "../../domain/ordering";
import { getAddressLine } from "../../domain/unitAddress";
import { t } from "../../locales/i18n";
import { selectRecords, selectUnits } from "../../store/selectors";
import RecordTimeline from "../records/RecordTimeline";

/** Picks a new parent for an unsent row whose unit or record was deleted on another phone. */
export default function MoveOrphan({ navigation, route }) {
  const { collection, id, name } = route.params;
  const save = useSave();
  const moveOrphan = useAppStore((state) => state.moveOrphan);
  const units = useAppStore(selectUnits);
  const records = useAppStore(selectRecords);
  const sortedRecords = useMemo(() => sortRecordsNewestFirst(records), [records]);

  async function moveToParent(parent) {
    const isSaved = await save(() => moveOrphan(collection, id, parent.id), {
      message: t("moveOrphan.moved", { name: parent.title ?? parent.name }),
    });
    if (isSaved) navigation.popTo("SyncStatus");
  }

  if (collection === "attachments") {
    return (
      <Screen>
        <TitleBar leading="back" title={t("moveOrphan.chooseRecord")} subtitle={name} />
        <RecordTimeline
          records={sortedRecords}
          showsUnit
          onPressRecord={moveToParent}
          empty={
            <EmptyState title={t("timeline.emptyTitle")} message={t("moveOrphan.noRecords")} />
          }
        />
      </Screen>
    );
  }

  return (
    <ScrollScreen
      titleBar={<TitleBar leading="back" title={t("moveOrphan.chooseUnit")} subtitle={name} />}
    >
      <RowList>
        {units.map((unit) => (
          <ListRow
            key={unit.id}
            initials={getUnitInitials(unit.name)}
            title={unit.name}
            subtitle={getAddressLine(unit)}
            onPress={() => moveToParent(unit)}
          />
        ))}
        <ListRow
          icon="add"
          title={t("units.add")}
          onPress={() => navigation.navigate("UnitForm")}
        />
      </RowList>
    </ScrollScreen>
  );
}
