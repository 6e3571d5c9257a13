import pytest

from dev.databases import create_temporary_database, execute_sql
from mendbook import cli


@pytest.fixture
def run_command(monkeypatch):
    def run_with_database(command, database_url):
        monkeypatch.setenv("DATABASE_URL", database_url)
        monkeypatch.setattr("sys.argv", ["mendbook", command])
        cli.main()

    return run_with_database


def test_migrate_is_idempotent(run_command):
    with create_temporary_database() as database_url:
        run_command("migrate", database_url)
        run_command("migrate", database_url)

        assert len(execute_sql(database_url, "SELECT * FROM sync_epoch")) == 1


def test_reset_sync_epoch_invalidates_cursors(run_command, start_server, database_url):
    phone = start_server().sign_in()
    unit = phone.create_row("units")
    page_before_reset = phone.pull_page()

    run_command("reset-sync-epoch", database_url)

    page = phone.pull_page(page_before_reset["cursor"])
    assert page["epoch"] != page_before_reset["epoch"]
    assert page["units"] == [unit]


def test_missing_database_url_is_named(run_command):
    with pytest.raises(SystemExit, match="DATABASE_URL: Field required"):
        run_command("migrate", "")


@pytest.mark.parametrize("command", ["migrate", "reset-sync-epoch"])
def test_unreachable_database_is_reported(run_command, tmp_path, command):
    with pytest.raises(SystemExit, match="Cannot connect to DATABASE_URL"):
        run_command(command, f"postgresql:///mendbook?host={tmp_path}")
