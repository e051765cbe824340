from pathlib import Path

import pytest

from genba.catalogue_files import DictionaryRecord
from genba.catalogue_files.errors import Location
from genba.models.dictionary import DictionarySource
from genba.services.dictionary_seed import seed_dictionary


@pytest.fixture
def seed_entries(session_factory):
    """Seed one source with (headword, part of speech, definition) rows."""

    def seed_rows(*rows, source=DictionarySource.CORE):
        records = [
            DictionaryRecord(headword, part_of_speech, (definition,), (), Location(Path("dictionary.tsv")))
            for headword, part_of_speech, definition in rows
        ]
        with session_factory.begin() as session:
            return seed_dictionary(session, records, source=source)

    return seed_rows
