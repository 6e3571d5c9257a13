import asyncio
import json
from uuid import UUID

import pytest

from mendbook.database.change_listener import ChangeListener
from mendbook.database.connections import Database
from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.responses import receive_close_code
from tests.support.rows import build_row, create_id
from tests.support.servers import interrupt_database

PULL_SIGNAL = {"type": "pull"}

CHANGES = {
    "put": lambda phone, record: phone.create_row("units"),
    "push": lambda phone, record: phone.push_rows(units=[build_row("units")]),
    "delete": lambda phone, record: phone.delete_row("records", record),
    "upload": lambda phone, record: phone.upload_file(record),
    "settings": lambda phone, record: phone.send_json("PUT", "/account", {"currency": "EUR"}),
}


def receive_message(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))


async def is_signalled_by(server, phone, action):
    """Return whether `action` signals the account. A later change marks the end of the wait."""
    marker_phone = server.sign_in()
    listener = ChangeListener(Database(server.settings.database_url))
    async with listener.run():
        with (
            listener.subscribe(UUID(phone.user["id"])) as account_changed,
            listener.subscribe(UUID(marker_phone.user["id"])) as marker_changed,
        ):
            action()
            marker_phone.create_row("units")
            await asyncio.wait_for(marker_changed.wait(), TIMEOUT_SECONDS)
            return account_changed.is_set()


def test_valid_token_gets_a_signal_at_once(server, phone):
    with server.open_socket() as websocket:
        websocket.send(json.dumps({"token": phone.token}))

        assert receive_message(websocket) == PULL_SIGNAL


@pytest.mark.parametrize("message", ['{"token": "abc"}', '{"token": "\\ud83d"}', "[]", "{", b"\0"])
def test_bad_first_message_closes_with_4401(server, message):
    with server.open_socket() as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == 4401


def test_client_that_sends_no_token_is_disconnected(server, monkeypatch):
    monkeypatch.setattr("mendbook.routes.updates.TOKEN_TIMEOUT_SECONDS", 0)

    with server.open_socket() as websocket:
        assert receive_close_code(websocket) == 1008


@pytest.mark.parametrize("change", CHANGES)
def test_every_kind_of_change_sends_a_signal(server, phone, record, change):
    with server.subscribe_to_updates(phone) as websocket:
        CHANGES[change](phone, record)

        assert receive_message(websocket) == PULL_SIGNAL


def test_signal_crosses_application_instances(start_server):
    phone = start_server().sign_in()

    with start_server().subscribe_to_updates(phone) as websocket:
        phone.create_row("units")

        assert receive_message(websocket) == PULL_SIGNAL


@pytest.mark.parametrize("route", [("POST", "/auth/signout"), ("DELETE", "/account")])
def test_revoked_session_gets_a_last_signal_and_is_closed(server, phone, route):
    with server.subscribe_to_updates(phone) as websocket:
        phone.request(*route)

        assert receive_message(websocket) == PULL_SIGNAL
        assert receive_close_code(websocket) == 4401


def test_change_in_another_account_sends_no_signal(server, phone):
    other_phone = server.sign_in()

    assert not asyncio.run(is_signalled_by(server, phone, lambda: other_phone.create_row("units")))


def test_rejected_write_sends_no_signal(server, phone):
    orphan = build_row("records", unitId=create_id())

    assert not asyncio.run(
        is_signalled_by(server, phone, lambda: phone.push_rows(records=[orphan]))
    )


def test_signals_resume_after_a_database_restart(start_server, database_url):
    server = start_server()
    phone = server.sign_in()

    with server.subscribe_to_updates(phone) as websocket:
        with interrupt_database(database_url):
            pass
        signal_after_reconnection = receive_message(websocket)
        phone.create_row("units")

        assert signal_after_reconnection == receive_message(websocket) == PULL_SIGNAL
