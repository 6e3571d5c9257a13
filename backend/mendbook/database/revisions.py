"""The per-account write lock and revision counter."""

from uuid import UUID

from sqlalchemy import Text, bindparam, cast, func, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from mendbook.database.change_listener import CHANGE_CHANNEL
from mendbook.database.models import users
from mendbook.errors import AccountDeletedError

# Matches no row when another writer has advanced the account since base_revision. Its row lock
# makes revision order equal commit order, so a pull cannot skip a write.
ADVANCE_REVISION = (
    update(users)
    .where(users.c.id == bindparam("owner_id"), users.c.revision == bindparam("base_revision"))
    .values(revision=bindparam("last_revision"))
    .returning(users.c.id, func.pg_notify(CHANGE_CHANNEL, cast(users.c.id, Text)))
)


async def lock_account(connection: AsyncConnection, owner_id: UUID) -> int:
    """Block the account's other writers until the transaction ends, and return its revision."""
    statement = select(users.c.revision).where(users.c.id == owner_id)
    revision: int | None = await connection.scalar(statement.with_for_update(key_share=True))
    if revision is None:
        raise AccountDeletedError
    return revision


async def signal_clients(connection: AsyncConnection, owner_id: UUID) -> None:
    """Make the account's clients pull on commit, after a change that takes no revision."""
    await connection.execute(select(func.pg_notify(CHANGE_CHANNEL, str(owner_id))))
