import RowList from "../../components/common/RowList";
import ChipField from "../../components/fields/ChipField";
import SwitchField from "../../components/fields/SwitchField";
import { t } from "../../locales/i18n";

const FORMAT_ICONS = { pdf: "document-text-outline", csv: "grid-outline", zip: "folder-outline" };

export default function FormatFields({ control, format }) {
  const options = Object.entries(FORMAT_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`export.formats.${value}.name`),
  }));

  return (
    <>
      <ChipField
        control={control}
        name="format"
        label={t("export.format")}
        hint={t(`export.formats.${format}.hint`)}
        options={options}
        isWrapped
      />
      {format === "pdf" && (
        <RowList>
          <SwitchField
            control={control}
            name="withPhotos"
            label={t("export.photos")}
            hint={t("export.photosHint")}
          />
          <SwitchField control={control} name="withNotes" label={t("export.notes")} />
          <SwitchField
            control={control}
            name="withAppendix"
            label={t("export.appendix")}
            hint={t("export.appendixHint")}
          />
        </RowList>
      )}
    </>
  );
}
