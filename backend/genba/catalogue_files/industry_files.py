"""Reads the words, dialogues and articles in one industry's directory."""

import re
from datetime import UTC, date, datetime, time
from pathlib import Path
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter

from genba.catalogue_files import identifiers
from genba.catalogue_files.errors import CatalogueFileError, Location
from genba.catalogue_files.parsing import (
    FileModel,
    RequiredListCell,
    RequiredText,
    Slug,
    parse_yaml,
    read_table,
    read_text,
)
from genba.catalogue_files.records import (
    ArticleRecord,
    DialogueLineRecord,
    DialogueRecord,
    UnitRecord,
    WordRecord,
)
from genba.text.inflection import generate_forms
from genba.text.tokenizer import count_tokens

FREE_UNIT_COUNT = 2
FREE_DIALOGUE_COUNT = 1

# The front matter group includes the opening `---`, so YAML line numbers match the file's.
_ARTICLE_PATTERN = re.compile(r"(?P<front_matter>---\n.*?\n)---(?:\n|$)(?P<body>.*)", re.DOTALL)
_PARAGRAPH_SEPARATOR_PATTERN = re.compile(r"\n\s*\n")


class _WordRow(FileModel):
    unit_title: RequiredText
    headword: RequiredText
    part_of_speech: str | None = None
    meanings_ja: RequiredListCell
    example_en: str | None = None
    example_ja: str | None = None
    tts_text: str | None = None
    id: UUID | None = None


class _DialogueLine(FileModel):
    speaker: RequiredText
    text_en: RequiredText
    text_ja: RequiredText
    tts_text: str | None = None


class _Dialogue(FileModel):
    slug: Slug
    title: RequiredText
    scene: RequiredText
    lines: list[_DialogueLine]


class _FrontMatter(FileModel):
    title: RequiredText
    title_ja: RequiredText
    level: Annotated[int, Field(ge=1, le=5)]
    published_at: date


_DIALOGUES_SCHEMA = TypeAdapter(list[_Dialogue])
_FRONT_MATTER_SCHEMA = TypeAdapter(_FrontMatter)


def read_units(path: Path, industry_slug: str) -> tuple[UnitRecord, ...]:
    """Read a `words.csv`. Units are ordered by the first row that names them."""
    words_by_unit_title: dict[str, list[WordRecord]] = {}
    for row, location in read_table(path, _WordRow):
        words = words_by_unit_title.setdefault(row.unit_title, [])
        words.append(
            WordRecord(
                id=row.id or identifiers.derive_word_id(industry_slug, row.headword),
                unit_id=identifiers.derive_unit_id(industry_slug, row.unit_title),
                headword=row.headword,
                part_of_speech=row.part_of_speech,
                meanings_ja=row.meanings_ja,
                example_en=row.example_en,
                example_ja=row.example_ja,
                tts_text=row.tts_text,
                forms=tuple(generate_forms(row.headword, row.part_of_speech)),
                sort_order=len(words),
                location=location,
            )
        )
    return tuple(
        UnitRecord(
            id=words[0].unit_id,
            title=title,
            is_free=index < FREE_UNIT_COUNT,
            sort_order=index,
            words=tuple(words),
        )
        for index, (title, words) in enumerate(words_by_unit_title.items())
    )


def read_dialogues(path: Path, industry_slug: str) -> tuple[DialogueRecord, ...]:
    """Read a `dialogues.yaml`."""
    records: dict[str, DialogueRecord] = {}
    dialogues = parse_yaml(read_text(path), path, _DIALOGUES_SCHEMA)
    for index, dialogue in enumerate(dialogues):
        if dialogue.slug in records:
            location = Location(path, column=f"{index}.slug")
            raise CatalogueFileError(location, f"duplicate slug {dialogue.slug!r}")
        records[dialogue.slug] = DialogueRecord(
            id=identifiers.derive_dialogue_id(industry_slug, dialogue.slug),
            slug=dialogue.slug,
            title=dialogue.title,
            scene=dialogue.scene,
            is_free=index < FREE_DIALOGUE_COUNT,
            sort_order=index,
            lines=tuple(
                DialogueLineRecord(
                    order=order,
                    speaker=line.speaker,
                    text_en=line.text_en,
                    text_ja=line.text_ja,
                    tts_text=line.tts_text or None,
                )
                for order, line in enumerate(dialogue.lines)
            ),
            location=Location(path),
        )
    return tuple(records.values())


def read_articles(directory: Path, industry_slug: str) -> tuple[ArticleRecord, ...]:
    """Read every Markdown file in `directory`, ordered by level and slug."""
    articles = (_read_article(path, industry_slug) for path in directory.glob("*.md"))
    return tuple(sorted(articles, key=lambda article: (article.level, article.slug)))


def _read_article(path: Path, industry_slug: str) -> ArticleRecord:
    match = _ARTICLE_PATTERN.fullmatch(read_text(path))
    if match is None:
        reason = "file must start with front matter between two `---` lines"
        raise CatalogueFileError(Location(path, 1), reason)
    front_matter = parse_yaml(match["front_matter"], path, _FRONT_MATTER_SCHEMA)
    paragraphs = _PARAGRAPH_SEPARATOR_PATTERN.split(match["body"].strip())
    body = "\n\n".join(" ".join(paragraph.split()) for paragraph in paragraphs)
    if not body:
        raise CatalogueFileError(Location(path), "article body is empty")
    return ArticleRecord(
        id=identifiers.derive_article_id(industry_slug, path.stem),
        slug=path.stem,
        title=front_matter.title,
        title_ja=front_matter.title_ja,
        level=front_matter.level,
        published_at=datetime.combine(front_matter.published_at, time.min, UTC),
        body=body,
        word_count=count_tokens(body),
        location=Location(path),
    )
