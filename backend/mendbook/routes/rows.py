from mendbook.controllers.row_deletion import delete_row
from mendbook.controllers.row_writes import put_row
from mendbook.errors import EpochChangedError
from mendbook.routes.dependencies import AppServices, CurrentCaller, PathId
from mendbook.routes.route_classes import create_authenticated_router
from mendbook.routes.row_response import RowResponse
from mendbook.schemas import rows

router = create_authenticated_router()


@router.put("/units/{id}", response_model=rows.Unit | rows.Tombstone)
async def put_unit(
    row_id: PathId, body: rows.UnitInput, caller: CurrentCaller, services: AppServices
) -> RowResponse:
    return RowResponse(await put_row(services.database, caller.user.id, row_id, body))


@router.delete("/units/{id}", status_code=204)
async def delete_unit(
    row_id: PathId, caller: CurrentCaller, services: AppServices, epoch: str | None = None
) -> None:
    # A restore can undo a record's move out of the unit, and the cascade would then delete it.
    if epoch not in (None, caller.epoch):
        raise EpochChangedError(f"the epoch parameter is not the current epoch={caller.epoch}")
    await delete_row(services, caller.user.id, "units", row_id)


@router.put("/contractors/{id}", response_model=rows.Contractor | rows.Tombstone)
async def put_contractor(
    row_id: PathId, body: rows.ContractorInput, caller: CurrentCaller, services: AppServices
) -> RowResponse:
    return RowResponse(await put_row(services.database, caller.user.id, row_id, body))


@router.delete("/contractors/{id}", status_code=204)
async def delete_contractor(row_id: PathId, caller: CurrentCaller, services: AppServices) -> None:
    await delete_row(services, caller.user.id, "contractors", row_id)


@router.put("/reminders/{id}", response_model=rows.Reminder | rows.Tombstone)
async def put_reminder(
    row_id: PathId, body: rows.ReminderInput, caller: CurrentCaller, services: AppServices
) -> RowResponse:
    return RowResponse(await put_row(services.database, caller.user.id, row_id, body))


@router.delete("/reminders/{id}", status_code=204)
async def delete_reminder(row_id: PathId, caller: CurrentCaller, services: AppServices) -> None:
    await delete_row(services, caller.user.id, "reminders", row_id)


@router.put("/records/{id}", response_model=rows.Record | rows.Tombstone)
async def put_record(
    row_id: PathId, body: rows.RecordInput, caller: CurrentCaller, services: AppServices
) -> RowResponse:
    return RowResponse(await put_row(services.database, caller.user.id, row_id, body))


@router.delete("/records/{id}", status_code=204)
async def delete_record(row_id: PathId, caller: CurrentCaller, services: AppServices) -> None:
    await delete_row(services, caller.user.id, "records", row_id)
