"""Migrates each snapshot in tests/fixtures and reads it through the API."""

import asyncio
import json
import shutil
from io import StringIO

import asyncpg
import pytest
from alembic import command

from dev.databases import create_temporary_database
from mendbook.controllers.secret_encryption import decrypt_secret
from mendbook.database.migrate import create_alembic_config, upgrade_database
from tests.support.data_fixtures import FIXTURES_DIRECTORY, hash_files
from tests.support.phone import Phone
from tests.support.replica import list_rows, pull_all_rows
from tests.support.responses import get_error
from tests.support.servers import run_server


async def restore_dump(database_url, dump):
    connection = await asyncpg.connect(database_url)
    try:
        await connection.execute(dump)
    finally:
        await connection.close()


@pytest.fixture(
    scope="module", params=sorted(FIXTURES_DIRECTORY.glob("*/")), ids=lambda path: path.name
)
def fixture_directory(request):
    return request.param


@pytest.fixture(scope="module")
def expected(fixture_directory):
    return json.loads((fixture_directory / "expected.json").read_bytes())


@pytest.fixture(scope="module")
def server(fixture_directory, tmp_path_factory):
    media_directory = shutil.copytree(
        fixture_directory / "media", tmp_path_factory.mktemp("data") / "media"
    )
    with create_temporary_database() as database_url:
        dump = (fixture_directory / "database.sql").read_text(encoding="utf-8")
        asyncio.run(restore_dump(database_url, dump))
        upgrade_database(database_url)
        with run_server(database_url, media_directory) as restored_server:
            # The snapshot's session would otherwise expire a year after it was made.
            restored_server.execute_sql("UPDATE sessions SET last_used_at = now()")
            yield restored_server


@pytest.fixture
def phone(server, expected):
    return Phone(server.http, expected["token"], expected["page"]["user"])


def test_migrated_schema_matches_the_models(server):
    config = create_alembic_config(server.settings.database_url)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations" in config.stdout.getvalue()


def test_rows_keep_their_values(phone, expected):
    rows = pull_all_rows(phone)

    # A later version may add fields.
    for expected_row in list_rows(expected["page"]):
        assert rows[expected_row["id"]].items() >= expected_row.items()


def test_files_decrypt_to_their_content(phone, expected):
    assert hash_files(phone) == expected["fileHashes"]


def test_email_sign_in_finds_the_account(server, phone):
    assert server.sign_in(phone.user["email"]).user.items() >= phone.user.items()


def test_earlier_cursor_pulls_only_a_new_write(phone, expected):
    unit = phone.create_row("units")

    assert list_rows(phone.pull_page(expected["page"]["cursor"])) == [unit]


def test_deleted_account_is_still_reported(server, expected):
    deleted_phone = Phone(server.http, expected["deletedAccountToken"], user=None)

    assert get_error(deleted_phone.request("GET", "/sync")) == (401, "account_deleted")


def test_provider_token_decrypts(server):
    [identity] = server.execute_sql("SELECT encrypted_refresh_token FROM identities")

    assert decrypt_secret(server.settings, identity["encrypted_refresh_token"])
