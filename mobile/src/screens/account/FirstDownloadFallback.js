import { useState } from "react";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import CloudIllustration from "../../components/illustrations/CloudIllustration";
import { useAppStore } from "../../context/StoreContext";
import { t } from "../../locales/i18n";

/**
 * Replaces `children`, an empty state, until the first download ends. "Add your first unit" would
 * suggest to a returning landlord that the records are gone.
 */
export default function FirstDownloadFallback({ illustrationSize, children }) {
  const isFirstDownload = useAppStore((state) => state.syncStatus.isFirstDownload);
  const isOnline = useAppStore((state) => state.syncStatus.isOnline);
  const [isDismissed, setIsDismissed] = useState(false);
  if (!isFirstDownload || isDismissed) return children;

  return (
    <EmptyState
      illustration={<CloudIllustration size={illustrationSize} />}
      title={t("firstDownload.title")}
      message={t(isOnline ? "firstDownload.message" : "firstDownload.offlineMessage")}
    >
      <Button
        label={t("firstDownload.dismiss")}
        variant="secondary"
        onPress={() => setIsDismissed(true)}
      />
    </EmptyState>
  );
}
