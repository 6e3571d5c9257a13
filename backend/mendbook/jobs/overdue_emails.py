"""Emails overdue reminders that no phone has seen, because Android stops an unused app's alerts."""

from contextlib import suppress
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import DateTime, Select, cast, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from mendbook.controllers.unsubscribe import build_unsubscribe_url
from mendbook.database.connections import Database
from mendbook.database.models import overdue_notices, reminders, sessions, units, users
from mendbook.errors import MailUnavailableError
from mendbook.jobs.overdue_message import OverdueReminder, compose_overdue_message
from mendbook.services import Services

# Two days overdue in every time zone: a date begins at most 12 hours later than in UTC.
EMAIL_DELAY = timedelta(days=2, hours=12)
# Ends the retries to an address that is always refused.
MAX_EMAIL_DELAY = timedelta(days=30)


async def send_overdue_emails(services: Services) -> None:
    statement = select_unseen_reminders().with_only_columns(users.c.id, users.c.email).distinct()
    async with services.database.connect() as connection:
        recipients = (await connection.execute(statement)).all()
    for owner_id, email in recipients:
        # The mailer logs the failure, and the next run tries again.
        with suppress(MailUnavailableError):
            await send_overdue_email(services, owner_id, email)


async def send_overdue_email(services: Services, owner_id: UUID, email: str) -> None:
    # Read again, because the account may have changed while other emails were being sent.
    statement = (
        select_unseen_reminders()
        .where(users.c.id == owner_id)
        .order_by(reminders.c.next_due, units.c.name, reminders.c.title)
    )
    async with services.database.connect() as connection:
        overdue_reminders = [OverdueReminder(*row) for row in await connection.execute(statement)]
    if overdue_reminders:
        unsubscribe_url = build_unsubscribe_url(services.settings, owner_id)
        message = compose_overdue_message(email, overdue_reminders, unsubscribe_url)
        await services.mailer.send_message(message)
        await record_notices(services.database, owner_id, overdue_reminders)


def select_unseen_reminders() -> Select[Any, Any, Any, Any]:
    """Select the fields of an OverdueReminder for each reminder that needs an email."""
    now = datetime.now(UTC)
    due_at = func.timezone("UTC", cast(reminders.c.next_due, DateTime))
    # Every sync authenticates, which maintains last_used_at. Signing out deletes the session.
    has_synced = exists().where(sessions.c.user_id == users.c.id, sessions.c.last_used_at >= due_at)
    has_signed_out = func.coalesce(users.c.last_signed_out_at >= due_at, False)
    was_emailed = exists().where(
        overdue_notices.c.owner_id == reminders.c.owner_id,
        overdue_notices.c.reminder_id == reminders.c.id,
        overdue_notices.c.due_date == reminders.c.next_due,
    )
    return (
        select(reminders.c.id, reminders.c.title, units.c.name, reminders.c.next_due)
        .select_from(reminders.join(units).join(users))
        .where(
            reminders.c.next_due.between(
                (now - MAX_EMAIL_DELAY).date(), (now - EMAIL_DELAY).date()
            ),
            users.c.overdue_emails_enabled,
            reminders.c.active,
            ~units.c.archived,
            ~has_synced,
            ~has_signed_out,
            ~was_emailed,
        )
    )


async def record_notices(
    database: Database, owner_id: UUID, overdue_reminders: list[OverdueReminder]
) -> None:
    for reminder in overdue_reminders:
        statement = (
            insert(overdue_notices)
            .values(owner_id=owner_id, reminder_id=reminder.id, due_date=reminder.due_date)
            .on_conflict_do_update(
                constraint=overdue_notices.primary_key, set_={"due_date": reminder.due_date}
            )
        )
        # The foreign key refuses a reminder that was deleted during the delivery.
        with suppress(IntegrityError):
            async with database.connect() as connection:
                await connection.execute(statement)
