"""Route signatures whose handlers are not implemented yet."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from genba.routes.dependencies import CurrentUser
from genba.schemas import auth
from genba.schemas.base import Timestamp
from genba.schemas.content import ContentResponse, IndustriesResponse
from genba.schemas.entitlements import EntitlementResponse, VerifyReceiptRequest
from genba.schemas.sync import SyncRequest, SyncResponse

router = APIRouter()


@router.post("/auth/signup", status_code=201)
def sign_up(body: auth.SignupRequest) -> auth.AuthResponse:
    raise NotImplementedError


@router.post("/auth/login")
def log_in(body: auth.LoginRequest) -> auth.AuthResponse:
    raise NotImplementedError


@router.post("/auth/logout", status_code=204)
def log_out(user: CurrentUser) -> None:
    raise NotImplementedError


@router.post("/auth/apple")
def sign_in_with_apple(body: auth.AppleSignInRequest) -> auth.AuthResponse:
    raise NotImplementedError


@router.post("/auth/password-reset/request", status_code=204)
def request_password_reset(body: auth.PasswordResetRequest) -> None:
    raise NotImplementedError


@router.post("/auth/password-reset/confirm")
def confirm_password_reset(body: auth.PasswordResetConfirmRequest) -> auth.AuthResponse:
    raise NotImplementedError


@router.delete("/account", status_code=204)
def delete_account(user: CurrentUser) -> None:
    raise NotImplementedError


@router.post("/entitlements/verify")
def verify_receipt(user: CurrentUser, body: VerifyReceiptRequest) -> EntitlementResponse:
    raise NotImplementedError


@router.post("/sync")
def sync_learner_data(user: CurrentUser, body: SyncRequest) -> SyncResponse:
    raise NotImplementedError


@router.get("/industries")
def list_industries() -> IndustriesResponse:
    raise NotImplementedError


@router.get("/content")
def get_content(
    user: CurrentUser,
    since: Annotated[Timestamp | None, Query()] = None,
    industry_id: Annotated[UUID | None, Query(alias="industryId")] = None,
) -> ContentResponse:
    raise NotImplementedError
