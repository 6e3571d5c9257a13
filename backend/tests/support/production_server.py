"""Runs `mendbook.main:app` as a process, with the command in docs/operations.md."""

import re
import shlex
import sys

from dev.settings import create_dev_environment
from tests.support.processes import BACKEND_DIRECTORY, start_process

OPERATIONS_GUIDE_PATH = BACKEND_DIRECTORY.parent / "docs" / "operations.md"


def read_documented_command():
    guide = OPERATIONS_GUIDE_PATH.read_text(encoding="utf-8").replace("\\\n", "")
    return shlex.split(re.search(r"^uvicorn .*", guide, re.MULTILINE)[0])


def start_server_process(listening_socket, database_url, media_directory, **variables):
    descriptor = listening_socket.fileno()
    # --fd overrides the host and port. With one worker, a signal reaches the serving process.
    command = [
        sys.executable,
        "-m",
        *read_documented_command(),
        f"--fd={descriptor}",
        "--workers=1",
    ]
    environment = create_dev_environment(database_url, media_directory, "https://example.com")
    return start_process(command, environment | variables, pass_fds=[descriptor])
