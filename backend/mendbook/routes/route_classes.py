"""Checks that precede reading a request body. FastAPI runs dependencies only after buffering it."""

from collections.abc import Callable, Coroutine
from contextlib import AsyncExitStack
from typing import Any

from fastapi import APIRouter, Request, Response, Security
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer

from mendbook.controllers.sessions import authenticate_token
from mendbook.limits import MAX_JSON_BODY_BYTES, MAX_UPLOAD_BYTES
from mendbook.routes.body_limits import LimitedRequest
from mendbook.routes.dependencies import get_services

MAX_FORM_BYTES = 64 * 1024

bearer_scheme = HTTPBearer(auto_error=False)


class PublicRoute(APIRoute):
    max_body_bytes = MAX_FORM_BYTES

    async def authorize_request(self, request: Request) -> None:
        """Require no authorization."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_checked_request(request: Request) -> Response:
            await self.authorize_request(request)
            async with AsyncExitStack() as cleanup:
                return await handle_request(LimitedRequest(request, self.max_body_bytes, cleanup))

        return handle_checked_request


class AuthenticatedRoute(PublicRoute):
    max_body_bytes = MAX_JSON_BODY_BYTES

    async def authorize_request(self, request: Request) -> None:
        authorization = await bearer_scheme(request)
        token = authorization.credentials if authorization else ""
        request.state.caller = await authenticate_token(await get_services(request), token)


class UploadRoute(AuthenticatedRoute):
    max_body_bytes = MAX_UPLOAD_BYTES + MAX_FORM_BYTES


def create_authenticated_router(
    route_class: type[AuthenticatedRoute] = AuthenticatedRoute,
) -> APIRouter:
    # The dependency declares the scheme in the OpenAPI document.
    return APIRouter(route_class=route_class, dependencies=[Security(bearer_scheme)])
