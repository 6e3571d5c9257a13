import asyncio
from io import BytesIO
from uuid import UUID

import pytest
from cryptography.exceptions import InvalidTag

from mendbook.adapters.media_storage import MediaStorage
from tests.support.media import PDF_FILE

KEY = bytes(range(32))
OWNER_ID = UUID(int=1)
ATTACHMENT_ID = str(UUID(int=2))


@pytest.fixture
def stored_path(tmp_path):
    storage = MediaStorage(tmp_path, KEY)
    asyncio.run(storage.write_file(OWNER_ID, ATTACHMENT_ID, "full", BytesIO(PDF_FILE)))
    return tmp_path / str(OWNER_ID) / f"{ATTACHMENT_ID}.full"


def decrypt_file(path, key=KEY):
    storage = MediaStorage(path.parent.parent, key)
    return b"".join(asyncio.run(storage.read_file(UUID(path.parent.name), path.stem, "full")))


def test_file_decrypts_to_its_content(stored_path):
    assert decrypt_file(stored_path) == PDF_FILE


def test_file_on_disk_has_no_plaintext(stored_path):
    assert b"Invoice" not in stored_path.read_bytes()


def test_unknown_format_version_is_refused(stored_path):
    stored_path.write_bytes(b"\x02" + stored_path.read_bytes()[1:])

    with pytest.raises(ValueError, match="unknown format version"):
        decrypt_file(stored_path)


def test_damaged_file_raises_before_any_chunk_is_returned(tmp_path, stored_path):
    stored_path.write_bytes(stored_path.read_bytes()[:-1])

    with pytest.raises(InvalidTag):
        asyncio.run(MediaStorage(tmp_path, KEY).read_file(OWNER_ID, ATTACHMENT_ID, "full"))


def test_another_key_does_not_decrypt_the_file(stored_path):
    with pytest.raises(InvalidTag):
        decrypt_file(stored_path, key=bytes(32))


def test_file_moved_to_another_attachment_does_not_decrypt(stored_path):
    moved_path = stored_path.rename(stored_path.with_stem(str(UUID(int=3))))

    with pytest.raises(InvalidTag):
        decrypt_file(moved_path)


def test_file_moved_to_another_account_does_not_decrypt(tmp_path, stored_path):
    other_directory = stored_path.parent.rename(tmp_path / str(UUID(int=3)))

    with pytest.raises(InvalidTag):
        decrypt_file(other_directory / stored_path.name)
