import pytest
from websockets.exceptions import ConnectionClosed

from tests.support.concurrency import TIMEOUT_SECONDS


def get_error(response):
    """Return the status and the error code."""
    return response.status_code, response.json().get("code")


def get_invalid_fields(response):
    assert get_error(response) == (422, "validation_failed"), response.text
    return list(response.json()["fields"])


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closure:
        websocket.recv(TIMEOUT_SECONDS)
    return closure.value.rcvd.code
