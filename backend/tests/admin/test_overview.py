from genba.services.editing.statistics import list_industry_statistics, list_most_missed_words
from tests.support.sync_rows import build_progress


def test_statistics_count_live_and_scheduled_content(create_item, session_factory):
    create_item("articles", published_at="2090-01-01T09:00")

    with session_factory.begin() as session:
        rows = [(industry.slug, *counts) for industry, *counts in list_industry_statistics(session)]

    assert rows == [("hotels", 2, 1, 1), ("dining", 0, 0, 0)]


def test_missed_words_are_ranked_by_the_sum_over_learners(catalogue, learner, other_learner, session_factory):
    learner.sync(progress=[build_progress(catalogue.free_word.id, wrongCount=2)])
    learner.sync(progress=[build_progress(catalogue.paid_word.id, wrongCount=3)])
    other_learner.sync(progress=[build_progress(catalogue.free_word.id, wrongCount=2)])

    with session_factory.begin() as session:
        rows = [(word.headword, *counts) for word, *counts in list_most_missed_words(session, 10)]

    assert rows == [("vacancy", 4, 2), ("invoice", 3, 1)]


def test_problem_links_to_its_word(editor, catalogue):
    for path in ("/admin/", f"/admin/problems?industry_id={catalogue.hotels.id}"):
        page = editor.get(path)
        assert f'href="/admin/words/{catalogue.free_word.id}"' in page.text
        assert "fewer than three distractors" in page.text


def test_missing_word_is_listed_until_it_has_an_entry(editor, create_item):
    link = "/admin/dictionary/new?headword=sales"
    assert link in editor.get("/admin/").text

    create_item("dictionary", headword="sale", part_of_speech="noun")

    assert link not in editor.get("/admin/missing-words").raise_for_status().text


def test_empty_catalogue_offers_a_first_group(editor):
    assert 'href="/admin/industries/new?is_group=true"' in editor.get("/admin/").text


def test_problem_is_listed_until_its_word_is_removed(editor, catalogue):
    word_url = f"/admin/words/{catalogue.free_word.id}"
    assert word_url in editor.get("/admin/").text

    editor.post(f"{word_url}/remove")

    assert word_url not in editor.get("/admin/").text


def test_unchanged_content_is_not_checked_again(editor, catalogue, executed_statements):
    def is_article_text_loaded():
        executed_statements.clear()
        editor.get("/admin/").raise_for_status()
        return any("articles.body" in statement for statement in executed_statements)

    assert [is_article_text_loaded(), is_article_text_loaded()] == [True, False]
