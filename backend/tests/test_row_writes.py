import asyncio

import pytest

from mendbook.controllers import row_writes
from tests.support.concurrency import run_in_parallel
from tests.support.responses import get_error
from tests.support.rows import (
    COLLECTIONS,
    EARLIER,
    LATER,
    OPTIONAL_LINKS,
    build_row,
    build_tombstone,
    create_id,
    edit_row,
)


@pytest.mark.parametrize("collection", COLLECTIONS)
def test_put_returns_the_row_that_a_pull_returns(phone, unit, collection):
    stored = phone.create_row(collection, unitId=unit["id"])

    assert stored in phone.pull_page()[collection]


def test_omitted_fields_take_their_defaults(phone, unit):
    row = build_row("records", unitId=unit["id"])

    assert phone.put_row("records", row) == {
        **row,
        "category": "other",
        "costCents": 0,
        "contractorId": None,
        "status": "done",
        "notes": None,
        "taxDeductible": True,
        "reminderId": None,
        "expenseType": "repair",
        "isRefund": False,
        "importKey": None,
    }


def test_text_is_stored_literally(phone, unit):
    title, notes = '<img src=x> & "Bob\'s" 🚰', " Cañería\r\n水管漏水\t\\u0000 %s :id $1 \u2028"
    phone.create_row("records", unitId=unit["id"], title=title, notes=notes)

    [record] = phone.pull_page()["records"]

    assert (record["title"], record["notes"]) == (title, notes)


@pytest.mark.parametrize(
    ("instant", "expected"),
    [
        ("2027-01-01T00:00:00Z", "2027-01-01T00:00:00.000Z"),
        ("2027-01-01T05:30:00.123456+13:00", "2026-12-31T16:30:00.123Z"),
        ("0001-01-01T00:00:00Z", "0001-01-01T00:00:00.000Z"),
        ("9999-12-31T23:59:59.999Z", "9999-12-31T23:59:59.999Z"),
    ],
)
def test_instants_are_returned_unclamped_in_javascript_format(phone, instant, expected):
    phone.create_row("units", createdAt=instant, updatedAt=instant)

    assert phone.pull_page()["units"][0]["updatedAt"] == expected


@pytest.mark.parametrize("order", [list, reversed])
def test_edits_to_different_fields_both_survive(phone, record, order):
    edits = [edit_row(record, EARLIER, costCents=8550), edit_row(record, LATER, status="open")]
    for edit in order(edits):
        phone.put_row("records", edit)

    assert phone.pull_page()["records"] == [edit_row(edits[0], LATER, status="open")]


@pytest.mark.parametrize("order", [list, reversed])
def test_newest_edit_of_a_field_wins(phone, record, order):
    edits = [edit_row(record, EARLIER, title="Older"), edit_row(record, LATER, title="Newer")]
    for edit in order(edits):
        phone.put_row("records", edit)

    assert phone.pull_page()["records"] == [edits[1]]


def test_parallel_edits_to_different_fields_all_survive(phone, record):
    changes = {"title": "Pipe", "costCents": 1, "status": "open", "notes": "Hi", "isRefund": True}
    edits = [edit_row(record, LATER, **{name: value}) for name, value in changes.items()]

    run_in_parallel(lambda edit: phone.put_row("records", edit), edits)

    assert phone.pull_page()["records"] == [edit_row(record, LATER, **changes)]


def test_tie_keeps_the_stored_value(phone, unit):
    phone.put_row("units", edit_row(unit, LATER, name="First"))

    assert phone.put_row("units", edit_row(unit, LATER, name="Second"))["name"] == "First"


def test_edit_to_an_equal_value_still_advances_the_field_time(phone, unit):
    phone.put_row("units", edit_row(unit, LATER, name=unit["name"]))

    assert phone.put_row("units", edit_row(unit, EARLIER, name="Older"))["name"] == unit["name"]


def test_put_without_field_times_sets_every_field(phone, unit):
    phone.put_row("units", edit_row(unit, EARLIER, address="12 Elm St"))

    stored = phone.put_row("units", {"id": unit["id"], "name": "Attic", "updatedAt": LATER})

    assert stored == edit_row(
        unit, LATER, name="Attic", address=None, problemNotes="", archived=False
    )


def test_older_put_without_field_times_changes_nothing(phone):
    stored = phone.put_row("units", {"id": create_id(), "name": "Newer", "updatedAt": LATER})
    older = {"id": stored["id"], "name": "Older", "updatedAt": EARLIER}

    assert phone.put_row("units", older) == stored


def test_repeated_put_takes_no_revision(phone, unit):
    cursor = phone.pull_page()["cursor"]

    phone.put_row("units", unit)

    assert phone.pull_page()["cursor"] == cursor


@pytest.mark.parametrize(
    ("collection", "field"),
    [
        ("reminders", "unitId"),
        ("records", "unitId"),
        ("records", "contractorId"),
        ("records", "reminderId"),
    ],
)
def test_unknown_parent_is_reported_as_missing(phone, unit, collection, field):
    row = build_row(collection, unitId=unit["id"]) | {field: create_id()}

    assert get_error(phone.send_row(collection, row)) == (409, "parent_missing")


@pytest.mark.parametrize("collection", ["reminders", "records"])
def test_deleted_unit_is_reported_as_deleted(phone, unit, collection):
    phone.delete_row("units", unit)

    response = phone.send_row(collection, build_row(collection, unitId=unit["id"]))

    assert get_error(response) == (410, "parent_deleted")


def test_edit_survives_when_the_record_moved_before_its_old_unit_was_deleted(phone, unit, record):
    moved = edit_row(record, EARLIER, unitId=phone.create_row("units")["id"])
    phone.put_row("records", moved)
    phone.delete_row("units", unit)

    stored = phone.put_row("records", edit_row(record, LATER, costCents=100))

    assert stored == edit_row(moved, LATER, costCents=100)


@pytest.mark.parametrize(("collection", "field"), OPTIONAL_LINKS)
def test_link_to_a_deleted_row_is_stored_as_null(phone, unit, collection, field):
    parent = phone.create_row(collection, unitId=unit["id"])
    phone.delete_row(collection, parent)

    assert phone.create_row("records", unitId=unit["id"], **{field: parent["id"]})[field] is None


def test_two_accounts_can_use_the_same_id(server, phone, unit):
    other_unit = edit_row(unit, LATER, name="Other account")

    assert server.sign_in().put_row("units", other_unit) == other_unit
    assert phone.pull_page()["units"] == [unit]


def test_parent_in_another_account_is_reported_as_missing(server, record):
    assert get_error(server.sign_in().send_row("records", record)) == (409, "parent_missing")


def test_row_deleted_between_the_read_and_the_write_stays_deleted(phone, record, monkeypatch):
    store_rows = row_writes.store_rows

    async def delete_then_store_rows(*arguments):
        await asyncio.to_thread(phone.delete_row, "records", record)
        return await store_rows(*arguments)

    monkeypatch.setattr(row_writes, "store_rows", delete_then_store_rows)
    edit = edit_row(record, "2030-01-01T00:00:00.000Z", title="Edited")

    assert phone.put_row("records", edit) == build_tombstone(record)
