from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, ConfigDict, StrictBool

from mendbook.schemas.fields import ApiModel, Currency, EmailText, Instant, ShortText


def normalize_email(text: str) -> str:
    # test_environment skips DNS lookups and allows the .test domains of a staging mail server.
    address = validate_email(text.strip(), allow_smtputf8=False, test_environment=True)
    # A mail header would decode it as an RFC 2047 encoded word, and so name another recipient.
    if "=?" in address.local_part:
        raise ValueError('email must not contain "=?"')
    return f"{address.local_part}@{address.ascii_domain}".lower()


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


EmailAddress = Annotated[EmailText, AfterValidator(normalize_email)]


class User(ApiModel):
    model_config = ConfigDict(validate_by_name=True)

    id: UUID
    email: str
    currency: Currency
    overdue_emails_enabled: bool
    created_at: Instant


class AccountUpdate(ApiModel):
    currency: Currency | None = None
    overdue_emails_enabled: StrictBool | None = None


class EmailStartRequest(ApiModel):
    email: EmailAddress


class EmailVerifyRequest(ApiModel):
    email: EmailAddress
    code: Annotated[ShortText, AfterValidator(remove_whitespace)]
    currency: Currency | None = None


class SignInResponse(ApiModel):
    token: str
    user: User
