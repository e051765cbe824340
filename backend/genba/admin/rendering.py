"""Renders the templates, and redirects with a one-time message."""

from datetime import datetime
from pathlib import Path
from typing import Literal
from zoneinfo import ZoneInfo

from fastapi import Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from genba.admin.security import get_csrf_token
from genba.admin.translation import Language, Translator
from genba.models import Industry

JAPAN_TIME_ZONE = ZoneInfo("Asia/Tokyo")
LANGUAGE_COOKIE_NAME = "genba_language"
# Keeps the session cookie below the browsers' limit of 4,096 bytes.
MAXIMUM_FLASH_LENGTH = 300


def format_japan_time(value: datetime) -> str:
    return value.astimezone(JAPAN_TIME_ZONE).strftime("%Y/%m/%d %H:%M")


def get_industry_name(industry: Industry, language: Language) -> str:
    return industry.name_ja if language is Language.JAPANESE else industry.name_en


_environment = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)
_environment.filters.update(japan_time=format_japan_time, number="{:,}".format)


def get_translator(request: Request) -> Translator:
    is_english = request.cookies.get(LANGUAGE_COOKIE_NAME) == Language.ENGLISH
    return Translator(Language.ENGLISH if is_english else Language.JAPANESE)


def render_page(request: Request, template_name: str, /, status_code: int = 200, **values: object) -> HTMLResponse:
    """Render a template, which also receives `t`, `language`, `csrf_token`, `editor` and `industry_name`."""
    translate = get_translator(request)
    html = _environment.get_template(template_name).render(
        request=request,
        t=translate,
        language=translate.language,
        csrf_token=get_csrf_token(request),
        editor=getattr(request.state, "editor", None),
        flash=request.session.pop("flash", None),
        industry_name=lambda industry: get_industry_name(industry, translate.language),
        **values,
    )
    return HTMLResponse(html, status_code)


def redirect_to(
    request: Request, url: str, message: str | None = None, tone: Literal["success", "error"] = "success"
) -> RedirectResponse:
    """Redirect after a form submission. The next page shows `message`, which is already translated."""
    if message:
        request.session["flash"] = {"message": message[:MAXIMUM_FLASH_LENGTH], "tone": tone}
    return RedirectResponse(url, 303)


def sanitize_return_url(url: str, default: str = "/admin/") -> str:
    """Return `url` if it is a path in the back office, and `default` otherwise."""
    return url if url.startswith("/admin/") else default
