from datetime import timedelta

import pytest
import time_machine

from genba.clock import get_current_time
from genba.models import Word
from genba.schemas.content import ContentResponse
from genba.services.catalogue_removal import remove_items
from genba.services.content import WHOLE_CATALOGUE_READS_PER_USER
from tests.support.catalogue import change_item, edit_catalogue, find_item, list_ids
from tests.support.learners import get_error, get_invalid_fields


@pytest.fixture
def rate_limited_learner(learner, catalogue):
    for _ in range(WHOLE_CATALOGUE_READS_PER_USER.max_requests):
        learner.get_content()
    return learner


def test_industries_lists_the_tree_with_counts(client, catalogue):
    industries = client.get("/industries").json()["industries"]

    hotels = find_item(industries, catalogue.hotels)
    assert len(industries) == 3
    assert hotels["parentId"] == str(catalogue.services.id)
    assert (hotels["wordCount"], hotels["dialogueCount"], hotels["articleCount"]) == (2, 2, 1)


@pytest.mark.parametrize("learner_fixture", ["learner", "premium_learner"])
@pytest.mark.parametrize("params", [{}, {"since": "2020-01-01T00:00:00.000Z"}], ids=["download", "changes"])
def test_a_response_has_exactly_the_fields_and_formats_of_its_schema(request, catalogue, learner_fixture, params):
    content = request.getfixturevalue(learner_fixture).get_content(industryId=catalogue.hotels.id, **params)

    assert content == ContentResponse.model_validate(content).model_dump(mode="json", by_alias=True)


def test_a_download_omits_a_removed_item_without_a_tombstone(learner, catalogue, session_factory):
    with edit_catalogue(session_factory) as write:
        remove_items(write, Word, [catalogue.free_word.id])

    content = learner.get_content(industryId=catalogue.hotels.id)

    assert (list_ids(content["words"]), content["tombstones"]) == ([str(catalogue.paid_word.id)], [])


def test_an_article_that_is_rescheduled_to_the_future_becomes_a_tombstone(learner, catalogue, session_factory):
    since = learner.get_content()["nextSince"]
    change_item(session_factory, catalogue.article, published_at=get_current_time() + timedelta(days=1))

    content = learner.get_content(since=since, industryId=catalogue.hotels.id)

    assert (content["articles"], content["tombstones"]) == ([], [{"type": "article", "id": str(catalogue.article.id)}])


def test_words_are_ordered_by_unit(learner, catalogue, session_factory):
    change_item(session_factory, catalogue.free_unit, sort_order=2)

    words = learner.get_content(industryId=catalogue.hotels.id)["words"]

    assert list_ids(words) == [str(catalogue.paid_word.id), str(catalogue.free_word.id)]


def test_a_free_word_is_complete(learner, catalogue):
    word = find_item(learner.get_content()["words"], catalogue.free_word)

    assert (word["isLocked"], word["meaningsJa"], word["forms"]) == (False, ["空室"], ["vacancy", "vacancies"])
    assert word["audioUrl"].startswith("/media/speech/")


@pytest.mark.parametrize("params", [{}, {"since": "2020-01-01T00:00:00.000Z"}], ids=["download", "changes"])
def test_a_free_learner_gets_no_paid_field_of_a_locked_word(learner, catalogue, params):
    word = find_item(learner.get_content(**params)["words"], catalogue.paid_word)

    assert (word["isLocked"], word["headword"], word["meaningsJa"]) == (True, "invoice", [])
    assert [word[name] for name in ("exampleEn", "exampleJa", "audioUrl", "exampleAudioUrl")] == [None] * 4


def test_a_free_learner_gets_no_distractors_of_a_locked_word(learner, catalogue, session_factory):
    change_item(session_factory, catalogue.paid_word, distractor_ids=[catalogue.free_word.id])

    word = find_item(learner.get_content()["words"], catalogue.paid_word)

    assert word["distractorIds"] == []


def test_a_free_learner_gets_no_lines_of_a_locked_dialogue(learner, catalogue):
    dialogue = find_item(learner.get_content()["dialogues"], catalogue.paid_dialogue)

    assert (dialogue["isLocked"], dialogue["lineCount"], dialogue["lines"]) == (True, 2, [])


