"""Checks that precede reading a request body. FastAPI runs dependencies only after buffering it."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import APIRouter, HTTPException, Request, Response, Security
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer
from starlette.types import Message

from mendbook.controllers.sessions import authenticate_token
from mendbook.limits import MAX_JSON_BODY_BYTES, MAX_UPLOAD_BYTES
from mendbook.routes.dependencies import get_services

MAX_FORM_BYTES = 64 * 1024

bearer_scheme = HTTPBearer(auto_error=False)


class PublicRoute(APIRoute):
    max_body_bytes = MAX_FORM_BYTES

    async def authorize_request(self, request: Request) -> None:
        """Admit every caller."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_checked_request(request: Request) -> Response:
            await self.authorize_request(request)
            return await handle_request(limit_body(request, self.max_body_bytes))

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


def limit_body(request: Request, max_body_bytes: int) -> Request:
    """Reject a declared length at once, and a chunked body as soon as it passes the limit."""
    received_bytes = 0

    def check_size(body_bytes: int) -> None:
        if body_bytes > max_body_bytes:
            # FastAPI turns any other exception type into a 400 while it reads the body.
            raise HTTPException(413, f"The request body exceeds {max_body_bytes} bytes")

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        message = await request.receive()
        received_bytes += len(message.get("body", b""))
        check_size(received_bytes)
        return message

    check_size(int(request.headers.get("content-length", 0)))
    return Request(request.scope, receive_within_limit)
