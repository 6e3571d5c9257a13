from fastapi import Response

from mendbook.controllers import pull, push
from mendbook.routes.dependencies import AppServices, CurrentCaller
from mendbook.routes.route_classes import create_authenticated_router
from mendbook.routes.row_response import RowResponse
from mendbook.schemas.sync import PullResponse, PushRequest, PushResponse

router = create_authenticated_router()


@router.get("/sync", response_model=PullResponse)
async def pull_changes(caller: CurrentCaller, services: AppServices, since: str = "") -> Response:
    """Returns a page of the rows changed after `since`, the cursor of an earlier response."""
    page_json = await pull.pull_changes(services.database, caller, since)
    return Response(page_json, media_type="application/json")


@router.post("/sync", response_model=PushResponse)
async def push_rows(body: PushRequest, caller: CurrentCaller, services: AppServices) -> Response:
    """Applies a batch of PUT bodies in one transaction."""
    return RowResponse(await push.push_rows(services.database, caller.user.id, body))
