import AppText from "../../components/common/AppText";
import ListRow from "../../components/common/ListRow";
import Sheet from "../../components/common/Sheet";
import { useFormat } from "../../context/useFormat";
import { MAX_INVOICE_PAGE_COUNT } from "../../export/report/reportFiles";
import { t } from "../../locales/i18n";

const MAX_LISTED_COUNT = 30;
const REASON_ICONS = { unavailable: "cloud-offline-outline", unmergeable: "document-lock-outline" };

/** Lists the attachments that an export left out, each with its record and the reason. */
export default function OmissionSheet({ omissions, onClose }) {
  const { formatShortDate } = useFormat();
  const hiddenCount = omissions.length - MAX_LISTED_COUNT;

  return (
    <Sheet title={t("export.omissions.title")} onClose={onClose}>
      <AppText color="textSecondary">{t("export.omissions.introduction")}</AppText>
      {omissions
        .slice(0, MAX_LISTED_COUNT)
        .map(({ entry: { record, unit }, attachment, reason }) => (
          <ListRow
            key={attachment.id}
            icon={REASON_ICONS[reason]}
            tone="warning"
            title={record.title}
            subtitle={[
              `${unit.name} · ${formatShortDate(record.date)}`,
              t(`export.omissions.${reason}`, { maximum: MAX_INVOICE_PAGE_COUNT }),
            ].join("\n")}
          />
        ))}
      {hiddenCount > 0 && (
        <AppText color="textSecondary">
          {t("export.omissions.more", { count: hiddenCount })}
        </AppText>
      )}
    </Sheet>
  );
}
