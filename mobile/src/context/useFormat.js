import { useMemo } from "react";
import { formatCalendarDate, getYear } from "../domain/calendarDate";
import { formatMoney } from "../domain/money";
import { useDevice } from "./DeviceContext";
import { useAppStore } from "./StoreContext";

/** Returns formatters bound to the phone's locale and the account's currency. */
export function useFormat() {
  const { languageTag, currencyCode } = useDevice().locale;
  const currency = useAppStore((state) => state.user?.currency) ?? currencyCode;
  const currentYear = useAppStore((state) => getYear(state.today));

  return useMemo(
    () => ({
      languageTag,
      currency,
      formatCents: (cents) => formatMoney(cents, { languageTag, currency }),
      formatFullDate: (date) => formatCalendarDate(date, languageTag),
      /** Omits the year when it is the current one. */
      formatShortDate: (date) =>
        formatCalendarDate(date, languageTag, getYear(date) === currentYear ? "monthDay" : "full"),
      /** @param {"monthYear" | "month"} style */
      formatMonth: (monthKey, style) => formatCalendarDate(`${monthKey}-01`, languageTag, style),
    }),
    [languageTag, currency, currentYear],
  );
}
