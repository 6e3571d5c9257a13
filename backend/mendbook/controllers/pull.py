"""The change feed. A cursor is `<epoch>.<revision>`, and opaque to clients."""

import json
import re
from uuid import UUID, uuid4

from sqlalchemy import update

from mendbook.controllers.sessions import Caller
from mendbook.database.change_pages import ChangePage, load_change_page
from mendbook.database.collections import TABLES
from mendbook.database.connections import Database
from mendbook.database.models import sync_epoch

PAGE_ROW_COUNT = 2000
CURSOR_PATTERN = re.compile(r"(?P<epoch>[0-9a-f-]{36})\.(?P<revision>[0-9]{1,18})")


async def pull_changes(database: Database, caller: Caller, cursor: str) -> str:
    """Return the next page after `cursor` as the JSON text of a PullResponse."""
    since_revision = parse_cursor(cursor, caller)
    if since_revision == caller.revision:
        page = ChangePage(dict.fromkeys(TABLES, "[]"), since_revision, has_more=False)
    else:
        async with database.connect() as connection:
            page = await load_change_page(
                connection, caller.user.id, since_revision, PAGE_ROW_COUNT
            )
    json_members = {
        **page.json_arrays,
        "user": caller.user.model_dump_json(),
        "epoch": json.dumps(caller.epoch),
        "cursor": json.dumps(f"{caller.epoch}.{page.end_revision}"),
        "hasMore": json.dumps(page.has_more),
    }
    return "{" + ",".join(f'"{name}":{value}' for name, value in json_members.items()) + "}"


def parse_cursor(cursor: str, caller: Caller) -> int:
    """Return the revision of `cursor`, or 0 if this database cannot have issued it."""
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match and match["epoch"] == caller.epoch and int(match["revision"]) <= caller.revision:
        return int(match["revision"])
    return 0


async def reset_sync_epoch(database: Database) -> UUID:
    """Invalidate every cursor, so that each phone pulls everything and resends its own data."""
    epoch = uuid4()
    async with database.connect() as connection:
        await connection.execute(update(sync_epoch).values(epoch=epoch))
    return epoch
