import pytest

from tests.support.responses import get_error, get_invalid_fields
from tests.support.rows import LATER, build_row, create_id
from tests.support.strategies import UNSTORABLE_TEXTS

TEXT_LIMITS = {
    ("units", "name"): 60,
    ("units", "address"): 200,
    ("units", "problemNotes"): 4000,
    ("contractors", "name"): 200,
    ("contractors", "trade"): 200,
    ("contractors", "phone"): 200,
    ("contractors", "email"): 254,
    ("contractors", "notes"): 4000,
    ("reminders", "title"): 100,
    ("records", "title"): 100,
    ("records", "notes"): 4000,
    ("records", "importKey"): 200,
}


@pytest.fixture(scope="module")
def put_value(server):
    """Sends a new, otherwise valid row that has `value` in `field`."""
    phone = server.sign_in()
    unit = phone.create_row("units")
    return lambda collection, field, value: phone.send_row(
        collection, build_row(collection, unitId=unit["id"]) | {field: value}
    )


@pytest.mark.parametrize(("collection", "field"), TEXT_LIMITS)
def test_length_limit_counts_code_points(put_value, collection, field):
    longest_text = "🚰" * TEXT_LIMITS[collection, field]

    assert put_value(collection, field, longest_text).json()[field] == longest_text
    assert get_invalid_fields(put_value(collection, field, longest_text + "x")) == [field]


@pytest.mark.parametrize(("collection", "field"), TEXT_LIMITS)
@pytest.mark.parametrize("text", UNSTORABLE_TEXTS, ids=["NUL", "lone surrogate"])
def test_text_that_cannot_be_stored_is_rejected(put_value, collection, field, text):
    assert get_invalid_fields(put_value(collection, field, text)) == [field]


@pytest.mark.parametrize(
    ("collection", "field", "value"),
    [
        ("units", "id", "not-a-uuid"),
        ("units", "name", " "),
        ("units", "name", None),
        ("units", "archived", "yes"),
        ("units", "updatedAt", "2027-01-01T09:00:00"),
        ("units", "updatedAt", "0001-01-01T00:00:00+01:00"),
        ("units", "updatedAt", 1_800_000_000),
        ("units", "updatedAt", "\ud83d"),
        ("units", "fieldUpdatedAt", {"name": "yesterday"}),
        ("units", "fieldUpdatedAt", []),
        ("reminders", "intervalCount", 0),
        ("reminders", "intervalCount", 366),
        ("reminders", "intervalUnit", "year"),
        ("reminders", "notifyHour", 24),
        ("records", "unitId", "\ud83d"),
        ("records", "date", "2027-02-29"),
        ("records", "date", "2027-01-01T00:00:00Z"),
        ("records", "category", "\ud83d"),
        ("records", "costCents", -1),
        ("records", "costCents", 85.5),
        ("records", "costCents", True),
        ("records", "costCents", float("nan")),
        ("records", "costCents", 1_000_000_001),
    ],
)
def test_invalid_value_is_rejected_by_field_name(put_value, collection, field, value):
    assert get_invalid_fields(put_value(collection, field, value)) == [field]


def test_maximum_cost_is_accepted(put_value):
    assert put_value("records", "costCents", 1_000_000_000).json()["costCents"] == 1_000_000_000


def test_unknown_fields_are_ignored(phone, unit):
    row = {**unit, "syncState": "pending", "deleted": True, "fieldUpdatedAt": {"color": LATER}}

    assert phone.put_row("units", row) == unit


def test_id_in_the_body_must_match_the_path(phone, unit):
    assert get_invalid_fields(phone.send_json("PUT", f"/units/{create_id()}", unit)) == ["id"]


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b'{"\xff"}', b"[" * 100_000],
    ids=["empty", "truncated", "array", "not UTF-8", "deeply nested"],
)
def test_malformed_body_is_rejected(phone, content):
    response = phone.request("POST", "/sync", {"Content-Type": "application/json"}, content=content)

    assert get_invalid_fields(response) == ["body"]


def test_unknown_route_has_the_standard_error_body(server):
    assert get_error(server.http.get("/tenants")) == (404, "not_found")
