import { useState } from "react";
import Button from "../../components/common/Button";
import Notice from "../../components/common/Notice";
import { t } from "../../locales/i18n";
import ExportProgress from "./ExportProgress";
import OmissionSheet from "./OmissionSheet";
import { useExportTask } from "./useExportTask";

/**
 * The footer that runs an export. It is not a modal, because iOS drops a share sheet that opens
 * while a modal opens or closes. `blockingNotice` holds the props of a Notice that prevents a start.
 */
export default function ExportControls({ label, createFile, request, blockingNotice }) {
  const { task, startExport, cancelExport, shareFile } = useExportTask(createFile, request);
  const [isOmissionSheetOpen, setIsOmissionSheetOpen] = useState(false);
  const { status, file, progress } = task;

  if (status === "incomplete") {
    return (
      <>
        <Notice
          tone="error"
          message={t("export.omissions.summary", { count: file.omissions.length })}
          action={{
            label: t("export.omissions.show"),
            onPress: () => setIsOmissionSheetOpen(true),
          }}
        />
        {file.omissions.some(({ reason }) => reason === "unavailable") && (
          <Button label={t("common.retry")} variant="secondary" isCompact onPress={startExport} />
        )}
        <Button
          label={t("export.shareAnyway")}
          icon="share-outline"
          onPress={() => shareFile(file)}
        />
        {isOmissionSheetOpen && (
          <OmissionSheet omissions={file.omissions} onClose={() => setIsOmissionSheetOpen(false)} />
        )}
      </>
    );
  }

  if (status === "ready") {
    return (
      <>
        <Notice
          tone="success"
          message={t("export.ready", { fileName: file.fileName })}
          isAnnounced
        />
        <Button
          label={t("export.shareAgain")}
          icon="share-outline"
          onPress={() => shareFile(file)}
        />
      </>
    );
  }

  return (
    <>
      {status === "running" && <ExportProgress progress={progress} onCancel={cancelExport} />}
      {status === "failed" && <Notice tone="error" message={t("export.failed")} />}
      {status === "idle" && blockingNotice && <Notice {...blockingNotice} isAnnounced />}
      <Button
        label={label}
        icon="share-outline"
        isBusy={status === "running"}
        disabled={Boolean(blockingNotice)}
        onPress={startExport}
      />
    </>
  );
}
