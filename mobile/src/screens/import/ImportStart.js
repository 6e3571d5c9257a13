import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import Notice from "../../components/common/Notice";
import ScrollScreen from "../../components/common/ScrollScreen";
import TitleBar from "../../components/common/TitleBar";
import SpreadsheetIllustration from "../../components/illustrations/SpreadsheetIllustration";
import { t } from "../../locales/i18n";
import RecentImports from "./RecentImports";

export default function ImportStart({ isReading, errorMessage, onChooseFile }) {
  return (
    <ScrollScreen
      titleBar={<TitleBar leading="back" title={t("importing.title")} />}
      footer={
        <Button
          icon="folder-open-outline"
          label={t(isReading ? "importing.start.reading" : "importing.start.chooseFile")}
          isBusy={isReading}
          onPress={onChooseFile}
        />
      }
    >
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <RecentImports />
      <EmptyState
        illustration={<SpreadsheetIllustration />}
        title={t("importing.start.title")}
        message={t("importing.start.message")}
      />
    </ScrollScreen>
  );
}
