import asyncio
from contextlib import suppress
from threading import Event

from tests.support.concurrency import TIMEOUT_SECONDS


def test_sender_ends_after_a_disconnect_even_if_its_cancellation_is_lost(
    server, phone, monkeypatch
):
    check_started, sender_ended = Event(), Event()

    async def suppress_cancellation(_services, _token):
        asyncio.current_task().add_done_callback(lambda _task: sender_ended.set())
        check_started.set()
        with suppress(asyncio.CancelledError):
            await asyncio.Future()

    with server.subscribe_to_updates(phone):
        monkeypatch.setattr("mendbook.routes.updates.authenticate_token", suppress_cancellation)
        phone.create_row("units")
        assert check_started.wait(TIMEOUT_SECONDS)

    assert sender_ended.wait(TIMEOUT_SECONDS)
