from genba.errors import ErrorCode
from genba.schemas.base import ApiModel


class FieldError(ApiModel):
    field: str
    message: str


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    fields: list[FieldError]
