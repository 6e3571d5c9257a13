"""The production entry point: `uvicorn mendbook.main:app`."""

import gc
import sys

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

# Otherwise every full collection scans the imported modules, and pauses all requests meanwhile.
gc.freeze()
# Pillow holds the GIL while it encodes to memory, and the event loop waits this long to take it.
sys.setswitchinterval(0.001)
