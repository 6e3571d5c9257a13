import json
from contextlib import contextmanager

from mendbook.adapters.mailer import SmtpMailer
from tests.support.processes import start_process
from tests.support.settings import create_settings


class SmtpServer:
    def __init__(self, process, security):
        self._output = process.stdout
        self.variables = {
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": self._output.readline().strip(),
            "SMTP_SECURITY": security,
            "SMTP_USERNAME": "mendbook",
            "SMTP_PASSWORD": "smtp password",
        }

    def create_mailer(self):
        return SmtpMailer(create_settings(self.variables))

    def receive_message(self):
        """Return the next message as `{recipients, isEncrypted, content}`."""
        return json.loads(self._output.readline())


@contextmanager
def run_smtp_server(security="none", pem_path=""):
    with start_process(["node", "tests/support/smtpServer.mjs", security, pem_path]) as process:
        yield SmtpServer(process, security)
