import { useDeferredValue, useState } from "react";
import Screen from "../../components/common/Screen";
import TitleBar from "../../components/common/TitleBar";
import SearchBox from "../../components/fields/SearchBox";
import { t } from "../../locales/i18n";
import SearchResults from "./SearchResults";

export default function Search() {
  const [text, setText] = useState("");
  const query = useDeferredValue(text.trim());

  return (
    <Screen>
      <TitleBar
        leading="back"
        content={
          <SearchBox label={t("search.fieldLabel")} value={text} onChangeText={setText} autoFocus />
        }
      />
      <SearchResults query={query} />
    </Screen>
  );
}
