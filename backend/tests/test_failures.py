from tests.support.responses import get_error
from tests.support.rows import build_row
from tests.support.servers import interrupt_database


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


def test_unexpected_error_is_logged_without_user_text(start_server, caplog):
    server = start_server()
    # PostgreSQL quotes the whole row in the message of a violated constraint.
    server.execute_sql("ALTER TABLE units ADD CHECK (false)")

    response = server.sign_in().send_row("units", build_row("units", name="Private name"))

    assert get_error(response) == (500, "internal_error")
    assert "CheckViolationError" in caplog.text
    assert "Private name" not in caplog.text + response.text
