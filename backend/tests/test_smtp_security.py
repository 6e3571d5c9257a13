import asyncio
import ssl

import pytest

from mendbook.controllers.email_sign_in import compose_code_message
from mendbook.errors import MailUnavailableError
from tests.support.certificates import write_certificate
from tests.support.smtp import run_smtp_server


@pytest.fixture(params=["starttls", "tls"])
def deliver_code(request, tmp_path, monkeypatch):
    """Sends a code to a new SMTP server, and returns the message that it received."""

    def deliver_with_certificate(certified_address="127.0.0.1", is_trusted=True):
        pem_path = tmp_path / "server.pem"
        write_certificate(pem_path, certified_address)
        if is_trusted:
            monkeypatch.setenv("SSL_CERT_FILE", str(pem_path))
        with run_smtp_server(request.param, pem_path) as smtp_server:
            message = compose_code_message("dana@example.com", "123456")
            asyncio.run(smtp_server.create_mailer().send_message(message))
            return smtp_server.receive_message()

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
