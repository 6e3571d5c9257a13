"""Runs `uvicorn mendbook.main:app` as a process, with a real SMTP server."""

import re
from contextlib import ExitStack
from email import message_from_string

import pytest

from tests.support.processes import run_python
from tests.support.production_server import start_server_process
from tests.support.responses import get_error, receive_close_code
from tests.support.servers import open_listening_socket, open_websocket
from tests.support.settings import create_environment
from tests.support.social_sign_in import APPLE_CREDENTIALS

EMAIL = "dana@example.com"


@pytest.fixture
def start_production_server(database_url, tmp_path, smtp_server):
    def start_uvicorn(**overrides):
        listening_socket, http = resources.enter_context(open_listening_socket())
        variables = smtp_server.variables | overrides
        process = start_server_process(listening_socket, database_url, tmp_path, **variables)
        return resources.enter_context(process), http

    with ExitStack() as resources:
        yield start_uvicorn


def sign_in_by_email(http, smtp_server):
    """Return the delivered message, the code in its body, and the response to that code."""
    http.post("/auth/email/start", json={"email": EMAIL}).raise_for_status()
    message = smtp_server.receive_message()
    [code] = re.findall(r"\d{6}", message_from_string(message["content"]).get_payload())
    return message, code, http.post("/auth/email/verify", json={"email": EMAIL, "code": code})


def test_code_delivered_over_smtp_signs_in(start_production_server, smtp_server):
    _, http = start_production_server()

    message, _, response = sign_in_by_email(http, smtp_server)

    assert message["recipients"] == [EMAIL]
    assert response.json()["user"]["email"] == EMAIL


@pytest.mark.parametrize(
    "overrides",
    [{"SMTP_PASSWORD": "wrong"}, {"SMTP_SECURITY": "starttls"}],
    ids=["wrong password", "server without TLS"],
)
def test_smtp_failure_gives_503(start_production_server, overrides):
    _, http = start_production_server(**overrides)

    response = http.post("/auth/email/start", json={"email": EMAIL})

    assert get_error(response) == (503, "mail_unavailable")


def test_provider_with_credentials_is_listed(start_production_server):
    _, http = start_production_server(**APPLE_CREDENTIALS)

    assert http.get("/auth/providers").json() == {"providers": ["apple"]}


def test_log_has_no_address_code_token_or_query_string(start_production_server, smtp_server):
    process, http = start_production_server()
    _, code, response = sign_in_by_email(http, smtp_server)
    token = response.json()["token"]
    http.get("/sync?since=private", headers={"Authorization": f"Bearer {token}"})

    process.terminate()
    log = process.stdout.read()

    assert "GET /sync HTTP" in log
    assert [secret for secret in (EMAIL, code, token, "private") if secret in log] == []


def test_oversized_websocket_message_closes_with_1009(start_production_server):
    _, http = start_production_server()

    with open_websocket(http) as websocket:
        websocket.send("a" * 5000)

        assert receive_close_code(websocket) == 1009


@pytest.mark.parametrize(
    ("name", "value"),
    [("SESSION_SECRET", "short secret"), ("MEDIA_ENCRYPTION_KEY", "c2hvcnQga2V5")],
)
def test_invalid_secret_stops_startup_without_being_printed(name, value):

    exit_code, output = run_python(["-m", "mendbook.main"], create_environment({name: value}))

    assert exit_code == 1
    assert output.startswith(f"Invalid environment variables. {name}: ")
    assert value not in output
