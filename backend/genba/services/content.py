"""Reads the catalogue for a learner, without the paid fields of locked items."""

from collections import defaultdict
from dataclasses import dataclass, replace
from datetime import datetime
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, select
from sqlalchemy.orm import Session

from genba.clock import EPOCH
from genba.database import SessionFactory, fetch_dictionaries
from genba.models import Article, ContentItem, ContentMove, ContentType, Dialogue, DialogueLine, Industry, Unit, Word
from genba.schemas import content as schemas
from genba.services.catalogue_write import get_catalogue_version
from genba.services.media import build_audio_url

CACHED_DOWNLOAD_COUNT = 64

_LOCKED_WORD_FIELDS: dict[str, Any] = {
    "meanings_ja": [],
    "example_en": None,
    "example_ja": None,
    "audio_url": None,
    "example_audio_url": None,
    "distractor_ids": [],
}


@dataclass(frozen=True)
class ContentQuery:
    since: datetime | None
    industry_id: UUID | None
    is_premium: bool
    can_synthesize: bool

    def is_locked(self, row: dict[str, Any]) -> bool:
        return not (row["is_free"] or self.is_premium)


def list_industries(session: Session) -> list[schemas.Industry]:
    industries = session.scalars(select(Industry).where(Industry.deleted_at.is_(None)).order_by(Industry.sort_order))
    return [schemas.Industry.model_validate(industry) for industry in industries]


def render_content(session_factory: SessionFactory, query: ContentQuery) -> bytes:
    """Return the JSON of the `ContentResponse` for `query`."""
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
    if query.since is None and query.industry_id is not None:
        return _render_cached_download(session_factory, query, version)
    return _render_changes(session_factory, query)


@lru_cache(maxsize=CACHED_DOWNLOAD_COUNT)
def _render_cached_download(session_factory: SessionFactory, query: ContentQuery, version: datetime) -> bytes:
    """Render an industry's first download, which is the same for all learners with one entitlement.

    `version` is part of the cache key, so a catalogue write by any process makes older entries unreachable.
    """
    return _render_changes(session_factory, query)


def _render_changes(session_factory: SessionFactory, query: ContentQuery) -> bytes:
    with session_factory.begin() as session:
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        response = _ChangeReader(session, query).read_changes()
    return response.model_dump_json(by_alias=True).encode()


class _ChangeReader:
    def __init__(self, session: Session, query: ContentQuery) -> None:
        self.session = session
        self.query = query
        self.tombstones: list[schemas.Tombstone] = []

    def read_changes(self) -> schemas.ContentResponse:
        return schemas.ContentResponse.model_validate(
            {
                "next_since": get_catalogue_version(self.session),
                "industries": self._read_industries(),
                "units": self._read_units(),
                "words": self._read_words(),
                "dialogues": self._read_dialogues(),
                "articles": self._read_articles(),
                "tombstones": self.tombstones + self._read_moves(),
                "is_premium": self.query.is_premium,
            }
        )

    def _build_conditions(self, model: type[ContentItem]) -> list[ColumnElement[bool]]:
        since, industry_id = self.query.since, self.query.industry_id
        conditions: list[ColumnElement[bool]] = [
            model.deleted_at.is_(None) if since is None else model.updated_at > since
        ]
        if industry_id is not None and model is not Industry:
            conditions.append(model.__table__.c.industry_id == industry_id)
        return conditions

    def _fetch_rows(self, statement: Executable) -> list[dict[str, Any]]:
        return fetch_dictionaries(self.session.connection().execute(statement))

    def _select_visible_rows(self, content_type: ContentType, statement: Executable) -> list[dict[str, Any]]:
        """Return the rows that learners can see, and record a tombstone for each of the others."""
        visible_rows = []
        for row in self._fetch_rows(statement):
            if row["deleted_at"] is None and (content_type is not ContentType.ARTICLE or row["is_published"]):
                visible_rows.append(row)
            elif self.query.since is not None:
                self.tombstones.append(schemas.Tombstone(type=content_type, id=row["id"]))
        return visible_rows

    def _build_audio_url(self, recording_id: str | None, speech_clip_id: str | None) -> str | None:
        return build_audio_url(recording_id, speech_clip_id, can_synthesize=self.query.can_synthesize)

    def _read_industries(self) -> list[dict[str, Any]]:
        statement = select(Industry.__table__).where(*self._build_conditions(Industry)).order_by(Industry.sort_order)
        return self._select_visible_rows(ContentType.INDUSTRY, statement)

    def _read_units(self) -> list[dict[str, Any]]:
        statement = select(Unit.__table__).where(*self._build_conditions(Unit)).order_by(Unit.sort_order)
        rows = self._select_visible_rows(ContentType.UNIT, statement)
        return [row | {"is_locked": self.query.is_locked(row)} for row in rows]

    def _read_words(self) -> list[dict[str, Any]]:
        statement = (
            select(Word.__table__, Unit.is_free)
            .join(Unit, Unit.id == Word.unit_id)
            .where(*self._build_conditions(Word))
            .order_by(Unit.sort_order, Word.sort_order)
        )
        return [self._build_word(row) for row in self._select_visible_rows(ContentType.WORD, statement)]

    def _build_word(self, row: dict[str, Any]) -> dict[str, Any]:
        if self.query.is_locked(row):
            return row | _LOCKED_WORD_FIELDS | {"is_locked": True}
        return row | {
            "audio_url": self._build_audio_url(row["recording_id"], row["speech_clip_id"]),
            "example_audio_url": self._build_audio_url(row["example_recording_id"], row["example_speech_clip_id"]),
            "is_locked": False,
        }

    def _read_dialogues(self) -> list[dict[str, Any]]:
        conditions = self._build_conditions(Dialogue)
        lines: defaultdict[UUID, list[dict[str, Any]]] = defaultdict(list)
        for line in self._fetch_rows(
            select(DialogueLine.__table__).join(Dialogue).where(*conditions).order_by(DialogueLine.order)
        ):
            audio_url = self._build_audio_url(line["recording_id"], line["speech_clip_id"])
            lines[line["dialogue_id"]].append(line | {"audio_url": audio_url})

        statement = select(Dialogue.__table__).where(*conditions).order_by(Dialogue.sort_order)
        return [
            row
            | {
                "is_locked": self.query.is_locked(row),
                "line_count": len(lines[row["id"]]),
                "lines": [] if self.query.is_locked(row) else lines[row["id"]],
            }
            for row in self._select_visible_rows(ContentType.DIALOGUE, statement)
        ]

    def _read_articles(self) -> list[dict[str, Any]]:
        statement = (
            select(Article.__table__).where(*self._build_conditions(Article)).order_by(Article.published_at.desc())
        )
        return self._select_visible_rows(ContentType.ARTICLE, statement)

    def _read_moves(self) -> list[schemas.Tombstone]:
        if self.query.since is None or self.query.industry_id is None:
            return []
        moves = self.session.scalars(
            select(ContentMove).where(
                ContentMove.industry_id == self.query.industry_id, ContentMove.moved_at > self.query.since
            )
        )
        return [schemas.Tombstone(type=move.item_type, id=move.item_id) for move in moves]
