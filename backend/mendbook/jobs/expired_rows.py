from datetime import UTC, datetime

from sqlalchemy import delete

from mendbook.controllers.sessions import SESSION_LIFETIME
from mendbook.database.models import (
    oauth_states,
    rate_limits,
    sessions,
    sign_in_codes,
    social_codes,
)
from mendbook.services import Services


async def remove_expired_rows(services: Services) -> None:
    now = datetime.now(UTC)
    async with services.database.connect() as connection:
        for table in (sign_in_codes, oauth_states, social_codes, rate_limits):
            await connection.execute(delete(table).where(table.c.expires_at <= now))
        await connection.execute(
            delete(sessions).where(sessions.c.last_used_at < now - SESSION_LIFETIME)
        )
