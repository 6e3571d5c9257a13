import asyncio

from sqlalchemy import text

from dev.databases import execute_sql
from mendbook.controllers.accounts import find_or_create_user
from mendbook.database.connections import Database
from mendbook.database.row_store import load_rows
from tests.support.rows import create_email, create_id

SELECT_SCAN_COUNT = text("SELECT seq_scan FROM pg_stat_xact_user_tables WHERE relname = 'records'")


async def count_sequential_scans_in_write(database_url):
    database = Database(database_url)
    async with database.begin() as connection:
        user = await find_or_create_user(connection, create_email(), None)
        await load_rows(connection, user.id, {"records": {create_id(), create_id()}})
        scan_count = await connection.scalar(SELECT_SCAN_COUNT)
    await database.close()
    return scan_count


def test_write_looks_rows_up_by_key_when_statistics_describe_an_empty_table(database_url):
    execute_sql(database_url, "ANALYZE records")

    assert asyncio.run(count_sequential_scans_in_write(database_url)) == 0
