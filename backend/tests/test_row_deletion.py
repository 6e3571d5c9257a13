import pytest

from tests.support.rows import (
    COLLECTIONS,
    LATER,
    OPTIONAL_LINKS,
    build_row,
    build_tombstone,
    create_id,
)


@pytest.mark.parametrize("collection", COLLECTIONS)
def test_deleted_row_is_pulled_as_a_tombstone(phone, unit, collection):
    row = phone.create_row(collection, unitId=unit["id"])
    cursor = phone.pull_page()["cursor"]

    phone.delete_row(collection, row)

    assert phone.pull_page(cursor)[collection] == [build_tombstone(row)]


@pytest.mark.parametrize("collection", [*COLLECTIONS, "attachments"])
def test_delete_is_idempotent(phone, collection):
    path = f"/{collection}/{create_id()}"

    assert [phone.request("DELETE", path).status_code for _ in range(2)] == [204, 204]


def test_newer_put_does_not_restore_a_deleted_row(phone, unit):
    phone.delete_row("units", unit)

    assert phone.put_row("units", {**unit, "updatedAt": LATER}) == build_tombstone(unit)


def test_delete_that_overtakes_the_first_put_is_final(phone):
    unit = build_row("units")
    phone.delete_row("units", unit)

    assert phone.put_row("units", unit) == build_tombstone(unit)


def test_tombstone_applies_only_to_its_collection(phone, unit):
    phone.delete_row("records", unit)

    assert phone.put_row("units", unit) == unit


def test_unit_deletion_cascades(phone, unit):
    reminder = phone.create_row("reminders", unitId=unit["id"])
    record = phone.create_row("records", unitId=unit["id"], reminderId=reminder["id"])
    attachment = phone.upload_file(record)
    cursor = phone.pull_page()["cursor"]

    phone.delete_row("units", unit)

    page = phone.pull_page(cursor)
    assert page["reminders"] == [build_tombstone(reminder)]
    assert page["records"] == [build_tombstone(record)]
    assert page["attachments"] == [build_tombstone(attachment)]


def test_unit_deletion_keeps_the_records_of_other_units(phone, record):
    phone.delete_row("units", phone.create_row("units"))

    assert phone.pull_page()["records"] == [record]


def test_deletion_erases_the_content(server, phone, unit, record):
    phone.delete_row("units", unit)

    assert server.execute_sql("SELECT * FROM records WHERE id = $1", record["id"]) == []


@pytest.mark.parametrize("collection", ["units", "records", "attachments"])
def test_deletion_removes_the_files(server, phone, unit, record, collection):
    rows = {"units": unit, "records": record, "attachments": phone.upload_file(record)}

    phone.delete_row(collection, rows[collection])

    assert server.list_media_files(phone) == []


@pytest.mark.parametrize(("collection", "field"), OPTIONAL_LINKS)
def test_deletion_clears_links_and_keeps_the_records(phone, unit, collection, field):
    parent = phone.create_row(collection, unitId=unit["id"])
    record = phone.create_row("records", unitId=unit["id"], **{field: parent["id"]})
    cursor = phone.pull_page()["cursor"]

    phone.delete_row(collection, parent)

    assert phone.pull_page(cursor)["records"] == [{**record, field: None}]


def test_unit_deletion_clears_links_from_other_units_to_its_reminders(phone, unit):
    reminder = phone.create_row("reminders", unitId=unit["id"])
    other_unit = phone.create_row("units")
    record = phone.create_row("records", unitId=other_unit["id"], reminderId=reminder["id"])

    phone.delete_row("units", unit)

    assert phone.pull_page()["records"] == [{**record, "reminderId": None}]
