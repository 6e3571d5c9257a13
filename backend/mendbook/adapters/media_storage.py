"""Encrypted files at `<directory>/<owner id>/<attachment id>.<size>`.

A file is a format version byte, a 12-byte nonce, and the AES-256-GCM ciphertext with its tag.
The version and the relative path are the associated data, so a file that is moved to another
account or attachment does not decrypt.
"""

import asyncio
import errno
import os
import shutil
from collections.abc import Iterable
from contextlib import suppress
from datetime import UTC, datetime
from pathlib import Path
from typing import Literal, get_args
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from mendbook.errors import StorageFullError

FileSize = Literal["full", "thumbnail"]

FORMAT_VERSION = b"\x01"
NONCE_BYTES = 12
HEADER_BYTES = len(FORMAT_VERSION) + NONCE_BYTES
UUID_GLOB = "-".join("[0-9a-f]" * digit_count for digit_count in (8, 4, 4, 4, 12))


class MediaStorage:
    def __init__(self, directory: Path, encryption_key: bytes) -> None:
        self._directory = directory
        self._cipher = AESGCM(encryption_key)

    async def write_file(
        self, owner_id: UUID, attachment_id: str, size: FileSize, content: bytes
    ) -> None:
        """Store `content` atomically; it survives a power failure once this returns."""
        path = self._get_path(owner_id, attachment_id, size)
        encrypted_content = await asyncio.to_thread(self._encrypt_content, path, content)
        try:
            await write_durably(path, encrypted_content)
        except OSError as error:
            if is_disk_full(error):
                raise StorageFullError("The media volume is full") from error
            raise

    async def read_file(self, owner_id: UUID, attachment_id: str, size: FileSize) -> bytes | None:
        path = self._get_path(owner_id, attachment_id, size)
        try:
            async with aiofiles.open(path, "rb") as file:
                encrypted_content = await file.read()
        except FileNotFoundError:
            return None
        return await asyncio.to_thread(self._decrypt_content, path, encrypted_content)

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
        return FORMAT_VERSION + path.relative_to(self._directory).as_posix().encode()

    def _encrypt_content(self, path: Path, content: bytes) -> bytes:
        nonce = os.urandom(NONCE_BYTES)
        ciphertext = self._cipher.encrypt(nonce, content, self._get_associated_data(path))
        return FORMAT_VERSION + nonce + ciphertext

    def _decrypt_content(self, path: Path, content: bytes) -> bytes:
        version, nonce, ciphertext = content[:1], content[1:HEADER_BYTES], content[HEADER_BYTES:]
        if version != FORMAT_VERSION:
            raise ValueError(f"path={path} has the unknown format version {version!r}")
        return self._cipher.decrypt(nonce, ciphertext, self._get_associated_data(path))


def is_disk_full(error: BaseException | None) -> bool:
    return isinstance(error, OSError) and error.errno in (errno.ENOSPC, errno.EDQUOT)


async def write_durably(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, mode=0o700, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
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
