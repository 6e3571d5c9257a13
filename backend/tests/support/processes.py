import os
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path
from threading import Timer

from tests.support.concurrency import TIMEOUT_SECONDS

BACKEND_DIRECTORY = Path(__file__).parents[2]


@contextmanager
def start_process(command, environment=None, timeout_seconds=TIMEOUT_SECONDS, **options):
    """Yield a process whose `stdout` also has its standard error. A hung process is killed."""
    with subprocess.Popen(
        command,
        cwd=BACKEND_DIRECTORY,
        env=os.environ | (environment or {}),
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
        **options,
    ) as process:
        watchdog = Timer(timeout_seconds, process.kill)
        watchdog.start()
        try:
            yield process
        finally:
            process.terminate()
            process.wait()
            watchdog.cancel()


def run_python(arguments, environment):
    """Return the exit code and the output."""
    with start_process([sys.executable, *arguments], environment) as process:
        output, _ = process.communicate()
    return process.returncode, output
