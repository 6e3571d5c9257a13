"""The synced collections and the references between them."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import Column

from mendbook.database.models import attachments, contractors, records, reminders, units

# A row or tombstone in its wire format: camelCase keys and JSON values.
Row = dict[str, Any]

# Parents precede their children.
TABLES = {table.name: table for table in (units, contractors, reminders, records, attachments)}


@dataclass(frozen=True)
class Reference:
    column: Column[Any]
    field_name: str
    parent_collection: str

    @property
    def is_optional(self) -> bool:
        """Whether deleting the parent clears the reference instead of deleting the child."""
        return bool(self.column.nullable)


REFERENCES: dict[str, list[Reference]] = {
    "units": [],
    "contractors": [],
    "reminders": [Reference(reminders.c.unit_id, "unitId", "units")],
    "records": [
        Reference(records.c.unit_id, "unitId", "units"),
        Reference(records.c.contractor_id, "contractorId", "contractors"),
        Reference(records.c.reminder_id, "reminderId", "reminders"),
    ],
    "attachments": [Reference(attachments.c.record_id, "recordId", "records")],
}


def is_tombstone(row: Row) -> bool:
    return "deleted" in row
