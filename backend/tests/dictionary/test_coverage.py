from datetime import UTC, datetime

from genba.services.dictionary_coverage import MissingWord, list_missing_article_words
from tests.support.catalogue import change_item


def test_lists_unknown_words_of_published_articles_by_frequency(session_factory, catalogue, seed_entries):
    seed_entries(("go", "verb", "行く"))
    change_item(session_factory, catalogue.article, body="Tanaka went 3 vacancies atrium folio folio.")

    with session_factory() as session:
        assert list_missing_article_words(session) == [
            MissingWord("folio", 2, [catalogue.article.id]),
            MissingWord("atrium", 1, [catalogue.article.id]),
        ]


def test_ignores_scheduled_articles(session_factory, catalogue):
    change_item(session_factory, catalogue.article, body="folio", published_at=datetime(2999, 1, 1, tzinfo=UTC))

    with session_factory() as session:
        assert list_missing_article_words(session) == []
