import AppText from "../../components/common/AppText";
import Notice from "../../components/common/Notice";
import PanelAmount from "../../components/common/PanelAmount";
import SummaryPanel from "../../components/common/SummaryPanel";
import { useAppStore } from "../../context/StoreContext";
import { t } from "../../locales/i18n";

/** The panel that describes an export, and a notice when this phone may lack part of it. */
export default function ExportSummary({ label, headline, detail, files }) {
  const isFirstDownload = useAppStore((state) => state.syncStatus.isFirstDownload);
  const isOnline = useAppStore((state) => state.syncStatus.isOnline);
  const hasRemoteFiles = files.some(({ attachment }) => !attachment.localUri);

  return (
    <>
      <SummaryPanel>
        <AppText variant="captionStrong" color="onBrand">
          {label}
        </AppText>
        <PanelAmount>{headline}</PanelAmount>
        <AppText variant="captionStrong" color="onBrand">
          {detail}
        </AppText>
      </SummaryPanel>
      {isFirstDownload && (
        <Notice icon="cloud-download-outline" message={t("export.firstDownload")} />
      )}
      {!isOnline && hasRemoteFiles && (
        <Notice tone="brand" icon="cloud-offline-outline" message={t("export.offline")} />
      )}
    </>
  );
}
