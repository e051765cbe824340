"""Sign-in, sign-out and the language switch."""

import math
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response

from genba.admin.rendering import LANGUAGE_COOKIE_NAME, get_translator, redirect_to, render_page, sanitize_return_url
from genba.admin.security import CurrentEditor, start_editor_session
from genba.admin.translation import Language
from genba.errors import InvalidCredentialsError, RateLimitedError
from genba.routes.dependencies import ClientAddress, Context
from genba.services.editing.access import authenticate_editor, revoke_editor_sessions

LANGUAGE_COOKIE_LIFETIME = timedelta(days=365)

FormText = Annotated[str, Form()]

router = APIRouter()


@router.get("/login")
def show_login(request: Request, return_url: str = "") -> Response:
    return render_page(request, "login.html", email="", error=None, return_url=return_url)


@router.post("/login")
def log_in(
    request: Request,
    context: Context,
    client_address: ClientAddress,
    email: FormText = "",
    password: FormText = "",
    return_url: FormText = "",
) -> Response:
    translate = get_translator(request)
    try:
        editor = authenticate_editor(context.session_factory, email, password, client_address)
    except InvalidCredentialsError:
        status_code, message = 401, translate("access.invalid_credentials")
    except RateLimitedError as error:
        status_code, message = 429, translate("access.rate_limited", count=math.ceil(error.retry_after_seconds / 60))
    else:
        start_editor_session(request, editor)
        return redirect_to(request, sanitize_return_url(return_url))
    return render_page(request, "login.html", status_code, email=email, error=message, return_url=return_url)


@router.post("/logout")
def log_out(request: Request, context: Context, editor: CurrentEditor) -> Response:
    with context.session_factory.begin() as session:
        revoke_editor_sessions(session, editor.id)
    request.session.clear()
    return redirect_to(request, "/admin/login")


@router.post("/language")
def set_language(request: Request, language: Annotated[Language, Form()], return_url: FormText = "") -> Response:
    response = redirect_to(request, sanitize_return_url(return_url))
    max_age = int(LANGUAGE_COOKIE_LIFETIME.total_seconds())
    response.set_cookie(LANGUAGE_COOKIE_NAME, language, max_age=max_age, path="/admin", httponly=True)
    return response
