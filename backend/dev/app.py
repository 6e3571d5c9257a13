from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.console_mailer import ConsoleMailer
from mendbook.app import create_app
from mendbook.errors import NotFoundError
from mendbook.schemas.account import EmailAddress
from mendbook.settings import Settings


def create_dev_app(settings: Settings, app_url: str) -> FastAPI:
    mailer = ConsoleMailer()
    app = create_app(settings, mailer=mailer, app_url=app_url)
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
