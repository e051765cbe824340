from enum import StrEnum
from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from genba.routes.dependencies import Context
from genba.schemas.auth import Language

router = APIRouter(tags=["legal"])

_templates = Environment(loader=PackageLoader("genba", "templates/legal"), autoescape=True, undefined=StrictUndefined)


class LegalPage(StrEnum):
    TERMS = "terms"
    PRIVACY = "privacy"
    COMMERCIAL_TRANSACTIONS = "commercial-transactions"
    ACCOUNT_DELETION = "account-deletion"


@router.get("/legal/{page}", responses={200: {"content": {"text/html": {}}}}, response_class=HTMLResponse)
def get_legal_page(
    context: Context, page: LegalPage, language: Annotated[Language, Query(alias="lang")] = Language.JA
) -> HTMLResponse:
    template = _templates.get_template(f"{language}/{page}.html")
    return HTMLResponse(
        template.render(page=page, language=language, operator=context.settings.operator),
        headers={"Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'"},
    )
