from collections.abc import Callable, Coroutine
from typing import Annotated, Any
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, Form, Query, Request, Response
from fastapi.responses import RedirectResponse

from mendbook.controllers import social_sign_in
from mendbook.errors import ApiError, SocialSignInError
from mendbook.routes.dependencies import AppServices, get_services, limit_client_rate
from mendbook.routes.route_classes import PublicRoute
from mendbook.schemas.account import SignInResponse
from mendbook.schemas.social_sign_in import (
    AuthorizationResponse,
    ProviderName,
    ProvidersResponse,
    SocialSignInRequest,
)
from mendbook.services import Services

CodeChallenge = Annotated[str, Query(alias="codeChallenge", pattern=r"^[A-Za-z0-9_-]{43}$")]

CALLBACK_PATH = "/auth/social/{provider}/callback"


class BrowserRoute(PublicRoute):
    """Reports an error to the app, so that the system browser does not stop at a JSON body."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def redirect_on_error(request: Request) -> Response:
            try:
                return await handle_request(request)
            except SocialSignInError as error:
                error_code = error.code
            except ApiError:
                error_code = SocialSignInError.code
            return redirect_to_app(await get_services(request), error=error_code)

        return redirect_on_error


router = APIRouter(route_class=PublicRoute)
browser_router = APIRouter(
    route_class=BrowserRoute,
    default_response_class=RedirectResponse,
    dependencies=[Depends(limit_client_rate)],
)


@router.get("/auth/providers")
async def list_providers(services: AppServices) -> ProvidersResponse:
    return ProvidersResponse(providers=sorted(services.identity_providers))


@browser_router.get("/auth/social/{provider}/start", status_code=303)
async def start_social_sign_in(
    provider: ProviderName, code_challenge: CodeChallenge, services: AppServices
) -> RedirectResponse:
    """Redirects the browser to the provider. `codeChallenge` is an S256 PKCE challenge."""
    url = await social_sign_in.start_authorization(services, provider, code_challenge)
    return RedirectResponse(url, 303)


@browser_router.get(CALLBACK_PATH, status_code=303)
async def receive_query_callback(
    provider: ProviderName,
    response: Annotated[AuthorizationResponse, Query()],
    services: AppServices,
) -> RedirectResponse:
    """Redirects the browser to the app, with `code` or `error`."""
    code = await social_sign_in.finish_authorization(services, provider, response)
    return redirect_to_app(services, code=code)


@browser_router.post(CALLBACK_PATH, status_code=303)
async def receive_form_callback(
    provider: ProviderName,
    response: Annotated[AuthorizationResponse, Form()],
    services: AppServices,
) -> RedirectResponse:
    """The callback for the form_post response mode."""
    return await receive_query_callback(provider, response, services)


@router.post("/auth/social", dependencies=[Depends(limit_client_rate)])
async def redeem_social_code(body: SocialSignInRequest, services: AppServices) -> SignInResponse:
    """Exchanges the callback's code for a session, and creates the account if it is new."""
    return await social_sign_in.redeem_code(services, body)


def redirect_to_app(services: Services, **parameters: str) -> RedirectResponse:
    return RedirectResponse(f"{services.app_url}?{urlencode(parameters)}", 303)
