"""Removes the files that an interrupted deletion or upload left behind.

A missing row does not prove that a file is unused: the database may be a restored backup or the
wrong one. So a file is removed only if its deletion is recorded, or if it was written during a
period of which the database has lost nothing.
"""

import logging
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from mendbook.database.collections import is_tombstone
from mendbook.database.connections import Database
from mendbook.database.models import (
    attachments,
    deleted_accounts,
    media_checkpoint,
    sync_epoch,
    users,
)
from mendbook.database.revisions import lock_account
from mendbook.database.row_store import load_rows
from mendbook.errors import AccountDeletedError
from mendbook.services import Services

ORPHAN_RETENTION = timedelta(days=30)
TEMPORARY_FILE_RETENTION = timedelta(days=1)
MAX_RUN_GAP = timedelta(hours=3)

logger = logging.getLogger(__name__)


async def remove_unused_files(services: Services) -> None:
    storage = services.media_storage
    continuous_since = await advance_checkpoint(services.database)
    # Directories are listed first, so each one's account is in the result of a later query.
    owner_ids = await storage.list_owner_ids()
    async with services.database.connect() as connection:
        live_owner_ids = set(await connection.scalars(select(users.c.id)))
        deleted_owner_ids = set(await connection.scalars(select(deleted_accounts.c.id)))

    for owner_id in owner_ids:
        try:
            if owner_id in deleted_owner_ids:
                await storage.remove_account(owner_id)
            elif owner_id in live_owner_ids:
                await remove_unused_account_files(services, owner_id, continuous_since)
        except (OSError, AccountDeletedError) as error:
            logger.warning("Skipped the files of owner_id=%s: %s", owner_id, type(error).__name__)

    if unknown_count := len(owner_ids - live_owner_ids - deleted_owner_ids):
        logger.warning("Kept %d media directories of accounts not in the database", unknown_count)


async def advance_checkpoint(database: Database) -> datetime:
    """Record this run, and return the time since which the database shows no sign of a restore.

    The signs are a new sync epoch and, in case its reset was omitted, a gap between runs.
    """
    now = datetime.now(UTC)
    epoch = select(sync_epoch.c.epoch).scalar_subquery()
    has_gap = media_checkpoint.c.last_run_at < now - MAX_RUN_GAP
    async with database.begin() as connection:
        await connection.execute(
            delete(media_checkpoint).where(has_gap | (media_checkpoint.c.epoch != epoch))
        )
        result = await connection.execute(
            insert(media_checkpoint)
            .values(epoch=epoch, continuous_since=now, last_run_at=now)
            .on_conflict_do_update(index_elements=["epoch"], set_={"last_run_at": now})
            .returning(media_checkpoint.c.continuous_since)
        )
    continuous_since: datetime = result.scalar_one()
    return continuous_since


async def remove_unused_account_files(
    services: Services, owner_id: UUID, continuous_since: datetime
) -> None:
    storage = services.media_storage
    now = datetime.now(UTC)
    await storage.remove_temporary_files(owner_id, written_before=now - TEMPORARY_FILE_RETENTION)
    candidate_ids = await find_ids_without_row(services, owner_id)
    if not candidate_ids:
        return

    async with services.database.begin() as connection:
        # An upload holds this lock from before it writes a file until its row commits.
        await lock_account(connection, owner_id)
        rows = await load_rows(connection, owner_id, {"attachments": candidate_ids})
        for attachment_id in candidate_ids:
            if row := rows["attachments"].get(attachment_id):
                is_unused = is_tombstone(row)
            else:
                is_unused = all(
                    continuous_since < written_at < now - ORPHAN_RETENTION
                    for written_at in await storage.get_write_times(owner_id, attachment_id)
                )
            if is_unused:
                await storage.remove_attachments(owner_id, [attachment_id])


async def find_ids_without_row(services: Services, owner_id: UUID) -> set[str]:
    """Return the attachment ids that have a file and no row. Uploads in flight are among them."""
    stored_ids = await services.media_storage.list_attachment_ids(owner_id)
    statement = select(attachments.c.id).where(attachments.c.owner_id == owner_id)
    async with services.database.connect() as connection:
        return stored_ids - set(map(str, await connection.scalars(statement)))
