import re
import sys
from pathlib import Path
from types import SimpleNamespace

import asyncpg
import httpx2
import pytest

from dev.databases import execute_sql
from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.processes import run_python, start_process


def read_output_value(process, pattern):
    return next(match[1] for line in process.stdout if (match := re.search(pattern, line)))


@pytest.fixture
def dev_server():
    with start_process([sys.executable, "-m", "dev", "--temporary", "--port=0"]) as process:
        yield SimpleNamespace(
            process=process,
            database_url=read_output_value(process, "DATABASE_URL=(.+)"),
            media_directory=Path(read_output_value(process, "MEDIA_DIRECTORY=(.+)")),
            url=read_output_value(process, r"running on (\S+)"),
        )


def test_dev_route_returns_a_working_code(dev_server):
    with httpx2.Client(base_url=dev_server.url, timeout=TIMEOUT_SECONDS, trust_env=False) as http:
        http.post("/auth/email/start", json={"email": "dana@example.com"})
        sent_code = http.get("/dev/sign-in-code", params={"email": "Dana@example.com"}).json()

        assert http.post("/auth/email/verify", json=sent_code).status_code == 200


def test_dev_route_is_absent_from_the_application(server, phone):
    response = server.http.get("/dev/sign-in-code", params={"email": phone.user["email"]})

    assert response.status_code == 404


def test_termination_removes_the_temporary_data(dev_server):
    dev_server.process.terminate()
    dev_server.process.wait()

    assert not dev_server.media_directory.exists()
    with pytest.raises(asyncpg.InvalidCatalogNameError):
        execute_sql(dev_server.database_url, "SELECT 1")


def test_unreachable_postgresql_gives_one_line_with_the_remedy(tmp_path):
    environment = {"DATABASE_URL": f"postgresql:///mendbook?host={tmp_path}"}

    assert run_python(["-m", "dev"], environment) == (
        1,
        "PostgreSQL is not reachable. Start PostgreSQL 15 or later, or set DATABASE_URL.\n",
    )
