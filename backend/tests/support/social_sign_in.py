"""Runs the application with its real provider adapters, pointed at oidc-provider on loopback."""

import base64
import hashlib
import html
import re
from contextlib import contextmanager
from uuid import uuid4

import httpx2
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec

from mendbook.adapters.openid_provider import ProviderEndpoints
from mendbook.adapters.social_providers import AppleProvider, GoogleProvider
from tests.support.concurrency import TIMEOUT_SECONDS
from tests.support.phone import Phone
from tests.support.processes import start_process
from tests.support.servers import create_migrated_database, run_server
from tests.support.settings import create_settings

CODE_VERIFIER = "verifier-" * 5
PROVIDER_LIFETIME_SECONDS = 600

PEM = serialization.Encoding.PEM
APPLE_KEY = ec.derive_private_key(1234567, ec.SECP256R1())
GOOGLE_CREDENTIALS = {"GOOGLE_CLIENT_ID": "google-client", "GOOGLE_CLIENT_SECRET": "google secret"}
APPLE_CREDENTIALS = {
    "APPLE_CLIENT_ID": "apple-client",
    "APPLE_TEAM_ID": "TEAM000001",
    "APPLE_KEY_ID": "KEY0000001",
    "APPLE_PRIVATE_KEY": APPLE_KEY.private_bytes(
        PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode(),
}


def create_providers(issuer):
    settings = create_settings(GOOGLE_CREDENTIALS | APPLE_CREDENTIALS)
    endpoints = ProviderEndpoints(
        issuers=(issuer,),
        authorization_url=f"{issuer}/auth",
        token_url=f"{issuer}/token",
        key_set_url=f"{issuer}/jwks",
        revocation_url=f"{issuer}/token/revocation",
    )
    return {
        "google": GoogleProvider(endpoints, settings),
        "apple": AppleProvider(endpoints, settings),
    }


@contextmanager
def run_social_server(media_directory):
    """Yield a Server that also has the provider's URL as `issuer`."""
    public_key = APPLE_KEY.public_key().public_bytes(
        PEM, serialization.PublicFormat.SubjectPublicKeyInfo
    )
    with (
        create_migrated_database() as database_url,
        run_server(database_url, media_directory) as server,
        start_process(
            ["node", "tests/support/openIdServer.mjs"],
            {
                "SERVER_URL": server.settings.build_public_url(""),
                "APPLE_PUBLIC_KEY": public_key.decode(),
            },
            timeout_seconds=PROVIDER_LIFETIME_SECONDS,
        ) as process,
    ):
        server.issuer = next(line.strip() for line in process.stdout if line.startswith("http"))
        # The provider needs the server's URL, so it can only be added to a running server.
        server.identity_providers.update(create_providers(server.issuer))
        yield server


def create_claims(domain="gmail.com", **claims):
    subject = uuid4().hex
    return {"sub": subject, "email": f"{subject}@{domain}", "email_verified": True, **claims}


def start_flow(http, provider):
    digest = hashlib.sha256(CODE_VERIFIER.encode()).digest()
    code_challenge = base64.urlsafe_b64encode(digest).decode().rstrip("=")
    return http.get(f"/auth/social/{provider}/start", params={"codeChallenge": code_challenge})


def read_form(page):
    """Return the action and the input values of the page's form."""
    fields = re.findall(r'<input [^>]*name="(\w+)" value="([^"]*)"', page)
    action = re.search(r'action="([^"]+)"', page)[1]
    return action, {name: html.unescape(value) for name, value in fields}


def read_app_redirect(response):
    """Return the parameters with which `response` sends the browser to the app."""
    app_url, _, query = response.headers["Location"].partition("?")
    assert (response.status_code, app_url) == (303, "mendbook://sign-in")
    return dict(httpx2.QueryParams(query))


class SocialFlow:
    """One sign-in. A test may change `authorization_url` or `callback_parameters` between steps."""

    def __init__(self, server, provider):
        self.server = server
        self.provider = provider
        self.authorization_url = httpx2.URL(start_flow(server.http, provider).headers["Location"])

    def authorize(self, claims=None, **interaction):
        """Act as the user on the provider's pages."""
        with httpx2.Client(timeout=TIMEOUT_SECONDS, trust_env=False) as browser:
            interaction_url = browser.get(self.authorization_url).next_request.url
            response = browser.post(interaction_url, json={"claims": claims, **interaction})
            response = browser.send(response.next_request)
        if self.provider == "apple":
            _, self.callback_parameters = read_form(response.text)
        else:
            self.callback_parameters = dict(response.next_request.url.params)
        return self

    def send_callback(self):
        """Return the parameters that the app receives."""
        http, path = self.server.http, f"/auth/social/{self.provider}/callback"
        if self.provider == "apple":
            return read_app_redirect(http.post(path, data=self.callback_parameters))
        return read_app_redirect(http.get(path, params=self.callback_parameters))


def run_browser_flow(server, provider, claims, **interaction):
    return SocialFlow(server, provider).authorize(claims, **interaction).send_callback()


def redeem_code(http, code, **fields):
    return http.post("/auth/social", json={"code": code, "codeVerifier": CODE_VERIFIER, **fields})


def sign_in_with_provider(server, provider, claims, **fields):
    code = run_browser_flow(server, provider, claims)["code"]
    return Phone(server.http, **redeem_code(server.http, code, **fields).raise_for_status().json())
