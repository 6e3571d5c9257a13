"""Concurrent writes of every kind, with a record of what the server acknowledged."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import httpx2

from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.media import PDF_FILE
from tests.support.rows import LATER, build_row, build_tombstone, create_id, edit_row

BATCH_ROW_COUNT = 10
LARGE_PDF_FILE = PDF_FILE.ljust(600_000)


def put_contractor(phone, unit):
    return [phone.create_row("contractors")]


def push_reminders(phone, unit):
    title = create_id()
    rows = [build_row("reminders", unitId=unit["id"], title=title) for _ in range(BATCH_ROW_COUNT)]
    return phone.push_rows(reminders=rows)["reminders"]


def edit_record(phone, unit):
    record = phone.create_row("records", unitId=unit["id"])
    return [phone.put_row("records", edit_row(record, LATER, costCents=8500))]


def delete_record(phone, unit):
    record = phone.create_row("records", unitId=unit["id"])
    phone.delete_row("records", record)
    return [build_tombstone(record)]


def upload_photo(phone, unit):
    return [phone.upload_file(phone.create_row("records", unitId=unit["id"]))]


def upload_pdf(phone, unit):
    return [phone.upload_file(phone.create_row("records", unitId=unit["id"]), LARGE_PDF_FILE)]


# Each returns the rows that the server acknowledged.
WRITES = [put_contractor, push_reminders, edit_record, delete_record, upload_photo, upload_pdf]


class Writers:
    """Repeats each of WRITES in a thread of its own, spread over `phones` of one account."""

    def __init__(self, phones, unit):
        self.phones, self.unit = phones, unit
        self.acknowledged_rows = []
        self.errors = []
        self._successes = {write: Event() for write in WRITES}
        self._stopped = Event()

    @contextmanager
    def run(self):
        with ThreadPoolExecutor(len(WRITES)) as executor:
            results = executor.map(self._repeat_write, WRITES, self.phones * len(WRITES))
            try:
                yield self
            finally:
                self._stopped.set()
            list(results)

    def wait_for_successes(self):
        """Return once every kind of write has succeeded again."""
        for success in self._successes.values():
            success.clear()
        assert all(success.wait(TIMEOUT_SECONDS) for success in self._successes.values())

    def find_lost_rows(self, rows_by_id):
        return [row for row in self.acknowledged_rows if rows_by_id.get(row["id"]) != row]

    def _repeat_write(self, write, phone):
        while not self._stopped.is_set():
            try:
                self.acknowledged_rows.extend(write(phone, self.unit))
                self._successes[write].set()
            except httpx2.HTTPError as error:
                self.errors.append(error)
