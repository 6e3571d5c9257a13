from concurrent.futures import ThreadPoolExecutor

import pytest

from mendbook.schemas.sync import PullResponse
from tests.support.rows import LATER, build_row, edit_row, get_ids


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr("mendbook.controllers.pull.PAGE_ROW_COUNT", 3)


def pull_all_pages(phone):
    pages = [phone.pull_page()]
    while pages[-1]["hasMore"]:
        pages.append(phone.pull_page(pages[-1]["cursor"]))
    return pages


def test_response_has_exactly_the_documented_fields(phone, unit, record):
    phone.create_row("contractors")
    phone.create_row("reminders", unitId=unit["id"])
    phone.upload_file(record)
    phone.delete_row("units", build_row("units"))

    page = phone.pull_page()

    assert PullResponse.model_validate(page).model_dump(mode="json") == page


@pytest.mark.usefixtures("unit")
def test_pull_without_changes_is_empty(phone):
    page = phone.pull_page()

    assert phone.pull_page(page["cursor"]) == {**page, "units": []}


@pytest.mark.usefixtures("unit")
def test_late_upload_with_an_old_time_is_pulled(phone):
    cursor = phone.pull_page()["cursor"]
    old_time = "2001-01-01T00:00:00.000Z"

    late_unit = phone.create_row("units", createdAt=old_time, updatedAt=old_time)

    assert phone.pull_page(cursor)["units"] == [late_unit]


@pytest.mark.usefixtures("small_pages")
@pytest.mark.parametrize(("unit_count", "expected_sizes"), [(4, [3, 3]), (5, [3, 3, 1])])
def test_pages_hold_each_change_once(phone, unit_count, expected_sizes):
    units = [build_row("units") for _ in range(unit_count)]
    contractors = [build_row("contractors") for _ in range(2)]
    phone.push_rows(units=units, contractors=contractors)
    phone.delete_row("units", units[0])

    rows_by_page = [page["units"] + page["contractors"] for page in pull_all_pages(phone)]

    assert [len(rows) for rows in rows_by_page] == expected_sizes
    assert get_ids(row for rows in rows_by_page for row in rows) == get_ids(units + contractors)


@pytest.mark.usefixtures("small_pages")
def test_row_edited_between_pages_is_pulled_again(phone):
    phone.push_rows(units=[build_row("units") for _ in range(4)])
    first_page = phone.pull_page()

    edited = phone.put_row("units", edit_row(first_page["units"][0], LATER, name="Edited"))

    assert edited in phone.pull_page(first_page["cursor"])["units"]


def test_pulls_during_parallel_writes_skip_nothing(phone):
    units = [build_row("units") for _ in range(40)]
    pages = [phone.pull_page()]

    with ThreadPoolExecutor(8) as executor:
        writes = [executor.submit(phone.put_row, "units", unit) for unit in units]
        while not all(write.done() for write in writes):
            pages.append(phone.pull_page(pages[-1]["cursor"]))
    pages.append(phone.pull_page(pages[-1]["cursor"]))

    assert get_ids(unit for page in pages for unit in page["units"]) == get_ids(units)


@pytest.mark.parametrize("template", ["2027-01-01", "\0", "{epoch}.99", "{epoch}." + "9" * 30])
def test_cursor_that_the_server_never_issued_pulls_everything(phone, unit, template):
    cursor = template.format(epoch=phone.pull_page()["epoch"])

    assert phone.pull_page(cursor)["units"] == [unit]


def test_large_response_is_compressed(phone):
    phone.push_rows(units=[build_row("units") for _ in range(20)])

    response = phone.request("GET", "/sync", {"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"
