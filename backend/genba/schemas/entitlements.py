from typing import Annotated

from pydantic import Field

from genba.models import Store
from genba.schemas.base import ApiModel, Timestamp, WithoutNul


class VerifyReceiptRequest(ApiModel):
    store: Store
    receipt: Annotated[
        str,
        Field(min_length=1, max_length=32_768, description="Apple's signed transaction or Google's purchase token."),
        WithoutNul,
    ]
    product_id: Annotated[str, Field(min_length=1, max_length=200), WithoutNul]


class EntitlementResponse(ApiModel):
    premium_until: Timestamp | None


class AppStoreNotificationRequest(ApiModel):
    signed_payload: str = Field(min_length=1, max_length=131_072)


class PubSubMessage(ApiModel):
    data: str = Field(max_length=32_768, description="The notification as base64-encoded JSON.")


class GooglePlayNotificationRequest(ApiModel):
    message: PubSubMessage
