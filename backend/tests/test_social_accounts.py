"""Which account an identity reaches, and what account deletion does with it."""

import socket

import httpx2
import pytest

from mendbook.controllers.secret_encryption import decrypt_secret
from tests.support.concurrency import TIMEOUT_SECONDS, run_in_parallel
from tests.support.responses import get_error
from tests.support.social_sign_in import (
    SocialFlow,
    create_claims,
    create_providers,
    redeem_code,
    run_browser_flow,
    sign_in_with_provider,
)

EMAIL_IN_USE = {"error": "email_in_use"}


@pytest.fixture
def replace_apple(social_server, monkeypatch):
    """Points the Apple adapter at a socket, which refuses connections unless the test listens."""
    with socket.socket() as provider_socket:
        provider_socket.bind(("127.0.0.1", 0))
        provider_socket.settimeout(TIMEOUT_SECONDS)

        def replace_provider():
            providers = create_providers(f"http://127.0.0.1:{provider_socket.getsockname()[1]}")
            monkeypatch.setitem(social_server.identity_providers, "apple", providers["apple"])
            return provider_socket

        yield replace_provider


@pytest.mark.parametrize(
    ("provider", "domain", "extra_claims"),
    [
        ("google", "gmail.com", {}),
        ("google", "GMail.com", {}),
        ("google", "example.com", {"hd": "example.com"}),
        ("apple", "icloud.com", {"email_verified": "true"}),
        ("apple", "privaterelay.appleid.com", {}),
    ],
)
def test_authoritative_identity_joins_an_account(social_server, provider, domain, extra_claims):
    claims = create_claims(domain, **extra_claims)
    phone = social_server.sign_in(claims["email"].lower())

    assert sign_in_with_provider(social_server, provider, claims).user == phone.pull_page()["user"]


@pytest.mark.parametrize(
    ("provider", "domain"),
    [("google", "example.com"), ("google", "notgmail.com"), ("apple", "gmail.com")],
)
def test_other_identity_does_not_join_an_account(social_server, provider, domain):
    claims = create_claims(domain)
    social_server.sign_in(claims["email"])

    assert run_browser_flow(social_server, provider, claims) == EMAIL_IN_USE


@pytest.mark.parametrize(
    ("provider", "extra_claims"),
    [
        ("google", {"email_verified": False, "hd": "example.com"}),
        ("apple", {"email_verified": "false"}),
        ("apple", {"email": ""}),
    ],
)
def test_new_identity_needs_a_verified_address(social_server, provider, extra_claims):
    claims = create_claims("example.com", **extra_claims)

    assert run_browser_flow(social_server, provider, claims) == {"error": "email_unverified"}


@pytest.mark.parametrize("domain", ["icloud.com", "example.com"])
@pytest.mark.parametrize("new_email", ["changed@icloud.com", ""])
def test_identity_keeps_its_account_when_its_address_changes(social_server, domain, new_email):
    claims = create_claims(domain)
    phone = sign_in_with_provider(social_server, "apple", claims)

    second_phone = sign_in_with_provider(social_server, "apple", claims | {"email": new_email})

    assert second_phone.user == phone.user


def test_equal_subjects_of_two_providers_are_separate_identities(social_server):
    claims = create_claims()
    phone = sign_in_with_provider(social_server, "google", claims)

    other_phone = sign_in_with_provider(social_server, "apple", create_claims(sub=claims["sub"]))

    assert other_phone.user["id"] != phone.user["id"]


def test_email_sign_in_keeps_the_access_of_an_authoritative_identity(social_server):
    claims = create_claims()
    phone = sign_in_with_provider(social_server, "google", claims)

    social_server.sign_in(claims["email"])

    assert phone.request("GET", "/sync").status_code == 200
    assert sign_in_with_provider(social_server, "google", claims).user == phone.user


