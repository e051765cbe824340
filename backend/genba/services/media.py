"""Audio files under `MEDIA_DIRECTORY`. A file never changes once it has an id."""

import secrets
from enum import StrEnum
from pathlib import Path

from genba.context import AppContext
from genba.errors import NotFoundError
from genba.integrations.speech import SpeechSynthesizer, Voice
from genba.models import SpeechClip

MEDIA_ID_PATTERN = r"[0-9a-f]{32}"


class MediaKind(StrEnum):
    SPEECH = "speech"
    RECORDINGS = "recordings"


def generate_media_id() -> str:
    return secrets.token_hex(16)


def get_media_path(media_directory: Path, kind: MediaKind, media_id: str) -> Path:
    return media_directory / kind / media_id[:2] / f"{media_id}.mp3"


def build_audio_url(recording_id: str | None, speech_clip_id: str | None, *, can_synthesize: bool) -> str | None:
    if recording_id:
        return f"/media/{MediaKind.RECORDINGS}/{recording_id}.mp3"
    if speech_clip_id and can_synthesize:
        return f"/media/{MediaKind.SPEECH}/{speech_clip_id}.mp3"
    return None


def _write_atomically(path: Path, data: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(f".{secrets.token_hex(4)}.tmp")
    try:
        temporary_path.write_bytes(data)
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


def save_recording(media_directory: Path, mp3_data: bytes) -> str:
    """Store an editor's recording and return its `recording_id`."""
    recording_id = generate_media_id()
    _write_atomically(get_media_path(media_directory, MediaKind.RECORDINGS, recording_id), mp3_data)
    return recording_id


def write_speech_file(media_directory: Path, synthesizer: SpeechSynthesizer, clip: SpeechClip) -> None:
    path = get_media_path(media_directory, MediaKind.SPEECH, clip.id)
    if not path.exists():
        _write_atomically(path, synthesizer.synthesize_mp3(clip.text, Voice(clip.voice)))


def synthesize_clip(context: AppContext, clip_id: str) -> None:
    """Write the file of a clip that the worker has not generated yet."""
    with context.session_factory.begin() as session:
        clip = session.get(SpeechClip, clip_id)
    if clip is None or context.speech_synthesizer is None:
        raise NotFoundError("The audio file does not exist.")
    write_speech_file(context.settings.media_directory, context.speech_synthesizer, clip)
