"""Each test breaks one rule in a generated catalogue that satisfies all of them."""

from uuid import UUID

import pytest
import yaml
from typer.testing import CliRunner

from genba.commands.validation import commands

WORDS = "industries/hotels/words.csv"
DIALOGUES = "industries/hotels/dialogues.yaml"
DICTIONARY = "dictionary/core.tsv"
TERMS = [f"term{index:03}" for index in range(200)]
DICTIONARY_TEXT = "headword\tpart_of_speech\tdefinitions_ja\nword\tnoun\t語\n"


def format_words(*, noun_count=150, example_length=7, word_count=200, word_id=""):
    rows = [
        f"単元{index // 20},{term},{'noun' if index < noun_count else 'verb'},意味{index:03},"
        f"{term}{' word' * (example_length - 1)},訳,{word_id}"
        for index, term in enumerate(TERMS[:word_count])
    ]
    return "\n".join(["unit_title,headword,part_of_speech,meanings_ja,example_en,example_ja,id", *rows])


def format_dialogues(*, dialogue_count=5, line_count=8, speaker_count=2, term_count=5):
    lines = [
        {"speaker": f"Speaker {index % speaker_count}", "text_en": TERMS[index % term_count], "text_ja": "訳"}
        for index in range(line_count)
    ]
    return yaml.safe_dump(
        [{"slug": f"scene-{index}", "title": "題", "scene": "場面", "lines": lines} for index in range(dialogue_count)]
    )


def format_article(level, word_count, *, term_count=8, last_word="words"):
    body = " ".join([*TERMS[:term_count], *["word"] * (word_count - term_count - 1), last_word])
    return f"---\ntitle: Title\ntitle_ja: 題\nlevel: {level}\npublished_at: 2027-01-05\n---\n{body}\n"


def get_article_path(level):
    return f"industries/hotels/articles/level-{level}.md"


@pytest.fixture
def run_command(tmp_path, write_content):
    write_content(WORDS, format_words())
    write_content(DIALOGUES, format_dialogues())
    write_content(DICTIONARY, DICTIONARY_TEXT)
    for level, word_count in enumerate([200, 300, 450, 600, 750], start=1):
        write_content(get_article_path(level), format_article(level, word_count))
    return lambda *arguments: CliRunner().invoke(commands, [*arguments, "--content-directory", str(tmp_path)])


def test_valid_catalogue_passes(run_command):
    result = run_command("validate-content")

    assert (result.exit_code, result.output) == (0, "Problems found: 0\n")


BROKEN_FILE_BY_MESSAGE = {
    "9 units, expected 10": (WORDS, format_words(word_count=180)),
    "has 19 words, expected 20": (WORDS, format_words(word_count=199)),
    "49 of 200 words are not nouns": (WORDS, format_words(noun_count=151)),
    "has 6 words, expected 7 to 16": (WORDS, format_words(example_length=6)),
    "has 17 words, expected 7 to 16": (WORDS, format_words(example_length=17)),
    "column part_of_speech: part_of_speech is required": (WORDS, format_words().replace(",noun,", ",,", 1)),
    "row 3, column headword: duplicate headword": (WORDS, format_words().replace("term001", "term000")),
    "row 3, column id": (WORDS, format_words(word_id=UUID(int=1))),
    "required column is missing": (WORDS, "headword\n"),
    "4 dialogues, expected 5": (DIALOGUES, format_dialogues(dialogue_count=4)),
    "has 13 lines, expected 8 to 12": (DIALOGUES, format_dialogues(line_count=13)),
    "has 3 speakers": (DIALOGUES, format_dialogues(speaker_count=3)),
    "uses 4 industry words": (DIALOGUES, format_dialogues(term_count=4)),
    "article levels are [1, 1, 3, 4, 5]": (get_article_path(2), format_article(1, 200)),
    "has 231 words, expected 170 to 230": (get_article_path(1), format_article(1, 231)),
    "has 601 words, expected exactly 600": (get_article_path(4), format_article(4, 601)),
    "uses 7 industry words": (get_article_path(1), format_article(1, 200, term_count=7)),
    "contains Markdown markup": (get_article_path(1), format_article(1, 200, last_word="**word**")),
    "or the catalogue: folio": (get_article_path(1), format_article(1, 200, last_word="folio")),
    "is also defined at": ("dictionary/more.tsv", DICTIONARY_TEXT),
    "'name' is not one of": (DICTIONARY, DICTIONARY_TEXT + "tokyo\tname\t東京\n"),
}


@pytest.mark.parametrize("expected_message", BROKEN_FILE_BY_MESSAGE)
def test_reports_broken_rule(run_command, write_content, expected_message):
    write_content(*BROKEN_FILE_BY_MESSAGE[expected_message])

    result = run_command("validate-content")

    assert result.exit_code == 1
    assert expected_message in result.output


def test_industry_option_skips_the_dictionary(run_command, write_content):
    write_content(DICTIONARY, "malformed")

    assert run_command("validate-content", "--industry", "hotels").exit_code == 0


def test_unknown_industry_is_a_usage_error(run_command):
    result = run_command("validate-content", "--industry", "hotel")

    assert result.exit_code == 2
    assert "hotels" in result.output


def test_lists_missing_words_with_their_frequency(run_command, write_content):
    write_content(get_article_path(1), format_article(1, 200, last_word="folio Tanaka folio"))

    assert run_command("list-missing-lemmas").output == "folio\t2\n"


def test_lists_capitalized_words_on_request(run_command, write_content):
    write_content(get_article_path(1), format_article(1, 200, last_word="However"))

    assert run_command("list-missing-lemmas", "--include-capitalized").output == "however\t1\n"
