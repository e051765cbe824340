from datetime import UTC, datetime
from uuid import UUID

import pytest

from genba.catalogue_files import Catalogue, CatalogueFileError, read_catalogue

WORDS = "industries/hotels/words.csv"
DIALOGUES = "industries/hotels/dialogues.yaml"
ARTICLE = "industries/hotels/articles/first-day.md"
DICTIONARY = "dictionary/a.tsv"
WORDS_HEADER = "unit_title,headword,part_of_speech,meanings_ja,example_en,example_ja,tts_text\n"
DICTIONARY_HEADER = "headword\tpart_of_speech\tdefinitions_ja\tirregular_forms\n"
FRONT_MATTER = "---\ntitle: First day\ntitle_ja: 初日\nlevel: 2\npublished_at: 2027-01-05\n---\n"


def format_dialogue(slug, line="{speaker: Clerk, text_en: Hello., text_ja: こんにちは。}"):
    return f"- slug: {slug}\n  title: 到着\n  scene: フロント\n  lines:\n    - {line}\n"


def read_hotels(content_directory):
    return read_catalogue(content_directory).industries[1]


def test_missing_directory_reads_as_empty(tmp_path):
    assert read_catalogue(tmp_path / "absent") == Catalogue(industries=(), dictionary_entries=())


@pytest.mark.usefixtures("write_content")
def test_industry_names_its_group_as_parent(tmp_path):
    group, hotels = read_catalogue(tmp_path).industries

    assert (group.parent_id, hotels.parent_id) == (None, group.id)


def test_reads_word_fields(tmp_path, write_content):
    write_content(WORDS, WORDS_HEADER + '予約, no-show ,noun,無断不泊 | 不着,"Sorry, a no-show.",不泊です。,\n')

    [word] = read_hotels(tmp_path).words

    assert (word.headword, word.meanings_ja, word.tts_text) == ("no-show", ("無断不泊", "不着"), None)
    assert word.forms == ("no-show", "no-shows")


def test_first_two_units_are_free(tmp_path, write_content):
    write_content(WORDS, WORDS_HEADER + "一,a,noun,あ\n二,b,noun,い\n三,c,noun,う\n")

    assert [unit.is_free for unit in read_hotels(tmp_path).units] == [True, True, False]


def test_word_id_survives_a_change_of_unit_and_meaning(tmp_path, write_content):
    write_content(WORDS, WORDS_HEADER + "予約,folio,noun,明細\n")
    original_id = read_hotels(tmp_path).words[0].id
    write_content(WORDS, WORDS_HEADER + "会計,folio,noun,利用明細\n")

    assert read_hotels(tmp_path).words[0].id == original_id


def test_id_column_overrides_the_derived_id(tmp_path, write_content):
    word_id = UUID(int=7)
    write_content(WORDS, f"id,unit_title,headword,meanings_ja\n{word_id},予約,folio,明細\n")

    assert read_hotels(tmp_path).words[0].id == word_id


def test_first_dialogue_is_free(tmp_path, write_content):
    write_content(DIALOGUES, format_dialogue("arrival") + format_dialogue("departure"))

    assert [dialogue.is_free for dialogue in read_hotels(tmp_path).dialogues] == [True, False]


def test_yaml_scalars_stay_text(tmp_path, write_content):
    write_content(DIALOGUES, format_dialogue("arrival", "{speaker: Guest, text_en: No, text_ja: 10:30}"))

    [line] = read_hotels(tmp_path).dialogues[0].lines

    assert (line.text_en, line.text_ja) == ("No", "10:30")


def test_reads_article_with_unwrapped_paragraphs(tmp_path, write_content):
    write_content(ARTICLE, FRONT_MATTER + "\nOne two\nthree.\n\n\nFour—five.\n")

    [article] = read_hotels(tmp_path).articles

    assert (article.body, article.word_count) == ("One two three.\n\nFour—five.", 5)
    assert article.published_at == datetime(2027, 1, 5, tzinfo=UTC)


def test_dictionary_cells_are_not_quoted(tmp_path, write_content):
    write_content(DICTIONARY, DICTIONARY_HEADER + 'go\tverb\t"行く|進む\twent|gone\n')

    [entry] = read_catalogue(tmp_path).dictionary_entries

    assert (entry.definitions_ja, entry.irregular_forms) == (('"行く', "進む"), ("went", "gone"))


@pytest.mark.parametrize(
    ("path", "text", "expected_message"),
    [
        (WORDS, WORDS_HEADER + "予約,a,noun,あ\n予約,b,noun,\n", "words.csv, row 3, column meanings_ja"),
        (WORDS, WORDS_HEADER + "予約,a,noun,あ,x,y,z,extra\n", "words.csv, row 2: row has 8 cells"),
        (WORDS, WORDS_HEADER + '予約,"a\n', "words.csv, row 2: unexpected end of data"),
        (WORDS, "unit_title,headword\n", "words.csv, row 1, column meanings_ja: required column"),
        (WORDS, "unit_title,word\n", "words.csv, row 1, column word: unknown"),
        (DIALOGUES, format_dialogue("a", "{speaker: A, text_en: Hi}"), "row 5, column 0.lines.0.text_ja"),
        (DIALOGUES, "- slug: a\n  title: b: c\n", "dialogues.yaml, row 2, column 11: invalid YAML"),
        (DIALOGUES, format_dialogue("a") * 2, "duplicate slug 'a'"),
        (ARTICLE, FRONT_MATTER.replace("level: 2", "level: 6") + "Text.", "first-day.md, row 4, column level"),
        (ARTICLE, "Text.", "first-day.md, row 1: file must start with front matter"),
        (ARTICLE, FRONT_MATTER, "article body is empty"),
        (DICTIONARY, DICTIONARY_HEADER + "go\tverb\t|\n", "a.tsv, row 2, column definitions_ja"),
    ],
)
def test_error_names_the_location(tmp_path, write_content, path, text, expected_message):
    write_content(path, text)

    with pytest.raises(CatalogueFileError, match=expected_message):
        read_catalogue(tmp_path)
