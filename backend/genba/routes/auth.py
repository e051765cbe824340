from datetime import timedelta

from fastapi import APIRouter, Depends

from genba.routes.dependencies import ClientAddress, Context, CurrentUser
from genba.schemas.auth import (
    AppleSignInRequest,
    AuthResponse,
    LoginRequest,
    PasswordResetConfirmRequest,
    PasswordResetRequest,
    SignupRequest,
)
from genba.services import account_deletion, accounts, apple_accounts, password_resets, sessions
from genba.services.rate_limits import RateLimit

router = APIRouter(tags=["accounts"])


def limit_requests_per_address(context: Context, client_address: ClientAddress) -> None:
    limit = RateLimit("auth-address", context.settings.auth_requests_per_address_per_hour, timedelta(hours=1))
    limit.consume(context.session_factory, client_address)


RATE_LIMITED = [Depends(limit_requests_per_address)]


@router.post("/auth/signup", status_code=201, dependencies=RATE_LIMITED)
def sign_up(context: Context, client_address: ClientAddress, body: SignupRequest) -> AuthResponse:
    return accounts.sign_up(context, body.email, body.password, client_address)


@router.post("/auth/login", dependencies=RATE_LIMITED)
def log_in(context: Context, client_address: ClientAddress, body: LoginRequest) -> AuthResponse:
    return accounts.log_in(context, body.email, body.password, client_address)


@router.post("/auth/apple", dependencies=RATE_LIMITED)
def sign_in_with_apple(context: Context, body: AppleSignInRequest) -> AuthResponse:
    return apple_accounts.sign_in_with_apple(context, body)


@router.post("/auth/password-reset/request", status_code=204, dependencies=RATE_LIMITED)
def request_password_reset(context: Context, body: PasswordResetRequest) -> None:
    """Mail a reset code. The response is the same whether or not the address has an account."""
    password_resets.request_password_reset(context, body.email, body.language)


@router.post("/auth/password-reset/confirm", dependencies=RATE_LIMITED)
def confirm_password_reset(context: Context, body: PasswordResetConfirmRequest) -> AuthResponse:
    """Set a new password, revoke all sessions and start a new one."""
    return password_resets.confirm_password_reset(context, body.email, body.code, body.password)


@router.post("/auth/logout", status_code=204)
def log_out(context: Context, user: CurrentUser) -> None:
    with context.session_factory.begin() as session:
        sessions.revoke_session(session, user)


@router.delete("/account", status_code=204)
def delete_account(context: Context, user: CurrentUser) -> None:
    """Erase the account and all of its data. A store subscription continues until it is cancelled in the store."""
    with context.session_factory.begin() as session:
        account_deletion.delete_account(session, user.id)
