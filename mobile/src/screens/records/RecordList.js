import { useMemo } from "react";
import RecordTotalPanel from "../../components/cards/RecordTotalPanel";
import EmptyState from "../../components/common/EmptyState";
import Screen from "../../components/common/Screen";
import TitleBar from "../../components/common/TitleBar";
import SearchIllustration from "../../components/illustrations/SearchIllustration";
import { useAppStore } from "../../context/StoreContext";
import { sortRecordsNewestFirst } from "../../domain/ordering";
import { filterByFields } from "../../domain/timeline";
import { filterByDateRange } from "../../domain/totals";
import { t } from "../../locales/i18n";
import { selectRecords } from "../../store/selectors";
import RecordTimeline from "./RecordTimeline";

/** Lists the records behind a total: those in the date `range` whose values equal `fields`. */
export default function RecordList({ route }) {
  const { title, subtitle, range, fields } = route.params;
  const allRecords = useAppStore(selectRecords);
  const records = useMemo(
    () => sortRecordsNewestFirst(filterByFields(filterByDateRange(allRecords, range), fields)),
    [allRecords, range, fields],
  );

  return (
    <Screen>
      <TitleBar leading="back" title={title} subtitle={subtitle} />
      <RecordTimeline
        records={records}
        showsUnit={!fields.unitId}
        header={records.length > 0 && <RecordTotalPanel records={records} />}
        empty={
          <EmptyState
            illustration={<SearchIllustration />}
            title={t("recordList.emptyTitle")}
            message={t("recordList.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