@pytest.mark.parametrize("method", ["email", "google"])
def test_proof_of_the_address_ends_the_access_of_an_earlier_claim(social_server, method):
    claims = create_claims("gmail.com")
    earlier_phone = sign_in_with_provider(social_server, "apple", claims)

    if method == "email":
        social_server.sign_in(claims["email"])
    else:
        sign_in_with_provider(social_server, "google", claims)

    assert get_error(earlier_phone.request("GET", "/sync")) == (401, "unauthorized")
    assert run_browser_flow(social_server, "apple", claims) == EMAIL_IN_USE


def test_proof_of_the_address_keeps_the_accounts_rows(social_server):
    claims = create_claims("example.com")
    unit = sign_in_with_provider(social_server, "apple", claims).create_row("units")

    assert social_server.sign_in(claims["email"]).pull_page()["units"] == [unit]


def test_proof_of_the_address_voids_a_pending_code_of_an_earlier_claim(social_server):
    claims = create_claims("example.com")
    sign_in_with_provider(social_server, "google", claims)
    code = run_browser_flow(social_server, "google", claims)["code"]

    social_server.sign_in(claims["email"])

    assert get_error(redeem_code(social_server.http, code)) == (409, "email_in_use")


def test_sign_ins_parallel_to_the_proof_of_the_address_leave_no_session(social_server):
    claims = create_claims("example.com")
    user = sign_in_with_provider(social_server, "google", claims).user
    email_code = social_server.request_code(user["email"])
    codes = [run_browser_flow(social_server, "google", claims)["code"] for _ in range(4)]

    def submit_code(code):
        if code == email_code:
            return social_server.verify_code(user["email"], code).raise_for_status()
        return redeem_code(social_server.http, code)

    run_in_parallel(submit_code, [*codes, email_code])

    assert (
        len(social_server.execute_sql("SELECT FROM sessions WHERE user_id = $1", user["id"])) == 1
    )


def sign_in_and_load_refresh_token(server, provider):
    claims = create_claims()
    sign_in_with_provider(server, provider, claims)
    [identity] = server.execute_sql("SELECT * FROM identities WHERE subject = $1", claims["sub"])
    return identity["encrypted_refresh_token"]


def test_googles_refresh_token_is_not_stored(social_server):
    assert sign_in_and_load_refresh_token(social_server, "google") is None


def test_apples_refresh_token_is_stored_encrypted(social_server):
    ciphertext = sign_in_and_load_refresh_token(social_server, "apple")

    assert decrypt_secret(social_server.settings, ciphertext).encode() not in ciphertext


@pytest.mark.parametrize("domain", ["icloud.com", "example.com"], ids=["active link", "ended link"])
def test_deletion_revokes_apples_refresh_token(social_server, domain):
    claims = create_claims(domain)
    sign_in_with_provider(social_server, "apple", claims)

    social_server.sign_in(claims["email"]).request("DELETE", "/account")

    url = httpx2.URL(f"{social_server.issuer}/wait-for-revocation", params={"sub": claims["sub"]})
    assert social_server.http.get(url).status_code == 204


def test_deletion_responds_while_the_provider_hangs(social_server, replace_apple, monkeypatch):
    phone = sign_in_with_provider(social_server, "apple", create_claims())
    monkeypatch.setattr("mendbook.adapters.openid_provider.HTTP_TIMEOUT_SECONDS", None)
    provider_socket = replace_apple()
    provider_socket.listen()

    assert phone.request("DELETE", "/account").status_code == 204
    assert get_error(phone.request("GET", "/sync")) == (401, "account_deleted")
    provider_socket.accept()[0].close()


def test_unreachable_provider_returns_the_browser_to_the_app(social_server, replace_apple):
    flow = SocialFlow(social_server, "apple").authorize(create_claims())

    replace_apple()

    assert flow.send_callback() == {"error": "failed"}


def test_deletion_removes_identities_and_pending_codes(social_server):
    query = "SELECT subject FROM identities UNION SELECT code_hash FROM social_codes ORDER BY 1"
    expected = social_server.execute_sql(query)
    claims = create_claims()
    phone = sign_in_with_provider(social_server, "apple", claims)
    run_browser_flow(social_server, "apple", claims | {"email": "changed@example.com"})

    phone.request("DELETE", "/account").raise_for_status()

    assert social_server.execute_sql(query) == expected
