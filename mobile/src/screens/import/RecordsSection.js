import { compact } from "es-toolkit";
import ListRow from "../../components/common/ListRow";
import TrailingAmount from "../../components/common/TrailingAmount";
import { useFormat } from "../../context/useFormat";
import { getSignedCents } from "../../domain/totals";
import { t } from "../../locales/i18n";
import ReviewSection from "./ReviewSection";

export default function RecordsSection({ items }) {
  const { formatFullDate } = useFormat();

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
          trailing={<TrailingAmount cents={getSignedCents(record)} />}
        />
      )}
    />
  );
}
