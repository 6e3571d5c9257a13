import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { range } from "es-toolkit";
import { useState } from "react";
import {
  addCalendarDays,
  addCalendarMonths,
  getMonthKey,
  toLocalDate,
} from "../../src/domain/calendarDate";

const WEEKDAY_NAMES = ["SUN", "MON", "TUE", "WED", "THU", "FRI", "SAT"];

/** A month grid in the manner of the inline iOS picker. */
export default function DatePicker({ value, isDark, accentColor, onChange }) {
  const [monthKey, setMonthKey] = useState(getMonthKey(value));
  const firstDate = `${monthKey}-01`;
  const monthStart = toLocalDate(firstDate);
  const dates = range(getDaysInMonth(monthStart)).map((index) => addCalendarDays(firstDate, index));

  const moveMonth = (monthCount) =>
    setMonthKey(getMonthKey(addCalendarMonths(firstDate, monthCount)));

  return (
    <div
      className="date-picker"
      data-testid="date-picker"
      style={{ colorScheme: isDark ? "dark" : "light", "--accent": accentColor }}
    >
      <input
        type="month"
        aria-label="Month shown"
        value={monthKey}
        onChange={({ target }) => target.value && setMonthKey(target.value)}
      />
      <button className="month-step" aria-label="Previous month" onClick={() => moveMonth(-1)}>
        ‹
      </button>
      <button className="month-step" aria-label="Following month" onClick={() => moveMonth(1)}>
        ›
      </button>
      {WEEKDAY_NAMES.map((name) => (
        <small key={name}>{name}</small>
      ))}
      {dates.map((date, index) => (
        <button
          key={date}
          aria-label={`${index + 1}, ${date}`}
          aria-pressed={date === value}
          style={{ gridColumn: toLocalDate(date).getDay() + 1 }}
          onClick={() => onChange(date)}
        >
          {index + 1}
        </button>
      ))}
    </div>
  );
}
