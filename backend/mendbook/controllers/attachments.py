from datetime import UTC, datetime
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from mendbook.adapters.file_encryption import FileChunks
from mendbook.adapters.media_conversion import Media, convert_upload
from mendbook.adapters.media_storage import FileSize, MediaStorage
from mendbook.controllers.references import resolve_references
from mendbook.database.collections import Row, is_tombstone
from mendbook.database.connections import Database
from mendbook.database.models import attachments
from mendbook.database.revisions import lock_account
from mendbook.database.row_store import load_row, load_rows, publish_rows
from mendbook.errors import LimitExceededError, NotFoundError
from mendbook.limits import MAX_ACCOUNT_MEDIA_BYTES, MAX_ATTACHMENT_COUNT
from mendbook.schemas.attachments import AttachmentInput, AttachmentUpdate
from mendbook.schemas.fields import format_instant
from mendbook.services import Services


async def add_attachment(
    services: Services, owner_id: UUID, record_id: UUID, upload: AttachmentInput, file: BinaryIO
) -> Row:
    """Store an upload. A repeated id returns the first result and replaces only lost files."""
    media = await convert_upload(file)
    attachment_id = str(upload.id)
    storage = services.media_storage
    async with services.database.begin() as connection:
        # Files are written under the lock and before the commit, so a row always has its own
        # files and a concurrent deletion leaves none behind.
        await lock_account(connection, owner_id)
        known_rows = await load_rows(
            connection, owner_id, {"attachments": {attachment_id}, "records": {str(record_id)}}
        )
        stored = known_rows["attachments"].get(attachment_id)
        if stored and (is_tombstone(stored) or await has_all_files(storage, owner_id, stored)):
            return stored

        attachment = (stored or create_row(owner_id, record_id, upload)) | describe_media(media)
        resolve_references("attachments", attachment, known_rows)
        await check_media_limits(connection, owner_id, attachment)
        for size, converted_file in media.files.items():
            await storage.write_file(owner_id, attachment_id, size, converted_file)
        await publish_rows(connection, owner_id, "attachments", [attachment])
    return attachment


async def update_attachment(
    database: Database, owner_id: UUID, attachment_id: UUID, change: AttachmentUpdate
) -> Row:
    async with database.begin() as connection:
        await lock_account(connection, owner_id)
        attachment = await load_row(connection, owner_id, "attachments", attachment_id)
        if attachment is None:
            raise NotFoundError(f"Attachment id={attachment_id} does not exist")
        if not is_tombstone(attachment) and change.updated_at > attachment["updatedAt"]:
            attachment |= change.model_dump()
            await publish_rows(connection, owner_id, "attachments", [attachment])
    return attachment


async def read_attachment(
    services: Services, owner_id: UUID, attachment_id: UUID, size: FileSize
) -> tuple[Row, FileChunks]:
    async with services.database.connect() as connection:
        attachment = await load_row(connection, owner_id, "attachments", attachment_id)
    storage = services.media_storage
    if attachment and not is_tombstone(attachment):
        chunks = await storage.read_file(owner_id, attachment["id"], size)
        # After a restore, a phone requests the thumbnail to learn whether to upload the file again.
        if chunks is not None and await storage.has_file(owner_id, attachment["id"], "full"):
            return attachment, chunks
    raise NotFoundError(f"Attachment id={attachment_id} has no file of size={size}")


def create_row(owner_id: UUID, record_id: UUID, upload: AttachmentInput) -> Row:
    created_at = upload.created_at or upload.updated_at or format_instant(datetime.now(UTC))
    return {
        "id": str(upload.id),
        "recordId": str(record_id),
        "kind": upload.kind,
        "fileName": upload.file_name or None,
        "remoteKey": f"{owner_id}/{upload.id}",
        "createdAt": created_at,
        "updatedAt": upload.updated_at or created_at,
    }


def describe_media(media: Media) -> Row:
    return {
        "contentType": media.content_type,
        "width": media.width,
        "height": media.height,
        "bytes": media.byte_count,
    }


async def has_all_files(storage: MediaStorage, owner_id: UUID, attachment: Row) -> bool:
    if not await storage.has_file(owner_id, attachment["id"], "full"):
        return False
    is_pdf = attachment["contentType"] == "application/pdf"
    return is_pdf or await storage.has_file(owner_id, attachment["id"], "thumbnail")


async def check_media_limits(connection: AsyncConnection, owner_id: UUID, attachment: Row) -> None:
    statement = select(
        func.count().filter(attachments.c.record_id == UUID(attachment["recordId"])) + 1,
        func.coalesce(func.sum(attachments.c.bytes), 0) + attachment["bytes"],
    ).where(attachments.c.owner_id == owner_id, attachments.c.id != UUID(attachment["id"]))
    attachment_count, media_bytes = (await connection.execute(statement)).one()
    if attachment_count > MAX_ATTACHMENT_COUNT:
        raise LimitExceededError(
            f"attachment_count={attachment_count} exceeds {MAX_ATTACHMENT_COUNT}"
        )
    if media_bytes > MAX_ACCOUNT_MEDIA_BYTES:
        raise LimitExceededError(f"media_bytes={media_bytes} exceeds {MAX_ACCOUNT_MEDIA_BYTES}")
