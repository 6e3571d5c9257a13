"""A token is a JWT that names a session row; deleting the row revokes the token."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, exists, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from mendbook.controllers.accounts import build_user
from mendbook.database.connections import Database
from mendbook.database.models import deleted_accounts, sessions, sync_epoch, users
from mendbook.database.revisions import signal_clients
from mendbook.errors import AccountDeletedError, UnauthorizedError
from mendbook.schemas.account import SignInResponse, User
from mendbook.services import Services
from mendbook.settings import Settings

TOKEN_ALGORITHM = "HS256"
TOKEN_CACHE_SIZE = 4096
SESSION_LIFETIME = timedelta(days=365)
# last_used_at is written at most this often, so that most requests only read.
LAST_USED_RESOLUTION = timedelta(minutes=10)

SELECT_CALLER = (
    select(users, sessions.c.last_used_at, select(sync_epoch).scalar_subquery().label("epoch"))
    .join_from(sessions, users)
    .where(sessions.c.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class Caller:
    """An authenticated session, with the account's revision and the server's sync epoch."""

    session_id: UUID
    user: User
    revision: int
    epoch: str


async def create_session(
    connection: AsyncConnection, settings: Settings, user: User
) -> SignInResponse:
    session_id = uuid4()
    await connection.execute(
        insert(sessions).values(id=session_id, user_id=user.id, last_used_at=datetime.now(UTC))
    )
    claims = {"sub": str(user.id), "sid": str(session_id)}
    token = jwt.encode(claims, settings.session_secret.get_secret_value(), TOKEN_ALGORITHM)
    return SignInResponse(token=token, user=user)


async def authenticate_token(services: Services, token: str) -> Caller:
    user_id, session_id = decode_token(services.settings.session_secret, token)
    now = datetime.now(UTC)
    async with services.database.connect() as connection:
        result = await connection.execute(SELECT_CALLER, {"session_id": session_id})
        row = result.mappings().first()
        if row is None or now - row["last_used_at"] > SESSION_LIFETIME:
            if await connection.scalar(select(exists().where(deleted_accounts.c.id == user_id))):
                raise AccountDeletedError
            raise UnauthorizedError("The session has ended")
        if now - row["last_used_at"] > LAST_USED_RESOLUTION:
            await connection.execute(
                update(sessions).where(sessions.c.id == session_id).values(last_used_at=now)
            )
    return Caller(session_id, build_user(row), row["revision"], str(row["epoch"]))


@lru_cache(maxsize=TOKEN_CACHE_SIZE)
def decode_token(session_secret: SecretStr, token: str) -> tuple[UUID, UUID]:
    """Return the user id and the session id. Cacheable, because only the session row expires."""
    try:
        claims = jwt.decode(token, session_secret.get_secret_value(), [TOKEN_ALGORITHM])
        return UUID(claims["sub"]), UUID(claims["sid"])
    except (jwt.InvalidTokenError, KeyError, ValueError) as error:
        raise UnauthorizedError("The bearer token is missing or invalid") from error


async def revoke_session(database: Database, caller: Caller) -> None:
    async with database.begin() as connection:
        # The overdue email job reads this once the session and its last_used_at are deleted.
        await connection.execute(
            update(users)
            .where(users.c.id == caller.user.id)
            .values(last_signed_out_at=datetime.now(UTC))
        )
        await connection.execute(delete(sessions).where(sessions.c.id == caller.session_id))
        await signal_clients(connection, caller.user.id)
