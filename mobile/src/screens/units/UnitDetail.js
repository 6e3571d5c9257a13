import { useMemo, useState } from "react";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import IconButton from "../../components/common/IconButton";
import LogRepairButton from "../../components/common/LogRepairButton";
import MissingItem from "../../components/common/MissingItem";
import Notice from "../../components/common/Notice";
import Screen from "../../components/common/Screen";
import SegmentedControl from "../../components/common/SegmentedControl";
import TitleBar from "../../components/common/TitleBar";
import ToolboxIllustration from "../../components/illustrations/ToolboxIllustration";
import { useAppStore } from "../../context/StoreContext";
import { useSave } from "../../context/useSave";
import { sortRecordsNewestFirst } from "../../domain/ordering";
import { filterByFields } from "../../domain/timeline";
import { getAddressLine } from "../../domain/unitAddress";
import { t } from "../../locales/i18n";
import { selectRecordsByUnit } from "../../store/selectors";
import FirstDownloadFallback from "../account/FirstDownloadFallback";
import RecordTimeline from "../records/RecordTimeline";
import UnitReminders from "../reminders/UnitReminders";
import TimelineFilters from "./TimelineFilters";
import UnitProblems from "./UnitProblems";
import UnitTotalsPanel from "./UnitTotalsPanel";

const SECTIONS = ["timeline", "reminders", "problems"];
const NO_FILTER = { status: null, category: null };

export default function UnitDetail({ navigation, route }) {
  const { unitId } = route.params;
  const save = useSave();
  const saveRow = useAppStore((state) => state.saveRow);
  const unit = useAppStore((state) => state.units.get(unitId));
  const unsortedRecords = useAppStore((state) => selectRecordsByUnit(state).get(unitId));
  const [section, setSection] = useState("timeline");
  const [filter, setFilter] = useState(NO_FILTER);
  const [previousParams, setPreviousParams] = useState(route.params);

  // Quick Log returns with new params, and no section or filter may hide the new record.
  if (route.params !== previousParams) {
    setPreviousParams(route.params);
    setSection("timeline");
    setFilter(NO_FILTER);
  }

  const records = useMemo(() => sortRecordsNewestFirst(unsortedRecords ?? []), [unsortedRecords]);
  const timelineRecords = useMemo(
    () => (section === "timeline" ? filterByFields(records, filter) : []),
    [section, records, filter],
  );

  if (!unit) return <MissingItem title={t("unitDetail.missing")} />;

  function restoreUnit() {
    save(() => saveRow("units", { id: unitId, archived: false }), {
      message: t("unitDetail.restored"),
    });
  }

  const emptyTimeline =
    records.length === 0 ? (
      <FirstDownloadFallback illustrationSize={150}>
        <EmptyState
          illustration={<ToolboxIllustration size={150} />}
          title={t("timeline.emptyTitle")}
          message={t("timeline.emptyMessage")}
        />
      </FirstDownloadFallback>
    ) : (
      <EmptyState title={t("timeline.noMatchTitle")} message={t("timeline.noMatchMessage")}>
        <Button
          label={t("timeline.clearFilters")}
          variant="secondary"
          onPress={() => setFilter(NO_FILTER)}
        />
      </EmptyState>
    );

  return (
    <Screen>
      <TitleBar leading="back" title={unit.name} subtitle={getAddressLine(unit)}>
        {records.length > 0 && (
          <IconButton
            icon="share-outline"
            label={t("unitDetail.export")}
            onPress={() => navigation.navigate("Export", { unitId })}
          />
        )}
        <IconButton
          icon="create-outline"
          label={t("unitForm.editTitle")}
          onPress={() => navigation.navigate("UnitForm", { unitId })}
        />
      </TitleBar>
      <RecordTimeline
        records={timelineRecords}
        empty={section === "timeline" ? emptyTimeline : null}
        header={
          <>
            {unit.archived && (
              <Notice
                tone="brand"
                icon="archive-outline"
                message={t("unitDetail.archived")}
                action={{ label: t("unitDetail.restore"), onPress: restoreUnit }}
              />
            )}
            <UnitTotalsPanel records={records} />
            <SegmentedControl
              options={SECTIONS.map((value) => ({
                value,
                label: t(`unitDetail.sections.${value}`),
              }))}
              value={section}
              onChange={setSection}
            />
            {section === "timeline" && records.length > 0 && (
              <TimelineFilters filter={filter} onChange={setFilter} />
            )}
            {section === "reminders" && <UnitReminders unitId={unitId} />}
            {section === "problems" && <UnitProblems unit={unit} records={records} />}
          </>
        }
      />
      {!unit.archived && (
        <LogRepairButton onPress={() => navigation.navigate("QuickLog", { unitId })} />
      )}
    </Screen>
  );
}
