"""Delivers changes committed by any server process to this process's subscribers."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import asyncpg

from mendbook.database.connections import Database

CHANGE_CHANNEL = "mendbook_changes"
HEARTBEAT_INTERVAL_SECONDS = 30
HEARTBEAT_TIMEOUT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class ChangeListener:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._events_by_owner: dict[str, set[asyncio.Event]] = {}
        self._first_attempt_finished = asyncio.Event()

    @contextmanager
    def subscribe(self, owner_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the account may have changed."""
        event = asyncio.Event()
        events = self._events_by_owner.setdefault(str(owner_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_owner[str(owner_id)]

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        """Listen during the block, which starts once the first connection opens or fails."""
        async with asyncio.TaskGroup() as tasks:
            task = tasks.create_task(self._listen_with_reconnection())
            await self._first_attempt_finished.wait()
            yield
            task.cancel()

    async def _listen_with_reconnection(self) -> None:
        while True:
            try:
                await self._listen()
            except Exception as error:
                logger.warning("No LISTEN connection (%s); reconnecting", type(error).__name__)
            self._first_attempt_finished.set()
            # Whatever ended this connection has probably ended the pooled ones too.
            await self._database.close()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        connection = await self._database.open_driver_connection()
        try:
            terminated = asyncio.Event()
            connection.add_termination_listener(lambda _connection: terminated.set())
            await connection.add_listener(CHANGE_CHANNEL, self._handle_notification)
            self._first_attempt_finished.set()
            # Notifications sent while there was no connection are lost.
            for owner_id in self._events_by_owner:
                self._signal_subscribers(owner_id)
            while True:
                with suppress(TimeoutError):
                    async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                        await terminated.wait()
                await connection.execute("SELECT 1", timeout=HEARTBEAT_TIMEOUT_SECONDS)
        finally:
            connection.terminate()

    def _handle_notification(
        self, _connection: asyncpg.Connection, _process_id: int, _channel: str, owner_id: str
    ) -> None:
        self._signal_subscribers(owner_id)

    def _signal_subscribers(self, owner_id: str) -> None:
        for event in self._events_by_owner.get(owner_id, ()):
            event.set()
