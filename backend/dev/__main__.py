"""The development server: `python -m dev`."""

import argparse
import os
import signal
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn

from dev.app import create_dev_app
from dev.databases import create_database_if_absent, create_temporary_database, get_database_url
from dev.settings import create_dev_settings
from mendbook.app import APP_URL
from mendbook.database.migrate import upgrade_database
from mendbook.logs import configure_logging

DEFAULT_MEDIA_DIRECTORY = Path(__file__).parent.parent / ".dev-data" / "media"
SHUTDOWN_TIMEOUT_SECONDS = 3
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description="Run a development server.")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--temporary",
        action="store_true",
        help="use a new database and media directory, and remove both on exit",
    )
    parser.add_argument("--app-url", default=APP_URL, help="where a browser sign-in returns to")
    return parser.parse_args()


def exit_with_cleanup(*_arguments: object) -> None:
    # A terminal and a parent process can each send a signal; the second must not stop the cleanup.
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, signal.SIG_IGN)
    sys.exit(0)


def main() -> None:
    arguments = parse_arguments()
    configure_logging()
    # Uvicorn handles these signals while it serves, and raises them again after its shutdown.
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, exit_with_cleanup)

    with ExitStack() as cleanup:
        if arguments.temporary:
            database_url = cleanup.enter_context(create_temporary_database())
            media_directory = Path(cleanup.enter_context(TemporaryDirectory(prefix="mendbook-")))
            # A second process that is given these two values shares the data.
            print(f"DATABASE_URL={database_url}\nMEDIA_DIRECTORY={media_directory}", flush=True)
        else:
            database_url = get_database_url()
            media_directory = Path(os.environ.get("MEDIA_DIRECTORY") or DEFAULT_MEDIA_DIRECTORY)
            create_database_if_absent(database_url)
        upgrade_database(database_url)

        public_url = os.environ.get("PUBLIC_URL") or f"http://localhost:{arguments.port}"
        settings = create_dev_settings(database_url, media_directory, public_url)
        uvicorn.run(
            create_dev_app(settings, arguments.app_url),
            host=arguments.host,
            port=arguments.port,
            access_log=False,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        )


main()