def test_articles_are_free(learner, catalogue):
    [article] = learner.get_content()["articles"]

    assert (article["body"], article["wordCount"]) == (catalogue.article.body, 4)


def test_a_premium_learner_gets_everything(premium_learner, catalogue):
    content = premium_learner.get_content()

    assert content["isPremium"] is True
    assert not any(item["isLocked"] for name in ("units", "words", "dialogues") for item in content[name])
    assert find_item(content["words"], catalogue.paid_word)["meaningsJa"] == ["請求書"]


def test_content_locks_when_premium_lapses(premium_learner, catalogue):
    with time_machine.travel(get_current_time() + timedelta(days=31)):
        content = premium_learner.get_content()

    assert find_item(content["words"], catalogue.paid_word)["isLocked"] is True


def test_a_premium_download_is_not_served_to_a_free_learner(learner, premium_learner, catalogue):
    premium_learner.get_content(industryId=catalogue.hotels.id)

    words = learner.get_content(industryId=catalogue.hotels.id)["words"]

    assert find_item(words, catalogue.paid_word)["meaningsJa"] == []


def test_a_repeated_download_reflects_an_edit(learner, catalogue, session_factory):
    learner.get_content(industryId=catalogue.hotels.id)

    change_item(session_factory, catalogue.free_word, meanings_ja=["空き部屋"])

    words = learner.get_content(industryId=catalogue.hotels.id)["words"]
    assert find_item(words, catalogue.free_word)["meaningsJa"] == ["空き部屋"]


def test_industry_id_narrows_everything_except_industries(learner, catalogue):
    content = learner.get_content(industryId=catalogue.dining.id)

    assert [len(content[name]) for name in ("industries", "units", "words", "dialogues", "articles")] == [3, 0, 0, 0, 0]


def test_an_unchanged_catalogue_answers_in_under_one_kilobyte(learner, catalogue):
    since = learner.get_content()["nextSince"]

    response = learner.get("/content", since=since)

    assert response.json()["nextSince"] == since
    assert len(response.content) < 1024


def test_since_returns_only_the_changed_items(learner, catalogue, session_factory):
    since = learner.get_content()["nextSince"]
    change_item(session_factory, catalogue.free_word, meanings_ja=["空き部屋"])

    content = learner.get_content(since=since)

    assert list_ids(content["words"]) == [str(catalogue.free_word.id)]
    assert content["industries"] == content["units"] == content["dialogues"] == content["articles"] == []


def test_a_since_ahead_of_the_catalogue_returns_everything(learner, catalogue):
    content = learner.get_content(since="2999-01-01T00:00:00.000Z")

    assert (len(content["words"]), content["nextSince"]) == (2, learner.get_content()["nextSince"])


@pytest.mark.parametrize("params", [{}, {"since": "2020-01-01T00:00:00.000Z"}], ids=["download", "changes"])
def test_reads_of_the_whole_catalogue_are_rate_limited(rate_limited_learner, params):
    assert get_error(rate_limited_learner.get("/content", **params)) == (429, "rate_limited")


def test_the_rate_limit_applies_per_learner(rate_limited_learner, other_learner):
    assert other_learner.get("/content").status_code == 200


@pytest.mark.parametrize("params", [{}, {"since": "2020-01-01T00:00:00.000Z"}], ids=["download", "changes"])
def test_the_rate_limit_exempts_reads_of_one_industry(rate_limited_learner, catalogue, params):
    assert rate_limited_learner.get("/content", industryId=catalogue.hotels.id, **params).status_code == 200


def test_the_rate_limit_exempts_a_request_with_the_current_since(rate_limited_learner, catalogue):
    since = rate_limited_learner.get_content(industryId=catalogue.hotels.id)["nextSince"]

    assert rate_limited_learner.get("/content", since=since).status_code == 200


def test_a_download_is_compressed(learner, catalogue):
    assert learner.get("/content").headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize("field", ["since", "industryId"])
def test_an_invalid_parameter_is_named(learner, field):
    response = learner.get("/content", **{field: "yesterday"})

    assert (response.status_code, get_invalid_fields(response)) == (422, [field])
