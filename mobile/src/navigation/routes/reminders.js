import CompleteReminder from "../../screens/reminders/CompleteReminder";
import ReminderDetail from "../../screens/reminders/ReminderDetail";
import ReminderForm from "../../screens/reminders/ReminderForm";

export const screens = { ReminderDetail };

export const formScreens = { ReminderForm, CompleteReminder };
