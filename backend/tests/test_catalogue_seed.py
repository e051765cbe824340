from dataclasses import replace

import pytest
from sqlalchemy import select, text

from genba.catalogue_files import CatalogueFileError, read_catalogue
from genba.models import Base, Unit, Word
from genba.services.catalogue_drafts import WordDraft
from genba.services.catalogue_items import save_words
from genba.services.catalogue_removal import remove_items
from genba.services.catalogue_seed import seed_catalogue
from tests.support.catalogue import edit_catalogue

INDUSTRIES_YAML = """
- slug: services
  name_ja: サービス
  name_en: Services
  icon_name: concierge-bell
  aliases: []
  industries:
    - { slug: hotels, name_ja: ホテル, name_en: Hotels, icon_name: hotel, aliases: [宿泊] }
    - { slug: dining, name_ja: 飲食, name_en: Dining, icon_name: utensils, aliases: [] }
"""
CSV_HEADER = "unit_title,headword,part_of_speech,meanings_ja,example_en,example_ja,tts_text"
VACANCY = "予約,vacancy,noun,空室,We have one vacancy tonight.,今夜は空室が1室あります。,"
DEPOSIT = "予約,deposit,noun,前金,We take a deposit.,前金をいただきます。,"
INVOICE = "会計,invoice,noun,請求書,Please send the invoice.,請求書を送ってください。,"


@pytest.fixture
def seed_words(session_factory, tmp_path):
    """Seed content files in which Hotels has the given CSV rows and Dining has no directory."""
    (tmp_path / "industries.yaml").write_text(INDUSTRIES_YAML)
    (tmp_path / "industries" / "hotels").mkdir(parents=True)

    def seed_words(*rows):
        (tmp_path / "industries" / "hotels" / "words.csv").write_text("\n".join([CSV_HEADER, *rows]))
        with session_factory.begin() as session:
            return seed_catalogue(session, read_catalogue(tmp_path))

    return seed_words


def list_live_words(session_factory):
    with session_factory() as session:
        return {word.headword: word.meanings_ja for word in session.scalars(select(Word).filter_by(deleted_at=None))}


def find_word(session, headword):
    return session.scalars(select(Word).filter_by(headword=headword)).one()


def list_row_versions(session_factory):
    """PostgreSQL gives a row a new `xmin` on every write."""
    with session_factory() as session:
        return {name: sorted(session.scalars(text(f"SELECT xmin::text FROM {name}"))) for name in Base.metadata.tables}


def test_seeding_loads_the_words(seed_words, session_factory):
    assert seed_words(VACANCY, INVOICE) is True
    assert list_live_words(session_factory) == {"vacancy": ["空室"], "invoice": ["請求書"]}


def test_seeding_again_writes_no_row(seed_words, session_factory):
    seed_words(VACANCY, INVOICE)
    versions = list_row_versions(session_factory)

    assert seed_words(VACANCY, INVOICE) is False
    assert list_row_versions(session_factory) == versions


def test_a_changed_file_updates_an_unedited_row(seed_words, session_factory):
    seed_words(VACANCY)

    seed_words(VACANCY.replace(",空室,", ",空き部屋,"))

    assert list_live_words(session_factory) == {"vacancy": ["空き部屋"]}


def test_a_word_that_left_the_files_is_removed(seed_words, session_factory):
    seed_words(VACANCY, INVOICE)

    seed_words(VACANCY)

    assert set(list_live_words(session_factory)) == {"vacancy"}


def test_a_word_that_returns_to_the_files_is_restored(seed_words, session_factory):
    seed_words(VACANCY, INVOICE)
    seed_words(VACANCY)

    seed_words(VACANCY, INVOICE)

    assert set(list_live_words(session_factory)) == {"vacancy", "invoice"}


@pytest.mark.parametrize("rows", [(VACANCY, INVOICE), (INVOICE,)], ids=["still in the files", "unit left the files"])
def test_an_edited_word_is_kept(seed_words, session_factory, rows):
    seed_words(VACANCY, INVOICE)
    with edit_catalogue(session_factory) as write:
        save_words(write, [replace(WordDraft.from_row(find_word(write.session, "vacancy")), meanings_ja=["空き"])])

    seed_words(*rows)

    assert list_live_words(session_factory)["vacancy"] == ["空き"]


def test_a_word_that_an_editor_removed_is_not_restored(seed_words, session_factory):
    seed_words(VACANCY, INVOICE)
    with edit_catalogue(session_factory) as write:
        remove_items(write, Word, [find_word(write.session, "vacancy").id])

    assert seed_words(VACANCY, INVOICE) is False
    assert set(list_live_words(session_factory)) == {"invoice"}


def test_a_unit_that_an_editor_removed_gets_no_words(seed_words, session_factory):
    seed_words(VACANCY, INVOICE)
    with edit_catalogue(session_factory) as write:
        remove_items(write, Unit, [find_word(write.session, "vacancy").unit_id])

    seed_words(VACANCY, DEPOSIT, INVOICE)

    assert set(list_live_words(session_factory)) == {"invoice"}


def test_a_word_with_a_blocking_problem_stops_the_seeding(seed_words, session_factory):
    with pytest.raises(CatalogueFileError, match=r"words\.csv, row 3, column headword: headword must contain a letter"):
        seed_words(VACANCY, INVOICE.replace("invoice,", "???,"))

    assert list_live_words(session_factory) == {}


def test_a_word_with_only_a_warning_is_seeded(seed_words, session_factory):
    seed_words(VACANCY.replace("one vacancy", "one room"))

    assert set(list_live_words(session_factory)) == {"vacancy"}
