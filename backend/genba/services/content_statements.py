"""The SQL of `GET /content`: one statement, and therefore one snapshot, that returns each collection as JSON.

JSON is several times cheaper to decode than rows of UUIDs, times and arrays. Its keys are the camelCase field names of
`genba.schemas.content`, and snake_case names for the columns from which `genba.services.content` derives the rest.
"""

from dataclasses import dataclass
from functools import cache
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import JSON, ColumnElement, DateTime, Select, Uuid, bindparam, false, func, select, tuple_

from genba.models import Article, Base, ContentItem, ContentMove, Dialogue, DialogueLine, Industry, Unit, Word
from genba.schemas import content as schemas
from genba.schemas.base import ApiModel
from genba.services.catalogue_write import SELECT_CATALOGUE_VERSION

Statement = Select[*tuple[Any, ...]]

_SINCE = bindparam("since", type_=DateTime(timezone=True))
_INDUSTRY_ID = bindparam("industry_id", type_=Uuid)


@dataclass(frozen=True)
class ContentFilter:
    """Which of the parameters `since` and `industry_id` the statement takes."""

    has_since: bool
    has_industry_id: bool

    def build_item_condition(self, model: type[ContentItem]) -> ColumnElement[bool]:
        if model is Industry or not self.has_industry_id:
            return model.updated_at > _SINCE if self.has_since else _is_visible(model)
        industry_id = model.__table__.c.industry_id
        # With `updated_at > since` alone, the prepared plan reads all industries through the index on `updated_at`.
        is_changed = tuple_(industry_id, model.updated_at) > tuple_(_INDUSTRY_ID, _SINCE)
        return (industry_id == _INDUSTRY_ID) & (is_changed if self.has_since else _is_visible(model))

    def build_move_condition(self) -> ColumnElement[bool]:
        if self.has_since and self.has_industry_id:
            return (ContentMove.industry_id == _INDUSTRY_ID) & (ContentMove.moved_at > _SINCE)
        return false()


@cache
def build_content_statement(content_filter: ContentFilter) -> Statement:
    def select_items(model: type[ContentItem], schema: type[ApiModel]) -> Statement:
        return (
            _select_stored_fields(model, schema)
            .add_columns(_is_visible(model).label("is_visible"))
            .where(content_filter.build_item_condition(model))
        )

    industries = select_items(Industry, schemas.Industry).order_by(Industry.sort_order)
    units = select_items(Unit, schemas.Unit).order_by(Unit.sort_order)
    words = (
        select_items(Word, schemas.Word)
        .add_columns(Word.recording_id, Word.speech_clip_id, Word.example_recording_id, Word.example_speech_clip_id)
        .add_columns(Unit.is_free)
        .join(Unit, Unit.id == Word.unit_id)
        .order_by(Unit.sort_order, Word.sort_order)
    )
    dialogues = select_items(Dialogue, schemas.Dialogue).order_by(Dialogue.sort_order)
    dialogue_lines = (
        _select_stored_fields(DialogueLine, schemas.DialogueLine)
        .add_columns(DialogueLine.dialogue_id, DialogueLine.recording_id, DialogueLine.speech_clip_id)
        .join(Dialogue)
        .where(content_filter.build_item_condition(Dialogue))
        .order_by(DialogueLine.order)
    )
    articles = select_items(Article, schemas.Article).order_by(Article.published_at.desc())
    move_tombstones = select(ContentMove.item_type.label("type"), ContentMove.item_id.label("id")).where(
        content_filter.build_move_condition()
    )
    return select(
        SELECT_CATALOGUE_VERSION.label("version"),
        _aggregate_as_json(industries).label("industries"),
        _aggregate_as_json(units).label("units"),
        _aggregate_as_json(words).label("words"),
        _aggregate_as_json(dialogues).label("dialogues"),
        _aggregate_as_json(dialogue_lines).label("dialogue_lines"),
        _aggregate_as_json(articles).label("articles"),
        _aggregate_as_json(move_tombstones).label("move_tombstones"),
    )


def _is_visible(model: type[ContentItem]) -> ColumnElement[bool]:
    is_live = model.deleted_at.is_(None)
    return is_live & Article.is_published if model is Article else is_live


def _select_stored_fields(model: type[Base], schema: type[ApiModel]) -> Statement:
    """Select the fields of `schema` that are columns of `model`."""
    columns = model.__table__.c
    return select(*(columns[name].label(to_camel(name)) for name in schema.model_fields if name in columns))


def _aggregate_as_json(rows: Statement) -> ColumnElement[Any]:
    """Return one JSON array with an object for each of `rows`, in their order."""
    json_array = func.coalesce(func.json_agg(rows.subquery().table_valued()), func.json_build_array(), type_=JSON)
    return select(json_array).scalar_subquery()
