"""Reads a content directory into a `Catalogue`."""

from collections.abc import Iterator
from dataclasses import replace
from pathlib import Path
from uuid import UUID

from pydantic import TypeAdapter

from genba.catalogue_files.errors import CatalogueFileError, Location
from genba.catalogue_files.identifiers import derive_industry_id
from genba.catalogue_files.industry_files import read_articles, read_dialogues, read_units
from genba.catalogue_files.parsing import (
    FileModel,
    ListCell,
    RequiredListCell,
    RequiredText,
    Slug,
    parse_yaml,
    read_table,
    read_text,
)
from genba.catalogue_files.records import Catalogue, DictionaryRecord, IndustryRecord


class _Industry(FileModel):
    slug: Slug
    name_ja: RequiredText
    name_en: RequiredText
    icon_name: RequiredText
    aliases: tuple[RequiredText, ...] = ()


class _Group(_Industry):
    industries: tuple[_Industry, ...]


class _DictionaryRow(FileModel):
    headword: RequiredText
    part_of_speech: RequiredText
    definitions_ja: RequiredListCell
    irregular_forms: ListCell = ()


_TREE_SCHEMA = TypeAdapter(list[_Group])


def read_catalogue(content_directory: Path) -> Catalogue:
    """Read all content. Missing files and directories read as empty.

    Raises:
        CatalogueFileError: A file is malformed.
    """
    return Catalogue(
        industries=tuple(map(read_industry_content, read_industry_tree(content_directory))),
        dictionary_entries=read_dictionary(content_directory),
    )


def read_industry_tree(content_directory: Path) -> tuple[IndustryRecord, ...]:
    """Read `industries.yaml` into records without units, dialogues or articles."""
    path = content_directory / "industries.yaml"
    records: dict[str, IndustryRecord] = {}
    for industry, parent_id, sort_order in _flatten_tree(parse_yaml(read_text(path), path, _TREE_SCHEMA)):
        if industry.slug in records:
            location = Location(path, column="slug")
            raise CatalogueFileError(location, f"duplicate slug {industry.slug!r}")
        records[industry.slug] = IndustryRecord(
            id=derive_industry_id(industry.slug),
            parent_id=parent_id,
            slug=industry.slug,
            name_ja=industry.name_ja,
            name_en=industry.name_en,
            icon_name=industry.icon_name,
            aliases=industry.aliases,
            sort_order=sort_order,
            directory=content_directory / "industries" / industry.slug,
        )
    return tuple(records.values())


def read_industry_content(industry: IndustryRecord) -> IndustryRecord:
    """Return `industry` with the units, dialogues and articles in its directory."""
    if industry.is_group:
        return industry
    return replace(
        industry,
        units=read_units(industry.directory / "words.csv", industry.slug),
        dialogues=read_dialogues(industry.directory / "dialogues.yaml", industry.slug),
        articles=read_articles(industry.directory / "articles", industry.slug),
    )


def read_dictionary(content_directory: Path) -> tuple[DictionaryRecord, ...]:
    """Read `dictionary/*.tsv`, ordered by file name and row."""
    return tuple(
        DictionaryRecord(
            headword=row.headword,
            part_of_speech=row.part_of_speech,
            definitions_ja=row.definitions_ja,
            irregular_forms=row.irregular_forms,
            location=location,
        )
        for path in sorted((content_directory / "dictionary").glob("*.tsv"))
        for row, location in read_table(path, _DictionaryRow)
    )


def _flatten_tree(groups: list[_Group]) -> Iterator[tuple[_Industry, UUID | None, int]]:
    for group_index, group in enumerate(groups):
        yield group, None, group_index
        for index, industry in enumerate(group.industries):
            yield industry, derive_industry_id(group.slug), index
