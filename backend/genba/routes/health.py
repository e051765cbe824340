from fastapi import APIRouter
from sqlalchemy import select

from genba.routes.dependencies import Context
from genba.schemas.base import ApiModel

router = APIRouter(tags=["operations"])


class HealthResponse(ApiModel):
    status: str


@router.get("/health")
def check_health(context: Context) -> HealthResponse:
    """Answer 200 when the database answers, and 503 otherwise."""
    with context.session_factory.begin() as session:
        session.execute(select(1))
    return HealthResponse(status="ok")
