import pytest

from mendbook.database.models import metadata
from tests.support.accounts import populate_account
from tests.support.concurrency import run_in_parallel
from tests.support.responses import get_error, get_invalid_fields


def populate_account_with_tombstone(phone):
    populate_account(phone)
    phone.delete_row("units", phone.create_row("units"))


@pytest.mark.parametrize("change", [{"currency": "EUR"}, {"overdueEmailsEnabled": False}, {}])
def test_update_changes_only_the_given_settings(phone, change):
    response = phone.send_json("PUT", "/account", change)

    assert response.json() == phone.pull_page()["user"] == phone.user | change


def test_update_rejects_a_malformed_currency(phone):
    assert get_invalid_fields(phone.send_json("PUT", "/account", {"currency": "$"})) == ["currency"]


def test_deletion_leaves_only_the_account_id(start_server):
    server = start_server()
    phone = server.sign_in()
    populate_account_with_tombstone(phone)
    server.request_code(phone.user["email"])

    phone.request("DELETE", "/account").raise_for_status()

    rows = {name: server.execute_sql(f"SELECT * FROM {name}") for name in metadata.tables}
    assert {name for name in rows if rows[name]} == {
        "deleted_accounts",
        "rate_limits",
        "sync_epoch",
    }
    assert [row["name"] for row in rows["rate_limits"]] == ["client"]
    assert list(server.settings.media_directory.iterdir()) == []


def test_deletion_keeps_other_accounts(server, phone):
    other_phone = server.sign_in()
    populate_account_with_tombstone(other_phone)
    expected = other_phone.pull_page(), server.list_media_files(other_phone)

    phone.request("DELETE", "/account").raise_for_status()

    assert (other_phone.pull_page(), server.list_media_files(other_phone)) == expected


def test_deletion_during_uploads_leaves_no_file(server, phone, record):
    uploads = [lambda: phone.send_upload(record)] * 5

    run_in_parallel(lambda send: send(), [*uploads, lambda: phone.request("DELETE", "/account")])

    assert server.list_media_files(phone) == []


def test_second_phone_learns_that_the_account_was_deleted(server, phone):
    server.sign_in(phone.user["email"]).request("DELETE", "/account")

    assert get_error(phone.request("GET", "/sync")) == (401, "account_deleted")


@pytest.mark.usefixtures("unit")
def test_sign_in_after_deletion_creates_a_new_account(server, phone):
    phone.request("DELETE", "/account")

    page = server.sign_in(phone.user["email"]).pull_page()

    assert page["user"]["id"] != phone.user["id"]
    assert page["units"] == []
