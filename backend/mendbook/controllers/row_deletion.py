"""Deletion is final: a row and its descendants are replaced by tombstones."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncConnection

from mendbook.database.collections import REFERENCES, TABLES, Reference, is_tombstone
from mendbook.database.revisions import lock_account
from mendbook.database.row_store import (
    IdsByCollection,
    find_child_ids,
    load_row,
    load_rows,
    publish_rows,
)
from mendbook.services import Services


async def delete_row(services: Services, owner_id: UUID, collection: str, row_id: UUID) -> None:
    """Delete a row. An unknown id gets a tombstone too, because its PUT may still be in flight."""
    async with services.database.begin() as connection:
        await lock_account(connection, owner_id)
        stored = await load_row(connection, owner_id, collection, row_id)
        if stored and is_tombstone(stored):
            return
        deleted_ids = await cascade_deletion(connection, owner_id, collection, row_id)
        tombstones = [
            {"collection": name, "id": deleted_id}
            for name, ids in deleted_ids.items()
            for deleted_id in ids
        ]
        await publish_rows(connection, owner_id, "tombstones", tombstones)
        # The foreign keys delete the descendants.
        table = TABLES[collection]
        await connection.execute(
            delete(table).where(table.c.owner_id == owner_id, table.c.id == row_id)
        )
    await services.media_storage.remove_attachments(owner_id, deleted_ids["attachments"])


async def cascade_deletion(
    connection: AsyncConnection, owner_id: UUID, collection: str, row_id: UUID
) -> IdsByCollection:
    """Return the ids of the row and its descendants, and clear other rows' links to them."""
    deleted_ids: IdsByCollection = {name: set() for name in TABLES}
    deleted_ids[collection].add(str(row_id))
    for child_collection, references in REFERENCES.items():
        for reference in references:
            parent_ids = deleted_ids[reference.parent_collection]
            if not parent_ids:
                continue
            child_ids = await find_child_ids(connection, owner_id, reference, parent_ids)
            if reference.is_optional:
                remaining_ids = child_ids - deleted_ids[child_collection]
                await clear_reference(connection, owner_id, reference, remaining_ids)
            else:
                deleted_ids[child_collection] |= child_ids
    return deleted_ids


async def clear_reference(
    connection: AsyncConnection, owner_id: UUID, reference: Reference, row_ids: set[str]
) -> None:
    # The field keeps its time: on the phone a tie takes the server's value.
    collection = reference.column.table.name
    rows = (await load_rows(connection, owner_id, {collection: row_ids}))[collection].values()
    unlinked_rows = [{**row, reference.field_name: None} for row in rows]
    await publish_rows(connection, owner_id, collection, unlinked_rows)
