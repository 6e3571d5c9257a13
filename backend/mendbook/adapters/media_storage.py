"""Encrypted files at `<directory>/<owner id>/<attachment id>.<size>`.

The relative path is the associated data, so a file that is moved to another account or attachment
does not decrypt.
"""

import asyncio
import os
import shutil
from collections.abc import Iterable
from contextlib import suppress
from datetime import UTC, datetime
from pathlib import Path
from typing import BinaryIO, Literal, get_args
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os

from mendbook.adapters.file_encryption import FileChunks, decrypt_file, encrypt_file

FileSize = Literal["full", "thumbnail"]

UUID_GLOB = "-".join("[0-9a-f]" * digit_count for digit_count in (8, 4, 4, 4, 12))


class MediaStorage:
    def __init__(self, directory: Path, encryption_key: bytes) -> None:
        self._directory = directory
        self._key = encryption_key

    async def write_file(
        self, owner_id: UUID, attachment_id: str, size: FileSize, file: BinaryIO
    ) -> None:
        """Store `file` atomically; it survives a power failure once this returns."""
        path = self._get_path(owner_id, attachment_id, size)
        await write_durably(path, encrypt_file(file, self._key, self._get_associated_data(path)))

    async def read_file(
        self, owner_id: UUID, attachment_id: str, size: FileSize
    ) -> FileChunks | None:
        """Verify the file and return its content, or None if it is absent."""
        path = self._get_path(owner_id, attachment_id, size)
        chunks = decrypt_file(path, self._key, self._get_associated_data(path))
        try:
            await asyncio.to_thread(next, chunks)
        except FileNotFoundError:
            return None
        return chunks

    async def has_file(self, owner_id: UUID, attachment_id: str, size: FileSize) -> bool:
        return await asyncio.to_thread(self._get_path(owner_id, attachment_id, size).exists)

    async def remove_attachments(self, owner_id: UUID, attachment_ids: Iterable[str]) -> None:
        for attachment_id in attachment_ids:
            for size in get_args(FileSize):
                await remove_file(self._get_path(owner_id, attachment_id, size))

    async def remove_account(self, owner_id: UUID) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, self._directory / str(owner_id))

    async def remove_temporary_files(self, owner_id: UUID, written_before: datetime) -> None:
        """Remove the partial files of interrupted writes."""
        for path in await find_paths(self._directory / str(owner_id), f"{UUID_GLOB}.tmp"):
            written_at = await get_write_time(path)
            if written_at and written_at < written_before:
                await remove_file(path)

    async def list_owner_ids(self) -> set[UUID]:
        return {UUID(path.name) for path in await find_paths(self._directory, UUID_GLOB)}

    async def list_attachment_ids(self, owner_id: UUID) -> set[str]:
        paths = await find_paths(self._directory / str(owner_id), f"{UUID_GLOB}.*")
        names = (path.name.split(".", 1) for path in paths)
        return {attachment_id for attachment_id, size in names if size in get_args(FileSize)}

    async def get_write_times(self, owner_id: UUID, attachment_id: str) -> list[datetime]:
        """Return the modification time of each file that the attachment has."""
        paths = [self._get_path(owner_id, attachment_id, size) for size in get_args(FileSize)]
        return [written_at for path in paths if (written_at := await get_write_time(path))]

    def _get_path(self, owner_id: UUID, attachment_id: str, size: FileSize) -> Path:
        return self._directory / str(owner_id) / f"{attachment_id}.{size}"

    def _get_associated_data(self, path: Path) -> bytes:
        return path.relative_to(self._directory).as_posix().encode()


async def write_durably(path: Path, chunks: Iterable[bytes]) -> None:
    await aiofiles.os.makedirs(path.parent, mode=0o700, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.writelines(chunks)
            await file.flush()
            await asyncio.to_thread(os.fsync, file.fileno())
        await aiofiles.os.replace(temporary_path, path)
    finally:
        await remove_file(temporary_path)
    # The file's directory may itself be new.
    for directory in (path.parent, path.parent.parent):
        await asyncio.to_thread(sync_directory, directory)


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def find_paths(directory: Path, pattern: str) -> list[Path]:
    return await asyncio.to_thread(lambda: list(directory.glob(pattern)))


async def get_write_time(path: Path) -> datetime | None:
    try:
        return datetime.fromtimestamp(await aiofiles.os.path.getmtime(path), UTC)
    except FileNotFoundError:
        return None


async def remove_file(path: Path) -> None:
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(path)
