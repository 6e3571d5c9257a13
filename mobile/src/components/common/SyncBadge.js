import { t } from "../../locales/i18n";
import Badge from "./Badge";

const ICONS = {
  pending: "cloud-upload-outline",
  synced: "cloud-done-outline",
  failed: "alert-circle-outline",
};

export default function SyncBadge({
  syncState,
  tone = syncState === "failed" ? "error" : "brand",
}) {
  return <Badge label={t(`syncState.${syncState}`)} icon={ICONS[syncState]} tone={tone} />;
}
