"""The link in an overdue email. Its token can only turn those emails off, so it does not expire."""

import hmac
from contextlib import suppress
from uuid import UUID

from mendbook.controllers.accounts import update_account
from mendbook.controllers.keyed_hash import compute_keyed_hash
from mendbook.database.connections import Database
from mendbook.errors import AccountDeletedError
from mendbook.schemas.account import AccountUpdate
from mendbook.settings import Settings


def build_unsubscribe_url(settings: Settings, owner_id: UUID) -> str:
    return settings.build_public_url(f"/unsubscribe?token={create_token(settings, owner_id.hex)}")


def verify_token(settings: Settings, token: str) -> UUID | None:
    """Return the id of the account that `token` was issued for, or None if it is invalid."""
    owner_id = token.partition(".")[0]
    is_valid = hmac.compare_digest(token.encode(), create_token(settings, owner_id).encode())
    return UUID(owner_id) if is_valid else None


def create_token(settings: Settings, owner_id: str) -> str:
    return f"{owner_id}.{compute_keyed_hash(settings, 'unsubscribe', owner_id)}"


async def disable_overdue_emails(database: Database, owner_id: UUID) -> None:
    change = AccountUpdate.model_validate({"overdueEmailsEnabled": False})
    with suppress(AccountDeletedError):
        await update_account(database, owner_id, change)
