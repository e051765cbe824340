"""The session cookie, CSRF protection and response headers of the back office."""

import secrets
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from pydantic import SecretStr
from starlette.datastructures import MutableHeaders
from starlette.middleware.sessions import SessionMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from genba.models import Editor
from genba.routes.dependencies import Context

SESSION_COOKIE_NAME = "genba_editor"
SESSION_LIFETIME = timedelta(days=14)
SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self'; media-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "X-Content-Type-Options": "nosniff",
    "Referrer-Policy": "same-origin",
    # Unlike `no-store`, this lets the browser's Back button restore what was typed into a form.
    "Cache-Control": "private, no-cache",
}


class LoginRequiredError(Exception):
    pass


class CsrfTokenError(Exception):
    pass


class SessionCookieMiddleware:
    """Provides `request.session`, a signed cookie that has the `Secure` attribute when the request uses HTTPS."""

    def __init__(self, app: ASGIApp, secret_key: SecretStr) -> None:
        self._app_by_is_https = {
            is_https: SessionMiddleware(
                app,
                secret_key.get_secret_value(),
                session_cookie=SESSION_COOKIE_NAME,
                max_age=int(SESSION_LIFETIME.total_seconds()),
                path="/admin",
                https_only=is_https,
            )
            for is_https in (False, True)
        }

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await self._app_by_is_https[scope.get("scheme") == "https"](scope, receive, send)


class SecurityHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(SECURITY_HEADERS)
            await send(message)

        await self.app(scope, receive, send_with_headers)


def get_csrf_token(request: Request) -> str:
    if "csrf_token" not in request.session:
        request.session["csrf_token"] = secrets.token_urlsafe(32)
    return str(request.session["csrf_token"])


async def verify_csrf_token(request: Request) -> None:
    if request.method in ("GET", "HEAD"):
        return
    token = (await request.form()).get("csrf_token")
    if not isinstance(token, str) or not secrets.compare_digest(token.encode(), get_csrf_token(request).encode()):
        raise CsrfTokenError


def start_editor_session(request: Request, editor: Editor) -> None:
    request.session.clear()
    request.session.update(editor_id=str(editor.id), session_version=editor.session_version)


def get_editor(request: Request, context: Context) -> Editor:
    """Return the signed-in editor, and store it in `request.state.editor` for the templates."""
    if "editor_id" not in request.session:
        raise LoginRequiredError
    with context.session_factory.begin() as session:
        editor = session.get(Editor, UUID(request.session["editor_id"]))
    if editor is None or editor.session_version != request.session["session_version"]:
        raise LoginRequiredError
    request.state.editor = editor
    return editor


CurrentEditor = Annotated[Editor, Depends(get_editor)]
