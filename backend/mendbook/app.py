from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from mendbook.adapters.identity_provider import IdentityProvider
from mendbook.adapters.mailer import Mailer
from mendbook.adapters.media_storage import MediaStorage
from mendbook.database.change_listener import ChangeListener
from mendbook.database.connections import Database
from mendbook.jobs.scheduler import schedule_jobs
from mendbook.routes import (
    account,
    attachments,
    email_sign_in,
    health,
    rows,
    social_sign_in,
    sync,
    unsubscribe,
    updates,
)
from mendbook.routes.cache_control import NoStoreMiddleware
from mendbook.routes.error_handling import add_error_handling
from mendbook.schemas.errors import ErrorBody
from mendbook.schemas.social_sign_in import ProviderName
from mendbook.services import Services
from mendbook.settings import Settings

APP_URL = "mendbook://sign-in"

ROUTERS = (
    sync.router,
    rows.router,
    attachments.upload_router,
    attachments.router,
    account.router,
    email_sign_in.router,
    social_sign_in.router,
    social_sign_in.browser_router,
    unsubscribe.router,
    updates.router,
    health.router,
)


def create_app(
    settings: Settings,
    *,
    mailer: Mailer,
    identity_providers: Mapping[ProviderName, IdentityProvider] | None = None,
    app_url: str = APP_URL,
) -> FastAPI:
    """Build the application. A sign-in through the browser ends with a redirect to `app_url`."""
    database = Database(settings.database_url)
    app = create_api()
    app.state.services = Services(
        settings=settings,
        database=database,
        change_listener=ChangeListener(database),
        mailer=mailer,
        identity_providers=identity_providers or {},
        media_storage=MediaStorage(
            settings.media_directory, settings.media_encryption_key.get_secret_value()
        ),
        app_url=app_url,
    )
    return app


def create_api() -> FastAPI:
    """Build the routes and middleware, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Mendbook",
        version="1.0.0",
        lifespan=run_services,
        openapi_url=None,
        responses={"default": {"model": ErrorBody, "description": "Error"}},
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handling(app)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(
        GZipMiddleware,
        minimum_size=1400,
        compresslevel=1,
        exclude_content_types=("image/jpeg", "application/pdf"),
    )
    return app


@asynccontextmanager
async def run_services(app: FastAPI) -> AsyncIterator[None]:
    services: Services = app.state.services
    async with services.change_listener.run():
        with schedule_jobs(services):
            yield
    await services.database.close()
