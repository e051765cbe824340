"""Reads and validates the bundled catalogue under `backend/content/`."""

from genba.catalogue_files.errors import CatalogueFileError
from genba.catalogue_files.reader import read_catalogue
from genba.catalogue_files.records import (
    ArticleRecord,
    Catalogue,
    DialogueLineRecord,
    DialogueRecord,
    DictionaryRecord,
    IndustryRecord,
    UnitRecord,
    WordRecord,
)

__all__ = [
    "ArticleRecord",
    "Catalogue",
    "CatalogueFileError",
    "DialogueLineRecord",
    "DialogueRecord",
    "DictionaryRecord",
    "IndustryRecord",
    "UnitRecord",
    "WordRecord",
    "read_catalogue",
]
