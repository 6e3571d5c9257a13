"""Merges and stores rows. One PUT and a full batch take the same few statements."""

from collections import defaultdict
from contextlib import suppress
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection

from mendbook.controllers.field_merge import merge_row
from mendbook.controllers.references import resolve_references
from mendbook.database.collections import REFERENCES, Row, is_tombstone
from mendbook.database.connections import Database
from mendbook.database.revisions import lock_account
from mendbook.database.row_store import (
    IdsByCollection,
    RowIndex,
    WriteConflictError,
    count_rows,
    load_snapshot,
    store_rows,
)
from mendbook.errors import ApiError, LimitExceededError, ValidationFailedError
from mendbook.limits import MAX_ROW_COUNTS
from mendbook.schemas.rows import RowInput

# A row in its wire format, and the schema that has validated it.
IncomingRow = tuple[type[RowInput], Row]


@dataclass
class WriteBatch:
    """Applies rows in memory, so that each one sees the rows before it."""

    known_rows: RowIndex
    row_counts: dict[str, int]
    changed_rows: RowIndex = field(default_factory=lambda: defaultdict(dict))

    def apply_row(self, schema: type[RowInput], incoming: Row) -> Row:
        collection = schema.collection
        stored = self.known_rows[collection].get(incoming["id"])
        if stored and is_tombstone(stored):
            return stored
        merged = merge_row(stored, incoming, schema.get_editable_fields())
        resolve_references(collection, merged, self.known_rows)
        if stored is None and collection in self.row_counts:
            self._count_new_row(collection)
        if merged != stored:
            self.known_rows[collection][merged["id"]] = merged
            self.changed_rows[collection][merged["id"]] = merged
        return merged

    def _count_new_row(self, collection: str) -> None:
        max_row_count = MAX_ROW_COUNTS[collection]
        if self.row_counts[collection] >= max_row_count:
            raise LimitExceededError(f"An account holds at most {max_row_count} {collection}")
        self.row_counts[collection] += 1


async def put_row(database: Database, owner_id: UUID, row_id: UUID, row_input: RowInput) -> Row:
    if row_input.id not in (None, str(row_id)):
        raise ValidationFailedError({"id": f"{row_input.id} differs from {row_id} in the path"})
    row = row_input.model_dump() | {"id": str(row_id)}
    [outcome] = await write_rows(database, owner_id, [(type(row_input), row)])
    if isinstance(outcome, ApiError):
        raise outcome
    return outcome


async def write_rows(
    database: Database, owner_id: UUID, incoming_rows: list[IncomingRow]
) -> list[Row | ApiError]:
    """Return the stored row or the error of each input. Parents must precede their children."""
    if not incoming_rows:
        return []
    # An account rarely has two writers, so the first attempt saves a transaction's round trips.
    with suppress(WriteConflictError):
        async with database.connect() as connection:
            return await merge_and_store_rows(connection, owner_id, incoming_rows)
    async with database.begin() as connection:
        await lock_account(connection, owner_id)
        return await merge_and_store_rows(connection, owner_id, incoming_rows)


async def merge_and_store_rows(
    connection: AsyncConnection, owner_id: UUID, incoming_rows: list[IncomingRow]
) -> list[Row | ApiError]:
    snapshot = await load_snapshot(connection, owner_id, collect_row_and_parent_ids(incoming_rows))
    collections = {schema.collection for schema, _row in incoming_rows}
    last_revision = snapshot.revision + len(incoming_rows)
    batch = WriteBatch(
        snapshot.rows, await count_rows_near_limit(connection, owner_id, collections, last_revision)
    )
    outcomes: list[Row | ApiError] = []
    for schema, row in incoming_rows:
        try:
            outcomes.append(batch.apply_row(schema, row))
        except ApiError as error:
            outcomes.append(error)

    # A signal without a change would make a client resend its rejected rows in a loop.
    if batch.changed_rows:
        changed_rows = {name: list(rows.values()) for name, rows in batch.changed_rows.items()}
        await store_rows(connection, owner_id, snapshot.revision, changed_rows)
    return outcomes


def collect_row_and_parent_ids(rows: list[IncomingRow]) -> IdsByCollection:
    ids: IdsByCollection = defaultdict(set)
    for schema, row in rows:
        ids[schema.collection].add(row["id"])
        for reference in REFERENCES[schema.collection]:
            if parent_id := row[reference.field_name]:
                ids[reference.parent_collection].add(parent_id)
    return ids


async def count_rows_near_limit(
    connection: AsyncConnection, owner_id: UUID, collections: set[str], last_revision: int
) -> dict[str, int]:
    # Every row takes a revision, so no collection has more than last_revision rows.
    return {
        collection: await count_rows(connection, owner_id, collection)
        for collection, max_row_count in MAX_ROW_COUNTS.items()
        if collection in collections and last_revision > max_row_count
    }
