"""Errors that reach the client as `{code, message}`."""

from typing import ClassVar


class ApiError(Exception):
    status_code: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"


class SocialSignInError(ApiError):
    """In the browser, `code` becomes the `error` parameter of the redirect to the app."""

    status_code = 400
    code = "failed"


class SignInCancelledError(SocialSignInError):
    code = "cancelled"


class EmailUnverifiedError(SocialSignInError):
    code = "email_unverified"


class EmailInUseError(SocialSignInError):
    status_code = 409
    code = "email_in_use"

    def __init__(self) -> None:
        super().__init__("The address has an account, and the provider is not authoritative for it")


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class AccountDeletedError(UnauthorizedError):
    code = "account_deleted"

    def __init__(self) -> None:
        super().__init__("The account was deleted")


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ParentMissingError(ApiError):
    status_code = 409
    code = "parent_missing"


class EpochChangedError(ApiError):
    status_code = 409
    code = "epoch_changed"


class ParentDeletedError(ApiError):
    status_code = 410
    code = "parent_deleted"


class TooLargeError(ApiError):
    status_code = 413
    code = "too_large"


class UnsupportedFileError(ApiError):
    status_code = 415
    code = "unsupported_file"


class ValidationFailedError(ApiError):
    status_code = 422
    code = "validation_failed"

    def __init__(self, fields: dict[str, str]) -> None:
        super().__init__("; ".join(f"{name}: {message}" for name, message in fields.items()))
        self.fields = fields


class LimitExceededError(ApiError):
    status_code = 422
    code = "limit_exceeded"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Too many requests; retry after {retry_after_seconds} seconds")
        self.retry_after_seconds = retry_after_seconds


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "unavailable"

    def __init__(self) -> None:
        super().__init__("The database is unavailable")


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"


class StorageFullError(ApiError):
    status_code = 507
    code = "storage_full"
