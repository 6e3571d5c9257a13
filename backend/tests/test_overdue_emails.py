import asyncio
from datetime import UTC, datetime, time, timedelta
from email import message_from_string, policy

import pytest
import time_machine

from mendbook.jobs.overdue_emails import send_overdue_emails
from mendbook.jobs.scheduler import run_job
from tests.support.concurrency import run_in_parallel
from tests.support.jobs import RecordingMailer, execute_job
from tests.support.rows import LATER, build_row, edit_row

DUE_DATE = datetime.now(UTC).date() + timedelta(days=10)
DUE_TEXT = f"due {DUE_DATE:%B} {DUE_DATE.day}"


@pytest.fixture
def server(start_server):
    return start_server()


@pytest.fixture
def reminder(phone, unit):
    return create_reminder(phone, unit)


def create_reminder(phone, unit, **fields):
    return phone.create_row("reminders", unitId=unit["id"], nextDue=str(DUE_DATE), **fields)


def travel_past_due_date(**delay):
    return time_machine.travel(datetime.combine(DUE_DATE, time(), UTC) + timedelta(**delay))


def send_emails(server, mailer=None, days=3, hours=0):
    """Run the job at the given time after the due date, and return the messages."""
    mailer = mailer or RecordingMailer()
    with travel_past_due_date(days=days, hours=hours):
        execute_job(server, send_overdue_emails, mailer)
    return mailer.messages


@pytest.mark.usefixtures("reminder")
def test_email_is_sent_once_when_two_days_overdue_in_every_time_zone(server):
    counts = [len(send_emails(server, days=2, hours=hours)) for hours in (11, 12, 13, 200)]

    assert counts == [0, 1, 0, 0]


@pytest.mark.usefixtures("reminder")
def test_parallel_processes_send_one_email(server):
    mailer = RecordingMailer()

    def run_process(_index):
        execute_job(server, lambda services: run_job(services, send_overdue_emails), mailer)

    with travel_past_due_date(days=3):
        run_in_parallel(run_process, range(4))

    assert len(mailer.messages) == 1


def test_next_due_date_gets_its_own_email(server, phone, reminder):
    send_emails(server)
    phone.put_row("reminders", edit_row(reminder, LATER, nextDue=str(DUE_DATE + timedelta(days=7))))

    assert [len(send_emails(server, days=days)) for days in (10, 11)] == [1, 0]


@pytest.mark.usefixtures("reminder")
def test_each_account_gets_one_email_with_its_own_reminders(server, phone, unit):
    create_reminder(phone, unit, title="Lock battery")
    other_phone = server.sign_in()
    other_unit = other_phone.create_row("units", id=unit["id"], name="Cottage")
    create_reminder(other_phone, other_unit, title="Gutters")

    emails = [
        (message["To"], message["Subject"], message.get_content().split("\n\n")[1])
        for message in send_emails(server)
    ]

    assert sorted(emails, key=lambda email: email[1]) == [
        (
            phone.user["email"],
            "2 reminders are overdue in Mendbook",
            f"- Air filter (Unit 2B), {DUE_TEXT}\n- Lock battery (Unit 2B), {DUE_TEXT}",
        ),
        (
            other_phone.user["email"],
            "A reminder is overdue in Mendbook",
            f"- Gutters (Cottage), {DUE_TEXT}",
        ),
    ]


def test_reminders_beyond_the_first_50_are_counted_in_the_same_email(server, phone, unit):
    rows = [build_row("reminders", unitId=unit["id"], nextDue=str(DUE_DATE)) for _ in range(53)]
    phone.push_rows(reminders=rows)

    [message] = send_emails(server) + send_emails(server)

    assert "...and 3 more" in message.get_content()


@pytest.mark.usefixtures("reminder")
@pytest.mark.parametrize(("sync_hour", "expected_count"), [(-1, 1), (1, 0)])
def test_only_a_sync_since_the_due_date_prevents_the_email(
    server, phone, sync_hour, expected_count
):
    second_phone = server.sign_in(phone.user["email"])
    with travel_past_due_date(hours=sync_hour):
        second_phone.pull_page()

    assert len(send_emails(server)) == expected_count


