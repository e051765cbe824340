"""The editors' back office, mounted at `/admin`."""

from pathlib import Path

from fastapi import Depends, FastAPI
from fastapi.staticfiles import StaticFiles

from genba.admin import access, word_lists
from genba.admin.error_pages import register_error_pages
from genba.admin.security import SecurityHeadersMiddleware, SessionCookieMiddleware, get_editor, verify_csrf_token
from genba.context import AppContext

STATIC_DIRECTORY = Path(__file__).parent / "static"


def create_admin_app(context: AppContext) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.context = context
    register_error_pages(app)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    app.include_router(access.router, dependencies=[Depends(verify_csrf_token)])
    for module in (word_lists,):
        app.include_router(module.router, dependencies=[Depends(get_editor), Depends(verify_csrf_token)])
    app.add_middleware(SessionCookieMiddleware, secret_key=context.settings.secret_key)
    app.add_middleware(SecurityHeadersMiddleware)
    return app
