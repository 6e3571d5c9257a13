import { compact } from "es-toolkit";
import AppText from "../../components/common/AppText";
import ListRow from "../../components/common/ListRow";
import { useFormat } from "../../context/useFormat";
import { getSignedCents } from "../../domain/totals";
import { t } from "../../locales/i18n";
import ReviewSection from "./ReviewSection";

export default function RecordsSection({ items }) {
  const { formatCents, formatFullDate } = useFormat();

  return (
    <ReviewSection
      icon="construct-outline"
      title={t("importing.records.title")}
      subtitle={t("importing.records.subtitle")}
      items={items}
      renderItem={({ record, unit, contractor }) => (
        <ListRow
          key={record.importKey}
          title={record.title}
          subtitle={compact([formatFullDate(record.date), unit.name, contractor?.name]).join(" · ")}
          trailing={
            <AppText variant="rowTitle" isTabular>
              {formatCents(getSignedCents(record))}
            </AppText>
          }
        />
      )}
    />
  );
}
