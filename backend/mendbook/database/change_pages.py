"""Reads a page of an account's changes in one statement, and so from one snapshot."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Executable,
    Integer,
    ScalarSelect,
    Table,
    Text,
    bindparam,
    cast,
    func,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncConnection

from mendbook.database.collections import TABLES
from mendbook.database.models import tombstones, users
from mendbook.database.row_json import OWNER_ID, select_row_json, select_tombstone_json
from mendbook.errors import AccountDeletedError

SINCE_REVISION = bindparam("since_revision", type_=BigInteger)
PAGE_SIZE = bindparam("page_size", type_=Integer)


@dataclass(frozen=True)
class ChangePage:
    json_arrays: dict[str, str]
    end_revision: int
    has_more: bool


def select_full_page_end() -> ScalarSelect[Any]:
    """Select the revision of the last row of a full page, or NULL when fewer rows remain."""
    revisions = union_all(
        *(
            select(table.c.revision)
            .where(table.c.owner_id == OWNER_ID, table.c.revision > SINCE_REVISION)
            .order_by(table.c.revision)
            .limit(PAGE_SIZE)
            for table in (*TABLES.values(), tombstones)
        )
    )
    return revisions.order_by("revision").offset(PAGE_SIZE - 1).limit(1).scalar_subquery()


def select_json_array(table: Table, end_revision: ColumnElement[int]) -> ScalarSelect[str]:
    changes = union_all(
        select_row_json(table).where(table.c.revision.between(SINCE_REVISION + 1, end_revision)),
        select_tombstone_json(table.name).where(
            tombstones.c.revision.between(SINCE_REVISION + 1, end_revision)
        ),
    ).subquery()
    json_array = func.coalesce(cast(func.json_agg(changes.c.row_json), Text), "[]")
    return select(json_array).scalar_subquery()


def build_page_query() -> Executable:
    bounds = (
        select(
            users.c.revision.label("latest_revision"),
            func.coalesce(select_full_page_end(), users.c.revision).label("end_revision"),
        )
        .where(users.c.id == OWNER_ID)
        .cte("bounds")
    )
    end_revision = select(bounds.c.end_revision).scalar_subquery()
    return select(
        bounds,
        *(select_json_array(table, end_revision).label(name) for name, table in TABLES.items()),
    )


SELECT_PAGE = build_page_query()


async def load_change_page(
    connection: AsyncConnection, owner_id: UUID, since_revision: int, page_size: int
) -> ChangePage:
    parameters = {"owner_id": owner_id, "since_revision": since_revision, "page_size": page_size}
    page = (await connection.execute(SELECT_PAGE, parameters)).mappings().first()
    if page is None:
        raise AccountDeletedError
    return ChangePage(
        json_arrays={collection: page[collection] for collection in TABLES},
        end_revision=page["end_revision"],
        has_more=page["end_revision"] < page["latest_revision"],
    )
