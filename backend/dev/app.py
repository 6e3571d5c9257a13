from typing import get_args

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import fake_identity_provider
from dev.console_mailer import ConsoleMailer
from dev.fake_identity_provider import FakeIdentityProvider
from mendbook.app import create_app
from mendbook.errors import NotFoundError
from mendbook.schemas.account import EmailAddress
from mendbook.schemas.social_sign_in import ProviderName
from mendbook.settings import Settings


def create_dev_app(settings: Settings, app_url: str) -> FastAPI:
    mailer = ConsoleMailer()
    providers = {name: FakeIdentityProvider(name) for name in get_args(ProviderName)}
    app = create_app(settings, mailer=mailer, identity_providers=providers, app_url=app_url)
    app.include_router(fake_identity_provider.router)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )

    @app.get("/dev/sign-in-code")
    async def get_sign_in_code(email: EmailAddress | None = None) -> dict[str, str]:
        sent_code = mailer.find_latest_code(email)
        if sent_code is None:
            raise NotFoundError("No sign-in code has been sent")
        return sent_code

    return app
