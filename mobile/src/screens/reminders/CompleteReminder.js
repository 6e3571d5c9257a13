import MissingItem from "../../components/common/MissingItem";
import { useAppStore } from "../../context/StoreContext";
import { t } from "../../locales/i18n";
import CompletionForm from "./CompletionForm";

export default function CompleteReminder({ route }) {
  const reminder = useAppStore((state) => state.reminders.get(route.params.reminderId));
  if (!reminder) return <MissingItem title={t("reminders.missing")} />;
  return <CompletionForm reminder={reminder} />;
}
