import { compact } from "es-toolkit";
import { useState } from "react";
import Badge from "../../components/common/Badge";
import ListRow from "../../components/common/ListRow";
import OptionSheet from "../../components/common/OptionSheet";
import { getCellText } from "../../import/cells";
import { COLUMN_FIELDS, setColumnField } from "../../import/choices";
import { t } from "../../locales/i18n";
import { getColumnName } from "./columnName";
import ReviewSection from "./ReviewSection";
import { summarizeNames } from "./summarizeNames";

function listFilledColumns(layouts) {
  return layouts.flatMap((layout) =>
    layout.columns
      .filter((column) => column.values.length > 0)
      .map((column) => ({
        layout,
        index: column.index,
        name: getColumnName(column),
        field: layout.fields[column.index],
        example: compact([
          layouts.length > 1 && layout.rows[0].sheetName,
          getCellText(column.values[0]).split("\n")[0],
        ]).join(" · "),
      })),
  );
}

export default function ColumnsSection({ layouts, choices, onChange }) {
  const [selectedColumn, setSelectedColumn] = useState(null);
  const columns = listFilledColumns(layouts);

  return (
    <>
      <ReviewSection
        icon="grid-outline"
        title={t("importing.columns.title")}
        subtitle={summarizeNames(columns.map((column) => column.name))}
        isInitiallyExpanded={layouts.some((layout) => layout.isInferred)}
        items={columns}
        renderItem={(column) => (
          <ListRow
            key={`${column.layout.index}:${column.index}`}
            title={column.name}
            subtitle={column.example}
            trailing={<Badge icon="arrow-forward" label={t(`importing.field.${column.field}`)} />}
            onPress={() => setSelectedColumn(column)}
          />
        )}
      />
      {selectedColumn && (
        <OptionSheet
          title={t("importing.columns.question", { name: selectedColumn.name })}
          options={COLUMN_FIELDS.map((value) => ({ value, label: t(`importing.field.${value}`) }))}
          value={selectedColumn.field}
          onSelect={(field) =>
            onChange(setColumnField(choices, selectedColumn.layout, selectedColumn.index, field))
          }
          onClose={() => setSelectedColumn(null)}
        />
      )}
    </>
  );
}
