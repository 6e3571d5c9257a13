from collections import Counter

import pytest

from mendbook.limits import MAX_ROW_COUNTS
from tests.support.concurrency import run_in_parallel
from tests.support.media import PDF_FILE
from tests.support.responses import get_error
from tests.support.rows import LATER, build_row, create_id, edit_row
from tests.support.unfinished_requests import send_unfinished_request

MEGABYTE = 1024**2
TOO_LARGE = (413, "too_large")
LIMIT_EXCEEDED = (422, "limit_exceeded")

SYNC_ROUTE = ("/sync", "application/json")
SIGN_IN_ROUTE = ("/auth/email/start", "application/json")
UPLOAD_ROUTE = (f"/records/{create_id()}/attachments", "multipart/form-data; boundary=b")
FILE_PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'

with_oversized_bodies = pytest.mark.parametrize(
    ("route", "body_bytes"),
    [(SYNC_ROUTE, 10 * MEGABYTE + 1), (UPLOAD_ROUTE, 21 * MEGABYTE), (SIGN_IN_ROUTE, 65 * 1024)],
    ids=["JSON", "upload", "sign-in"],
)


@pytest.fixture
def units_at_limit(phone):
    return phone.push_rows(units=[build_row("units") for _ in range(500)])["units"]


@with_oversized_bodies
def test_oversized_length_is_refused_before_the_body(phone, route, body_bytes):
    assert send_unfinished_request(phone, route, {"Content-Length": body_bytes}) == TOO_LARGE


@with_oversized_bodies
def test_chunked_body_is_refused_at_the_limit(phone, route, body_bytes):
    chunk = b"%x\r\n%b\r\n" % (body_bytes, FILE_PART_HEADER.ljust(body_bytes))
    headers = {"Transfer-Encoding": "chunked"}

    assert send_unfinished_request(phone, route, headers, chunk) == TOO_LARGE


@pytest.mark.parametrize("route", [SYNC_ROUTE, UPLOAD_ROUTE], ids=["JSON", "upload"])
def test_unauthenticated_request_is_refused_before_the_body(phone, route):
    phone.request("POST", "/auth/signout")

    assert send_unfinished_request(phone, route, {"Content-Length": 100}) == (401, "unauthorized")


def test_file_limit_is_20_megabytes(phone, record):
    largest_file = PDF_FILE.ljust(20 * MEGABYTE)

    assert phone.upload_file(record, largest_file)["bytes"] == 20 * MEGABYTE
    assert get_error(phone.send_upload(record, largest_file + b" ")) == TOO_LARGE


def test_record_holds_20_attachments_even_under_parallel_uploads(phone, record):
    responses = run_in_parallel(phone.send_upload, [record] * 23)

    assert Counter(map(get_error, responses)) == {(200, None): 20, LIMIT_EXCEEDED: 3}


def test_account_media_size_is_limited(phone, record, monkeypatch):
    monkeypatch.setattr("mendbook.controllers.attachments.MAX_ACCOUNT_MEDIA_BYTES", len(PDF_FILE))
    phone.upload_file(record, PDF_FILE)

    assert get_error(phone.send_upload(record, PDF_FILE)) == LIMIT_EXCEEDED


def test_account_holds_500_units(phone, units_at_limit):
    assert len(units_at_limit) == 500
    assert get_error(phone.send_row("units", build_row("units"))) == LIMIT_EXCEEDED


def test_unit_can_be_edited_at_the_limit(phone, units_at_limit):
    edited = edit_row(units_at_limit[0], LATER, name="Attic")

    assert phone.put_row("units", edited) == edited


def test_deleted_units_do_not_count(phone, units_at_limit):
    phone.delete_row("units", units_at_limit[0])

    assert phone.send_row("units", build_row("units")).status_code == 200


def test_batch_stores_records_up_to_the_limit(phone, unit, monkeypatch):
    monkeypatch.setitem(MAX_ROW_COUNTS, "records", 2)

    result = phone.push_rows(records=[build_row("records", unitId=unit["id"]) for _ in range(3)])

    assert len(result["records"]) == 2
    assert [error["code"] for error in result["errors"]] == ["limit_exceeded"]