@pytest.mark.usefixtures("reminder")
def test_sync_still_counts_after_signing_out(server, phone):
    with travel_past_due_date(days=1):
        phone.pull_page()
        phone.request("POST", "/auth/signout")

    assert send_emails(server) == []


def test_paused_reminder_gets_no_email(server, phone, unit):
    create_reminder(phone, unit, active=False)

    assert send_emails(server) == []


def test_reminder_of_an_archived_unit_gets_no_email(server, phone):
    create_reminder(phone, phone.create_row("units", archived=True))

    assert send_emails(server) == []


@pytest.mark.usefixtures("reminder")
def test_setting_turns_the_email_off(server, phone):
    phone.send_json("PUT", "/account", {"overdueEmailsEnabled": False})

    assert send_emails(server) == []


@pytest.mark.usefixtures("reminder")
def test_refused_email_blocks_no_other(server, phone):
    other_phone = server.sign_in()
    create_reminder(other_phone, other_phone.create_row("units"))

    [message] = send_emails(server, RecordingMailer(refused_emails=[phone.user["email"]]))

    assert message["To"] == other_phone.user["email"]


@pytest.mark.usefixtures("reminder")
def test_only_a_refused_email_is_retried(server, phone):
    other_phone = server.sign_in()
    create_reminder(other_phone, other_phone.create_row("units"))
    send_emails(server, RecordingMailer(refused_emails=[phone.user["email"]]))

    [message] = send_emails(server)

    assert message["To"] == phone.user["email"]


@pytest.mark.usefixtures("reminder")
def test_retries_end_after_30_days(server):
    assert send_emails(server, days=31) == []


@pytest.mark.usefixtures("reminder")
def test_account_deletion_removes_the_record_of_the_email(server, phone):
    assert send_emails(server)

    phone.request("DELETE", "/account").raise_for_status()

    assert server.execute_sql("SELECT FROM overdue_notices") == []


@pytest.mark.usefixtures("reminder")
def test_account_deleted_during_the_delivery_leaves_no_row(server, phone):
    class DeletingMailer(RecordingMailer):
        async def send_message(self, message):
            await asyncio.to_thread(phone.request, "DELETE", "/account")
            await super().send_message(message)

    assert send_emails(server, DeletingMailer())
    assert server.execute_sql("SELECT FROM overdue_notices") == []


@pytest.fixture
def deliver_over_smtp(server, smtp_server):
    """Runs the job with a real SMTP server, and returns the source of the message."""

    def deliver_message():
        with travel_past_due_date(days=3):
            execute_job(server, send_overdue_emails, smtp_server.create_mailer())
        return smtp_server.receive_message()["content"]

    return deliver_message


def test_users_text_is_literal_and_only_in_the_plain_text_body(phone, deliver_over_smtp):
    title, unit_name = """<img src=x> & "Bob's" 🚰""", "Baño 厨房\r\nBcc: eve@example.com"
    create_reminder(phone, phone.create_row("units", name=unit_name), title=title)

    message = message_from_string(deliver_over_smtp(), policy=policy.default)

    assert message.get_content_type() == "text/plain"
    assert f"{title} ({unit_name})" in message.get_content()
    assert [value for value in message.values() if "Bob" in value or "eve@" in value] == []


@pytest.mark.usefixtures("reminder")
def test_one_click_header_has_an_unencoded_url_that_unsubscribes(server, phone, deliver_over_smtp):
    # Without a policy the parser leaves header values as they were sent.
    message = message_from_string(deliver_over_smtp())
    url = message["List-Unsubscribe"].removeprefix("<").removesuffix(">")
    assert url.startswith(server.settings.build_public_url("/unsubscribe?"))

    server.http.post(url, data=dict([message["List-Unsubscribe-Post"].split("=")]))

    assert phone.pull_page()["user"]["overdueEmailsEnabled"] is False


@pytest.mark.usefixtures("reminder")
def test_body_has_the_url_of_the_one_click_header(deliver_over_smtp):
    message = message_from_string(deliver_over_smtp())

    assert message["List-Unsubscribe"].strip("<>").encode() in message.get_payload(decode=True)
