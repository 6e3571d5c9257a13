from pydantic import Field, SkipValidation

from mendbook.schemas.account import User
from mendbook.schemas.attachments import Attachment
from mendbook.schemas.fields import ApiModel
from mendbook.schemas.rows import (
    Contractor,
    ContractorInput,
    Record,
    RecordInput,
    Reminder,
    ReminderInput,
    Tombstone,
    Unit,
    UnitInput,
)


class PushRequest(ApiModel):
    """Each row is validated separately, so an invalid row does not fail the batch."""

    units: list[SkipValidation[UnitInput]] = Field(default_factory=list)
    contractors: list[SkipValidation[ContractorInput]] = Field(default_factory=list)
    reminders: list[SkipValidation[ReminderInput]] = Field(default_factory=list)
    records: list[SkipValidation[RecordInput]] = Field(default_factory=list)


class RowError(ApiModel):
    id: str | None
    code: str
    message: str


class SyncResponse(ApiModel):
    units: list[Unit | Tombstone]
    contractors: list[Contractor | Tombstone]
    reminders: list[Reminder | Tombstone]
    records: list[Record | Tombstone]


class PushResponse(SyncResponse):
    errors: list[RowError]


class PullResponse(SyncResponse):
    user: User
    attachments: list[Attachment | Tombstone]
    epoch: str
    cursor: str
    has_more: bool
