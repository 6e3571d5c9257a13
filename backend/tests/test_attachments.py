import errno
from itertools import repeat
from threading import Event
from unittest.mock import patch

import pytest

from tests.support.concurrency import TIMEOUT_SECONDS, run_in_parallel
from tests.support.media import PDF_FILE, create_image_file
from tests.support.responses import get_error, get_invalid_fields
from tests.support.rows import CREATED_AT, EARLIER, LATER, build_row, build_tombstone, create_id

NOT_FOUND = (404, "not_found")


@pytest.fixture
def attachment(phone, record):
    return phone.upload_file(record, createdAt=CREATED_AT, updatedAt=EARLIER)


def mark_as_receipt(phone, attachment, updated_at):
    body = {"kind": "receipt", "updatedAt": updated_at}
    return phone.send_json("PUT", f"/attachments/{attachment['id']}", body)


def test_upload_returns_the_row_that_a_pull_returns(phone, attachment):
    assert phone.pull_page()["attachments"] == [attachment]


def test_upload_keeps_the_phones_times(attachment):
    assert (attachment["createdAt"], attachment["updatedAt"]) == (CREATED_AT, EARLIER)


def test_dimensions_and_size_describe_the_stored_file(phone, record):
    attachment = phone.upload_file(record, create_image_file((80, 60)), width=1, height=1, bytes=1)

    assert (attachment["width"], attachment["height"]) == (80, 60)
    assert attachment["bytes"] == len(phone.download_file(attachment))


def test_pdf_reaches_a_second_phone_unchanged(server, phone, record):
    phone.upload_file(record, PDF_FILE, kind="receipt", fileName="Invoice #7 (final).pdf")
    second_phone = server.sign_in(phone.user["email"])

    [attachment] = second_phone.pull_page()["attachments"]
    response = second_phone.send_download(attachment)

    assert attachment["fileName"] == "Invoice #7 (final).pdf"
    assert (response.headers["Content-Type"], response.content) == ("application/pdf", PDF_FILE)


def test_file_name_is_escaped_in_the_download_header(phone, record):
    attachment = phone.upload_file(record, PDF_FILE, fileName='é "7"\r\nX: y')

    disposition = phone.send_download(attachment).headers["Content-Disposition"]

    assert disposition == "attachment; filename*=UTF-8''%C3%A9%20%227%22%0D%0AX%3A%20y"


def test_download_disables_type_sniffing(phone, attachment):
    assert phone.send_download(attachment).headers["X-Content-Type-Options"] == "nosniff"


def test_interrupted_download_closes_its_file(phone, attachment):
    closed = Event()

    def generate_endless_chunks():
        try:
            yield from repeat(bytes(1024))
        finally:
            closed.set()

    headers = {"Authorization": f"Bearer {phone.token}"}
    with (
        patch(
            "mendbook.adapters.media_storage.decrypt_file", return_value=generate_endless_chunks()
        ),
        phone.http.stream("GET", f"/attachments/{attachment['id']}", headers=headers),
    ):
        pass

    assert closed.wait(TIMEOUT_SECONDS)


def test_only_the_owner_can_download(server, attachment):
    assert get_error(server.sign_in().send_download(attachment)) == NOT_FOUND


def test_pdf_has_no_thumbnail(phone, record):
    attachment = phone.upload_file(record, PDF_FILE)

    assert get_error(phone.send_download(attachment, size="thumbnail")) == NOT_FOUND


def test_upload_repeated_after_a_lost_response_gives_one_attachment(phone, record, attachment):
    repeated = phone.upload_file(record, id=attachment["id"], kind="receipt")

    assert phone.pull_page()["attachments"] == [repeated] == [attachment]


def test_parallel_uploads_of_one_id_agree_on_one_file(phone, record):
    attachment_id = create_id()
    contents = [PDF_FILE + b"\n" * count for count in range(6)]

    results = run_in_parallel(
        lambda content: phone.upload_file(record, content, id=attachment_id), contents
    )

    assert {result["bytes"] for result in results} == {len(phone.download_file(results[0]))}


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_attachment_whose_full_file_is_lost_is_not_found(server, phone, attachment, size):
    full_file, _thumbnail_file = server.list_media_files(phone)
    full_file.unlink()

    assert get_error(phone.send_download(attachment, size=size)) == NOT_FOUND


@pytest.mark.parametrize("file_index", [0, 1], ids=["full", "thumbnail"])
def test_repeated_upload_replaces_a_lost_file(server, phone, record, attachment, file_index):
    server.list_media_files(phone)[file_index].unlink()

    assert phone.upload_file(record, id=attachment["id"]) == attachment
    assert phone.send_download(attachment, size="thumbnail").status_code == 200


def test_upload_does_not_restore_a_deleted_attachment(phone, record, attachment):
    phone.delete_row("attachments", attachment)

    assert phone.upload_file(record, id=attachment["id"]) == build_tombstone(attachment)
    assert get_error(phone.send_download(attachment)) == NOT_FOUND


def test_upload_to_an_unknown_record_is_reported_as_missing(phone):
    assert get_error(phone.send_upload(build_row("records"))) == (409, "parent_missing")


def test_upload_to_a_deleted_record_is_reported_as_deleted(phone, record):
    phone.delete_row("records", record)

    assert get_error(phone.send_upload(record)) == (410, "parent_deleted")


@pytest.mark.parametrize(
    ("field", "value"), [("id", "7"), ("kind", "scan"), ("fileName", "a\0"), ("createdAt", "now")]
)
def test_invalid_form_field_is_rejected_by_name(phone, record, field, value):
    assert get_invalid_fields(phone.send_upload(record, **{field: value})) == [field]


def test_full_disk_gives_a_retryable_error_and_stores_nothing(server, phone, record):
    with patch("os.fsync", side_effect=OSError(errno.ENOSPC, "No space left on device")):
        response = phone.send_upload(record)

    assert get_error(response) == (507, "storage_full")
    assert phone.pull_page()["attachments"] == server.list_media_files(phone) == []


def test_upload_that_filled_the_disk_succeeds_when_repeated(phone, record):
    attachment_id = create_id()
    # The full file and its two directories are flushed; the thumbnail fails.
    with patch("os.fsync", side_effect=[None, None, None, OSError(errno.ENOSPC, "No space left")]):
        assert phone.send_upload(record, id=attachment_id).status_code == 507

    attachment = phone.upload_file(record, id=attachment_id)

    assert phone.send_download(attachment, size="thumbnail").status_code == 200


def test_full_temporary_directory_gives_a_retryable_error(phone, record):
    with patch("tempfile.TemporaryFile", side_effect=OSError(errno.ENOSPC, "No space left")):
        response = phone.send_upload(record, PDF_FILE.ljust(2 * 1024**2))

    assert get_error(response) == (507, "storage_full")


@pytest.mark.parametrize(
    ("updated_at", "expected"), [(LATER, "receipt"), (EARLIER, "photo"), (CREATED_AT, "photo")]
)
def test_newest_kind_wins(phone, attachment, updated_at, expected):
    stored = mark_as_receipt(phone, attachment, updated_at).json()

    assert stored["kind"] == expected
    assert phone.pull_page()["attachments"] == [stored]


def test_kind_change_of_a_deleted_attachment_returns_the_tombstone(phone, attachment):
    phone.delete_row("attachments", attachment)

    assert mark_as_receipt(phone, attachment, LATER).json() == build_tombstone(attachment)


def test_kind_change_of_an_unknown_attachment_is_not_found(phone):
    assert get_error(mark_as_receipt(phone, {"id": create_id()}, LATER)) == NOT_FOUND
