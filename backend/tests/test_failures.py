import asyncio
from uuid import UUID

from sqlalchemy import text

from mendbook.database.revisions import lock_account
from tests.support.jobs import execute_job
from tests.support.responses import get_error
from tests.support.rows import build_row, get_ids
from tests.support.servers import interrupt_database

# Turns seconds into milliseconds, and leaves a disabled timeout disabled.
SHORTEN_IDLE_TIMEOUT = text(
    "SELECT set_config(name, (setting::int / 1000)::text, false) FROM pg_settings "
    "WHERE name = 'idle_in_transaction_session_timeout'"
)


def test_health_follows_the_database(start_server, database_url):
    server = start_server()

    with interrupt_database(database_url):
        assert get_error(server.http.get("/health")) == (503, "unavailable")

    assert server.http.get("/health").json() == {"status": "ok"}


def test_database_outage_is_not_reported_as_a_bad_token(start_server, database_url):
    phone = start_server().sign_in()

    with interrupt_database(database_url):
        assert get_error(phone.request("GET", "/sync")) == (503, "unavailable")


def test_connection_lost_during_a_write_gives_a_retryable_error(start_server):
    server = start_server()
    server.execute_sql("ALTER TABLE units ADD CHECK (pg_terminate_backend(pg_backend_pid()))")

    assert get_error(server.sign_in().send_row("units", build_row("units"))) == (503, "unavailable")


def test_account_lock_of_an_unresponsive_process_expires(server, phone):
    unit = build_row("units")

    async def write_while_locked(services):
        async with services.database.begin() as connection:
            await lock_account(connection, UUID(phone.user["id"]))
            await connection.execute(SHORTEN_IDLE_TIMEOUT)
            await asyncio.to_thread(phone.put_row, "units", unit)
            await connection.invalidate()
            await connection.rollback()

    execute_job(server, write_while_locked)

    assert get_ids(phone.pull_page()["units"]) == [unit["id"]]


def test_unexpected_error_is_logged_without_user_text(start_server, caplog):
    server = start_server()
    # PostgreSQL quotes the whole row in the message of a violated constraint.
    server.execute_sql("ALTER TABLE units ADD CHECK (false)")

    response = server.sign_in().send_row("units", build_row("units", name="Private name"))

    assert get_error(response) == (500, "internal_error")
    assert "CheckViolationError" in caplog.text
    assert "Private name" not in caplog.text + response.text
