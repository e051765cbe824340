from string import Formatter

from genba.admin.translation import load_messages
from genba.catalogue_files.word_rules import WordProblemCode
from tests.support.editors import read_csrf_token


def list_parameters(template):
    return {name for _, name, _, _ in Formatter().parse(template) if name}


def test_both_languages_use_the_same_parameters():
    for key, message in load_messages().items():
        assert set(message) <= {"ja", "en", "en_one"}, key
        assert list_parameters(message["ja"]) == list_parameters(message["en"]), key


def test_every_word_problem_has_a_message():
    assert {f"word_problems.{code}" for code in WordProblemCode} <= load_messages().keys()


def test_pages_are_japanese_until_english_is_chosen(client):
    japanese_page = client.get("/admin/login")

    english_page = client.post("/admin/language", data={"csrf_token": read_csrf_token(japanese_page), "language": "en"})

    assert "<h1>ログイン</h1>" in japanese_page.text
    assert "<h1>Sign in</h1>" in english_page.text
