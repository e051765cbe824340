from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from genba.routes.dependencies import Context, CurrentUser
from genba.schemas.base import WithoutNul
from genba.schemas.dictionary import DictionaryEntry, DictionaryResponse, DictionaryTerm
from genba.services.dictionary import TermMatch, look_up_word
from genba.services.media import build_audio_url

MAXIMUM_WORD_LENGTH = 200

router = APIRouter()


# The `path` converter accepts terms with a slash, such as `B/L`.
@router.get("/dictionary/{word:path}")
def look_up_dictionary(
    context: Context,
    user: CurrentUser,
    word: Annotated[str, Path(min_length=1, max_length=MAXIMUM_WORD_LENGTH), WithoutNul],
    article_id: Annotated[UUID | None, Query(alias="articleId")] = None,
) -> DictionaryResponse:
    """Look up a word or multi-word term in any inflected form. `articleId` names the article being read."""
    with context.session_factory.begin() as session:
        result = look_up_word(session, word, article_id=article_id, is_premium=user.is_premium)
    return DictionaryResponse(
        query=result.query,
        terms=[_build_term(match, can_synthesize=context.speech_synthesizer is not None) for match in result.terms],
        entries=[
            DictionaryEntry(
                headword=entry.headword, part_of_speech=entry.part_of_speech, definitions=entry.definitions_ja
            )
            for entry in result.entries
        ],
    )


def _build_term(match: TermMatch, *, can_synthesize: bool) -> DictionaryTerm:
    word = match.word
    audio_url = build_audio_url(word.recording_id, word.speech_clip_id, can_synthesize=can_synthesize)
    return DictionaryTerm(
        word_id=word.id,
        industry_id=word.industry_id,
        headword=word.headword,
        part_of_speech=word.part_of_speech,
        meanings_ja=word.meanings_ja,
        example_en=None if match.is_locked else word.example_en,
        audio_url=None if match.is_locked else audio_url,
        is_locked=match.is_locked,
    )
