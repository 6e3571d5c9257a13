import { useNavigation } from "@react-navigation/native";
import BarList from "../../components/charts/BarList";
import { useAppStore } from "../../context/StoreContext";
import { useFormat } from "../../context/useFormat";
import { getMonthRange, getYearRange } from "../../domain/calendarDate";
import { t } from "../../locales/i18n";

export default function SpendingBreakdown({ year, summary }) {
  const navigation = useNavigation();
  const { formatMonth } = useFormat();
  const units = useAppStore((state) => state.units);

  const getUnitName = (unitId) => units.get(unitId).name;
  const getCategoryName = (category) => t(`category.${category}`);

  function openYearRecords(title, fields) {
    navigation.navigate("RecordList", {
      title,
      subtitle: String(year),
      range: getYearRange(year),
      fields,
    });
  }

  function openMonthRecords(monthKey) {
    navigation.navigate("RecordList", {
      title: formatMonth(monthKey, "monthYear"),
      range: getMonthRange(monthKey),
      fields: {},
    });
  }

  return (
    <>
      <BarList
        title={t("spending.byUnit")}
        rows={summary.unitTotals}
        getLabel={getUnitName}
        onPressRow={(unitId) => openYearRecords(getUnitName(unitId), { unitId })}
      />
      <BarList
        title={t("spending.byCategory")}
        rows={summary.categoryTotals}
        getLabel={getCategoryName}
        onPressRow={(category) => openYearRecords(getCategoryName(category), { category })}
      />
      <BarList
        title={t("spending.byMonth")}
        rows={summary.monthlyTotals.map(({ monthKey, totalCents }) => ({
          key: monthKey,
          totalCents,
        }))}
        getLabel={(monthKey) => formatMonth(monthKey, "month")}
        onPressRow={openMonthRecords}
      />
    </>
  );
}
