"""Two nested authorization code flows: app to server, and server to provider."""

import secrets
from datetime import UTC, datetime, timedelta
from typing import Any

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import Column, RowMapping, delete, insert

from mendbook.adapters.identity_provider import AuthorizationRequest, Identity, IdentityProvider
from mendbook.controllers.identities import link_identity, resolve_account_email
from mendbook.controllers.keyed_hash import compute_keyed_hash
from mendbook.controllers.secret_encryption import decrypt_secret, encrypt_secret
from mendbook.controllers.sessions import create_session
from mendbook.database.models import oauth_states, social_codes
from mendbook.errors import InvalidCodeError, SignInCancelledError, SocialSignInError
from mendbook.schemas.account import SignInResponse
from mendbook.schemas.social_sign_in import AuthorizationResponse, ProviderName, SocialSignInRequest
from mendbook.services import Services

STATE_LIFETIME = timedelta(minutes=15)
CODE_LIFETIME = timedelta(seconds=60)
SECRET_BYTES = 32
# OAuth's error code and Apple's.
CANCELLATION_ERRORS = ("access_denied", "user_cancelled_authorize")


async def start_authorization(
    services: Services, provider: ProviderName, code_challenge: str
) -> str:
    """Return the URL of the provider's sign-in page. `code_challenge` is the app's."""
    request = AuthorizationRequest(
        redirect_uri=build_redirect_uri(services, provider),
        state=secrets.token_urlsafe(SECRET_BYTES),
        nonce=secrets.token_urlsafe(SECRET_BYTES),
        code_verifier=secrets.token_urlsafe(SECRET_BYTES),
    )
    authorization_url = get_provider(services, provider).create_authorization_url(request)
    # The state is a row, because Apple's cross-site POST to the callback carries no cookie.
    async with services.database.connect() as connection:
        await connection.execute(
            insert(oauth_states).values(
                state_hash=hash_secret(services, request.state),
                provider=provider,
                nonce=request.nonce,
                provider_code_verifier=request.code_verifier,
                app_code_challenge=code_challenge,
                expires_at=datetime.now(UTC) + STATE_LIFETIME,
            )
        )
    return authorization_url


async def finish_authorization(
    services: Services, provider: ProviderName, response: AuthorizationResponse
) -> str:
    """Verify the provider's response and return a code for the app. No account changes yet."""
    state = await consume_secret(services, oauth_states.c.state_hash, response.state)
    if response.error in CANCELLATION_ERRORS:
        raise SignInCancelledError("The user cancelled the sign-in")
    if state is None or state["provider"] != provider or not response.code:
        raise SocialSignInError("state is wrong, expired or already used, or code is missing")

    request = AuthorizationRequest(
        redirect_uri=build_redirect_uri(services, provider),
        state=response.state,
        nonce=state["nonce"],
        code_verifier=state["provider_code_verifier"],
    )
    identity = await get_provider(services, provider).fetch_identity(request, response.code)
    code = secrets.token_urlsafe(SECRET_BYTES)
    async with services.database.begin() as connection:
        email = await resolve_account_email(connection, provider, identity)
        await connection.execute(
            insert(social_codes).values(
                code_hash=hash_secret(services, code),
                provider=provider,
                encrypted_identity=encrypt_secret(services.settings, identity.model_dump_json()),
                email_hash=compute_keyed_hash(services.settings, "email", email),
                app_code_challenge=state["app_code_challenge"],
                expires_at=datetime.now(UTC) + CODE_LIFETIME,
            )
        )
    return code


async def redeem_code(services: Services, request: SocialSignInRequest) -> SignInResponse:
    code = await consume_secret(services, social_codes.c.code_hash, request.code)
    code_challenge = create_s256_code_challenge(request.code_verifier)
    if code is None or code["app_code_challenge"] != code_challenge:
        raise InvalidCodeError("code is wrong, expired or already used, or codeVerifier is wrong")

    settings = services.settings
    identity = Identity.model_validate_json(decrypt_secret(settings, code["encrypted_identity"]))
    async with services.database.begin() as connection:
        user = await link_identity(
            connection, settings, code["provider"], identity, request.currency
        )
        return await create_session(connection, settings, user)


async def consume_secret(
    services: Services, hash_column: Column[Any], secret: str
) -> RowMapping | None:
    """Delete and return the unexpired row of `secret`, so that it serves one request at most."""
    table = hash_column.table
    statement = (
        delete(table)
        .where(hash_column == hash_secret(services, secret), table.c.expires_at > datetime.now(UTC))
        .returning(table)
    )
    async with services.database.connect() as connection:
        return (await connection.execute(statement)).mappings().first()


def hash_secret(services: Services, secret: str) -> str:
    return compute_keyed_hash(services.settings, "social_sign_in", secret)


def get_provider(services: Services, provider: ProviderName) -> IdentityProvider:
    if provider not in services.identity_providers:
        raise SocialSignInError(f"provider={provider} is not configured")
    return services.identity_providers[provider]


def build_redirect_uri(services: Services, provider: ProviderName) -> str:
    return services.settings.build_public_url(f"/auth/social/{provider}/callback")
