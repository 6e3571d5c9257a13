import asyncio
import json
import ssl

import pytest
from pydantic import SecretStr

from dev.settings import create_dev_settings
from mendbook.adapters.mailer import SmtpMailer
from mendbook.controllers.email_sign_in import compose_code_message
from mendbook.errors import MailUnavailableError
from tests.support.certificates import write_certificate
from tests.support.processes import start_process

SMTP_HOST = "127.0.0.1"


@pytest.fixture(params=["starttls", "tls"])
def deliver_code(request, tmp_path, monkeypatch):
    """Sends a code to a new SMTP server, and returns the message that it received."""

    def deliver_with_certificate(certified_address=SMTP_HOST, is_trusted=True):
        pem_path = tmp_path / "server.pem"
        write_certificate(pem_path, certified_address)
        if is_trusted:
            monkeypatch.setenv("SSL_CERT_FILE", str(pem_path))
        command = ["node", "tests/support/smtpServer.mjs", request.param, pem_path]
        with start_process(command) as smtp_server:
            settings = create_dev_settings("postgresql:///unused", tmp_path, "https://example.com")
            smtp_settings = {
                "smtp_host": SMTP_HOST,
                "smtp_port": int(smtp_server.stdout.readline()),
                "smtp_security": request.param,
                "smtp_username": "mendbook",
                "smtp_password": SecretStr("smtp password"),
            }
            mailer = SmtpMailer(settings.model_copy(update=smtp_settings))
            asyncio.run(mailer.send_message(compose_code_message("dana@example.com", "123456")))
            return json.loads(smtp_server.stdout.readline())

    return deliver_with_certificate


def test_code_is_delivered_over_an_encrypted_connection(deliver_code):
    message = deliver_code()

    assert message["isEncrypted"]
    assert "Your Mendbook code is 123456" in message["content"]


@pytest.mark.parametrize(
    "certificate",
    [{"is_trusted": False}, {"certified_address": "127.0.0.2"}],
    ids=["unknown issuer", "another host"],
)
def test_invalid_certificate_stops_the_delivery(deliver_code, certificate):
    with pytest.raises(MailUnavailableError) as failure:
        deliver_code(**certificate)

    assert isinstance(failure.value.__cause__, ssl.SSLCertVerificationError)
