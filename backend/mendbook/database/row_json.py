"""SQL that converts between table rows and their wire format.

PostgreSQL does the conversion, so a page or a batch crosses the driver as one value and does not
occupy the event loop. Every statement is scoped by the `owner_id` parameter.
"""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    JSON,
    Column,
    ColumnElement,
    DateTime,
    Insert,
    Select,
    Table,
    Uuid,
    bindparam,
    column,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import insert

from mendbook.database.models import tombstones

# The format of JavaScript's Date.prototype.toISOString.
INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'

OWNER_ID = bindparam("owner_id", type_=Uuid)


def select_row_json(table: Table) -> Select[Any]:
    wire_columns = [
        format_column(table_column).label(to_camel(table_column.name))
        for table_column in table.columns
        if table_column.name not in ("owner_id", "revision")
    ]
    wire_row = select(*wire_columns).correlate(table).lateral()
    return (
        select(func.row_to_json(wire_row.table_valued(), type_=JSON).label("row_json"))
        .select_from(table.join(wire_row, true()))
        .where(table.c.owner_id == OWNER_ID)
    )


def select_tombstone_json(collection: str) -> Select[Any]:
    tombstone = func.json_build_object("id", tombstones.c.id, "deleted", true(), type_=JSON)
    return select(tombstone.label("row_json")).where(
        tombstones.c.owner_id == OWNER_ID, tombstones.c.collection == collection
    )


def format_column(table_column: Column[Any]) -> ColumnElement[Any]:
    if isinstance(table_column.type, DateTime):
        return func.to_char(func.timezone("UTC", table_column), INSTANT_FORMAT)
    return table_column


def build_upsert(table: Table) -> Insert:
    """Build a statement that stores `rows`, a JSON array of wire rows that have a `revision`."""
    names = [item.name for item in table.columns if item.name != "owner_id"]
    source = (
        func.json_to_recordset(bindparam("rows", type_=JSON))
        .table_valued(*(column(to_camel(name), table.c[name].type) for name in names))
        .render_derived(with_types=True)
    )
    statement = insert(table).from_select(["owner_id", *names], select(OWNER_ID, source))
    return statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={name: statement.excluded[name] for name in names if not table.c[name].primary_key},
    )
