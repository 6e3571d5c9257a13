from datetime import timedelta

import jwt
import pytest
import time_machine

from tests.support.responses import get_error

UNAUTHORIZED = (401, "unauthorized")


@pytest.mark.parametrize("authorization", [b"", b"Bearer", b"Bearer abc", b"Bearer \xff.\xfe.a"])
def test_missing_or_malformed_token_is_unauthorized(server, authorization):
    response = server.http.get("/sync", headers={"Authorization": authorization})

    assert get_error(response) == UNAUTHORIZED


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
def test_token_without_the_servers_signature_is_unauthorized(phone, key, algorithm):
    claims = jwt.decode(phone.token, options={"verify_signature": False})
    phone.token = jwt.encode(claims, key, algorithm)

    assert get_error(phone.request("GET", "/sync")) == UNAUTHORIZED


def test_sign_out_revokes_the_token(phone):
    assert phone.request("POST", "/auth/signout").status_code == 204
    assert get_error(phone.request("GET", "/sync")) == UNAUTHORIZED


def test_sign_out_keeps_other_sessions(server, phone):
    server.sign_in(phone.user["email"]).request("POST", "/auth/signout")

    assert phone.request("GET", "/sync").status_code == 200


def test_session_expires_after_a_year_without_use(phone):
    with time_machine.travel(timedelta(days=366)):
        assert get_error(phone.request("GET", "/sync")) == UNAUTHORIZED


def test_use_extends_a_session(phone):
    with time_machine.travel(timedelta(days=300)):
        phone.pull_page()

    with time_machine.travel(timedelta(days=600)):
        assert phone.request("GET", "/sync").status_code == 200


def test_account_missing_from_a_restored_backup_is_not_reported_as_deleted(server, phone):
    server.execute_sql("DELETE FROM users WHERE id = $1", phone.user["id"])

    assert get_error(phone.request("GET", "/sync")) == UNAUTHORIZED
