"""The OpenID Connect authorization code flow."""

import logging
from abc import ABC, abstractmethod
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Any, ClassVar

import httpx2
import jwt
from authlib.integrations.httpx_client import AsyncOAuth2Client, OAuthError
from authlib.oauth2.rfc6749.parameters import prepare_grant_uri
from authlib.oauth2.rfc7636 import create_s256_code_challenge

from mendbook.adapters.identity_provider import AuthorizationRequest, Identity
from mendbook.errors import SocialSignInError

HTTP_TIMEOUT_SECONDS = 10
CLOCK_SKEW_SECONDS = 60

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ProviderEndpoints:
    issuers: tuple[str, ...]
    authorization_url: str
    token_url: str
    key_set_url: str
    revocation_url: str


class OpenIdProvider(ABC):
    authorization_parameters: ClassVar[dict[str, str]]
    supports_pkce: ClassVar[bool]

    def __init__(self, endpoints: ProviderEndpoints, client_id: str) -> None:
        self._endpoints = endpoints
        self._client_id = client_id

    @abstractmethod
    def get_client_secret(self) -> str:
        """Return the secret for the token and revocation endpoints."""

    @abstractmethod
    def build_identity(self, claims: dict[str, Any], refresh_token: str | None) -> Identity:
        """Interpret the claims of a verified ID token."""

    def create_authorization_url(self, request: AuthorizationRequest) -> str:
        parameters = {**self.authorization_parameters, "nonce": request.nonce}
        if self.supports_pkce:
            parameters["code_challenge"] = create_s256_code_challenge(request.code_verifier)
            parameters["code_challenge_method"] = "S256"
        url: str = prepare_grant_uri(
            self._endpoints.authorization_url,
            client_id=self._client_id,
            response_type="code",
            redirect_uri=request.redirect_uri,
            state=request.state,
            **parameters,
        )
        return url

    async def fetch_identity(self, request: AuthorizationRequest, code: str) -> Identity:
        async with self._open_client("Code exchange") as client:
            tokens = await client.fetch_token(
                self._endpoints.token_url,
                code=code,
                redirect_uri=request.redirect_uri,
                code_verifier=request.code_verifier if self.supports_pkce else None,
            )
            # Sign-ins are rare, so the keys are not cached and a rotation needs no handling.
            response = await client.request("GET", self._endpoints.key_set_url, withhold_token=True)
            key_set = jwt.PyJWKSet.from_dict(response.raise_for_status().json())
            claims = self._verify_id_token(tokens["id_token"], key_set, request.nonce)
            return self.build_identity(claims, tokens.get("refresh_token"))

    async def revoke_token(self, refresh_token: str) -> None:
        async with self._open_client("Token revocation") as client:
            response = await client.revoke_token(
                self._endpoints.revocation_url, refresh_token, token_type_hint="refresh_token"
            )
            response.raise_for_status()

    def _verify_id_token(self, id_token: str, key_set: jwt.PyJWKSet, nonce: str) -> dict[str, Any]:
        claims = jwt.decode(
            id_token,
            key_set[jwt.get_unverified_header(id_token)["kid"]],
            algorithms=["RS256"],
            audience=self._client_id,
            issuer=self._endpoints.issuers,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "sub", "nonce"], "strict_aud": True},
        )
        if claims["nonce"] != nonce:
            raise OAuthError("invalid_nonce")
        return claims

    @asynccontextmanager
    async def _open_client(self, operation: str) -> AsyncIterator[AsyncOAuth2Client]:
        """Yield a client, and turn any failed or malformed response into SocialSignInError."""
        try:
            async with AsyncOAuth2Client(
                self._client_id,
                self.get_client_secret(),
                token_endpoint_auth_method="client_secret_post",
                revocation_endpoint_auth_method="client_secret_post",
                timeout=HTTP_TIMEOUT_SECONDS,
            ) as client:
                yield client
        except (OAuthError, httpx2.HTTPError, jwt.PyJWTError, KeyError, ValueError) as error:
            # An OAuth error code is safe to log. A message can quote a token or an address.
            reason = error.error if isinstance(error, OAuthError) else type(error).__name__
            logger.warning("%s with %s failed: %s", operation, self._endpoints.issuers[0], reason)
            raise SocialSignInError(f"{operation} failed") from error


def get_verified_email(claims: dict[str, Any]) -> str | None:
    # Apple sends email_verified as either a boolean or a string.
    is_verified = claims.get("email_verified") in (True, "true")
    return str(claims["email"]).lower() if is_verified and claims.get("email") else None
