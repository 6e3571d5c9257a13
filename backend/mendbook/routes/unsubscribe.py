from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from mendbook.controllers import unsubscribe
from mendbook.routes.dependencies import AppServices
from mendbook.routes.html_page import render_page
from mendbook.routes.route_classes import PublicRoute

router = APIRouter(
    route_class=PublicRoute,
    default_response_class=HTMLResponse,
    responses={"default": {"description": "An invalid link or another error"}},
)


@router.get("/unsubscribe")
async def show_unsubscribe_page(services: AppServices, token: str = "") -> HTMLResponse:
    """Asks for confirmation and changes nothing, because mail scanners open links."""
    if unsubscribe.verify_token(services.settings, token) is None:
        return render_invalid_link_page()
    return render_page(
        "Turn off overdue emails?",
        "We email you when a reminder is overdue and you haven't opened the app. "
        "Alerts on your phone won't change.",
        '<form method="post"><button>Turn off these emails</button></form>',
    )


@router.post("/unsubscribe")
async def disable_overdue_emails(services: AppServices, token: str = "") -> HTMLResponse:
    """Serves the confirmation form and a mail client's one-click request (RFC 8058)."""
    owner_id = unsubscribe.verify_token(services.settings, token)
    if owner_id is None:
        return render_invalid_link_page()
    await unsubscribe.disable_overdue_emails(services.database, owner_id)
    return render_page("Overdue emails are off", "You can turn them back on in the app's Settings.")


def render_invalid_link_page() -> HTMLResponse:
    return render_page(
        "This link doesn't work",
        "You can turn off overdue emails in the app's Settings.",
        status_code=404,
    )
