from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from genba.routes.dependencies import Context, CurrentUser
from genba.schemas.base import Timestamp
from genba.schemas.content import ContentResponse, IndustriesResponse
from genba.services import content

router = APIRouter(tags=["content"])


@router.get("/industries")
def list_industries(context: Context) -> IndustriesResponse:
    with context.session_factory.begin() as session:
        return IndustriesResponse(industries=content.list_industries(session))


@router.get("/content", response_model=ContentResponse)
def get_content(
    context: Context,
    user: CurrentUser,
    since: Annotated[Timestamp | None, Query(description="The `nextSince` of the previous response.")] = None,
    industry_id: Annotated[
        UUID | None, Query(alias="industryId", description="Narrows everything except `industries`.")
    ] = None,
) -> Response:
    """Return the content that changed after `since`, or all live content without it."""
    query = content.ContentQuery(
        since, industry_id, is_premium=user.is_premium, can_synthesize=context.speech_synthesizer is not None
    )
    return Response(content.render_content(context.session_factory, user.id, query), media_type="application/json")
