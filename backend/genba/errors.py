"""Errors that the API reports to clients. The app translates `code`; `message` is for developers."""

from enum import StrEnum
from typing import ClassVar


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    EMAIL_TAKEN = "email_taken"
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_RESET_CODE = "invalid_reset_code"
    RATE_LIMITED = "rate_limited"
    UNAUTHORIZED = "unauthorized"
    ACCOUNT_DELETED = "account_deleted"
    NOT_FOUND = "not_found"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    INVALID_RECEIPT = "invalid_receipt"
    SUBSCRIPTION_IN_USE = "subscription_in_use"
    STORE_UNAVAILABLE = "store_unavailable"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]

    def __init__(self, message: str, *, field: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.field = field
        self.headers: dict[str, str] = {}


class InvalidRequestError(ApiError):
    status_code = 422
    code = ErrorCode.INVALID_REQUEST


class EmailTakenError(ApiError):
    status_code = 409
    code = ErrorCode.EMAIL_TAKEN


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = ErrorCode.INVALID_CREDENTIALS


class InvalidResetCodeError(ApiError):
    status_code = 400
    code = ErrorCode.INVALID_RESET_CODE


class RateLimitedError(ApiError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Rate limit exceeded; retry after {retry_after_seconds} seconds.")
        self.retry_after_seconds = retry_after_seconds
        self.headers = {"Retry-After": str(retry_after_seconds)}


class UnauthorizedError(ApiError):
    status_code = 401
    code = ErrorCode.UNAUTHORIZED


class AccountDeletedError(UnauthorizedError):
    code = ErrorCode.ACCOUNT_DELETED

    def __init__(self) -> None:
        super().__init__("The account of this token has been deleted.")


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.PAYLOAD_TOO_LARGE


class InvalidReceiptError(ApiError):
    status_code = 400
    code = ErrorCode.INVALID_RECEIPT


class SubscriptionInUseError(ApiError):
    status_code = 409
    code = ErrorCode.SUBSCRIPTION_IN_USE


class StoreUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.STORE_UNAVAILABLE


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.SERVICE_UNAVAILABLE
