"""The format of a stored file: a version byte, a nonce, the AES-256-GCM ciphertext and its tag.

Both directions work in chunks, so memory use does not depend on the size of a file.
"""

import os
from collections.abc import Generator, Iterator
from pathlib import Path
from typing import BinaryIO

from cryptography.hazmat.primitives.ciphers import Cipher, algorithms, modes

FORMAT_VERSION = b"\x01"
NONCE_BYTES = 12
TAG_BYTES = 16
CHUNK_BYTES = 256 * 1024

# Blocks while it reads, and keeps its file open until it is exhausted or closed.
FileChunks = Generator[bytes, None, None]


def encrypt_file(file: BinaryIO, key: bytes, associated_data: bytes) -> Iterator[bytes]:
    nonce = os.urandom(NONCE_BYTES)
    encryptor = Cipher(algorithms.AES256(key), modes.GCM(nonce)).encryptor()
    encryptor.authenticate_additional_data(FORMAT_VERSION + associated_data)
    yield FORMAT_VERSION + nonce
    file.seek(0)
    while chunk := file.read(CHUNK_BYTES):
        yield encryptor.update(chunk)
    yield encryptor.finalize() + encryptor.tag


def decrypt_file(path: Path, key: bytes, associated_data: bytes) -> FileChunks:
    """Yield an empty chunk once the whole file has been verified, and then its content."""
    with path.open("rb") as file:
        # The tag is verified only after the last chunk, so the first pass discards the plaintext.
        for _chunk in decrypt_chunks(file, key, associated_data):
            pass
        yield b""
        yield from decrypt_chunks(file, key, associated_data)


def decrypt_chunks(file: BinaryIO, key: bytes, associated_data: bytes) -> Iterator[bytes]:
    tag_offset = file.seek(0, os.SEEK_END) - TAG_BYTES
    file.seek(0)
    version = file.read(len(FORMAT_VERSION))
    if version != FORMAT_VERSION:
        raise ValueError(f"file={file.name} has the unknown format version {version!r}")
    decryptor = Cipher(algorithms.AES256(key), modes.GCM(file.read(NONCE_BYTES))).decryptor()
    decryptor.authenticate_additional_data(FORMAT_VERSION + associated_data)
    for offset in range(file.tell(), tag_offset, CHUNK_BYTES):
        yield decryptor.update(file.read(min(CHUNK_BYTES, tag_offset - offset)))
    yield decryptor.finalize_with_tag(file.read(TAG_BYTES))
