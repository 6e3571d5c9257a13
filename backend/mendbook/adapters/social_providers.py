"""What is specific to Google and to Apple."""

from datetime import UTC, datetime, timedelta
from typing import Any, ClassVar

import jwt

from mendbook.adapters.identity_provider import Identity, IdentityProvider
from mendbook.adapters.openid_provider import OpenIdProvider, ProviderEndpoints, get_verified_email
from mendbook.schemas.social_sign_in import ProviderName
from mendbook.settings import Settings

GOOGLE_ENDPOINTS = ProviderEndpoints(
    issuers=("https://accounts.google.com", "accounts.google.com"),
    authorization_url="https://accounts.google.com/o/oauth2/v2/auth",
    token_url="https://oauth2.googleapis.com/token",
    key_set_url="https://www.googleapis.com/oauth2/v3/certs",
    revocation_url="https://oauth2.googleapis.com/revoke",
)

APPLE_ENDPOINTS = ProviderEndpoints(
    issuers=("https://appleid.apple.com",),
    authorization_url="https://appleid.apple.com/auth/authorize",
    token_url="https://appleid.apple.com/auth/token",
    key_set_url="https://appleid.apple.com/auth/keys",
    revocation_url="https://appleid.apple.com/auth/revoke",
)
APPLE_EMAIL_SUFFIXES = (
    "@icloud.com",
    "@me.com",
    "@mac.com",
    "@privaterelay.appleid.com",
    "@private.icloud.com",
)
APPLE_CLIENT_SECRET_LIFETIME = timedelta(minutes=10)


class GoogleProvider(OpenIdProvider):
    authorization_parameters: ClassVar = {"scope": "openid email", "prompt": "select_account"}
    supports_pkce = True

    def __init__(self, endpoints: ProviderEndpoints, settings: Settings) -> None:
        super().__init__(endpoints, settings.google_client_id)
        self._client_secret = settings.google_client_secret

    def get_client_secret(self) -> str:
        return self._client_secret.get_secret_value()

    def build_identity(self, claims: dict[str, Any], refresh_token: str | None) -> Identity:
        email = get_verified_email(claims)
        # hd is the domain of a Google Workspace account.
        is_hosted = email is not None and (email.endswith("@gmail.com") or bool(claims.get("hd")))
        return Identity(subject=claims["sub"], verified_email=email, is_authoritative=is_hosted)


class AppleProvider(OpenIdProvider):
    # Apple requires form_post with any scope, and issues an ID token without the openid scope.
    authorization_parameters: ClassVar = {"scope": "email", "response_mode": "form_post"}
    supports_pkce = False

    def __init__(self, endpoints: ProviderEndpoints, settings: Settings) -> None:
        super().__init__(endpoints, settings.apple_client_id)
        self._settings = settings

    def get_client_secret(self) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self._settings.apple_team_id,
            "sub": self._client_id,
            "aud": self._endpoints.issuers[0],
            "iat": now,
            "exp": now + APPLE_CLIENT_SECRET_LIFETIME,
        }
        private_key = self._settings.apple_private_key.get_secret_value()
        return jwt.encode(claims, private_key, "ES256", {"kid": self._settings.apple_key_id})

    def build_identity(self, claims: dict[str, Any], refresh_token: str | None) -> Identity:
        email = get_verified_email(claims)
        return Identity(
            subject=claims["sub"],
            verified_email=email,
            is_authoritative=email is not None and email.endswith(APPLE_EMAIL_SUFFIXES),
            refresh_token=refresh_token,
        )


def create_identity_providers(settings: Settings) -> dict[ProviderName, IdentityProvider]:
    """Return the providers that have credentials in `settings`."""
    providers: dict[ProviderName, IdentityProvider] = {}
    if settings.apple_client_id:
        providers["apple"] = AppleProvider(APPLE_ENDPOINTS, settings)
    if settings.google_client_id:
        providers["google"] = GoogleProvider(GOOGLE_ENDPOINTS, settings)
    return providers
