from typing import Literal
from uuid import UUID

from pydantic import Field

from mendbook.schemas.fields import ApiModel, Instant, ShortText

AttachmentKind = Literal["photo", "receipt"]

MEASURED_BY_SERVER = "The stored value is measured from the file."


class AttachmentInput(ApiModel):
    id: UUID
    kind: AttachmentKind
    file_name: ShortText | None = None
    width: int | None = Field(default=None, ge=0, description=MEASURED_BY_SERVER)
    height: int | None = Field(default=None, ge=0, description=MEASURED_BY_SERVER)
    bytes: int | None = Field(default=None, ge=0, description=MEASURED_BY_SERVER)
    created_at: Instant | None = None
    updated_at: Instant | None = None


class AttachmentUpdate(ApiModel):
    kind: AttachmentKind
    updated_at: Instant


class Attachment(ApiModel):
    id: UUID
    record_id: UUID
    kind: AttachmentKind
    content_type: Literal["image/jpeg", "application/pdf"]
    file_name: str | None
    remote_key: str
    width: int
    height: int
    bytes: int
    created_at: Instant
    updated_at: Instant
