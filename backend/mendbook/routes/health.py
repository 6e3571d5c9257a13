from fastapi import APIRouter
from sqlalchemy import select

from mendbook.database.models import sync_epoch
from mendbook.routes.dependencies import AppServices
from mendbook.routes.route_classes import PublicRoute

router = APIRouter(route_class=PublicRoute)


@router.get("/health")
async def check_health(services: AppServices) -> dict[str, str]:
    """Succeeds when the database responds."""
    async with services.database.connect() as connection:
        await connection.execute(select(sync_epoch))
    return {"status": "ok"}
