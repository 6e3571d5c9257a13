from uuid import UUID

import pytest

from mendbook.controllers.unsubscribe import build_unsubscribe_url


@pytest.fixture
def unsubscribe_url(server, phone):
    return build_unsubscribe_url(server.settings, UUID(phone.user["id"]))


def is_subscribed(phone):
    return phone.pull_page()["user"]["overdueEmailsEnabled"]


def test_opening_the_link_shows_a_form(server, unsubscribe_url):
    assert '<form method="post">' in server.http.get(unsubscribe_url).text


def test_opening_the_link_does_not_unsubscribe(server, phone, unsubscribe_url):
    server.http.get(unsubscribe_url).raise_for_status()

    assert is_subscribed(phone)


def test_submitting_the_form_unsubscribes_only_that_account(server, phone, unsubscribe_url):
    other_phone = server.sign_in()

    assert "Overdue emails are off" in server.http.post(unsubscribe_url).text
    assert (is_subscribed(phone), is_subscribed(other_phone)) == (False, True)


def test_token_does_not_work_for_another_account(server, phone, unsubscribe_url):
    other_phone = server.sign_in()
    url = unsubscribe_url.replace(UUID(phone.user["id"]).hex, UUID(other_phone.user["id"]).hex)

    assert server.http.post(url).status_code == 404
    assert is_subscribed(other_phone)


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize("token", ["", "a.b", "\0é<script>"])
def test_malformed_token_shows_the_alternative(server, method, token):
    response = server.http.request(method, "/unsubscribe", params={"token": token})

    assert response.status_code == 404
    assert "Settings" in response.text


def test_link_of_a_deleted_account_reports_success(server, phone, unsubscribe_url):
    phone.request("DELETE", "/account")

    assert server.http.post(unsubscribe_url).status_code == 200
