"""The editors' back office, mounted at `/admin`."""

from pathlib import Path
from typing import Any

from fastapi import Depends, FastAPI
from fastapi.staticfiles import StaticFiles

from genba.admin import access, overview
from genba.admin.error_pages import register_error_pages
from genba.admin.item_routes import create_section_router
from genba.admin.sections.articles import ArticleSection
from genba.admin.sections.base import Section
from genba.admin.sections.dialogues import DialogueSection
from genba.admin.sections.dictionary import DictionarySection
from genba.admin.sections.industries import IndustrySection
from genba.admin.sections.units import UnitSection
from genba.admin.sections.words import WordSection
from genba.admin.security import SecurityHeadersMiddleware, SessionCookieMiddleware, get_editor, verify_csrf_token
from genba.admin.word_lists import routes as word_list_routes
from genba.context import AppContext
from genba.services.editing.findings import FindingsCache

STATIC_DIRECTORY = Path(__file__).parent / "static"
SECTIONS: tuple[Section[Any], ...] = (
    IndustrySection(),
    UnitSection(),
    WordSection(),
    DialogueSection(),
    ArticleSection(),
    DictionarySection(),
)
EDITOR_ROUTERS = (overview.router, word_list_routes.router, *map(create_section_router, SECTIONS))


def create_admin_app(context: AppContext) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.context = context
    app.state.findings_cache = FindingsCache()
    register_error_pages(app)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    app.include_router(access.router, dependencies=[Depends(verify_csrf_token)])
    for router in EDITOR_ROUTERS:
        app.include_router(router, dependencies=[Depends(get_editor), Depends(verify_csrf_token)])
    app.add_middleware(SessionCookieMiddleware, secret_key=context.settings.secret_key)
    app.add_middleware(SecurityHeadersMiddleware)
    return app
