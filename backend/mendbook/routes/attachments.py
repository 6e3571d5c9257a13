from typing import Annotated
from urllib.parse import quote

from fastapi import File, Response, UploadFile
from fastapi.responses import StreamingResponse
from starlette.background import BackgroundTask

from mendbook.adapters.media_storage import FileSize
from mendbook.controllers import attachments
from mendbook.controllers.row_deletion import delete_row
from mendbook.database.collections import Row
from mendbook.errors import TooLargeError
from mendbook.limits import MAX_UPLOAD_BYTES
from mendbook.routes.dependencies import AppServices, CurrentCaller, PathId
from mendbook.routes.route_classes import UploadRoute, create_authenticated_router
from mendbook.schemas.attachments import Attachment, AttachmentInput, AttachmentUpdate
from mendbook.schemas.rows import Tombstone

router = create_authenticated_router()
upload_router = create_authenticated_router(UploadRoute)


class AttachmentUpload(AttachmentInput):
    file: UploadFile


@upload_router.post("/records/{id}/attachments", response_model=Attachment | Tombstone)
async def upload_attachment(
    record_id: PathId,
    form: Annotated[AttachmentUpload, File()],
    caller: CurrentCaller,
    services: AppServices,
) -> Row:
    """Stores a JPEG, PNG, WebP or PDF. Repeating an `id` returns the first attachment."""
    if form.file.size and form.file.size > MAX_UPLOAD_BYTES:
        raise TooLargeError(f"file has {form.file.size} bytes, which exceeds {MAX_UPLOAD_BYTES}")
    return await attachments.add_attachment(
        services, caller.user.id, record_id, form, form.file.file
    )


@router.get(
    "/attachments/{id}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}, "application/pdf": {}}}},
)
async def download_attachment(
    attachment_id: PathId, caller: CurrentCaller, services: AppServices, size: FileSize = "full"
) -> Response:
    """Returns the file. Only images have a thumbnail."""
    attachment, chunks = await attachments.read_attachment(
        services, caller.user.id, attachment_id, size
    )
    headers = {"X-Content-Type-Options": "nosniff"}
    if file_name := attachment["fileName"]:
        headers["Content-Disposition"] = f"attachment; filename*=UTF-8''{quote(file_name, safe='')}"
    return StreamingResponse(
        chunks,
        media_type=attachment["contentType"],
        headers=headers,
        # Also runs when the client disconnects early.
        background=BackgroundTask(chunks.close),
    )


@router.put("/attachments/{id}", response_model=Attachment | Tombstone)
async def update_attachment(
    attachment_id: PathId, body: AttachmentUpdate, caller: CurrentCaller, services: AppServices
) -> Row:
    """Changes the kind, if `updatedAt` is newer than the stored value."""
    return await attachments.update_attachment(
        services.database, caller.user.id, attachment_id, body
    )


@router.delete("/attachments/{id}", status_code=204)
async def delete_attachment(
    attachment_id: PathId, caller: CurrentCaller, services: AppServices
) -> None:
    await delete_row(services, caller.user.id, "attachments", attachment_id)
