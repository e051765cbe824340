import pytest
from typer.testing import CliRunner

from genba.commands.dictionary import commands

EJDICT_TEXT = "atrium\t《C》【éitriəm】吹き抜け\n"


@pytest.fixture
def run_on_text(session_factory, database_url, tmp_path):
    def run_command(command, text):
        path = tmp_path / "input.txt"
        path.write_text(text, encoding="utf-8")
        return CliRunner().invoke(commands, [command, str(path)], env={"DATABASE_URL": database_url})

    return run_command


def test_imported_entry_can_be_looked_up(run_on_text, learner):
    run_on_text("import-dictionary", EJDICT_TEXT)

    assert learner.get("/dictionary/atriums").json()["entries"] == [
        {"headword": "atrium", "partOfSpeech": "noun", "definitions": ["吹き抜け"]}
    ]


def test_repeated_import_writes_nothing(run_on_text):
    run_on_text("import-dictionary", EJDICT_TEXT)

    assert "1 entries read, 0 written, 0 removed" in run_on_text("import-dictionary", EJDICT_TEXT).output


def test_wrong_file_is_refused_and_erases_nothing(run_on_text, learner):
    run_on_text("import-dictionary", EJDICT_TEXT)

    result = run_on_text("import-dictionary", "headword,meaning\n")

    assert result.exit_code == 1
    assert "row 1: not an EJDict file" in result.output
    assert learner.get("/dictionary/atrium").status_code == 200


@pytest.mark.usefixtures("catalogue")
def test_measures_coverage_by_source(run_on_text, seed_entries):
    seed_entries(("go", "verb", "行く"))
    run_on_text("import-dictionary", EJDICT_TEXT)

    result = run_on_text("measure-dictionary-coverage", "Tanaka went, atriums vacancy folio 2027.")

    assert result.output.splitlines() == [
        "Core dictionary: 25.00% (1 of 4 tokens)",
        "Core dictionary and EJDict: 50.00% (2 of 4 tokens)",
        "All entries and catalogue words: 75.00% (3 of 4 tokens)",
    ]


def test_text_without_lower_case_tokens_is_refused(run_on_text):
    assert run_on_text("measure-dictionary-coverage", "TOKYO 2027").exit_code == 2
