"""Maps every exception to an ErrorBody response."""

import errno
import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Receive, Scope, Send

from mendbook import errors
from mendbook.database.connections import is_connection_failure
from mendbook.logs import describe_error
from mendbook.schemas.errors import ErrorBody

logger = logging.getLogger(__name__)


def add_error_handling(app: FastAPI) -> None:
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.add_middleware(ErrorMiddleware)


class ErrorMiddleware:
    """Replaces Starlette's handler for 500, which re-raises and so gets the message logged."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            await self.app(scope, receive, send)
        except Exception as error:
            if scope["type"] != "http":
                raise
            await build_response(classify_error(error))(scope, receive, send)


def classify_error(error: Exception) -> errors.ApiError:
    """Return the error to show to the client, and log an unexpected one."""
    if isinstance(error, errors.ApiError):
        return error
    if is_connection_failure(error):
        return errors.DatabaseUnavailableError()
    if is_disk_full(error):
        message = "The media volume or the temporary directory is full"
        logger.error(message)
        return errors.StorageFullError(message)
    logger.error("Unexpected %s", describe_error(error))
    return errors.ApiError("The server failed to process the request")


def is_disk_full(error: Exception) -> bool:
    return isinstance(error, OSError) and error.errno in (errno.ENOSPC, errno.EDQUOT)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    fields = {get_field_name(item["loc"]): item["msg"] for item in error.errors()}
    return build_response(errors.ValidationFailedError(fields))


def get_field_name(location: tuple[str | int, ...]) -> str:
    """Return "title" for ("body", "title", ...), and "body" for an error in the whole body."""
    names = [part for part in location[:2] if isinstance(part, str)]
    return names[-1]


async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    """Handle the errors of routing and of reading a request body."""
    if isinstance(error.__cause__, OSError):
        # Spooling an upload failed. FastAPI reports that as a 400, which a client does not retry.
        return build_response(classify_error(error.__cause__))
    status = HTTPStatus(error.status_code)
    if status == HTTPStatus.BAD_REQUEST:
        return build_response(errors.ValidationFailedError({"body": error.detail}))
    if status == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return build_response(errors.TooLargeError(error.detail))
    body = ErrorBody(code=status.name.lower(), message=error.detail)
    return JSONResponse(body.model_dump(exclude_unset=True), status, error.headers)


def build_response(error: errors.ApiError) -> JSONResponse:
    body = ErrorBody(code=error.code, message=str(error))
    headers = {}
    if isinstance(error, errors.ValidationFailedError):
        body.fields = error.fields
    elif isinstance(error, errors.RateLimitedError):
        headers["Retry-After"] = str(error.retry_after_seconds)
    elif isinstance(error, errors.UnauthorizedError):
        headers["WWW-Authenticate"] = "Bearer"
    return JSONResponse(body.model_dump(exclude_unset=True), error.status_code, headers)
