import re

import aiofiles.os
import structlog
from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter
from fastapi.responses import FileResponse

from genba.errors import NotFoundError, ServiceUnavailableError
from genba.integrations.speech import SynthesisError
from genba.routes.dependencies import Context
from genba.services.media import MEDIA_ID_PATTERN, MediaKind, get_media_path, synthesize_clip

router = APIRouter(tags=["media"])
logger = structlog.get_logger()

# Synthesis has its own threads, so that a device prefetching new clips cannot starve the other routes.
_synthesis_limiter = CapacityLimiter(4)


@router.head("/media/{kind}/{media_id}.mp3", include_in_schema=False)
@router.get(
    "/media/{kind}/{media_id}.mp3", response_class=FileResponse, responses={200: {"content": {"audio/mpeg": {}}}}
)
async def get_audio(context: Context, kind: MediaKind, media_id: str) -> FileResponse:
    """Serve an MP3 file, with support for `Range` and `HEAD`. The unguessable URL is the only credential."""
    if not re.fullmatch(MEDIA_ID_PATTERN, media_id):
        raise NotFoundError("The audio file does not exist.")
    path = get_media_path(context.settings.media_directory, kind, media_id)
    if not await aiofiles.os.path.isfile(path):
        if kind is MediaKind.RECORDINGS:
            raise NotFoundError("The audio file does not exist.")
        try:
            await to_thread.run_sync(synthesize_clip, context, media_id, limiter=_synthesis_limiter)
        except (SynthesisError, OSError) as error:
            logger.exception("synthesis_failed")
            raise ServiceUnavailableError("The audio could not be synthesised.") from error
    return FileResponse(path, media_type="audio/mpeg", headers={"Cache-Control": "public, max-age=31536000, immutable"})
