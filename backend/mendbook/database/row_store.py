"""Set-based reads and writes of synced rows."""

from dataclasses import dataclass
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
from mendbook.database.models import metadata, tombstones, users
from mendbook.database.revisions import ADVANCE_REVISION, lock_account
from mendbook.database.row_json import (
    OWNER_ID,
    build_upsert,
    select_row_json,
    select_tombstone_json,
)
from mendbook.errors import AccountDeletedError

IdsByCollection = dict[str, set[str]]
# Rows and tombstones by collection, then by id.
RowIndex = dict[str, dict[str, Row]]

ID_ARRAY = ARRAY(Uuid(as_uuid=False))
ACCOUNT_REVISION = select(users.c.revision).where(users.c.id == OWNER_ID).label("revision")


class WriteConflictError(Exception):
    """Another writer changed the account between a read and the write that depends on it."""


@dataclass(frozen=True)
class Snapshot:
    """Some of an account's rows, as they were at `revision`."""

    revision: int
    rows: RowIndex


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
    return select(ACCOUNT_REVISION, *(select_by_ids(name).label(name) for name in collections))


async def load_snapshot(
    connection: AsyncConnection, owner_id: UUID, ids: IdsByCollection
) -> Snapshot:
    result = await connection.execute(build_lookup(frozenset(ids)), {"owner_id": owner_id, **ids})
    columns = result.mappings().one()
    if columns["revision"] is None:
        raise AccountDeletedError
    rows = {name: {row["id"]: row for row in columns.get(name) or () if row} for name in TABLES}
    return Snapshot(columns["revision"], rows)


async def load_rows(connection: AsyncConnection, owner_id: UUID, ids: IdsByCollection) -> RowIndex:
    return (await load_snapshot(connection, owner_id, ids)).rows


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


@cache
def build_write(table_names: frozenset[str]) -> Executable:
    account = ADVANCE_REVISION.cte("account")
    upserts = (build_upsert(metadata.tables[name], account).cte() for name in table_names)
    return select(account.c.id).add_cte(*upserts)


async def store_rows(
    connection: AsyncConnection,
    owner_id: UUID,
    base_revision: int,
    rows_by_table: dict[str, list[Row]],
) -> None:
    """In one statement, store rows under new revisions and signal the account's clients on commit.

    Raise WriteConflictError, and store nothing, when the account is no longer at `base_revision`.
    """
    parameters: dict[str, Any] = {"owner_id": owner_id, "base_revision": base_revision}
    last_revision = base_revision
    for table_name, rows in rows_by_table.items():
        parameters |= {table_name: rows, f"{table_name}_base_revision": last_revision}
        last_revision += len(rows)
    parameters["last_revision"] = last_revision
    if await connection.scalar(build_write(frozenset(rows_by_table)), parameters) is None:
        raise WriteConflictError(f"The account is no longer at base_revision={base_revision}")


async def publish_rows(
    connection: AsyncConnection, owner_id: UUID, table_name: str, rows: list[Row]
) -> None:
    """Lock the account and store `rows`. `connection` must be in a transaction."""
    revision = await lock_account(connection, owner_id)
    await store_rows(connection, owner_id, revision, {table_name: rows})
