"""SQL that converts between table rows and their wire format.

PostgreSQL does the conversion, so a page or a batch crosses the driver as one value and does not
occupy the event loop. Every statement is scoped by the `owner_id` parameter.
"""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    CTE,
    JSON,
    BigInteger,
    Column,
    ColumnElement,
    DateTime,
    Insert,
    Select,
    Table,
    Text,
    Uuid,
    bindparam,
    column,
    func,
    literal_column,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import insert

from mendbook.database.models import tombstones

# Constants are SQL literals, because each execution converts and sends every parameter.
# The format is that of JavaScript's Date.prototype.toISOString.
INSTANT_FORMAT = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""", Text)
UTC_ZONE = literal_column("'UTC'", Text)
TOMBSTONE_JSON = func.json_build_object(
    literal_column("'id'"), tombstones.c.id, literal_column("'deleted'"), true(), type_=JSON
)

OWNER_ID = bindparam("owner_id", type_=Uuid)


def list_wire_columns(table: Table) -> list[Column[Any]]:
    return [item for item in table.columns if item.name not in ("owner_id", "revision")]


def select_row_json(table: Table) -> Select[Any]:
    wire_columns = [
        format_column(table_column).label(to_camel(table_column.name))
        for table_column in list_wire_columns(table)
    ]
    wire_row = select(*wire_columns).correlate(table).lateral()
    return (
        select(func.row_to_json(wire_row.table_valued(), type_=JSON).label("row_json"))
        .select_from(table.join(wire_row, true()))
        .where(table.c.owner_id == OWNER_ID)
    )


def select_tombstone_json(collection: str) -> Select[Any]:
    return select(TOMBSTONE_JSON.label("row_json")).where(
        tombstones.c.owner_id == OWNER_ID, tombstones.c.collection == collection
    )


def format_column(table_column: Column[Any]) -> ColumnElement[Any]:
    if isinstance(table_column.type, DateTime):
        return func.to_char(func.timezone(UTC_ZONE, table_column), INSTANT_FORMAT)
    return table_column


def build_upsert(table: Table, account: CTE) -> Insert:
    """Build a statement that stores rows for `account`, or nothing when `account` is empty.

    The parameter named after `table` is a JSON array of wire rows. They take consecutive revisions
    after the parameter `<table>_base_revision`.
    """
    names = [item.name for item in list_wire_columns(table)]
    fields = (column(to_camel(name), table.c[name].type) for name in names)
    source = (
        func.json_to_recordset(bindparam(table.name, type_=JSON))
        .table_valued(*fields)
        .render_derived(with_types=True)
    )
    revision = bindparam(f"{table.name}_base_revision", type_=BigInteger) + func.row_number().over()
    rows = select(account.c.id, revision, source).join_from(account, source, true())
    statement = insert(table).from_select(["owner_id", "revision", *names], rows)
    return statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={
            item: statement.excluded[item.name] for item in table.columns if not item.primary_key
        },
    )
