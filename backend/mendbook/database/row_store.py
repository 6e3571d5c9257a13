"""Set-based reads and writes of synced rows."""

from collections.abc import Iterable, Iterator
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    JSON,
    Executable,
    Select,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    literal,
    select,
)
from sqlalchemy.ext.asyncio import AsyncConnection

from mendbook.database.collections import TABLES, Reference, Row
from mendbook.database.models import tombstones
from mendbook.database.revisions import reserve_revisions
from mendbook.database.row_json import build_upsert, select_row_json, select_tombstone_json

IdsByCollection = dict[str, set[str]]
# Rows and tombstones by collection, then by id.
RowIndex = dict[str, dict[str, Row]]

ID_ARRAY = ARRAY(Uuid(as_uuid=False))
UPSERTS = {table.name: build_upsert(table) for table in (*TABLES.values(), tombstones)}


def select_by_ids(collection: str) -> Select[Any]:
    """Select a JSON array of the row, tombstone or null for each id in the parameter `collection`.

    A subquery per id is a key lookup. For `id = ANY(...)` the planner scans the whole
    account whenever the statistics predate a large import. The ids are JSON because PostgreSQL
    estimates an SQL array by its length, and then plans every execution with a short one again.
    """
    table = TABLES[collection]
    ids = func.json_array_elements_text(bindparam(collection, type_=JSON)).table_valued("value")
    row_id = cast(ids.c.value, Uuid)
    row = select_row_json(table).where(table.c.id == row_id)
    tombstone = select_tombstone_json(collection).where(tombstones.c.id == row_id)
    row_json = func.coalesce(row.scalar_subquery(), tombstone.scalar_subquery())
    return select(func.json_agg(row_json, type_=JSON)).select_from(ids)


@cache
def build_lookup(collections: frozenset[str]) -> Executable:
    return select(*(select_by_ids(name).label(name) for name in collections))


async def load_rows(connection: AsyncConnection, owner_id: UUID, ids: IdsByCollection) -> RowIndex:
    result = await connection.execute(build_lookup(frozenset(ids)), {"owner_id": owner_id, **ids})
    found_rows = result.mappings().one()
    return {name: {row["id"]: row for row in found_rows.get(name) or () if row} for name in TABLES}


async def load_row(
    connection: AsyncConnection, owner_id: UUID, collection: str, row_id: UUID
) -> Row | None:
    index = await load_rows(connection, owner_id, {collection: {str(row_id)}})
    return index[collection].get(str(row_id))


async def find_child_ids(
    connection: AsyncConnection, owner_id: UUID, reference: Reference, parent_ids: set[str]
) -> set[str]:
    table = reference.column.table
    statement = select(table.c.id).where(
        table.c.owner_id == owner_id, reference.column == any_(literal(list(parent_ids), ID_ARRAY))
    )
    return {str(child_id) for child_id in await connection.scalars(statement)}


async def count_rows(connection: AsyncConnection, owner_id: UUID, collection: str) -> int:
    statement = select(func.count()).where(TABLES[collection].c.owner_id == owner_id)
    return (await connection.execute(statement)).scalar_one()


async def store_rows(
    connection: AsyncConnection,
    owner_id: UUID,
    table_name: str,
    rows: Iterable[Row],
    revisions: Iterator[int],
) -> None:
    """Insert or replace `rows`, giving each the next of `revisions`."""
    revised_rows = [{**row, "revision": next(revisions)} for row in rows]
    if revised_rows:
        await connection.execute(UPSERTS[table_name], {"owner_id": owner_id, "rows": revised_rows})


async def publish_rows(
    connection: AsyncConnection, owner_id: UUID, table_name: str, rows: list[Row]
) -> None:
    """Store `rows` under new revisions, and signal the account's clients on commit."""
    revisions = await reserve_revisions(connection, owner_id, len(rows))
    await store_rows(connection, owner_id, table_name, rows, iter(revisions))
