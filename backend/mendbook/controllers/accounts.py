from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import RowMapping, delete, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from mendbook.controllers.keyed_hash import compute_keyed_hash
from mendbook.database.connections import Database
from mendbook.database.models import deleted_accounts, rate_limits, sign_in_codes, users
from mendbook.database.revisions import signal_clients
from mendbook.errors import AccountDeletedError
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


async def find_or_create_user(
    connection: AsyncConnection, email: str, currency: str | None
) -> User:
    """Return the user with the normalised `email`. `currency` applies only to a new account."""
    statement = (
        insert(users)
        .values(
            id=uuid4(),
            email=email,
            currency=currency or DEFAULT_CURRENCY,
            created_at=datetime.now(UTC),
        )
        # Unlike DO NOTHING, an update returns the existing row.
        .on_conflict_do_update(index_elements=[users.c.email], set_={"email": email})
        .returning(users)
    )
    return build_user((await connection.execute(statement)).mappings().one())


async def update_account(database: Database, owner_id: UUID, change: AccountUpdate) -> User:
    values = {name: func.coalesce(value, users.c[name]) for name, value in change}
    statement = update(users).where(users.c.id == owner_id).values(values).returning(users)
    async with database.begin() as connection:
        row = (await connection.execute(statement)).mappings().first()
        if row is None:
            raise AccountDeletedError
        await signal_clients(connection, owner_id)
    return build_user(row)


async def delete_account(services: Services, owner_id: UUID) -> None:
    """Remove every row and file. The id is kept, to tell other phones to clear themselves."""
    async with services.database.begin() as connection:
        email = await connection.scalar(
            delete(users).where(users.c.id == owner_id).returning(users.c.email)
        )
        if email is None:
            raise AccountDeletedError
        await connection.execute(insert(deleted_accounts).values(id=owner_id))
        await signal_clients(connection, owner_id)
    await services.media_storage.remove_account(owner_id)

    # A sign-in locks its code before the user, so deleting both in one transaction could deadlock.
    email_hash = compute_keyed_hash(services.settings, "email", email)
    async with services.database.begin() as connection:
        for column in (sign_in_codes.c.email_hash, rate_limits.c.subject_hash):
            await connection.execute(delete(column.table).where(column == email_hash))
