"""Dependencies shared by the routes."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from genba.context import AppContext
from genba.errors import UnauthorizedError
from genba.services.sessions import AuthenticatedUser, authenticate_token

_bearer_scheme = HTTPBearer(auto_error=False)


# Dependencies that do no I/O are coroutines, which FastAPI runs without a thread.
async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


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
