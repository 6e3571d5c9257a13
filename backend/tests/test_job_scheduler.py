from datetime import timedelta
from queue import Queue

from mendbook.jobs import scheduler
from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.jobs import execute_job
from tests.support.rows import create_email


def test_running_server_starts_each_job(start_server, monkeypatch):
    started_jobs = Queue()

    async def record_job(_services, job):
        started_jobs.put(job.__name__)

    monkeypatch.setattr(scheduler, "FIRST_RUN_DELAY", timedelta())
    monkeypatch.setattr(scheduler, "run_job", record_job)

    start_server()

    expected = {"remove_expired_rows", "remove_unused_files", "send_overdue_emails"}
    assert {started_jobs.get(timeout=TIMEOUT_SECONDS) for _ in expected} == expected


def test_job_is_skipped_while_it_runs_elsewhere(server):
    runs = []

    async def start_second_run(services):
        runs.append(services)
        if len(runs) == 1:
            await scheduler.run_job(services, start_second_run)

    execute_job(server, lambda services: scheduler.run_job(services, start_second_run))

    assert len(runs) == 1


def test_finished_job_can_run_again(server):
    runs = []

    async def record_run(services):
        runs.append(services)

    for _ in range(2):
        execute_job(server, lambda services: scheduler.run_job(services, record_run))

    assert len(runs) == 2


def test_failure_is_logged_without_its_message(server, caplog):
    email = create_email()

    async def raise_error(_services):
        raise ValueError(email)

    execute_job(server, lambda services: scheduler.run_job(services, raise_error))

    assert "Job raise_error failed with builtins.ValueError" in caplog.text
    assert email not in caplog.text
