from sqlalchemy import func, select, update

from genba.models.dictionary import DictionaryEntry, DictionarySource

BANK = ("bank", "noun", "銀行")
CORRECTED_BANK = ("bank", "noun", "銀行、金融機関")


def fetch_column(session_factory, column):
    with session_factory() as session:
        return session.scalars(select(column)).all()


def edit_entries(session_factory, **values):
    with session_factory.begin() as session:
        session.execute(update(DictionaryEntry).values(edited_at=func.now(), **values))


def test_seeding_again_writes_nothing(session_factory, seed_entries):
    seed_entries(BANK)
    original_times = fetch_column(session_factory, DictionaryEntry.updated_at)

    assert seed_entries(BANK).written_count == 0
    assert fetch_column(session_factory, DictionaryEntry.updated_at) == original_times


def test_updates_a_changed_entry(session_factory, seed_entries):
    seed_entries(BANK)
    seed_entries(CORRECTED_BANK)

    assert fetch_column(session_factory, DictionaryEntry.definitions_ja) == [["銀行、金融機関"]]


def test_keeps_the_first_of_two_duplicates(session_factory, seed_entries):
    seed_entries(BANK, CORRECTED_BANK)

    assert fetch_column(session_factory, DictionaryEntry.definitions_ja) == [["銀行"]]


def test_removes_an_obsolete_entry_of_its_own_source_only(session_factory, seed_entries):
    seed_entries(BANK)
    seed_entries(BANK, source=DictionarySource.EJDICT)

    assert seed_entries().removed_count == 1
    assert fetch_column(session_factory, DictionaryEntry.source) == [DictionarySource.EJDICT]


def test_keeps_an_editors_change(session_factory, seed_entries):
    seed_entries(BANK)
    edit_entries(session_factory, definitions_ja=["土手"])

    seed_entries(CORRECTED_BANK)

    assert fetch_column(session_factory, DictionaryEntry.definitions_ja) == [["土手"]]


def test_keeps_an_edited_entry_that_left_the_files(session_factory, seed_entries):
    seed_entries(BANK)
    edit_entries(session_factory)

    seed_entries()

    assert fetch_column(session_factory, DictionaryEntry.headword) == ["bank"]


def test_does_not_restore_a_removed_entry(session_factory, seed_entries):
    seed_entries(BANK)
    edit_entries(session_factory, deleted_at=func.now())

    seed_entries(CORRECTED_BANK)

    assert fetch_column(session_factory, DictionaryEntry.deleted_at.is_not(None)) == [True]
