"""A fake of Google and Apple: a page that signs in as any address typed into it."""

from dataclasses import dataclass, replace
from html import escape
from typing import Annotated
from urllib.parse import urlencode, urlsplit

from fastapi import APIRouter, Header, Query, Response
from pydantic import ValidationError

from mendbook.adapters.identity_provider import AuthorizationRequest, Identity
from mendbook.app import APP_URL
from mendbook.errors import SocialSignInError
from mendbook.routes.dependencies import AppServices
from mendbook.routes.html_page import render_page
from mendbook.routes.social_sign_in import CALLBACK_PATH, receive_query_callback, redirect_to_app
from mendbook.schemas.social_sign_in import AuthorizationResponse, ProviderName

PAGE_PATH = "/dev/providers/{provider}"
PHONE_CALLBACK_PATH = f"{PAGE_PATH}/phone-callback"

router = APIRouter()


@dataclass(frozen=True)
class FakeIdentityProvider:
    """The authorization code is the email address."""

    name: ProviderName

    def create_authorization_url(self, request: AuthorizationRequest) -> str:
        # A relative URL works on whichever host the client used to reach the server.
        return f"{PAGE_PATH.format(provider=self.name)}?{urlencode({'state': request.state})}"

    async def fetch_identity(self, request: AuthorizationRequest, code: str) -> Identity:
        try:
            return Identity(subject=code.lower(), verified_email=code, is_authoritative=True)
        except ValidationError as error:
            raise SocialSignInError("code is not an email address") from error

    async def revoke_token(self, refresh_token: str) -> None:
        """This provider issues no refresh token."""


@router.get(PAGE_PATH)
async def show_sign_in_page(
    provider: ProviderName,
    state: str,
    services: AppServices,
    referer: Annotated[str, Header()] = "",
) -> Response:
    is_preview = urlsplit(referer).netloc == urlsplit(services.app_url).netloc
    callback_path = CALLBACK_PATH if is_preview else PHONE_CALLBACK_PATH
    return render_page(
        f"Test sign-in for {provider.title()}",
        f"The development server shows this page instead of {provider.title()}'s. "
        "Any address works.",
        f"""<form action="{callback_path.format(provider=provider)}">
<input type="hidden" name="state" value="{escape(state)}">
<label>Email <input type="email" name="code" value="dana@example.com" required></label>
<button>Sign in</button>
<button name="error" value="access_denied" formnovalidate>Cancel</button>
</form>""",
    )


@router.get(PHONE_CALLBACK_PATH)
async def receive_phone_callback(
    provider: ProviderName,
    response: Annotated[AuthorizationResponse, Query()],
    services: AppServices,
) -> Response:
    """Returns to the installed app, even when --app-url names the preview."""
    phone_services = replace(services, app_url=APP_URL)
    try:
        return await receive_query_callback(provider, response, phone_services)
    except SocialSignInError as error:
        return redirect_to_app(phone_services, error=error.code)
