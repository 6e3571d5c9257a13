"""Revokes a deleted account's refresh tokens at their providers."""

import logging
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from mendbook.controllers.secret_encryption import decrypt_secret
from mendbook.database.models import identities
from mendbook.schemas.social_sign_in import ProviderName
from mendbook.services import Services

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ProviderToken:
    provider: ProviderName
    ciphertext: bytes


async def load_provider_tokens(connection: AsyncConnection, owner_id: UUID) -> list[ProviderToken]:
    statement = select(identities.c.provider, identities.c.encrypted_refresh_token).where(
        identities.c.user_id == owner_id, identities.c.encrypted_refresh_token.is_not(None)
    )
    return [ProviderToken(*row) for row in await connection.execute(statement)]


async def revoke_provider_tokens(services: Services, tokens: list[ProviderToken]) -> None:
    """Try each token once and never raise. A retry would have to keep a deleted account's data."""
    for token in tokens:
        try:
            refresh_token = decrypt_secret(services.settings, token.ciphertext)
            await services.identity_providers[token.provider].revoke_token(refresh_token)
        except Exception as error:
            logger.error(
                "A token of provider=%s was not revoked: %s", token.provider, type(error).__name__
            )
