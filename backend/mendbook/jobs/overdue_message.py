"""The overdue email. Users' text appears only in its plain-text body."""

from dataclasses import dataclass
from datetime import date
from email.message import EmailMessage
from uuid import UUID

MAX_LISTED_REMINDER_COUNT = 50
# The limit of RFC 5322.
MAX_HEADER_LINE_LENGTH = 998


@dataclass(frozen=True)
class OverdueReminder:
    id: UUID
    title: str
    unit_name: str
    due_date: date


def compose_overdue_message(
    email: str, reminders: list[OverdueReminder], unsubscribe_url: str
) -> EmailMessage:
    reminder_count = len(reminders)
    summary = "A reminder is" if reminder_count == 1 else f"{reminder_count} reminders are"
    lines = [format_reminder(reminder) for reminder in reminders[:MAX_LISTED_REMINDER_COUNT]]
    if reminder_count > len(lines):
        lines.append(f"...and {reminder_count - len(lines)} more\n")

    message = EmailMessage()
    message.set_content(
        f"{summary} overdue:\n\n"
        f"{''.join(lines)}\n"
        "Open Mendbook to mark a reminder done or snooze it.\n\n"
        "We're emailing because a phone can stop the alerts of an app that hasn't been opened "
        "in a while. To turn off these emails:\n"
        f"{unsubscribe_url}\n",
        cte="quoted-printable",
    )
    # At the default length, folding turns the URL into encoded words that mail clients ignore.
    message.policy = message.policy.clone(max_line_length=MAX_HEADER_LINE_LENGTH)
    message["To"] = email
    message["Subject"] = f"{summary} overdue in Mendbook"
    message["Auto-Submitted"] = "auto-generated"
    message["List-Unsubscribe"] = f"<{unsubscribe_url}>"
    message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    return message


def format_reminder(reminder: OverdueReminder) -> str:
    due_date = f"{reminder.due_date:%B} {reminder.due_date.day}"
    return f"- {reminder.title} ({reminder.unit_name}), due {due_date}\n"
