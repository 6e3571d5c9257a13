"""Creates and drops databases on the PostgreSQL server of DATABASE_URL."""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import Any
from uuid import uuid4

import asyncpg
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///mendbook_dev"
MAINTENANCE_DATABASE = "postgres"
DISCONNECT_TIMEOUT_MS = 60_000
# The default template may have another encoding, and cannot be copied while it has a connection.
CREATE_DATABASE = "CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"


def get_database_url() -> str:
    url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    if not url.startswith(("postgresql://", "postgres://")) or not make_url(url).database:
        raise SystemExit("DATABASE_URL must look like postgresql://user:password@host/database.")
    return url


def execute_sql(database_url: str, statement: str, *parameters: Any) -> list[asyncpg.Record]:
    """Run one statement on a connection of its own."""

    async def fetch_rows() -> list[asyncpg.Record]:
        connection = await asyncpg.connect(database_url)
        try:
            return list(await connection.fetch(statement, *parameters))
        finally:
            await connection.close()

    return asyncio.run(fetch_rows())


def create_database_if_absent(database_url: str) -> None:
    with explain_missing_prerequisite():
        try:
            execute_sql(database_url, "SELECT 1")
        except asyncpg.InvalidCatalogNameError:
            # Another process may create it first.
            with suppress(asyncpg.DuplicateDatabaseError, asyncpg.UniqueViolationError):
                administer_database(database_url, CREATE_DATABASE)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database, and drop it afterwards."""
    database_url = replace_database_name(get_database_url(), f"mendbook_temporary_{uuid4().hex}")
    create_database_if_absent(database_url)
    try:
        yield database_url
    finally:
        # WITH (FORCE) fails for an ordinary role while an autovacuum worker is connected.
        disconnect_clients(database_url)
        administer_database(database_url, "DROP DATABASE {name}")


def disconnect_clients(database_url: str) -> None:
    """Refuse new connections to the database, and end those of the current role."""
    administer_database(database_url, "ALTER DATABASE {name} ALLOW_CONNECTIONS false")
    execute_sql(
        replace_database_name(database_url, MAINTENANCE_DATABASE),
        "SELECT pg_terminate_backend(pid, $1) FROM pg_stat_activity "
        "WHERE datname = $2 AND usename = current_user",
        DISCONNECT_TIMEOUT_MS,
        make_url(database_url).database,
    )


def administer_database(database_url: str, statement_template: str) -> None:
    """Run a statement about the database, which is `{name}` in the template, from outside it."""
    name = str(make_url(database_url).database).replace('"', '""')
    maintenance_url = replace_database_name(database_url, MAINTENANCE_DATABASE)
    execute_sql(maintenance_url, statement_template.format(name=f'"{name}"'))


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@contextmanager
def explain_missing_prerequisite() -> Iterator[None]:
    try:
        yield
    except (OSError, asyncpg.CannotConnectNowError):
        raise SystemExit(
            "PostgreSQL is not reachable. Start PostgreSQL 15 or later, or set DATABASE_URL."
        ) from None
    except asyncpg.InvalidAuthorizationSpecificationError as error:
        raise SystemExit(
            f"PostgreSQL refused the role ({error.message}). Create it with "
            "`sudo -u postgres createuser --createdb $USER`, or set DATABASE_URL."
        ) from None
    except asyncpg.InsufficientPrivilegeError:
        raise SystemExit(
            "The PostgreSQL role may not create databases. Run `ALTER ROLE <name> CREATEDB`."
        ) from None
