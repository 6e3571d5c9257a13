import asyncio

from alembic import context
from sqlalchemy import Connection, func, select

from mendbook.database.connections import Database
from mendbook.database.models import metadata
from mendbook.settings import DatabaseSettings, load_settings

MIGRATION_LOCK_ID = 0x6D656E64


def run_migrations(connection: Connection) -> None:
    # Hosts that deploy at the same time migrate one after another.
    connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
    context.configure(connection=connection, target_metadata=metadata, compare_server_default=True)
    context.run_migrations()


async def migrate_database(database_url: str) -> None:
    database = Database(database_url)
    try:
        async with database.begin() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await database.close()


configured_url = context.config.attributes.get("database_url")
asyncio.run(migrate_database(configured_url or load_settings(DatabaseSettings).database_url))
