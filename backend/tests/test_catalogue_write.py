from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta

import pytest
import time_machine

from genba.clock import get_current_time
from genba.models import Industry, Unit, Word
from genba.services.catalogue_items import save_words
from genba.services.catalogue_removal import ParentRemovedError, remove_items, restore_items
from genba.services.editors import save_editor
from genba.workers.tasks import publish_scheduled_articles
from tests.support.catalogue import change_item, edit_catalogue, find_item, list_ids, save_drafts


@pytest.fixture
def since(learner, catalogue):
    return learner.get_content()["nextSince"]


def apply_operation(session_factory, operation, model, draft):
    with edit_catalogue(session_factory) as write:
        operation(write, model, [draft.id])


def test_an_edit_records_its_editor(session_factory, catalogue):
    with session_factory.begin() as session:
        editor = save_editor(session, "editor@example.com", "a long password")

    with edit_catalogue(session_factory, editor.id) as write:
        [word] = save_words(write, [replace(catalogue.free_word, headword="vacant room")])

    assert (word.edited_by, word.edited_at) == (editor.id, write.timestamp)


def test_saving_equal_drafts_changes_nothing(learner, session_factory, catalogue, since):
    save_drafts(session_factory, *vars(catalogue).values())

    assert learner.get_content()["nextSince"] == since


def test_an_edit_is_delivered_when_the_clock_has_gone_back(learner, session_factory, catalogue, since):
    with time_machine.travel(get_current_time() - timedelta(hours=1)):
        change_item(session_factory, catalogue.free_word, sort_order=5)

    assert list_ids(learner.get_content(since=since)["words"]) == [str(catalogue.free_word.id)]


def test_an_edit_that_commits_after_a_read_is_not_missed(learner, session_factory, catalogue):
    with edit_catalogue(session_factory) as write:
        save_words(write, [replace(catalogue.free_word, sort_order=5)])
        since = learner.get_content()["nextSince"]

    assert list_ids(learner.get_content(since=since)["words"]) == [str(catalogue.free_word.id)]


def test_a_reader_converges_while_editors_write_concurrently(learner, session_factory, catalogue, since):
    sort_orders = {}

    def pull_changes(since):
        content = learner.get_content(since=since)
        sort_orders.update({word["id"]: word["sortOrder"] for word in content["words"]})
        return content["nextSince"]

    with ThreadPoolExecutor(4) as executor:
        edits = [
            executor.submit(change_item, session_factory, word, sort_order=sort_order)
            for sort_order in range(1, 9)
            for word in (catalogue.free_word, catalogue.paid_word)
        ]
        for edit in edits:
            since = pull_changes(since)
            edit.result()
    pull_changes(since)

    assert sort_orders == {word["id"]: word["sortOrder"] for word in learner.get_content()["words"]}


def test_making_a_unit_free_delivers_its_words(learner, session_factory, catalogue, since):
    change_item(session_factory, catalogue.paid_unit, is_free=True)

    [word] = learner.get_content(since=since)["words"]

    assert (word["isLocked"], word["meaningsJa"]) == (False, ["請求書"])


def test_changing_a_line_delivers_its_dialogue(learner, session_factory, catalogue, since):
    change_item(session_factory, catalogue.free_dialogue, lines=catalogue.free_dialogue.lines[::-1])

    [dialogue] = learner.get_content(since=since)["dialogues"]

    assert [(line["order"], line["speaker"]) for line in dialogue["lines"]] == [(0, "Guest"), (1, "Clerk")]


def test_a_removed_word_becomes_a_tombstone_and_leaves_the_count(learner, session_factory, catalogue, since):
    apply_operation(session_factory, remove_items, Word, catalogue.free_word)

    content = learner.get_content(since=since, industryId=catalogue.hotels.id)

    assert content["tombstones"] == [{"type": "word", "id": str(catalogue.free_word.id)}]
    assert find_item(content["industries"], catalogue.hotels)["wordCount"] == 1


def test_removing_a_group_removes_everything_under_it(learner, session_factory, catalogue, since):
    apply_operation(session_factory, remove_items, Industry, catalogue.services)

    tombstones = learner.get_content(since=since)["tombstones"]

    assert set(list_ids(tombstones)) == {str(draft.id) for draft in vars(catalogue).values()}


def test_restoring_keeps_a_child_that_was_removed_earlier_removed(learner, session_factory, catalogue):
    apply_operation(session_factory, remove_items, Word, catalogue.paid_word)
    apply_operation(session_factory, remove_items, Industry, catalogue.hotels)

    apply_operation(session_factory, restore_items, Industry, catalogue.hotels)

    assert list_ids(learner.get_content()["words"]) == [str(catalogue.free_word.id)]


def test_a_word_cannot_be_restored_into_a_removed_unit(session_factory, catalogue):
    apply_operation(session_factory, remove_items, Unit, catalogue.free_unit)

    with pytest.raises(ParentRemovedError):
        apply_operation(session_factory, restore_items, Word, catalogue.free_word)


def test_a_word_cannot_be_saved_into_a_removed_unit(session_factory, catalogue):
    apply_operation(session_factory, remove_items, Unit, catalogue.free_unit)

    with pytest.raises(ParentRemovedError):
        change_item(session_factory, catalogue.paid_word, unit_id=catalogue.free_unit.id)


def test_a_moved_unit_leaves_tombstones_in_its_previous_industry_only(learner, session_factory, catalogue, since):
    change_item(session_factory, catalogue.free_unit, industry_id=catalogue.dining.id)

    source = learner.get_content(since=since, industryId=catalogue.hotels.id)
    target = learner.get_content(since=since, industryId=catalogue.dining.id)

    assert set(list_ids(source["tombstones"])) == {str(catalogue.free_unit.id), str(catalogue.free_word.id)}
    assert (list_ids(target["words"]), target["tombstones"]) == ([str(catalogue.free_word.id)], [])


def test_an_item_moved_back_has_no_tombstone(learner, session_factory, catalogue, since):
    change_item(session_factory, catalogue.article, industry_id=catalogue.dining.id)
    change_item(session_factory, catalogue.article, industry_id=catalogue.hotels.id)

    content = learner.get_content(since=since, industryId=catalogue.hotels.id)

    assert (list_ids(content["articles"]), content["tombstones"]) == ([str(catalogue.article.id)], [])


def test_a_scheduled_article_is_delivered_once_its_time_passes(learner, context, session_factory, catalogue):
    published_at = get_current_time() + timedelta(hours=1)
    change_item(session_factory, catalogue.article, published_at=published_at)
    publish_scheduled_articles(context)
    before = learner.get_content()

    with time_machine.travel(published_at + timedelta(seconds=1)):
        publish_scheduled_articles(context)

    assert before["articles"] == []
    assert list_ids(learner.get_content(since=before["nextSince"])["articles"]) == [str(catalogue.article.id)]
