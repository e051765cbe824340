"""General dictionary entries. Clients look them up and never download them, so writes need no catalogue lock."""

from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from genba.models.catalogue import ContentItem


class DictionarySource(StrEnum):
    """Where an entry was first created. Editing an entry does not change its source."""

    CORE = "core"
    EJDICT = "ejdict"
    EDITOR = "editor"


class DictionaryEntry(ContentItem):
    __tablename__ = "dictionary_entries"
    # Without `fastupdate`, a look-up never scans a pending list left by a bulk import.
    __table_args__ = (Index(None, "forms", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),)

    source: Mapped[DictionarySource]
    headword: Mapped[str] = mapped_column(index=True)
    # One of `DICTIONARY_PARTS_OF_SPEECH`; null for the EJDict senses that name none.
    part_of_speech: Mapped[str | None]
    definitions_ja: Mapped[list[str]]
    irregular_forms: Mapped[list[str]]
    # Orders the entries that share a source and a headword.
    sort_order: Mapped[int] = mapped_column(default=0)

    # `generate_forms(headword, part_of_speech, irregular_forms)`.
    forms: Mapped[list[str]]
