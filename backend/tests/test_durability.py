"""Concurrent writers, with a concurrent puller, a killed server or a database restart."""

from collections import Counter
from contextlib import ExitStack
from types import SimpleNamespace

import pytest

from tests.support.phone import Phone
from tests.support.production_server import start_server_process
from tests.support.replica import Replica, pull_all_rows
from tests.support.responses import get_error
from tests.support.servers import (
    create_migrated_database,
    interrupt_database,
    open_listening_socket,
    run_server,
)
from tests.support.writers import BATCH_ROW_COUNT, Writers

FAILURE_COUNT = 3


@pytest.fixture(scope="module")
def after_kills(server):
    """An account that was written through a process that was repeatedly killed with SIGKILL."""
    phone = server.sign_in()
    storage = (server.settings.database_url, server.settings.media_directory)
    # The socket outlives each process, so requests queue until the next one starts.
    with open_listening_socket() as (listening_socket, http), ExitStack() as processes:
        process = processes.enter_context(start_server_process(listening_socket, *storage))
        writers = Writers([Phone(http, phone.token, phone.user)], phone.create_row("units"))
        with writers.run():
            for _ in range(FAILURE_COUNT):
                writers.wait_for_successes()
                process.kill()
                process = processes.enter_context(start_server_process(listening_socket, *storage))
    assert writers.errors, "No request was in flight at any kill"
    return SimpleNamespace(phone=phone, writers=writers, rows=pull_all_rows(phone))


def test_killed_server_loses_no_acknowledged_write(after_kills):
    assert after_kills.writers.find_lost_rows(after_kills.rows) == []


def test_killed_server_leaves_no_attachment_without_its_file(after_kills):
    attachments = [row for row in after_kills.rows.values() if "contentType" in row]

    file_sizes = [len(after_kills.phone.download_file(attachment)) for attachment in attachments]

    assert file_sizes == [attachment["bytes"] for attachment in attachments]


def test_killed_server_leaves_no_partial_batch(after_kills):
    row_counts = Counter(row["title"] for row in after_kills.rows.values() if "nextDue" in row)

    assert set(row_counts.values()) == {BATCH_ROW_COUNT}


@pytest.fixture(scope="module")
def after_restarts(tmp_path_factory):
    """An account that was written while the database repeatedly dropped all connections."""
    with (
        create_migrated_database() as database_url,
        run_server(database_url, tmp_path_factory.mktemp("media")) as server,
    ):
        phone = server.sign_in()
        with Writers([phone], phone.create_row("units")).run() as writers:
            for _ in range(FAILURE_COUNT):
                writers.wait_for_successes()
                with interrupt_database(database_url):
                    pass
            writers.wait_for_successes()
        return SimpleNamespace(writers=writers, rows=pull_all_rows(phone))


def test_database_restart_loses_no_acknowledged_write(after_restarts):
    assert after_restarts.writers.find_lost_rows(after_restarts.rows) == []


def test_database_restart_gives_only_retryable_errors(after_restarts):
    errors = {get_error(error.response) for error in after_restarts.writers.errors}

    assert errors == {(503, "unavailable")}


def test_puller_skips_no_write_of_two_instances(start_server, monkeypatch):
    # Page boundaries then fall inside the batches.
    monkeypatch.setattr("mendbook.controllers.pull.PAGE_ROW_COUNT", 3 * BATCH_ROW_COUNT + 1)
    phone = start_server().sign_in()
    second_phone = Phone(start_server().http, phone.token, phone.user)
    replica = Replica(phone)

    with Writers([phone, second_phone], phone.create_row("units")).run() as writers:
        writers.wait_for_successes()
        for _ in range(60):
            replica.pull_page()
    replica.pull_changes()

    assert writers.find_lost_rows(replica.rows) == []
