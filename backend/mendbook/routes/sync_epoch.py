from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

SYNC_EPOCH_HEADER = "Sync-Epoch"


class SyncEpochMiddleware:
    """Adds the sync epoch to every response to an authenticated request, errors included."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        state = scope.setdefault("state", {})

        async def send_with_epoch(message: Message) -> None:
            if message["type"] == "http.response.start" and "caller" in state:
                MutableHeaders(scope=message).append(SYNC_EPOCH_HEADER, state["caller"].epoch)
            await send(message)

        await self.app(scope, receive, send_with_epoch)
