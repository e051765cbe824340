import pytest
from typer.testing import CliRunner

from genba.cli import app
from tests.support.word_lists import load_live_words


@pytest.fixture
def run_command(database_url, catalogue):
    return lambda *arguments: CliRunner().invoke(app, list(map(str, arguments)), env={"DATABASE_URL": database_url})


@pytest.fixture
def path(tmp_path):
    path = tmp_path / "words.csv"
    path.write_text("英単語,意味\nsuite,続き部屋\n", encoding="cp932")
    return path


def test_import_saves_the_words(run_command, path, session_factory):
    assert "1 added" in run_command("import-words", "hotels", path).stdout
    assert load_live_words(session_factory).keys() == {"vacancy", "invoice", "suite"}


def test_a_dry_run_saves_nothing(run_command, path, session_factory):
    assert "Added: suite" in run_command("import-words", "hotels", path, "--dry-run", "--remove-missing").stdout
    assert load_live_words(session_factory).keys() == {"vacancy", "invoice"}


def test_one_error_fails_the_whole_import(run_command, path, session_factory):
    path.write_text("word,meaning\nsuite,続き部屋\nkey,\n", encoding="utf-8")
    result = run_command("import-words", "hotels", path, "--language", "ja")
    assert (result.exit_code, result.stderr) == (1, "3行目, 意味: 意味を1つ以上入力してください。\n")
    assert "suite" not in load_live_words(session_factory)


@pytest.mark.parametrize("slug", ["unknown", "services"])
def test_an_unknown_industry_or_a_group_is_refused(run_command, path, slug):
    result = run_command("import-words", slug, path)
    assert (result.exit_code, slug in result.stderr) == (1, True)


def test_an_exported_file_imports_unchanged(run_command, tmp_path):
    run_command("export-words", "hotels", tmp_path / "hotels.xlsx")
    assert "2 unchanged" in run_command("import-words", "hotels", tmp_path / "hotels.xlsx").stdout


def test_export_refuses_an_unknown_extension(run_command, tmp_path):
    result = run_command("export-words", "hotels", tmp_path / "hotels.pdf")
    assert result.exit_code != 0
    assert "xlsx, csv, tsv" in result.stderr
