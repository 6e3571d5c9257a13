"""Requests that are within the size limits, but could still take a lot of memory."""

import gc
import json
import struct
import sys
import tracemalloc
from contextlib import contextmanager

import pytest
from PIL import ExifTags, Image

from tests.support.concurrency import run_in_parallel
from tests.support.media import PDF_FILE, create_image_file, encode_image
from tests.support.responses import get_error, get_invalid_fields
from tests.support.rows import build_row, get_ids
from tests.support.unfinished_requests import send_unfinished_request

MEGABYTE = 1024**2
TOO_LARGE = (413, "too_large")
JSON_HEADERS = {"Content-Type": "application/json"}


@contextmanager
def trace_memory():
    """Yield a function that returns the peak allocation, with the cycle collector disabled."""
    gc.disable()
    tracemalloc.start()
    try:
        yield lambda: tracemalloc.get_traced_memory()[1]
    finally:
        tracemalloc.stop()
        gc.enable()


def create_overlapping_exif(tag_count, value_bytes):
    """Return EXIF data in which every tag refers to the same `value_bytes` bytes."""
    tags = (struct.pack("<HHII", 1000 + index, 7, value_bytes, 8) for index in range(tag_count))
    return b"II*\0" + struct.pack("<IH", 8, tag_count) + b"".join(tags) + bytes(value_bytes)


def create_image_with_exif(image_format, exif):
    if image_format == "PNG":
        return encode_image(Image.new("RGB", (8, 8)), "PNG", exif=exif)
    # A JPEG segment holds 64 KiB at most, and the decoder joins all EXIF segments.
    parts = (exif[offset : offset + 60_000] for offset in range(0, len(exif), 60_000))
    segments = (struct.pack(">HH6s", 0xFFE1, len(part) + 8, b"Exif") + part for part in parts)
    jpeg = create_image_file()
    return jpeg[:2] + b"".join(segments) + jpeg[2:]


@pytest.mark.parametrize(
    "content",
    [b"[" * 9 * MEGABYTE, b'{"a":' * MEGABYTE, b'{"a\\\\":[' + b"{}," * 3 * MEGABYTE + b"{}]}"],
    ids=["nested arrays", "nested objects", "empty objects"],
)
def test_json_with_too_many_values_is_refused(phone, content):
    assert get_error(phone.request("POST", "/sync", JSON_HEADERS, content=content)) == TOO_LARGE


def test_delimiters_in_text_do_not_count_as_values(phone):
    units = [build_row("units", problemNotes='[{,"\\' * 800) for _ in range(500)]

    assert get_ids(phone.push_rows(units=units)["units"]) == get_ids(units)


def test_json_in_utf_16_is_rejected(phone):
    response = phone.request("POST", "/sync", JSON_HEADERS, content="{}".encode("utf-16-le"))

    assert get_invalid_fields(response) == ["body"]


def test_parallel_large_bodies_all_succeed(phone):
    units = [build_row("units", unknownField="a" * 2 * MEGABYTE) for _ in range(4)]

    stored_units = run_in_parallel(lambda unit: phone.put_row("units", unit), units)

    assert get_ids(stored_units) == get_ids(units)


def test_stalled_large_body_times_out(phone, monkeypatch):
    monkeypatch.setattr("mendbook.routes.body_limits.LARGE_BODY_TIMEOUT_SECONDS", 0)
    headers = {"Content-Length": 2 * MEGABYTE}

    error = send_unfinished_request(
        phone, ("/sync", "application/json"), headers, b" " * (MEGABYTE + 1)
    )

    assert error == (408, "request_timeout")


def test_rejected_large_bodies_do_not_stay_in_memory(phone):
    content = json.dumps({"units": "a" * 4 * MEGABYTE}).encode()

    with trace_memory() as get_peak_bytes:
        for _ in range(10):
            phone.request("POST", "/sync", JSON_HEADERS, content=content)

        assert get_peak_bytes() < 8 * len(content)


@pytest.mark.parametrize(
    "fields",
    [{"unknownField": "a" * 20_000}, {f"field{index}": "a" for index in range(100)}],
    ids=["long field", "many fields"],
)
def test_upload_with_oversized_form_fields_is_rejected(phone, record, fields):
    assert get_invalid_fields(phone.send_upload(record, PDF_FILE, **fields)) == ["body"]


def test_jpeg_of_50_megapixels_is_stored_upright_at_half_scale(phone, record):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    attachment = phone.upload_file(record, encode_image(Image.new("L", (10_000, 5_000)), exif=exif))

    assert (attachment["width"], attachment["height"]) == (2_500, 5_000)


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux limits the converter's memory")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_small_image_whose_metadata_expands_is_refused(phone, record, image_format):
    exif = create_overlapping_exif(tag_count=500, value_bytes=MEGABYTE)
    content = create_image_with_exif(image_format, exif)

    assert get_error(phone.send_upload(record, content)) == TOO_LARGE
