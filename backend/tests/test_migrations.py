from alembic import command

from dev.databases import execute_sql
from mendbook.database.migrate import create_alembic_config
from tests.support.processes import run_python


def test_models_match_the_migrations(database_url):
    exit_code, output = run_python(["-m", "alembic", "check"], {"DATABASE_URL": database_url})

    assert exit_code == 0, output


def test_downgrade_removes_every_table(database_url):
    command.downgrade(create_alembic_config(database_url), "base")

    tables = execute_sql(database_url, "SELECT * FROM pg_tables WHERE schemaname = 'public'")

    assert [table["tablename"] for table in tables] == ["alembic_version"]
