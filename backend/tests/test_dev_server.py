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
from tests.support.social_sign_in import read_app_redirect, read_form, redeem_code, start_flow

PREVIEW_URL = "http://localhost/sign-in.html"


def read_output_value(process, pattern):
    return next(match[1] for line in process.stdout if (match := re.search(pattern, line)))


@pytest.fixture
def dev_server():
    arguments = ["--temporary", "--port=0", f"--app-url={PREVIEW_URL}"]
    with start_process([sys.executable, "-m", "dev", *arguments]) as process:
        yield SimpleNamespace(
            process=process,
            database_url=read_output_value(process, "DATABASE_URL=(.+)"),
            media_directory=Path(read_output_value(process, "MEDIA_DIRECTORY=(.+)")),
            url=read_output_value(process, r"running on (\S+)"),
        )


@pytest.fixture
def http(dev_server):
    with httpx2.Client(base_url=dev_server.url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
        yield client


def test_dev_route_returns_a_working_code(http):
    http.post("/auth/email/start", json={"email": "dana@example.com"})
    sent_code = http.get("/dev/sign-in-code", params={"email": "Dana@example.com"}).json()

    assert http.post("/auth/email/verify", json=sent_code).status_code == 200


def test_fake_provider_returns_a_phone_to_the_app_instead_of_the_preview(http):
    page = http.send(start_flow(http, "apple").next_request)
    action, fields = read_form(page.text)

    code = read_app_redirect(http.get(action, params=fields))["code"]

    assert redeem_code(http, code).json()["user"]["email"] == "dana@example.com"


@pytest.mark.parametrize("path", ["/dev/sign-in-code", "/dev/providers/google"])
def test_dev_route_is_absent_from_the_application(server, phone, path):
    response = server.http.get(path, params={"email": phone.user["email"]})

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
