"""Logging that keeps tokens, codes and users' text out of the output."""

import logging
import traceback


def configure_logging() -> None:
    logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")
    logging.getLogger("mendbook").setLevel(logging.INFO)
    # Uvicorn logs WebSocket handshakes through uvicorn.error.
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(remove_query_strings)


def remove_query_strings(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            value.partition("?")[0] if isinstance(value, str) and value.startswith("/") else value
            for value in record.args
        )
    return True


def describe_error(error: BaseException) -> str:
    """Return the type and stack of `error` and its causes. Messages can quote user data."""
    error_type = f"{type(error).__module__}.{type(error).__qualname__}"
    description = f"{error_type}\n{''.join(traceback.format_tb(error.__traceback__))}"
    if error.__cause__:
        description += f"Caused by {describe_error(error.__cause__)}"
    return description
