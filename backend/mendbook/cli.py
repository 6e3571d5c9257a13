"""The `mendbook` command of an installed server."""

import argparse
import asyncio

from mendbook.controllers.pull import reset_sync_epoch
from mendbook.database.connections import Database
from mendbook.database.migrate import upgrade_database
from mendbook.errors import DatabaseUnavailableError
from mendbook.settings import DatabaseSettings, load_settings


def main() -> None:
    parser = argparse.ArgumentParser(
        prog="mendbook", description="Administer the database at DATABASE_URL."
    )
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("migrate", help="apply all pending migrations")
    commands.add_parser(
        "reset-sync-epoch", help="after restoring a backup, make every phone resend its data"
    )
    command = parser.parse_args().command
    database_url = load_settings(DatabaseSettings).database_url
    try:
        if command == "migrate":
            upgrade_database(database_url)
            print("The database is up to date.")
        else:
            asyncio.run(run_epoch_reset(database_url))
    except DatabaseUnavailableError as error:
        raise SystemExit(f"Cannot connect to DATABASE_URL: {error.__cause__}") from None


async def run_epoch_reset(database_url: str) -> None:
    database = Database(database_url)
    try:
        print(f"The sync epoch is now {await reset_sync_epoch(database)}.")
    finally:
        await database.close()
