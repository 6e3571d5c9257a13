from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import RowMapping, delete, func, update
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncConnection

from mendbook.controllers.keyed_hash import compute_keyed_hash
from mendbook.controllers.provider_tokens import ProviderToken, load_provider_tokens
from mendbook.database.connections import Database
from mendbook.database.models import (
    deleted_accounts,
    rate_limits,
    sessions,
    sign_in_codes,
    social_codes,
    users,
)
from mendbook.database.revisions import lock_account, signal_clients
from mendbook.errors import AccountDeletedError, EmailInUseError
from mendbook.schemas.account import AccountUpdate, User
from mendbook.schemas.fields import format_instant
from mendbook.services import Services

DEFAULT_CURRENCY = "USD"


def build_user(row: RowMapping) -> User:
    return User(
        id=row["id"],
        email=row["email"],
        currency=row["currency"],
        overdue_emails_enabled=row["overdue_emails_enabled"],
        created_at=format_instant(row["created_at"]),
    )


def build_user_insert(email: str, currency: str | None) -> Insert:
    return insert(users).values(
        id=uuid4(), email=email, currency=currency or DEFAULT_CURRENCY, created_at=datetime.now(UTC)
    )


async def find_or_create_user(
    connection: AsyncConnection, email: str, currency: str | None
) -> User:
    """Return the user with the normalised `email`, for a caller who has proved to own it.

    `currency` applies only to a new account.
    """
    statement = (
        build_user_insert(email, currency)
        # Unlike DO NOTHING, an update returns the existing row.
        .on_conflict_do_update(index_elements=[users.c.email], set_={"email": email})
        .returning(users)
    )
    row = (await connection.execute(statement)).mappings().one()
    if not row["is_email_confirmed"]:
        await confirm_email(connection, row["id"])
    return build_user(row)


async def create_unconfirmed_user(
    connection: AsyncConnection, email: str, currency: str | None
) -> User:
    """Create a user for a caller who has not proved to own `email`, or raise EmailInUseError."""
    statement = (
        build_user_insert(email, currency)
        .values(is_email_confirmed=False)
        .on_conflict_do_nothing()
        .returning(users)
    )
    row = (await connection.execute(statement)).mappings().first()
    if row is None:
        raise EmailInUseError
    return build_user(row)


async def confirm_email(connection: AsyncConnection, owner_id: UUID) -> None:
    """End the access of the account's creator, who may not be the owner of its address."""
    await connection.execute(
        update(users).where(users.c.id == owner_id).values(is_email_confirmed=True)
    )
    await connection.execute(delete(sessions).where(sessions.c.user_id == owner_id))
    await signal_clients(connection, owner_id)


async def update_account(database: Database, owner_id: UUID, change: AccountUpdate) -> User:
    values = {name: func.coalesce(value, users.c[name]) for name, value in change}
    statement = update(users).where(users.c.id == owner_id).values(values).returning(users)
    async with database.begin() as connection:
        row = (await connection.execute(statement)).mappings().first()
        if row is None:
            raise AccountDeletedError
        await signal_clients(connection, owner_id)
    return build_user(row)


async def delete_account(services: Services, owner_id: UUID) -> list[ProviderToken]:
    """Remove every row and file, and return the provider tokens that remain to be revoked.

    The id is kept, so that other phones receive `account_deleted` and remove their local data.
    """
    async with services.database.begin() as connection:
        await lock_account(connection, owner_id)
        provider_tokens = await load_provider_tokens(connection, owner_id)
        statement = delete(users).where(users.c.id == owner_id).returning(users.c.email)
        email = (await connection.execute(statement)).scalar_one()
        await connection.execute(insert(deleted_accounts).values(id=owner_id))
        await signal_clients(connection, owner_id)
    await services.media_storage.remove_account(owner_id)

    # A sign-in locks its code before the user, so deleting both in one transaction could deadlock.
    email_hash = compute_keyed_hash(services.settings, "email", email)
    async with services.database.begin() as connection:
        for column in (
            sign_in_codes.c.email_hash,
            social_codes.c.email_hash,
            rate_limits.c.subject_hash,
        ):
            await connection.execute(delete(column.table).where(column == email_hash))
    return provider_tokens
