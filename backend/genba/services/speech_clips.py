"""Keeps each word's and dialogue line's speech clip in step with its text."""

import hashlib
from collections.abc import Callable, Collection, Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Text, any_, insert, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session, selectinload

from genba.integrations.speech import Voice
from genba.models import ContentItem, Dialogue, DialogueLine, PartOfSpeech, SpeechClip, Word
from genba.services.json_rows import build_json_rows_table, encode_json_rows
from genba.services.media import generate_media_id
from genba.services.pronunciations import Pronunciation, Pronunciations
from genba.services.speech_text import to_speakable_text

_NEW_CLIPS = build_json_rows_table(SpeechClip.__table__.c[name] for name in ("id", "digest", "voice", "text"))
_INSERT_CLIPS = insert(SpeechClip).from_select(_NEW_CLIPS.c.keys(), select(_NEW_CLIPS))


class _Utterance(NamedTuple):
    voice: Voice
    text: str

    @property
    def digest(self) -> str:
        return hashlib.sha256(f"{self.voice}:{self.text}".encode()).hexdigest()


class _ClipSlot(NamedTuple):
    """A clip column of `row`. A change to it is a change to `item`."""

    item: ContentItem
    row: Word | DialogueLine
    attribute: str
    utterance: _Utterance | None


def _create_utterance(text: str, voice: Voice = Voice.PRIMARY) -> _Utterance | None:
    speakable_text = to_speakable_text(text)
    return _Utterance(voice, speakable_text) if speakable_text else None


def _collect_pronunciations(words: Iterable[Word]) -> Pronunciations:
    return Pronunciations(
        Pronunciation(word.headword, word.tts_text, is_verb=word.part_of_speech is PartOfSpeech.VERB)
        for word in sorted(words, key=lambda word: word.id)
        if word.tts_text
    )


def _list_word_slots(word: Word, pronunciations: Pronunciations) -> list[_ClipSlot]:
    example_utterance = _create_utterance(pronunciations.apply(word.example_en or ""))
    return [
        _ClipSlot(word, word, "speech_clip_id", _create_utterance(word.tts_text or word.headword)),
        _ClipSlot(word, word, "example_speech_clip_id", example_utterance),
    ]


def _list_dialogue_slots(dialogue: Dialogue, pronunciations: Pronunciations) -> list[_ClipSlot]:
    slots = []
    for line in dialogue.lines:
        voice = Voice.PRIMARY if line.speaker == dialogue.lines[0].speaker else Voice.SECONDARY
        utterance = _create_utterance(line.tts_text or pronunciations.apply(line.text_en), voice)
        slots.append(_ClipSlot(dialogue, line, "speech_clip_id", utterance))
    return slots


def _get_or_create_clip_ids(session: Session, utterances: list[_Utterance]) -> dict[_Utterance, str]:
    utterance_by_digest = {utterance.digest: utterance for utterance in utterances}
    is_requested = SpeechClip.digest == any_(literal(list(utterance_by_digest), ARRAY(Text)))
    stored_clips = session.execute(select(SpeechClip.digest, SpeechClip.id).where(is_requested))
    clip_ids = {utterance_by_digest[digest]: clip_id for digest, clip_id in stored_clips}

    new_clips = []
    for digest, utterance in utterance_by_digest.items():
        if utterance not in clip_ids:
            clip_ids[utterance] = generate_media_id()
            new_clips.append({"id": clip_ids[utterance], "digest": digest, **utterance._asdict()})
    if new_clips:
        session.connection().execute(_INSERT_CLIPS, encode_json_rows(new_clips))
    return clip_ids


def assign_speech_clips(
    session: Session,
    industry_ids: Collection[UUID],
    on_change: Callable[[ContentItem], None],
    unflushed_words: Iterable[Word] = (),
) -> None:
    """Recompute the clips of whole industries, because one word's `tts_text` applies in all their sentences."""
    stored_words = session.scalars(select(Word).where(Word.industry_id.in_(industry_ids), Word.deleted_at.is_(None)))
    words = [word for word in {*stored_words, *unflushed_words} if word.deleted_at is None]
    dialogues = session.scalars(
        select(Dialogue)
        .where(Dialogue.industry_id.in_(industry_ids), Dialogue.deleted_at.is_(None))
        .options(selectinload(Dialogue.lines))
        .execution_options(populate_existing=True)
    ).all()

    words_by_industry_id: dict[UUID, list[Word]] = {industry_id: [] for industry_id in industry_ids}
    for word in words:
        words_by_industry_id[word.industry_id].append(word)
    pronunciations = {
        industry_id: _collect_pronunciations(industry_words)
        for industry_id, industry_words in words_by_industry_id.items()
    }

    slots = [slot for word in words for slot in _list_word_slots(word, pronunciations[word.industry_id])]
    for dialogue in dialogues:
        slots += _list_dialogue_slots(dialogue, pronunciations[dialogue.industry_id])

    clip_ids = _get_or_create_clip_ids(session, [slot.utterance for slot in slots if slot.utterance])
    for slot in slots:
        clip_id = clip_ids[slot.utterance] if slot.utterance else None
        if getattr(slot.row, slot.attribute) != clip_id:
            setattr(slot.row, slot.attribute, clip_id)
            on_change(slot.item)
