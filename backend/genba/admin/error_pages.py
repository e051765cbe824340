"""Renders every expected failure as a page."""

from urllib.parse import urlencode

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from genba.admin.rendering import redirect_to, render_page
from genba.admin.security import CsrfTokenError, LoginRequiredError
from genba.errors import ApiError

_REASON_BY_STATUS = {403: "expired", 404: "not_found", 405: "not_found", 413: "too_large", 503: "unavailable"}


def _render_error(request: Request, status_code: int) -> Response:
    return render_page(request, "error.html", status_code, reason=_REASON_BY_STATUS.get(status_code, "invalid"))


def register_error_pages(app: FastAPI) -> None:
    @app.exception_handler(LoginRequiredError)
    async def handle_missing_login(request: Request, error: LoginRequiredError) -> Response:
        if request.method != "GET":
            return _render_error(request, 403)
        return_url = f"{request.url.path}?{request.url.query}".rstrip("?")
        return redirect_to(request, f"/admin/login?{urlencode({'return_url': return_url})}")

    @app.exception_handler(CsrfTokenError)
    async def handle_csrf_error(request: Request, error: CsrfTokenError) -> Response:
        return _render_error(request, 403)

    @app.exception_handler(ApiError)
    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: ApiError | HTTPException) -> Response:
        return _render_error(request, error.status_code)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        is_path_invalid = any(detail["loc"][0] == "path" for detail in error.errors())
        return _render_error(request, 404 if is_path_invalid else 422)

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_error(request: Request, error: exc.SQLAlchemyError) -> Response:
        return _render_error(request, 503)
