from ipaddress import IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Request
from fastapi.requests import HTTPConnection

from mendbook.controllers.rate_limiting import count_client_request
from mendbook.controllers.sessions import Caller
from mendbook.services import Services

# Dependencies are coroutines because FastAPI runs a plain function in a worker thread.


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


async def get_caller(request: Request) -> Caller:
    """Return the caller that AuthenticatedRoute has verified."""
    caller: Caller = request.state.caller
    return caller


AppServices = Annotated[Services, Depends(get_services)]
CurrentCaller = Annotated[Caller, Depends(get_caller)]
PathId = Annotated[UUID, Path(alias="id")]


async def limit_client_rate(request: Request, services: AppServices) -> None:
    host = request.client.host if request.client else ""
    await count_client_request(services, get_client_network(host))


def get_client_network(host: str) -> str:
    """Group IPv6 addresses by /64, because one subscriber controls a whole prefix."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
