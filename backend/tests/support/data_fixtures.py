"""Snapshots of stored data that every later version of the server must open.

After a change to the schema or the file format, add one with
`python -m tests.support.data_fixtures NAME`, which needs pg_dump. Never edit an existing snapshot.
"""

import json
import re
import subprocess
import sys
from datetime import UTC, datetime, timedelta
from hashlib import sha256

from mendbook.jobs.overdue_emails import send_overdue_emails
from mendbook.jobs.unused_files import remove_unused_files
from tests.support.accounts import populate_account
from tests.support.jobs import RecordingMailer, execute_job
from tests.support.media import PDF_FILE
from tests.support.processes import BACKEND_DIRECTORY
from tests.support.rows import LATER, edit_row
from tests.support.social_sign_in import create_claims, run_social_server, sign_in_with_provider

FIXTURES_DIRECTORY = BACKEND_DIRECTORY / "tests" / "fixtures"


def hash_files(phone):
    return {
        f"{attachment['id']}.{size}": sha256(phone.download_file(attachment, size=size)).hexdigest()
        for attachment in phone.pull_page()["attachments"]
        for size in (("full", "thumbnail") if attachment["width"] else ("full",))
    }


def create_sample_account(server):
    claims = create_claims("privaterelay.appleid.com")
    phone = sign_in_with_provider(server, "apple", claims, currency="EUR")
    rows = populate_account(phone, "Grifo 水龙头 🚰")
    phone.put_row("records", edit_row(rows["records"], LATER, costCents=21240, notes="Bob's\nnote"))
    phone.upload_file(rows["records"], PDF_FILE, kind="receipt", fileName="Invoice #7 (final).pdf")
    phone.delete_row("units", phone.create_row("units"))
    due_date = datetime.now(UTC).date() - timedelta(days=5)
    phone.put_row("reminders", edit_row(rows["reminders"], LATER, nextDue=str(due_date)))
    return phone


def dump_database(database_url):
    """Return plain SQL without comments or psql's own commands, so that any client can run it."""
    command = ["pg_dump", "--column-inserts", "--no-owner", "--no-privileges", database_url]
    dump = subprocess.check_output(command, encoding="utf-8")
    return re.sub(r"^(--.*|\\.*|)\n", "", dump, flags=re.MULTILINE)


def create_fixture(directory):
    directory.mkdir(parents=True)
    with run_social_server(directory / "media") as server:
        phone, deleted_phone = create_sample_account(server), server.sign_in()
        deleted_phone.request("DELETE", "/account")
        server.execute_sql("UPDATE sessions SET last_used_at = now() - interval '10 days'")
        for job in (send_overdue_emails, remove_unused_files):
            execute_job(server, job, RecordingMailer())
        expected = {
            "token": phone.token,
            "deletedAccountToken": deleted_phone.token,
            "page": phone.pull_page(),
            "fileHashes": hash_files(phone),
        }
        dump = dump_database(server.settings.database_url)
    (directory / "expected.json").write_text(json.dumps(expected, indent=2) + "\n")
    (directory / "database.sql").write_text(dump, encoding="utf-8")


if __name__ == "__main__":
    create_fixture(FIXTURES_DIRECTORY / sys.argv[1])
