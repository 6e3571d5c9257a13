import asyncio
import logging
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from mendbook.errors import MailUnavailableError
from mendbook.settings import Settings

SMTP_TIMEOUT_SECONDS = 10
MAX_SMTP_CONNECTION_COUNT = 8

logger = logging.getLogger(__name__)


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None:
        """Deliver a message that has `To` and `Subject`, or raise MailUnavailableError."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        # A stalled SMTP server must not occupy the threads that read and write media files.
        self._executor = ThreadPoolExecutor(MAX_SMTP_CONNECTION_COUNT, "smtp")

    async def send_message(self, message: EmailMessage) -> None:
        message["From"] = self._settings.mail_from
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self._settings.public_url.host)
        loop = asyncio.get_running_loop()
        try:
            await loop.run_in_executor(self._executor, self._deliver_message, message)
        except OSError as error:
            # The text of an SMTP error can quote the recipient.
            logger.error("SMTP delivery failed: %s", type(error).__name__)
            raise MailUnavailableError("The SMTP server did not accept the message") from error

    def _deliver_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
