from fastapi import BackgroundTasks

from mendbook.controllers import accounts
from mendbook.controllers.provider_tokens import revoke_provider_tokens
from mendbook.controllers.sessions import revoke_session
from mendbook.routes.dependencies import AppServices, CurrentCaller
from mendbook.routes.route_classes import create_authenticated_router
from mendbook.schemas.account import AccountUpdate, User

router = create_authenticated_router()


@router.post("/auth/signout", status_code=204)
async def sign_out(caller: CurrentCaller, services: AppServices) -> None:
    await revoke_session(services.database, caller)


@router.put("/account")
async def update_account(body: AccountUpdate, caller: CurrentCaller, services: AppServices) -> User:
    return await accounts.update_account(services.database, caller.user.id, body)


@router.delete("/account", status_code=204)
async def delete_account(
    caller: CurrentCaller, services: AppServices, background_tasks: BackgroundTasks
) -> None:
    provider_tokens = await accounts.delete_account(services, caller.user.id)
    # Runs after the response, so an unresponsive provider cannot delay it.
    background_tasks.add_task(revoke_provider_tokens, services, provider_tokens)
