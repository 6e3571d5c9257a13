import asyncio

from mendbook.app import create_app
from mendbook.errors import MailUnavailableError


class RecordingMailer:
    def __init__(self, refused_emails=()):
        self.refused_emails = refused_emails
        self.messages = []

    async def send_message(self, message):
        if message["To"] in self.refused_emails:
            raise MailUnavailableError
        self.messages.append(message)


def execute_job(server, job, mailer=None):
    """Run `job(services)` as another process with the server's settings would."""
    services = create_app(server.settings, mailer=mailer).state.services

    async def execute_and_close():
        try:
            await job(services)
        finally:
            await services.database.close()

    asyncio.run(execute_and_close())
