"""Bounds the memory that reading and parsing request bodies takes."""

import asyncio
import json
import traceback
from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from typing import Any

from fastapi import HTTPException, Request

from mendbook.routes.dependencies import get_services

LARGE_BODY_BYTES = 1024**2
LARGE_BODY_TIMEOUT_SECONDS = 60
# Parsed, `{},` takes over 20 times its size. A full batch has about 16,000 values.
MAX_JSON_VALUE_COUNT = 100_000
MAX_FORM_FIELD_COUNT = 50
MAX_FORM_FIELD_BYTES = 16 * 1024


class LimitedRequest(Request):
    """Raises HTTPException, because FastAPI turns any other error in a body into a 400."""

    def __init__(self, request: Request, max_body_bytes: int, cleanup: AsyncExitStack) -> None:
        """`cleanup` must close when the request has been handled."""
        super().__init__(request.scope, request.receive)
        self._max_body_bytes = max_body_bytes
        self._cleanup = cleanup
        self._content: bytes | None = None
        self._check_size(int(self.headers.get("content-length", 0)))

    async def stream(self) -> AsyncGenerator[bytes, None]:
        received_bytes = 0
        async for chunk in super().stream():
            received_bytes += len(chunk)
            self._check_size(received_bytes)
            yield chunk

    async def body(self) -> bytes:
        if self._content is None:
            content = bytearray()
            chunks = self.stream()
            async for chunk in chunks:
                content += chunk
                if len(content) > LARGE_BODY_BYTES:
                    await self._read_large_body(chunks, content)
            self._content = bytes(content)
        return self._content

    async def json(self) -> Any:
        content = await self.body()
        if has_too_many_values(content):
            raise HTTPException(413, f"The request body exceeds {MAX_JSON_VALUE_COUNT} JSON values")
        # Given bytes, json.loads would also accept UTF-16, for which the count is wrong.
        return json.loads(content.decode("utf-8-sig"))

    def form(self, **_limits: Any) -> Any:
        return super().form(
            max_files=1, max_fields=MAX_FORM_FIELD_COUNT, max_part_size=MAX_FORM_FIELD_BYTES
        )

    async def _read_large_body(self, chunks: AsyncIterator[bytes], content: bytearray) -> None:
        """Append the remaining `chunks` once no other request holds a large body in memory."""
        services = await get_services(self)
        await self._cleanup.enter_async_context(hold_large_body(services.large_body_lock))
        try:
            async with asyncio.timeout(LARGE_BODY_TIMEOUT_SECONDS):
                async for chunk in chunks:
                    content += chunk
        except TimeoutError:
            message = f"The request body took more than {LARGE_BODY_TIMEOUT_SECONDS} seconds"
            raise HTTPException(408, message) from None

    def _check_size(self, body_bytes: int) -> None:
        if body_bytes > self._max_body_bytes:
            raise HTTPException(413, f"The request body exceeds {self._max_body_bytes} bytes")


@asynccontextmanager
async def hold_large_body(lock: asyncio.Lock) -> AsyncIterator[None]:
    async with lock:
        try:
            yield
        except Exception as error:
            # An error and its frames can form a cycle, which would keep the body in memory.
            traceback.clear_frames(error.__traceback__)
            raise


def has_too_many_values(json_text: bytes) -> bool:
    if count_delimiters(json_text) <= MAX_JSON_VALUE_COUNT:
        return False
    unescaped_text = json_text.replace(b"\\\\", b"").replace(b'\\"', b"")
    # A value and its key have at most 4 quotes. Parts at even indexes are outside the strings.
    parts = unescaped_text.split(b'"', 4 * MAX_JSON_VALUE_COUNT)
    return count_delimiters(b"".join(parts[::2])) > MAX_JSON_VALUE_COUNT


def count_delimiters(json_text: bytes) -> int:
    """Count the characters that can precede a value."""
    return sum(map(json_text.count, b"[{,"))
