import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import Chip from "../../../components/common/Chip";
import ChipRow from "../../../components/common/ChipRow";
import Notice from "../../../components/common/Notice";
import ChipField from "../../../components/fields/ChipField";
import FieldFrame from "../../../components/fields/FieldFrame";
import { t } from "../../../locales/i18n";

export default function UnitField({ control, units, onShowSplit }) {
  const navigation = useNavigation();
  const [unitId, isSplit, splitUnitIds] = useWatch({
    control,
    name: ["unitId", "isSplit", "splitUnitIds"],
  });

  if (isSplit) {
    const count = units.filter((unit) => splitUnitIds.includes(unit.id)).length;
    return (
      <FieldFrame label={t("quickLog.split.summary")}>
        <ChipRow isWrapped>
          <Chip
            label={t("common.unitCount", { count })}
            trailingIcon="chevron-down"
            isSelected
            onPress={onShowSplit}
          />
        </ChipRow>
      </FieldFrame>
    );
  }

  const isUnavailable = unitId !== null && !units.some((unit) => unit.id === unitId);
  return (
    <>
      {isUnavailable && <Notice message={t("quickLog.unitUnavailable")} isAnnounced />}
      <ChipField
        control={control}
        name="unitId"
        label={t("quickLog.unit")}
        options={units.map(({ id, name }) => ({ value: id, label: name }))}
        leading={
          (isUnavailable || units.length === 0) && (
            <Chip
              label={t("units.add")}
              icon="add"
              onPress={() => navigation.navigate("UnitForm")}
            />
          )
        }
      />
    </>
  );
}
