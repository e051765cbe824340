"""The single query behind a dictionary look-up."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ScalarSelect, Select, Text, Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from genba.models import Article, PartOfSpeech, Unit, Word
from genba.models.dictionary import DictionaryEntry, DictionarySource


class TermCandidate(BaseModel):
    id: UUID
    industry_id: UUID
    headword: str
    part_of_speech: PartOfSpeech | None
    meanings_ja: list[str]
    example_en: str | None
    recording_id: str | None
    speech_clip_id: str | None
    forms: list[str]
    is_free: bool


class EntryCandidate(BaseModel):
    source: DictionarySource
    headword: str
    part_of_speech: str | None
    definitions_ja: list[str]
    sort_order: int
    forms: list[str]


class ArticleContext(BaseModel):
    industry_id: UUID
    body: str


class Candidates(BaseModel):
    terms: list[TermCandidate]
    entries: list[EntryCandidate]
    article: ArticleContext | None


def _aggregate_as_json(statement: Select[*tuple[object, ...]]) -> ScalarSelect[object]:
    rows = statement.subquery()
    return select(func.coalesce(func.json_agg(rows.table_valued()), func.json_build_array())).scalar_subquery()


_FORMS = bindparam("forms", type_=ARRAY(Text))

_SELECT_TERMS = (
    select(
        Word.id,
        Word.industry_id,
        Word.headword,
        Word.part_of_speech,
        Word.meanings_ja,
        Word.example_en,
        Word.recording_id,
        Word.speech_clip_id,
        Word.forms,
        Unit.is_free,
    )
    .join(Unit, Unit.id == Word.unit_id)
    .where(Word.forms.overlap(_FORMS), Word.deleted_at.is_(None))
)
_SELECT_ENTRIES = select(
    DictionaryEntry.source,
    DictionaryEntry.headword,
    DictionaryEntry.part_of_speech,
    DictionaryEntry.definitions_ja,
    DictionaryEntry.sort_order,
    DictionaryEntry.forms,
).where(DictionaryEntry.forms.overlap(_FORMS), DictionaryEntry.deleted_at.is_(None))
_ARTICLE = (
    select(Article.industry_id, Article.body)
    .where(Article.id == bindparam("article_id", type_=Uuid), Article.is_published, Article.deleted_at.is_(None))
    .subquery()
)
_SELECT_CANDIDATES = select(
    _aggregate_as_json(_SELECT_TERMS).label("terms"),
    _aggregate_as_json(_SELECT_ENTRIES).label("entries"),
    select(func.to_json(_ARTICLE.table_valued())).scalar_subquery().label("article"),
)


def fetch_candidates(session: Session, forms: list[str], article_id: UUID | None) -> Candidates:
    """Fetch the live words and entries that have one of `forms`, and the article if it is published."""
    row = session.connection().execute(_SELECT_CANDIDATES, {"forms": forms, "article_id": article_id}).one()
    return Candidates.model_validate(row, from_attributes=True)
