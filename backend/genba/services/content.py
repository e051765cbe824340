"""Reads the catalogue for a learner, without the paid fields of locked items."""

from collections import defaultdict
from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Row, select
from sqlalchemy.orm import Session

from genba.clock import EPOCH
from genba.database import SessionFactory
from genba.models import ContentType, Industry
from genba.schemas import content as schemas
from genba.schemas.base import format_timestamp
from genba.services.catalogue_write import get_catalogue_version
from genba.services.content_statements import ContentFilter, build_content_statement
from genba.services.media import build_audio_url
from genba.services.rate_limits import RateLimit

CACHED_DOWNLOAD_COUNT = 64
# Caching these would not bound their cost: each `since` is another response, and each is megabytes to compress.
WHOLE_CATALOGUE_READS_PER_USER = RateLimit("whole-catalogue-user", 30, timedelta(minutes=10))

JsonObject = dict[str, Any]

_LOCKED_WORD_FIELDS: JsonObject = {
    "meaningsJa": [],
    "exampleEn": None,
    "exampleJa": None,
    "audioUrl": None,
    "exampleAudioUrl": None,
    "distractorIds": [],
}


@dataclass(frozen=True)
class ContentQuery:
    since: datetime | None
    industry_id: UUID | None
    is_premium: bool
    can_synthesize: bool

    def is_locked(self, *, is_free: bool) -> bool:
        return not (is_free or self.is_premium)


def list_industries(session: Session) -> list[schemas.Industry]:
    industries = session.scalars(select(Industry).where(Industry.deleted_at.is_(None)).order_by(Industry.sort_order))
    return [schemas.Industry.model_validate(industry) for industry in industries]


def render_content(session_factory: SessionFactory, user_id: UUID, query: ContentQuery) -> bytes:
    """Return the JSON of the `ContentResponse` for `query`.

    Raises:
        RateLimitedError: `query` has no `industry_id`, and `user_id` exceeds `WHOLE_CATALOGUE_READS_PER_USER`.
    """
    with session_factory.begin() as session:
        version = get_catalogue_version(session)

    if query.since == version:
        empty_collections: dict[str, Any] = {name: [] for name in ("industries", "units", "words", "dialogues")}
        response = schemas.ContentResponse(
            **empty_collections, articles=[], tombstones=[], next_since=version, is_premium=query.is_premium
        )
        return response.model_dump_json(by_alias=True).encode()
    if query.since is not None and query.since > version:
        # The database was restored from a backup, so any row may differ from the client's copy.
        query = replace(query, since=EPOCH)
    if query.industry_id is None:
        WHOLE_CATALOGUE_READS_PER_USER.consume(session_factory, str(user_id))
    elif query.since is None:
        return _render_cached_download(session_factory, query, version)
    return _render_changes(session_factory, query)


@lru_cache(maxsize=CACHED_DOWNLOAD_COUNT)
def _render_cached_download(session_factory: SessionFactory, query: ContentQuery, version: datetime) -> bytes:
    """Render an industry's first download, which is the same for all learners with one entitlement.

    `version` is part of the cache key, so a catalogue write by any process makes older entries unreachable.
    """
    return _render_changes(session_factory, query)


def _render_changes(session_factory: SessionFactory, query: ContentQuery) -> bytes:
    statement = build_content_statement(
        ContentFilter(has_since=query.since is not None, has_industry_id=query.industry_id is not None)
    )
    with session_factory.begin() as session:
        stored = session.connection().execute(statement, {"since": query.since, "industry_id": query.industry_id}).one()
    return to_json(_ResponseBuilder(query).build_response(stored))


@lru_cache
def _reformat_timestamp(postgres_timestamp: str) -> str:
    """Convert a time in PostgreSQL's JSON to the API's format. All rows of one catalogue write have the same time."""
    return format_timestamp(datetime.fromisoformat(postgres_timestamp).astimezone(UTC))


class _ResponseBuilder:
    """Turns the result of `build_content_statement` into the JSON of a `ContentResponse`, changing it in place.

    It bypasses the Pydantic models for speed, so nothing filters the keys: each snake_case key must be popped.
    """

    def __init__(self, query: ContentQuery) -> None:
        self.query = query
        self.tombstones: list[JsonObject] = []

    def build_response(self, stored: Row[*tuple[Any, ...]]) -> JsonObject:
        return {
            "industries": self._list_visible_items(ContentType.INDUSTRY, stored.industries),
            "units": self._build_units(stored.units),
            "words": self._build_words(stored.words),
            "dialogues": self._build_dialogues(stored.dialogues, stored.dialogue_lines),
            "articles": self._build_articles(stored.articles),
            "tombstones": self.tombstones + stored.move_tombstones,
            "nextSince": format_timestamp(stored.version or EPOCH),
            "isPremium": self.query.is_premium,
        }

    def _list_visible_items(self, content_type: ContentType, rows: list[JsonObject]) -> list[JsonObject]:
        """Return the rows that learners can see, and record a tombstone for each of the others."""
        items = []
        for row in rows:
            if row.pop("is_visible"):
                row["updatedAt"] = _reformat_timestamp(row["updatedAt"])
                items.append(row)
            else:
                self.tombstones.append({"type": content_type, "id": row["id"]})
        return items

    def _pop_audio_url(self, row: JsonObject, recording_key: str, speech_clip_key: str) -> str | None:
        return build_audio_url(
            row.pop(recording_key), row.pop(speech_clip_key), can_synthesize=self.query.can_synthesize
        )

    def _build_units(self, rows: list[JsonObject]) -> list[JsonObject]:
        units = self._list_visible_items(ContentType.UNIT, rows)
        for unit in units:
            unit["isLocked"] = self.query.is_locked(is_free=unit["isFree"])
        return units

    def _build_words(self, rows: list[JsonObject]) -> list[JsonObject]:
        words = self._list_visible_items(ContentType.WORD, rows)
        for word in words:
            word["audioUrl"] = self._pop_audio_url(word, "recording_id", "speech_clip_id")
            word["exampleAudioUrl"] = self._pop_audio_url(word, "example_recording_id", "example_speech_clip_id")
            word["isLocked"] = self.query.is_locked(is_free=word.pop("is_free"))
            if word["isLocked"]:
                word.update(_LOCKED_WORD_FIELDS)
        return words

    def _build_dialogues(self, rows: list[JsonObject], line_rows: list[JsonObject]) -> list[JsonObject]:
        lines_by_dialogue_id: defaultdict[str, list[JsonObject]] = defaultdict(list)
        for line in line_rows:
            line["audioUrl"] = self._pop_audio_url(line, "recording_id", "speech_clip_id")
            lines_by_dialogue_id[line.pop("dialogue_id")].append(line)

        dialogues = self._list_visible_items(ContentType.DIALOGUE, rows)
        for dialogue in dialogues:
            lines = lines_by_dialogue_id[dialogue["id"]]
            dialogue["isLocked"] = self.query.is_locked(is_free=dialogue["isFree"])
            dialogue["lineCount"] = len(lines)
            dialogue["lines"] = [] if dialogue["isLocked"] else lines
        return dialogues

    def _build_articles(self, rows: list[JsonObject]) -> list[JsonObject]:
        articles = self._list_visible_items(ContentType.ARTICLE, rows)
        for article in articles:
            article["publishedAt"] = _reformat_timestamp(article["publishedAt"])
        return articles
