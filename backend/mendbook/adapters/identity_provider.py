"""The interface between social sign-in and a provider."""

from dataclasses import dataclass
from typing import Protocol

from pydantic import BaseModel

from mendbook.schemas.account import EmailAddress


@dataclass(frozen=True)
class AuthorizationRequest:
    redirect_uri: str
    state: str
    nonce: str
    code_verifier: str


class Identity(BaseModel):
    subject: str
    verified_email: EmailAddress | None
    # Whether the provider hosts the mailbox. Otherwise it verified the address once, and the
    # address may have another owner by now.
    is_authoritative: bool
    # Set only when the provider expects a revocation at account deletion.
    refresh_token: str | None = None


class IdentityProvider(Protocol):
    def create_authorization_url(self, request: AuthorizationRequest) -> str:
        """Return the URL of the provider's sign-in page."""

    async def fetch_identity(self, request: AuthorizationRequest, code: str) -> Identity:
        """Redeem the authorization `code` of `request`, or raise SocialSignInError."""

    async def revoke_token(self, refresh_token: str) -> None:
        """Revoke `refresh_token`, or raise SocialSignInError."""
