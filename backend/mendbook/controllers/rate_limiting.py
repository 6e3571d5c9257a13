"""Fixed-window request counters in PostgreSQL, shared by all server processes."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert

from mendbook.controllers.keyed_hash import compute_keyed_hash
from mendbook.database.connections import Database
from mendbook.database.models import rate_limits
from mendbook.errors import RateLimitedError
from mendbook.services import Services


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


async def count_request(database: Database, limit: RateLimit, subject_hash: str) -> None:
    """Count one request atomically, and raise RateLimitedError if it is over `limit`."""
    now = datetime.now(UTC)
    window_end = now + limit.window
    is_expired = rate_limits.c.expires_at <= now
    statement = (
        insert(rate_limits)
        .values(subject_hash=subject_hash, name=limit.name, request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            constraint=rate_limits.primary_key,
            set_={
                "request_count": case((is_expired, 1), else_=rate_limits.c.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=rate_limits.c.expires_at),
            },
        )
        .returning(rate_limits.c.request_count, rate_limits.c.expires_at)
    )
    async with database.connect() as connection:
        counter = (await connection.execute(statement)).one()
    if counter.request_count > limit.max_request_count:
        raise RateLimitedError(math.ceil((counter.expires_at - now).total_seconds()))


async def decrement_request_count(database: Database, limit: RateLimit, subject_hash: str) -> None:
    async with database.connect() as connection:
        await connection.execute(
            update(rate_limits)
            .where(rate_limits.c.subject_hash == subject_hash, rate_limits.c.name == limit.name)
            .values(request_count=rate_limits.c.request_count - 1)
        )


async def count_client_request(services: Services, client_address: str) -> None:
    """Count a request against the limit that all sign-in routes share."""
    settings = services.settings
    limit = RateLimit("client", settings.sign_in_requests_per_client_hour, timedelta(hours=1))
    client_hash = compute_keyed_hash(settings, "client", client_address)
    await count_request(services.database, limit, client_hash)
