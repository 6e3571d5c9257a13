"""The four editable resources: their fields, their PUT bodies and their stored forms."""

from functools import cache
from typing import Any, ClassVar, Literal

from pydantic import Field, StrictBool, StrictInt, field_validator
from pydantic.alias_generators import to_camel

from mendbook import limits
from mendbook.schemas.fields import (
    ApiModel,
    CalendarDate,
    ContractorName,
    EmailText,
    Instant,
    Notes,
    RowId,
    ShortText,
    Title,
    UnitName,
)

Category = Literal[
    "plumbing", "electrical", "hvac", "appliance", "locks", "structural", "inspection", "other"
]


class UnitFields(ApiModel):
    name: UnitName
    address: ShortText | None = None
    problem_notes: Notes = ""
    archived: StrictBool = False


class ContractorFields(ApiModel):
    name: ContractorName
    trade: ShortText | None = None
    phone: ShortText | None = None
    email: EmailText | None = None
    notes: Notes | None = None


class ReminderFields(ApiModel):
    unit_id: RowId
    title: Title
    template: Literal["air_filter", "lock_battery", "inspection", "custom"] = "custom"
    interval_count: StrictInt = Field(default=1, ge=1, le=limits.MAX_INTERVAL_COUNT)
    interval_unit: Literal["day", "week", "month"] = "month"
    next_due: CalendarDate
    notify_hour: StrictInt = Field(default=9, ge=0, le=23)
    active: StrictBool = True
    last_done_at: CalendarDate | None = None


class RecordFields(ApiModel):
    unit_id: RowId
    title: Title
    date: CalendarDate
    category: Category = "other"
    cost_cents: StrictInt = Field(default=0, ge=0, le=limits.MAX_COST_CENTS)
    contractor_id: RowId | None = None
    status: Literal["open", "done"] = "done"
    notes: Notes | None = None
    tax_deductible: StrictBool = True
    reminder_id: RowId | None = None
    expense_type: Literal["repair", "maintenance", "supplies", "improvement"] = "repair"
    is_refund: StrictBool = False
    import_key: ShortText | None = None


class RowInput(ApiModel):
    collection: ClassVar[str]

    id: RowId | None = Field(default=None, description="Required in a batch.")
    created_at: Instant | None = None
    updated_at: Instant
    field_updated_at: dict[str, Instant] | None = Field(
        default=None,
        description="When each edited field was last set; the others date from createdAt. "
        "Without this map, every field dates from updatedAt.",
    )

    @classmethod
    @cache
    def get_editable_fields(cls) -> list[str]:
        return [to_camel(name) for name in cls.model_fields if name not in RowInput.model_fields]

    @field_validator("field_updated_at", mode="before")
    @classmethod
    def drop_unknown_fields(cls, value: Any) -> Any:
        if not value or not isinstance(value, dict):
            return value
        return {name: value[name] for name in cls.get_editable_fields() if name in value}


class UnitInput(UnitFields, RowInput):
    collection = "units"


class ContractorInput(ContractorFields, RowInput):
    collection = "contractors"


class ReminderInput(ReminderFields, RowInput):
    collection = "reminders"


class RecordInput(RecordFields, RowInput):
    collection = "records"


class StoredRow(ApiModel):
    id: RowId
    created_at: Instant
    updated_at: Instant
    field_updated_at: dict[str, Instant]


class Unit(UnitFields, StoredRow):
    pass


class Contractor(ContractorFields, StoredRow):
    pass


class Reminder(ReminderFields, StoredRow):
    pass


class Record(RecordFields, StoredRow):
    pass


class Tombstone(ApiModel):
    id: RowId
    deleted: Literal[True]
