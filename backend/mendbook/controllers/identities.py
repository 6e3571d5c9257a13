"""Decides which account a provider's identity signs in to."""

from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from mendbook.adapters.identity_provider import Identity
from mendbook.controllers.accounts import build_user, create_unconfirmed_user, find_or_create_user
from mendbook.controllers.secret_encryption import encrypt_secret
from mendbook.database.models import identities, users
from mendbook.errors import EmailInUseError, EmailUnverifiedError
from mendbook.schemas.account import User
from mendbook.settings import Settings


async def resolve_account_email(
    connection: AsyncConnection, provider: str, identity: Identity
) -> str:
    """Return the address of the account that `link_identity` would use, or raise as it would."""
    if user := await lock_linked_user(connection, provider, identity):
        return user.email
    email = require_verified_email(identity)
    is_in_use = await connection.scalar(select(exists().where(users.c.email == email)))
    if is_in_use and not identity.is_authoritative:
        raise EmailInUseError
    return email


async def link_identity(
    connection: AsyncConnection,
    settings: Settings,
    provider: str,
    identity: Identity,
    currency: str | None,
) -> User:
    """Return the user of `identity`. A new identity joins or creates an account by its address."""
    user = await lock_linked_user(connection, provider, identity)
    if user is None:
        get_user = find_or_create_user if identity.is_authoritative else create_unconfirmed_user
        user = await get_user(connection, require_verified_email(identity), currency)
        await store_link(connection, provider, identity, user.id)
    if identity.refresh_token:
        await connection.execute(
            update(identities)
            .where(identities.c.provider == provider, identities.c.subject == identity.subject)
            .values(encrypted_refresh_token=encrypt_secret(settings, identity.refresh_token))
        )
    return user


async def lock_linked_user(
    connection: AsyncConnection, provider: str, identity: Identity
) -> User | None:
    """A link that is not authoritative holds only until the account's address is confirmed.

    The lock orders this sign-in and a confirmation, so that no session outlives its link.
    """
    statement = (
        select(users)
        .join_from(identities, users)
        .where(
            identities.c.provider == provider,
            identities.c.subject == identity.subject,
            identities.c.is_authoritative | ~users.c.is_email_confirmed,
        )
        .with_for_update(of=users, key_share=True)
    )
    row = (await connection.execute(statement)).mappings().first()
    return build_user(row) if row else None


async def store_link(
    connection: AsyncConnection, provider: str, identity: Identity, user_id: UUID
) -> None:
    values = {"user_id": user_id, "is_authoritative": identity.is_authoritative}
    await connection.execute(
        insert(identities)
        .values(provider=provider, subject=identity.subject, **values)
        .on_conflict_do_update(constraint=identities.primary_key, set_=values)
    )


def require_verified_email(identity: Identity) -> str:
    if identity.verified_email is None:
        raise EmailUnverifiedError("The identity has no verified email address")
    return identity.verified_email
