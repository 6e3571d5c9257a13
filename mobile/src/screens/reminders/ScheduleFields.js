import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import DateField from "../../components/fields/DateField";
import FieldRow from "../../components/fields/FieldRow";
import { useAppStore } from "../../context/StoreContext";
import { suggestNextDue } from "../../domain/reminderForm";
import { t } from "../../locales/i18n";
import IntervalField from "./IntervalField";
import NotifyHourField from "./NotifyHourField";

/** The due date of a new reminder follows its interval until the user chooses a date. */
export default function ScheduleFields({ control, setValue, isNew }) {
  const today = useAppStore((state) => state.today);
  const [followsInterval, setFollowsInterval] = useState(isNew);
  const [intervalCount, intervalUnit] = useWatch({
    control,
    name: ["intervalCount", "intervalUnit"],
  });
  const suggestedDue = followsInterval && suggestNextDue({ intervalCount, intervalUnit }, today);

  useEffect(() => {
    if (suggestedDue) setValue("nextDue", suggestedDue);
  }, [suggestedDue, setValue]);

  return (
    <>
      <IntervalField control={control} />
      <FieldRow>
        <DateField
          control={control}
          name="nextDue"
          label={t("reminders.nextDue")}
          hasIcon={false}
          onSelect={() => setFollowsInterval(false)}
        />
        <NotifyHourField control={control} />
      </FieldRow>
    </>
  );
}
