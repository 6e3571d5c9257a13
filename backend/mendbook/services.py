from dataclasses import dataclass

from mendbook.adapters.mailer import Mailer
from mendbook.adapters.media_storage import MediaStorage
from mendbook.database.change_listener import ChangeListener
from mendbook.database.connections import Database
from mendbook.settings import Settings


@dataclass(frozen=True)
class Services:
    """The long-lived dependencies of one application instance."""

    settings: Settings
    database: Database
    change_listener: ChangeListener
    mailer: Mailer
    media_storage: MediaStorage
    app_url: str
