import { useNavigation, usePreventRemove } from "@react-navigation/native";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import ProgressBar from "../../components/common/ProgressBar";
import ScrollScreen from "../../components/common/ScrollScreen";
import TitleBar from "../../components/common/TitleBar";
import ReceiptIllustration from "../../components/illustrations/ReceiptIllustration";
import SpreadsheetIllustration from "../../components/illustrations/SpreadsheetIllustration";
import { t } from "../../locales/i18n";
import UndoImportButton from "./UndoImportButton";

function getStatus({ isWriting, writtenCount, totalCount }) {
  if (isWriting) return "writing";
  return writtenCount === totalCount ? "finished" : "stopped";
}

/** Shows an import while it is written and after it has finished or stopped. */
export default function ImportResult({ task, onStop, onContinue, onUndone }) {
  const navigation = useNavigation();
  const { run, isWriting, writtenCount, totalCount } = task;
  const status = getStatus(task);
  // Going back stops the import here, so the landlord sees that it is incomplete.
  usePreventRemove(isWriting, onStop);

  return (
    <ScrollScreen
      titleBar={<TitleBar leading="back" title={t("importing.title")} subtitle={run.fileName} />}
    >
      <EmptyState
        illustration={status === "finished" ? <ReceiptIllustration /> : <SpreadsheetIllustration />}
        title={t(`importing.${status}.title`, { count: writtenCount })}
        message={t(`importing.${status}.message`, { writtenCount, totalCount })}
      >
        {status === "writing" && (
          <>
            <ProgressBar
              fraction={writtenCount / totalCount}
              label={t("importing.writing.title")}
            />
            <Button variant="secondary" label={t("common.cancel")} onPress={onStop} />
          </>
        )}
        {status === "finished" && (
          <Button
            label={t("importing.finished.showUnits")}
            onPress={() => navigation.popTo("MainTabs", { screen: "Units" })}
          />
        )}
        {status === "stopped" && (
          <Button label={t("importing.stopped.continue")} onPress={onContinue} />
        )}
        {!isWriting && (
          <UndoImportButton run={run} label={t("importing.undo.action")} onUndone={onUndone} />
        )}
      </EmptyState>
    </ScrollScreen>
  );
}
