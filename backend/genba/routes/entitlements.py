from fastapi import APIRouter

from genba.models import Store
from genba.routes.dependencies import BearerToken, Context, CurrentUser
from genba.schemas.entitlements import (
    AppStoreNotificationRequest,
    EntitlementResponse,
    GooglePlayNotificationRequest,
    VerifyReceiptRequest,
)
from genba.services import entitlements

router = APIRouter(prefix="/entitlements", tags=["billing"])


@router.post("/verify")
def verify_receipt(context: Context, user: CurrentUser, body: VerifyReceiptRequest) -> EntitlementResponse:
    """Record a purchase. The product is taken from the store's data, not from `productId`."""
    return EntitlementResponse(premium_until=entitlements.verify_receipt(context, user.id, body.store, body.receipt))


@router.post("/notifications/apple", status_code=204)
def receive_app_store_notification(context: Context, body: AppStoreNotificationRequest) -> None:
    """Receive an App Store Server Notification V2."""
    entitlements.process_notification(context, Store.APPLE, body.signed_payload)


@router.post("/notifications/google", status_code=204)
def receive_google_play_notification(context: Context, token: BearerToken, body: GooglePlayNotificationRequest) -> None:
    """Receive a real-time developer notification from an authenticated Pub/Sub push subscription."""
    entitlements.process_notification(context, Store.GOOGLE, body.message.data, token)
