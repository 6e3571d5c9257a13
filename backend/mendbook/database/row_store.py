"""Set-based reads and writes of synced rows."""

from collections.abc import Iterable, Iterator
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncConnection

from mendbook.database.collections import TABLES, Reference, Row
from mendbook.database.models import tombstones
from mendbook.database.revisions import reserve_revisions
from mendbook.database.row_json import build_upsert, select_row_json, select_tombstone_json

# Rows and tombstones by collection, then by id.
RowIndex = dict[str, dict[str, Row]]

ANY_ID = any_(bindparam("ids", type_=ARRAY(Uuid(as_uuid=False))))

SELECT_BY_IDS = union_all(
    *(
        select_row_json(table).add_columns(literal(collection)).where(table.c.id == ANY_ID)
        for collection, table in TABLES.items()
    ),
    select_tombstone_json().add_columns(tombstones.c.collection).where(tombstones.c.id == ANY_ID),
)

UPSERTS = {table.name: build_upsert(table) for table in (*TABLES.values(), tombstones)}


async def load_rows(connection: AsyncConnection, owner_id: UUID, ids: Iterable[str]) -> RowIndex:
    """Load the rows and tombstones of every collection that have one of `ids`."""
    index: RowIndex = {collection: {} for collection in TABLES}
    result = await connection.execute(SELECT_BY_IDS, {"owner_id": owner_id, "ids": list(ids)})
    for row, collection in result:
        index[collection][row["id"]] = row
    return index


async def load_row(
    connection: AsyncConnection, owner_id: UUID, collection: str, row_id: UUID
) -> Row | None:
    return (await load_rows(connection, owner_id, [str(row_id)]))[collection].get(str(row_id))


async def find_child_ids(
    connection: AsyncConnection, owner_id: UUID, reference: Reference, parent_ids: Iterable[str]
) -> set[str]:
    table = reference.column.table
    statement = select(table.c.id).where(table.c.owner_id == owner_id, reference.column == ANY_ID)
    child_ids = await connection.scalars(statement, {"ids": list(parent_ids)})
    return {str(child_id) for child_id in child_ids}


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
