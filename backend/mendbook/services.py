import asyncio
from collections.abc import Mapping
from dataclasses import dataclass, field

from mendbook.adapters.identity_provider import IdentityProvider
from mendbook.adapters.mailer import Mailer
from mendbook.adapters.media_storage import MediaStorage
from mendbook.database.change_listener import ChangeListener
from mendbook.database.connections import Database
from mendbook.schemas.social_sign_in import ProviderName
from mendbook.settings import Settings


@dataclass(frozen=True)
class Services:
    """The long-lived dependencies of one application instance."""

    settings: Settings
    database: Database
    change_listener: ChangeListener
    mailer: Mailer
    identity_providers: Mapping[ProviderName, IdentityProvider]
    media_storage: MediaStorage
    app_url: str
    large_body_lock: asyncio.Lock = field(default_factory=asyncio.Lock)
