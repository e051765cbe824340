from fastapi import APIRouter, Response

from genba.routes.dependencies import Context, CurrentUser
from genba.schemas.sync import SyncRequest, SyncResponse
from genba.services import sync

router = APIRouter(tags=["sync"])


@router.post("/sync", response_model=SyncResponse)
def sync_learner_data(context: Context, user: CurrentUser, body: SyncRequest) -> Response:
    """Merge the pushed rows and return the rows that changed after `cursor`."""
    with context.session_factory.begin() as session:
        result = sync.sync_learner_data(session, user.id, body)
    # Given a model, FastAPI would validate it again in another thread.
    return Response(result.model_dump_json(by_alias=True), media_type="application/json")
