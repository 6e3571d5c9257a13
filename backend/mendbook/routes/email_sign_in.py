from fastapi import APIRouter, Depends

from mendbook.controllers.email_sign_in import send_sign_in_code, verify_sign_in_code
from mendbook.routes.dependencies import AppServices, limit_client_rate
from mendbook.routes.route_classes import PublicRoute
from mendbook.schemas.account import EmailStartRequest, EmailVerifyRequest, SignInResponse

router = APIRouter(route_class=PublicRoute, dependencies=[Depends(limit_client_rate)])


@router.post("/auth/email/start", status_code=204)
async def start_email_sign_in(body: EmailStartRequest, services: AppServices) -> None:
    """Emails a code. The response is the same for known and unknown addresses."""
    await send_sign_in_code(services, body.email)


@router.post("/auth/email/verify")
async def verify_email_sign_in(body: EmailVerifyRequest, services: AppServices) -> SignInResponse:
    """Exchanges a code for a session, and creates the account at the first sign-in."""
    return await verify_sign_in_code(services, body)
