from fastapi import APIRouter

from genba.routes.dependencies import Context, CurrentUser
from genba.schemas.sync import SyncRequest, SyncResponse
from genba.services import sync

router = APIRouter(tags=["sync"])


@router.post("/sync")
def sync_learner_data(context: Context, user: CurrentUser, body: SyncRequest) -> SyncResponse:
    """Merge the pushed rows and return the rows that changed after `cursor`."""
    with context.session_factory.begin() as session:
        return sync.sync_learner_data(session, user.id, body)
