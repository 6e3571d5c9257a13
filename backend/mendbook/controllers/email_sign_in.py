import hmac
import secrets
from datetime import UTC, datetime, timedelta
from email.message import EmailMessage

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from mendbook.controllers.accounts import find_or_create_user
from mendbook.controllers.keyed_hash import compute_keyed_hash
from mendbook.controllers.rate_limiting import RateLimit, count_request, decrement_request_count
from mendbook.controllers.sessions import create_session
from mendbook.database.models import sign_in_codes
from mendbook.errors import InvalidCodeError, MailUnavailableError
from mendbook.schemas.account import EmailVerifyRequest, SignInResponse
from mendbook.services import Services
from mendbook.settings import Settings

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
ADDRESS_LIMITS = (
    RateLimit("address_burst", 5, timedelta(minutes=15)),
    RateLimit("address_daily", 20, timedelta(days=1)),
)


async def send_sign_in_code(services: Services, email: str) -> None:
    """Email a new code. A failed delivery keeps the previous code and the address's quota."""
    email_hash = compute_keyed_hash(services.settings, "email", email)
    for limit in ADDRESS_LIMITS:
        await count_request(services.database, limit, email_hash)

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    try:
        await services.mailer.send_message(compose_code_message(email, code))
    except MailUnavailableError:
        for limit in ADDRESS_LIMITS:
            await decrement_request_count(services.database, limit, email_hash)
        raise

    values = {
        "code_hash": hash_code(services.settings, email, code),
        "attempt_count": 0,
        "expires_at": datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    async with services.database.connect() as connection:
        await connection.execute(
            insert(sign_in_codes)
            .values(email_hash=email_hash, **values)
            .on_conflict_do_update(constraint=sign_in_codes.primary_key, set_=values)
        )


async def verify_sign_in_code(services: Services, request: EmailVerifyRequest) -> SignInResponse:
    async with services.database.begin() as connection:
        if await consume_code(connection, services.settings, request.email, request.code):
            user = await find_or_create_user(connection, request.email, request.currency)
            return await create_session(connection, services.settings, user)
    # Raised after the commit, so that the failed attempt is counted.
    raise InvalidCodeError("code is wrong, expired or already used")


async def consume_code(
    connection: AsyncConnection, settings: Settings, email: str, code: str
) -> bool:
    matches_address = sign_in_codes.c.email_hash == compute_keyed_hash(settings, "email", email)
    # The update locks the row, so parallel attempts are counted one at a time.
    expected_hash = await connection.scalar(
        update(sign_in_codes)
        .where(
            matches_address,
            sign_in_codes.c.attempt_count < MAX_ATTEMPT_COUNT,
            sign_in_codes.c.expires_at > datetime.now(UTC),
        )
        .values(attempt_count=sign_in_codes.c.attempt_count + 1)
        .returning(sign_in_codes.c.code_hash)
    )
    if not hmac.compare_digest(expected_hash or "", hash_code(settings, email, code)):
        return False
    await connection.execute(delete(sign_in_codes).where(matches_address))
    return True


def hash_code(settings: Settings, email: str, code: str) -> str:
    return compute_keyed_hash(settings, "sign_in_code", f"{email}:{code}")


def compose_code_message(email: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["To"] = email
    message["Subject"] = f"{code} is your Mendbook code"
    message.set_content(
        f"Your Mendbook code is {code}\n\n"
        f"Enter it in the app within {CODE_LIFETIME_MINUTES} minutes to sign in.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return message
