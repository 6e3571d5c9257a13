from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from mendbook.database.connections import Database


@asynccontextmanager
async def try_advisory_lock(database: Database, name: str) -> AsyncIterator[bool]:
    """Yield whether the database-wide lock `name` was acquired, without waiting for it.

    The lock has a connection of its own, so it uses no pool slot and ends if the process dies.
    """
    connection = await database.open_driver_connection()
    try:
        yield await connection.fetchval("SELECT pg_try_advisory_lock(hashtext($1))", name)
        # Closing the connection also releases the lock, but returns before that has happened.
        await connection.execute("SELECT pg_advisory_unlock_all()")
    finally:
        await connection.close()
