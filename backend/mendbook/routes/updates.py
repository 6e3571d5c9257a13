"""The WebSocket that tells a client when to pull. It carries no account data."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.websockets import WebSocketState
from pydantic import BaseModel, ValidationError

from mendbook.controllers.sessions import authenticate_token, decode_token
from mendbook.errors import UnauthorizedError
from mendbook.routes.dependencies import AppServices
from mendbook.routes.error_handling import classify_error
from mendbook.services import Services

PULL_SIGNAL = {"type": "pull"}
TOKEN_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


class TokenMessage(BaseModel):
    token: str


@router.websocket("/updates")
async def stream_updates(websocket: WebSocket, services: AppServices) -> None:
    await websocket.accept()
    try:
        async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
            message = await websocket.receive()
    except TimeoutError:
        await close_socket(websocket, status.WS_1008_POLICY_VIOLATION)
        return

    async with asyncio.TaskGroup() as tasks:
        sender = tasks.create_task(serve_client(websocket, services, message.get("text") or ""))
        while message["type"] != "websocket.disconnect":
            message = await websocket.receive()
        sender.cancel()


async def serve_client(websocket: WebSocket, services: Services, first_message: str) -> None:
    try:
        token = TokenMessage.model_validate_json(first_message).token
        await send_signals(websocket, services, token)
    except WebSocketDisconnect:
        return
    except (ValidationError, UnauthorizedError):
        await close_socket(websocket, UNAUTHORIZED_CLOSE_CODE)
    except Exception as error:
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER, classify_error(error).code)


async def send_signals(websocket: WebSocket, services: Services, token: str) -> None:
    user_id, _session_id = decode_token(services.settings.session_secret, token)
    # Subscribing first means that no change, such as a sign-out, can follow the check unnoticed.
    with services.change_listener.subscribe(user_id) as changed:
        await authenticate_token(services, token)
        await websocket.send_json(PULL_SIGNAL)
        # On Python 3.11, a cancellation can be lost during the wait for a pooled connection.
        while websocket.client_state is WebSocketState.CONNECTED:
            await changed.wait()
            changed.clear()
            # A revoked session gets this last signal, so that its pull receives the 401.
            await websocket.send_json(PULL_SIGNAL)
            await authenticate_token(services, token)


async def close_socket(websocket: WebSocket, code: int, reason: str = "") -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(code, reason)
