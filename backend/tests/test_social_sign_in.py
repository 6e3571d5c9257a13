from datetime import timedelta

import pytest
import time_machine

from tests.support.concurrency import run_in_parallel
from tests.support.responses import get_error, get_invalid_fields
from tests.support.social_sign_in import (
    SocialFlow,
    create_claims,
    read_app_redirect,
    redeem_code,
    run_browser_flow,
    sign_in_with_provider,
    start_flow,
)

FAILED = {"error": "failed"}
INVALID_CODE = (400, "invalid_code")

for_each_provider = pytest.mark.parametrize("provider", ["apple", "google"])


@pytest.fixture
def authorized_flow(social_server):
    return SocialFlow(social_server, "google").authorize(create_claims())


@pytest.fixture
def app_code(authorized_flow):
    return authorized_flow.send_callback()["code"]


def test_configured_providers_are_listed(social_server):
    assert social_server.http.get("/auth/providers").json() == {"providers": ["apple", "google"]}


def test_start_for_an_unconfigured_provider_returns_to_the_app(server):
    assert read_app_redirect(start_flow(server.http, "google")) == FAILED


@pytest.mark.parametrize("parameters", [{}, {"codeChallenge": "short"}])
def test_start_requires_a_code_challenge(social_server, parameters):
    response = social_server.http.get("/auth/social/google/start", params=parameters)

    assert get_invalid_fields(response) == ["codeChallenge"]


@for_each_provider
def test_first_sign_in_creates_an_account(social_server, provider):
    claims = create_claims()

    phone = sign_in_with_provider(social_server, provider, claims, currency="EUR")

    user = phone.pull_page()["user"]
    assert (user["email"], user["currency"]) == (claims["email"], "EUR")


def test_apple_receives_only_documented_parameters(social_server):
    parameters = SocialFlow(social_server, "apple").authorization_url.params

    assert set(parameters) == {
        "client_id",
        "nonce",
        "redirect_uri",
        "response_mode",
        "response_type",
        "scope",
        "state",
    }


@pytest.mark.parametrize(
    ("provider", "error"), [("google", "access_denied"), ("apple", "user_cancelled_authorize")]
)
def test_cancellation_is_reported_as_cancelled(social_server, provider, error):
    assert run_browser_flow(social_server, provider, None, error=error) == {"error": "cancelled"}


def test_other_provider_error_is_reported_as_failed(social_server):
    assert run_browser_flow(social_server, "google", None, error="server_error") == FAILED


@for_each_provider
@pytest.mark.parametrize("state", ["wrong", "", "\0é"])
def test_wrong_state_is_rejected(social_server, provider, state):
    flow = SocialFlow(social_server, provider).authorize(create_claims())
    flow.callback_parameters["state"] = state

    assert flow.send_callback() == FAILED


def test_state_of_another_provider_is_rejected(social_server):
    google_parameters = SocialFlow(social_server, "google").authorization_url.params
    flow = SocialFlow(social_server, "apple")
    flow.authorization_url = flow.authorization_url.copy_merge_params(
        {name: google_parameters[name] for name in ("state", "nonce")}
    )

    assert flow.authorize(create_claims()).send_callback() == FAILED


def test_state_works_once(authorized_flow):
    assert "code" in authorized_flow.send_callback()
    assert authorized_flow.authorize(create_claims()).send_callback() == FAILED


def test_state_expires(authorized_flow):
    with time_machine.travel(timedelta(minutes=16)):
        assert authorized_flow.send_callback() == FAILED


@pytest.mark.parametrize(
    ("provider", "name", "reason"),
    [
        ("apple", "nonce", "invalid_nonce"),
        ("google", "nonce", "invalid_nonce"),
        ("google", "code_challenge", "invalid_grant"),
    ],
)
def test_code_from_an_altered_request_is_rejected(social_server, caplog, provider, name, reason):
    flow = SocialFlow(social_server, provider)
    flow.authorization_url = flow.authorization_url.copy_set_param(name, "A" * 43)

    assert flow.authorize(create_claims()).send_callback() == FAILED
    assert reason in caplog.text


@pytest.mark.parametrize(
    ("overrides", "reason"),
    [
        ({"aud": "other-client"}, "InvalidAudienceError"),
        ({"aud": ["google-client", "other-client"]}, "InvalidAudienceError"),
        ({"iss": "https://other.example.com"}, "InvalidIssuerError"),
        ({"exp": 1}, "ExpiredSignatureError"),
        ({"nonce": None}, "MissingRequiredClaimError"),
        ({"signature": "AAAA"}, "InvalidSignatureError"),
    ],
)
def test_invalid_id_token_is_rejected(social_server, caplog, overrides, reason):
    result = run_browser_flow(social_server, "google", create_claims(), idTokenOverrides=overrides)

    assert result == FAILED
    assert reason in caplog.text


@for_each_provider
def test_reused_provider_code_is_rejected(social_server, caplog, provider):
    flow = SocialFlow(social_server, provider).authorize(create_claims())
    flow.send_callback()
    new_state = SocialFlow(social_server, provider).authorization_url.params["state"]
    flow.callback_parameters["state"] = new_state

    assert flow.send_callback() == FAILED
    assert "invalid_grant" in caplog.text


def test_wrong_app_verifier_is_rejected_and_creates_no_account(social_server):
    claims = create_claims()
    code = run_browser_flow(social_server, "google", claims)["code"]

    assert get_error(redeem_code(social_server.http, code, codeVerifier="A" * 43)) == INVALID_CODE
    assert social_server.execute_sql("SELECT FROM users WHERE email = $1", claims["email"]) == []


def test_app_code_works_once_among_parallel_requests(social_server, app_code):
    responses = run_in_parallel(lambda code: redeem_code(social_server.http, code), [app_code] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_app_code_expires_after_60_seconds(social_server, app_code):
    with time_machine.travel(timedelta(seconds=61)):
        assert get_error(redeem_code(social_server.http, app_code)) == INVALID_CODE


def test_social_routes_share_the_client_rate_limit(start_server):
    server = start_server(sign_in_requests_per_client_hour=1)
    start_flow(server.http, "google")

    assert get_error(redeem_code(server.http, "code")) == (429, "rate_limited")
