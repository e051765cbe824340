"""Dependencies shared by the routes."""

from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from genba.context import AppContext
from genba.errors import UnauthorizedError
from genba.services.sessions import AuthenticatedUser, authenticate_token

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

_bearer_scheme = HTTPBearer(auto_error=False)


# Dependencies that do no I/O are coroutines, which FastAPI runs without a thread.
async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_client_address(request: Request) -> str:
    """Return the client's key for rate limits. An IPv6 subscriber controls a whole /64, which counts as one address."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token.")
    return credentials.credentials


Context = Annotated[AppContext, Depends(get_context)]
ClientAddress = Annotated[str, Depends(get_client_address)]
BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_current_user(context: Context, token: BearerToken) -> AuthenticatedUser:
    with context.session_factory.begin() as session:
        return authenticate_token(session, context.settings.secret_key, token)


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]
