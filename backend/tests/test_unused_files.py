import asyncio
import shutil
from datetime import UTC, datetime, timedelta
from threading import Event

import pytest
import time_machine

from mendbook.adapters.media_storage import MediaStorage
from mendbook.controllers.pull import reset_sync_epoch
from mendbook.jobs import unused_files
from tests.support.concurrency import TIMEOUT_SECONDS, run_in_parallel
from tests.support.jobs import execute_job
from tests.support.rows import create_id
from tests.support.servers import create_migrated_database, run_server


@pytest.fixture
def server(start_server):
    """A server of this test's own, on which the job has run once."""
    own_server = start_server()
    run_job_after(own_server, timedelta(minutes=-1))
    return own_server


def run_job_after(server, delay, has_run_hourly=True):
    with time_machine.travel(delay):
        if has_run_hourly:
            server.execute_sql("UPDATE media_checkpoint SET last_run_at = $1", datetime.now(UTC))
        execute_job(server, unused_files.remove_unused_files)


@pytest.fixture
def orphan_paths(server, phone, record):
    """Files with no row, as after an upload that failed to commit or a restore."""
    phone.upload_file(record)
    server.execute_sql("DELETE FROM attachments")
    return server.list_media_files(phone)


@pytest.mark.parametrize("deleted", ["record", "account"])
def test_files_left_by_an_interrupted_deletion_are_removed(
    server, phone, record, tmp_path, deleted
):
    phone.upload_file(record)
    copy = shutil.copytree(server.settings.media_directory, tmp_path / "copy")
    phone.request("DELETE", "/account" if deleted == "account" else f"/records/{record['id']}")
    shutil.copytree(copy, server.settings.media_directory, dirs_exist_ok=True)

    run_job_after(server, timedelta())

    assert server.list_media_files(phone) == []


@pytest.mark.usefixtures("orphan_paths")
def test_orphan_is_removed_after_30_days_and_an_attachment_is_kept(server, phone, record):
    attachment = phone.upload_file(record)

    run_job_after(server, timedelta(days=31))

    assert [path.stem for path in server.list_media_files(phone)] == [attachment["id"]] * 2


def test_orphan_is_kept_for_30_days(server, phone, orphan_paths):
    run_job_after(server, timedelta(days=29))

    assert server.list_media_files(phone) == orphan_paths


def test_file_written_before_an_epoch_reset_is_kept(server, phone, orphan_paths):
    execute_job(server, lambda services: reset_sync_epoch(services.database))

    for delay in (timedelta(hours=1), timedelta(days=400)):
        run_job_after(server, delay)

    assert server.list_media_files(phone) == orphan_paths


def test_file_newer_than_a_backup_is_kept_without_an_epoch_reset(server, phone, orphan_paths):
    run_job_after(server, timedelta(hours=4), has_run_hourly=False)
    run_job_after(server, timedelta(days=400))

    assert server.list_media_files(phone) == orphan_paths


def test_server_with_an_empty_database_removes_nothing(server, phone, orphan_paths, caplog):
    with (
        create_migrated_database() as empty_database_url,
        run_server(empty_database_url, server.settings.media_directory) as other_server,
    ):
        for delay in (timedelta(minutes=-1), timedelta(days=400)):
            run_job_after(other_server, delay)

    assert server.list_media_files(phone) == orphan_paths
    assert "Kept 1 media directories" in caplog.text


def test_upload_in_flight_is_kept_even_without_a_retention(server, phone, record, monkeypatch):
    file_written, job_locking = Event(), Event()
    write_file, lock_account = MediaStorage.write_file, unused_files.lock_account

    async def write_file_and_wait(*arguments):
        await write_file(*arguments)
        file_written.set()
        await asyncio.to_thread(job_locking.wait, TIMEOUT_SECONDS)

    async def signal_and_lock(*arguments):
        job_locking.set()
        await lock_account(*arguments)

    def run_job_during_upload():
        file_written.wait(TIMEOUT_SECONDS)
        execute_job(server, unused_files.remove_unused_files)

    monkeypatch.setattr(MediaStorage, "write_file", write_file_and_wait)
    monkeypatch.setattr(unused_files, "lock_account", signal_and_lock)
    monkeypatch.setattr(unused_files, "ORPHAN_RETENTION", timedelta())

    run_in_parallel(lambda run: run(), [lambda: phone.upload_file(record), run_job_during_upload])

    assert job_locking.is_set()
    assert len(server.list_media_files(phone)) == 2


@pytest.mark.parametrize(("hour_count", "is_kept"), [(23, True), (25, False)])
def test_partial_file_is_removed_after_a_day(server, orphan_paths, hour_count, is_kept):
    path = orphan_paths[0].with_name(f"{create_id()}.tmp")
    path.touch()

    run_job_after(server, timedelta(hours=hour_count))

    assert path.exists() == is_kept


def test_files_that_the_server_did_not_write_are_kept(server, orphan_paths):
    paths = [
        server.settings.media_directory / "notes.txt",
        orphan_paths[0].with_name("notes.full"),
        orphan_paths[0].with_suffix(".backup.full"),
    ]
    for path in paths:
        path.touch()

    run_job_after(server, timedelta(days=31))

    assert all(path.exists() for path in paths)
