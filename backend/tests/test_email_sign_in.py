from collections import Counter
from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine

from mendbook.errors import MailUnavailableError
from mendbook.routes.dependencies import get_client_network
from tests.support.concurrency import run_in_parallel
from tests.support.responses import get_error, get_invalid_fields
from tests.support.rows import create_email

INVALID_CODE = (400, "invalid_code")
RATE_LIMITED = (429, "rate_limited")


@pytest.fixture
def email():
    return create_email()


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def fail_mail_delivery(server):
    return patch.object(server.mailer, "send_message", side_effect=MailUnavailableError("Down"))


def test_first_sign_in_creates_an_empty_account(server, email):
    page = server.sign_in(email).pull_page()

    assert (page["user"]["email"], page["user"]["currency"]) == (email, "USD")
    assert page["units"] == page["contractors"] == page["reminders"] == page["records"] == []


def test_currency_applies_only_to_a_new_account(server, email):
    server.sign_in(email, currency="GBP")

    assert server.sign_in(email, currency="EUR").user["currency"] == "GBP"


def test_address_ignores_case_and_surrounding_spaces(server, phone):
    email = phone.user["email"]

    response = server.verify_code(f"  {email.upper()} ", server.request_code(email))

    assert response.json()["user"] == phone.user


def test_code_may_contain_spaces(server, email):
    code = server.request_code(email)

    assert server.verify_code(email, f" {code[:3]} {code[3:]}\n").status_code == 200


def test_start_answers_alike_for_known_and_unknown_addresses(server, phone, email):
    responses = [server.start_sign_in(phone.user["email"]), server.start_sign_in(email)]

    assert count_statuses(responses) == {204: 2}


@pytest.mark.parametrize(
    "address", ["", "dana", "dana@", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@c.de"]
)
def test_invalid_address_is_rejected(server, address):
    assert get_invalid_fields(server.start_sign_in(address)) == ["email"]


@pytest.mark.parametrize("local_part", ["=?utf-8?q?dana?=", "=?utf-8?q?a=0d=0ab?="])
def test_address_that_a_mail_header_would_decode_is_rejected(server, local_part):
    assert get_invalid_fields(server.start_sign_in(f"{local_part}@example.com")) == ["email"]


def test_code_is_single_use(server, email):
    code = server.request_code(email)

    responses = run_in_parallel(lambda _: server.verify_code(email, code), range(10))

    assert count_statuses(responses) == {200: 1, 400: 9}


def test_code_works_only_for_its_address(server, email):
    assert get_error(server.verify_code(create_email(), server.request_code(email))) == INVALID_CODE


@pytest.mark.parametrize(("minutes", "expected_status"), [(8, 200), (10, 400)])
def test_code_expires_after_ten_minutes(server, email, minutes, expected_status):
    code = server.request_code(email)

    with time_machine.travel(timedelta(minutes=minutes)):
        assert server.verify_code(email, code).status_code == expected_status


def test_new_code_replaces_the_previous_one(server, email):
    with patch("secrets.randbelow", side_effect=[1, 2]):
        previous_code, new_code = server.request_code(email), server.request_code(email)

    assert get_error(server.verify_code(email, previous_code)) == INVALID_CODE
    assert server.verify_code(email, new_code).status_code == 200


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts_even_in_parallel(server, email, failure_count, expected_status):
    code = server.request_code(email)
    wrong_codes = [create_wrong_code(code)] * failure_count
    run_in_parallel(lambda wrong_code: server.verify_code(email, wrong_code), wrong_codes)

    assert server.verify_code(email, code).status_code == expected_status


def test_only_five_of_many_parallel_attempts_are_compared(start_server, email):
    server = start_server()
    wrong_code = create_wrong_code(server.request_code(email))

    run_in_parallel(lambda _: server.verify_code(email, wrong_code), range(30))

    assert server.execute_sql("SELECT * FROM sign_in_codes")[0]["attempt_count"] == 5


def test_database_holds_neither_the_code_nor_the_address(server, email):
    code = server.request_code(email)

    values = {value for row in server.execute_sql("SELECT * FROM sign_in_codes") for value in row}

    assert values.isdisjoint({code, email})


def test_address_gets_five_codes_from_parallel_requests(server, email):
    responses = run_in_parallel(server.start_sign_in, [email] * 20)

    assert count_statuses(responses) == {204: 5, 429: 15}


def test_address_limit_ends_at_retry_after(server, email):
    responses = [server.start_sign_in(email) for _ in range(6)]

    with time_machine.travel(timedelta(seconds=int(responses[-1].headers["Retry-After"]))):
        assert server.start_sign_in(email).status_code == 204


def test_address_gets_twenty_codes_a_day(server, email):
    responses = []
    for hours in range(5):
        with time_machine.travel(timedelta(hours=hours)):
            responses += [server.start_sign_in(email) for _ in range(5)]

    assert count_statuses(responses) == {204: 20, 429: 5}


def test_client_limit_holds_across_addresses_and_instances(start_server):
    servers = [start_server(sign_in_requests_per_client_hour=3) for _ in range(2)]

    responses = run_in_parallel(lambda server: server.start_sign_in(create_email()), servers * 5)

    assert count_statuses(responses) == {204: 3, 429: 7}


def test_client_limit_covers_verification(start_server, email):
    server = start_server(sign_in_requests_per_client_hour=1)

    assert get_error(server.verify_code(email, server.request_code(email))) == RATE_LIMITED


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_client_is_an_ipv4_address_or_an_ipv6_prefix(host, expected):
    assert get_client_network(host) == expected


def test_failed_delivery_keeps_the_previous_code(server, email):
    code = server.request_code(email)
    with fail_mail_delivery(server):
        server.start_sign_in(email)

    assert server.verify_code(email, code).status_code == 200


def test_failed_deliveries_do_not_count_against_the_address(server, email):
    with fail_mail_delivery(server):
        responses = [server.start_sign_in(email) for _ in range(6)]

    assert count_statuses([*responses, server.start_sign_in(email)]) == {503: 6, 204: 1}
