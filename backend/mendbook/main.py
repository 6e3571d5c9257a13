"""The production entry point: `uvicorn mendbook.main:app`."""

from mendbook.adapters.mailer import SmtpMailer
from mendbook.adapters.social_providers import create_identity_providers
from mendbook.app import create_app
from mendbook.logs import configure_logging
from mendbook.settings import Settings, load_settings

configure_logging()
settings = load_settings(Settings)
app = create_app(
    settings, mailer=SmtpMailer(settings), identity_providers=create_identity_providers(settings)
)
