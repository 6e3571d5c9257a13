import { memo, useDeferredValue, useMemo } from "react";
import { View } from "react-native";
import RecordTotalPanel from "../../components/cards/RecordTotalPanel";
import EmptyState from "../../components/common/EmptyState";
import SearchIllustration from "../../components/illustrations/SearchIllustration";
import { useDevice } from "../../context/DeviceContext";
import { useAppStore } from "../../context/StoreContext";
import { buildSearchIndex, searchRecords } from "../../domain/search";
import { t } from "../../locales/i18n";
import { selectRecords } from "../../store/selectors";
import FirstDownloadFallback from "../account/FirstDownloadFallback";
import RecordTimeline from "../records/RecordTimeline";

const NO_RECORDS = [];

function SearchResults({ query }) {
  const { decimalSeparator } = useDevice().locale;
  // The screen appears first, and a long history is indexed in a second render.
  const records = useDeferredValue(useAppStore(selectRecords), NO_RECORDS);
  const units = useAppStore((state) => state.units);
  const contractors = useAppStore((state) => state.contractors);

  const searchIndex = useMemo(
    () => buildSearchIndex(records, units, contractors),
    [records, units, contractors],
  );
  const results = useMemo(
    () => searchRecords(searchIndex, query, decimalSeparator),
    [searchIndex, query, decimalSeparator],
  );

  return (
    <RecordTimeline
      records={results}
      showsUnit
      header={results.length > 0 && <RecordTotalPanel records={results} />}
      empty={
        // The View keeps the message at the top, clear of the keyboard.
        <View>
          <FirstDownloadFallback illustrationSize={150}>
            <EmptyState
              illustration={<SearchIllustration size={150} />}
              title={t(query ? "search.noMatchTitle" : "search.promptTitle")}
              message={t(query ? "search.noMatchMessage" : "search.promptMessage")}
            />
          </FirstDownloadFallback>
        </View>
      }
    />
  );
}

export default memo(SearchResults);
