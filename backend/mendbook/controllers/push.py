"""A batch of PUT bodies, in which each row succeeds or fails alone."""

from typing import Any
from uuid import UUID

from pydantic import ValidationError

from mendbook.controllers.row_writes import IncomingRow, write_rows
from mendbook.database.collections import Row
from mendbook.database.connections import Database
from mendbook.errors import ApiError, LimitExceededError, ValidationFailedError
from mendbook.limits import MAX_BATCH_ROW_COUNT, MAX_TEXT_LENGTH
from mendbook.schemas.rows import ContractorInput, RecordInput, ReminderInput, RowInput, UnitInput
from mendbook.schemas.sync import PushRequest, RowError

# Parents precede their children.
SCHEMAS: list[type[RowInput]] = [UnitInput, ContractorInput, ReminderInput, RecordInput]


async def push_rows(database: Database, owner_id: UUID, batch: PushRequest) -> dict[str, list[Row]]:
    """Return the stored rows by collection, and the rejected ones under `errors`."""
    row_count = sum(len(getattr(batch, schema.collection)) for schema in SCHEMAS)
    if row_count > MAX_BATCH_ROW_COUNT:
        raise LimitExceededError(f"row_count={row_count} exceeds {MAX_BATCH_ROW_COUNT}")

    incoming_rows: list[IncomingRow] = []
    errors: list[RowError] = []
    for schema in SCHEMAS:
        for body in getattr(batch, schema.collection):
            try:
                incoming_rows.append((schema, validate_row(schema, body)))
            except ValidationFailedError as error:
                errors.append(RowError(id=get_raw_id(body), code=error.code, message=str(error)))

    stored_rows: dict[str, list[Row]] = {schema.collection: [] for schema in SCHEMAS}
    outcomes = await write_rows(database, owner_id, incoming_rows)
    for (schema, row), outcome in zip(incoming_rows, outcomes, strict=True):
        if isinstance(outcome, ApiError):
            errors.append(RowError(id=row["id"], code=outcome.code, message=str(outcome)))
        else:
            stored_rows[schema.collection].append(outcome)
    return {**stored_rows, "errors": [error.model_dump() for error in errors]}


def validate_row(schema: type[RowInput], body: Any) -> Row:
    if not isinstance(body, dict) or body.get("id") is None:
        raise ValidationFailedError({"id": "Field required"})
    try:
        return schema.model_validate(body).model_dump()
    except ValidationError as error:
        fields = {str(item["loc"][0]): item["msg"] for item in error.errors()}
        raise ValidationFailedError(fields) from None


def get_raw_id(body: Any) -> str | None:
    """Return the id of an invalid row, if it is text that a response can contain."""
    row_id = body.get("id") if isinstance(body, dict) else None
    return row_id[:MAX_TEXT_LENGTH] if isinstance(row_id, str) and row_id.isprintable() else None
