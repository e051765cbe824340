"""Renders every failure as an `ErrorResponse`."""

from collections.abc import Mapping, Sequence
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from genba.errors import ApiError, ErrorCode
from genba.schemas.errors import ErrorResponse, FieldError

MAX_REPORTED_FIELDS = 20

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused."},
    "5XX": {"model": ErrorResponse, "description": "The request can be retried later."},
}

_CODE_BY_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.PAYLOAD_TOO_LARGE}

logger = structlog.get_logger()


def _create_response(
    status_code: int,
    code: ErrorCode,
    message: str,
    fields: Sequence[FieldError] = (),
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, fields=list(fields))
    return JSONResponse(body.model_dump(mode="json"), status_code, headers)


def _format_field_name(detail: Mapping[str, Any]) -> str:
    source, *path = detail["loc"]
    return str(source) if detail["type"] == "json_invalid" or not path else ".".join(map(str, path))


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        fields = [FieldError(field=error.field, message=error.message)] if error.field else []
        return _create_response(error.status_code, error.code, error.message, fields, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        fields = [
            FieldError(field=_format_field_name(detail), message=detail["msg"])
            for detail in error.errors()[:MAX_REPORTED_FIELDS]
        ]
        return _create_response(422, ErrorCode.INVALID_REQUEST, "The request is invalid.", fields)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = _CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        # FastAPI raises 400 for a body that it cannot decode, such as one that is nested too deeply.
        fields = [FieldError(field="body", message=error.detail)] if error.status_code in (400, 413) else []
        return _create_response(error.status_code, code, error.detail, fields, error.headers)

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_error(request: Request, error: exc.SQLAlchemyError) -> JSONResponse:
        logger.error("database_unavailable", error=str(error))
        return _create_response(503, ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        # Starlette raises `error` again after this response, and the server logs it.
        return _create_response(500, ErrorCode.INTERNAL_ERROR, "An unexpected error occurred.")
