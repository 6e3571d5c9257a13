import { useDeferredValue, useMemo, useState } from "react";
import EmptyState from "../../components/common/EmptyState";
import Screen from "../../components/common/Screen";
import TitleBar from "../../components/common/TitleBar";
import SearchBox from "../../components/fields/SearchBox";
import SearchIllustration from "../../components/illustrations/SearchIllustration";
import RecordTotalPanel from "../../components/cards/RecordTotalPanel";
import { useDevice } from "../../context/DeviceContext";
import { useAppStore } from "../../context/StoreContext";
import { buildSearchIndex, searchRecords } from "../../domain/search";
import { t } from "../../locales/i18n";
import { selectRecords } from "../../store/selectors";
import RecordTimeline from "../records/RecordTimeline";

export default function Search() {
  const { decimalSeparator } = useDevice().locale;
  const records = useAppStore(selectRecords);
  const units = useAppStore((state) => state.units);
  const contractors = useAppStore((state) => state.contractors);
  const [text, setText] = useState("");
  const query = useDeferredValue(text.trim());

  const searchIndex = useMemo(
    () => buildSearchIndex(records, units, contractors),
    [records, units, contractors],
  );
  const results = useMemo(
    () => searchRecords(searchIndex, query, decimalSeparator),
    [searchIndex, query, decimalSeparator],
  );

  return (
    <Screen>
      <TitleBar
        leading="back"
        content={
          <SearchBox label={t("search.fieldLabel")} value={text} onChangeText={setText} autoFocus />
        }
      />
      <RecordTimeline
        records={results}
        showsUnit
        header={results.length > 0 && <RecordTotalPanel records={results} />}
        empty={
          <EmptyState
            illustration={<SearchIllustration size={150} />}
            title={t(query ? "search.noMatchTitle" : "search.promptTitle")}
            message={t(query ? "search.noMatchMessage" : "search.promptMessage")}
          />
        }
      />
    </Screen>
  );
}
