from contextlib import ExitStack
from datetime import timedelta
from unittest.mock import patch

import hypothesis
import pytest

from tests.support.servers import create_migrated_database, run_server
from tests.support.smtp import run_smtp_server
from tests.support.social_sign_in import run_social_server

hypothesis.settings.register_profile(
    "quick",
    max_examples=40,
    derandomize=True,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.register_profile(
    "thorough", hypothesis.settings.get_profile("quick"), max_examples=400
)
hypothesis.settings.load_profile("quick")


@pytest.fixture(scope="session", autouse=True)
def postpone_scheduled_jobs():
    """In a slow run, a job could otherwise start while a test has changed the clock."""
    with patch("mendbook.jobs.scheduler.FIRST_RUN_DELAY", timedelta(days=1)):
        yield


@pytest.fixture(scope="session")
def server(tmp_path_factory):
    """The server that most tests share. Each test uses accounts of its own."""
    with (
        create_migrated_database() as database_url,
        run_server(database_url, tmp_path_factory.mktemp("media")) as shared_server,
    ):
        yield shared_server


@pytest.fixture(scope="module")
def social_server(tmp_path_factory):
    """A server with Google and Apple sign-in, against an OpenID provider on loopback."""
    with run_social_server(tmp_path_factory.mktemp("media")) as module_server:
        yield module_server


@pytest.fixture
def database_url():
    """A migrated database that only this test uses."""
    with create_migrated_database() as url:
        yield url


@pytest.fixture
def start_server(database_url, tmp_path):
    """Starts an application instance on this test's own database and media directory."""
    with ExitStack() as servers:
        yield lambda **settings: servers.enter_context(
            run_server(database_url, tmp_path / "media", **settings)
        )


@pytest.fixture
def smtp_server():
    with run_smtp_server() as running_server:
        yield running_server


@pytest.fixture
def phone(server):
    return server.sign_in()


@pytest.fixture
def unit(phone):
    return phone.create_row("units")


@pytest.fixture
def record(phone, unit):
    return phone.create_row("records", unitId=unit["id"])
