import pytest

from mendbook.schemas.sync import PushResponse
from tests.support.responses import get_error
from tests.support.rows import (
    EARLIER,
    LATER,
    build_row,
    build_tombstone,
    create_id,
    edit_row,
    get_ids,
)


def get_error_codes(result):
    return {error["id"]: error["code"] for error in result["errors"]}


def test_parents_and_children_can_share_a_batch(phone):
    unit, contractor = build_row("units"), build_row("contractors")
    reminder = build_row("reminders", unitId=unit["id"])
    links = {"unitId": unit["id"], "contractorId": contractor["id"], "reminderId": reminder["id"]}

    result = phone.push_rows(
        records=[build_row("records", **links)],
        reminders=[reminder],
        contractors=[contractor],
        units=[unit],
    )

    assert result.pop("errors") == []
    assert result == {collection: phone.pull_page()[collection] for collection in result}


def test_response_has_exactly_the_documented_fields(phone):
    result = phone.push_rows(units=[build_row("units"), build_row("units", name="")])

    assert PushResponse.model_validate(result).model_dump(mode="json") == result


def test_empty_batch_succeeds(phone):
    assert phone.push_rows()["errors"] == []


def test_rejected_rows_do_not_block_the_others(phone, unit):
    deleted_unit = build_row("units")
    phone.delete_row("units", deleted_unit)
    invalid = build_row("records", unitId=unit["id"], costCents=-1)
    without_parent = build_row("records", unitId=create_id())
    orphan = build_row("records", unitId=deleted_unit["id"])
    valid = build_row("records", unitId=unit["id"])

    result = phone.push_rows(records=[invalid, without_parent, orphan, valid])

    assert get_ids(phone.pull_page()["records"]) == [valid["id"]]
    assert get_error_codes(result) == {
        invalid["id"]: "validation_failed",
        without_parent["id"]: "parent_missing",
        orphan["id"]: "parent_deleted",
    }


def test_validation_message_names_the_field(phone):
    [error] = phone.push_rows(units=[build_row("units", address="\ud83d")])["errors"]

    assert error["message"].startswith("address: ")


@pytest.mark.parametrize("body", [None, 5, [], {}, {"id": 5}, {"id": "\ud83d"}])
def test_row_without_a_usable_id_is_reported_with_a_null_id(phone, body):
    assert get_error_codes(phone.push_rows(units=[body])) == {None: "validation_failed"}


def test_two_edits_of_one_row_are_merged(phone, unit):
    renamed = edit_row(unit, EARLIER, name="Attic")

    phone.push_rows(units=[renamed, edit_row(unit, LATER, archived=True)])

    assert phone.pull_page()["units"] == [edit_row(renamed, LATER, archived=True)]


def test_deleted_row_is_returned_as_a_tombstone(phone, unit):
    phone.delete_row("units", unit)

    assert phone.push_rows(units=[unit])["units"] == [build_tombstone(unit)]


def test_batch_of_500_rows_is_stored(phone, unit):
    records = [build_row("records", unitId=unit["id"]) for _ in range(500)]

    phone.push_rows(records=records)

    assert get_ids(phone.pull_page()["records"]) == get_ids(records)


def test_batch_of_501_rows_is_refused(phone, unit, record):
    response = phone.send_json("POST", "/sync", {"units": [unit], "records": [record] * 500})

    assert get_error(response) == (422, "limit_exceeded")
