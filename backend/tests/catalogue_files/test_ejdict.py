import pytest

from genba.catalogue_files import CatalogueFileError
from genba.catalogue_files.ejdict import MAXIMUM_DEFINITION_COUNT, read_ejdict


@pytest.fixture
def read_lines(tmp_path):
    def read_records(*lines):
        path = tmp_path / "ejdict.tsv"
        path.write_text("\n".join(lines), encoding="utf-8")
        return {(record.headword, record.part_of_speech): record for record in read_ejdict(path)}

    return read_records


def test_removes_markup(read_lines):
    records = read_lines("remit\t《他》《話》【rimít】〈金〉を『送る』,送金する《+『to』+『名』》")

    assert records["remit", "verb"].definitions_ja == ("(口語)(金)を送る、送金する",)


def test_groups_senses_by_part_of_speech(read_lines):
    records = read_lines("dock\t《C》埠頭 / 《自》着岸する / 《U》荷役場")

    assert {key: record.definitions_ja for key, record in records.items()} == {
        ("dock", "noun"): ("埠頭", "荷役場"),
        ("dock", "verb"): ("着岸する",),
    }


def test_key_translation_comes_first_and_survives_the_limit(read_lines):
    senses = [f"《C》語義{index}" for index in range(10)]

    definitions = read_lines("bank\t" + " / ".join([*senses, "《C》『銀行』"]))["bank", "noun"].definitions_ja

    assert (definitions[0], len(definitions)) == ("銀行", MAXIMUM_DEFINITION_COUNT)


def test_each_spelling_variant_gets_an_entry(read_lines):
    assert list(read_lines("color,colour\t《U》色")) == [("color", "noun"), ("colour", "noun")]


@pytest.mark.parametrize("slur_sense", ["《C》《差別表現》蔑称", "《C》《禁句》蔑称", "《C》白痴"])
def test_drops_slur_and_keeps_other_senses(read_lines, slur_sense):
    assert read_lines(f"word\t《C》語 / {slur_sense}")["word", "noun"].definitions_ja == ("語",)


def test_cross_reference_takes_the_senses_of_its_target(read_lines):
    records = read_lines("gaol\t《英》=jail1", "jail\t《C》刑務所")

    assert records["gaol", "noun"].definitions_ja == ("刑務所",)


def test_drops_circular_and_dangling_cross_references(read_lines):
    records = read_lines("one\t=two", "two\t=one", "three\t=absent", "word\t《C》語")

    assert list(records) == [("word", "noun")]


def test_inflection_entry_becomes_a_form_of_its_lemma(read_lines):
    records = read_lines("gird\t《他》締める", "girt\t《他》girdの過去・過去分詞")

    assert records["gird", "verb"].irregular_forms == ("girt",)


@pytest.mark.parametrize("line", ["", "plain text", "bank\tnoun\t銀行\t", "bank\t銀行"])
def test_rejects_other_formats(read_lines, line):
    with pytest.raises(CatalogueFileError, match="not an EJDict file"):
        read_lines(line)


def test_rejects_binary_file(tmp_path):
    path = tmp_path / "ejdict.zip"
    path.write_bytes(b"PK\x03\x04\xff\xfe")

    with pytest.raises(CatalogueFileError, match="not valid UTF-8"):
        read_ejdict(path)
