import json

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import delete

from dev.settings import REPOSITORY_DIRECTORY
from genba.models import Phase, WordProgress
from tests.support.sync_rows import EARLIER, NOW

CASES = json.loads((REPOSITORY_DIRECTORY / "test-cases" / "progress-merge.json").read_text())["cases"]
PHASES = [phase.value for phase in Phase]

# Few distinct values, so that ties are common.
timestamps = st.sampled_from([EARLIER, NOW])
counters = st.integers(0, 1)
progress_rows = st.fixed_dictionaries(
    {
        "phase": st.sampled_from(PHASES),
        "step1Streak": counters,
        "step2Correct": counters,
        "wrongCount": counters,
        "lastStep2At": st.none() | timestamps,
        "memorisedAt": st.none() | timestamps,
        "updatedAt": timestamps,
    }
)


@pytest.fixture
def merge_rows(learner, catalogue, session_factory):
    """Push each row of one word in its own request, from no stored progress, and return the stored row."""
    word_id = {"wordId": str(catalogue.free_word.id)}

    def merge_rows(*rows):
        with session_factory.begin() as session:
            session.execute(delete(WordProgress))
        for row in rows:
            [stored] = learner.sync(progress=[row | word_id])["progress"]
        return stored | {"wordId": None}

    return merge_rows


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_the_winner_of_a_shared_case_is_stored_in_either_order(merge_rows, case):
    expected = case[case["winner"]] | {"wordId": None}

    assert merge_rows(case["left"], case["right"]) == expected
    assert merge_rows(case["right"], case["left"]) == expected


@given(left=progress_rows, right=progress_rows)
def test_merge_is_commutative(merge_rows, left, right):
    assert merge_rows(left, right) == merge_rows(right, left)


@given(first=progress_rows, second=progress_rows, third=progress_rows)
def test_merge_is_associative(merge_rows, first, second, third):
    assert merge_rows(first, second, third) == merge_rows(first, merge_rows(second, third))


@given(left=progress_rows, right=progress_rows)
def test_merge_is_idempotent(merge_rows, left, right):
    assert merge_rows(left, right, left, right) == merge_rows(left, right)


@given(stored=progress_rows, pushed=progress_rows)
def test_a_phase_never_goes_down(merge_rows, stored, pushed):
    assert PHASES.index(merge_rows(stored, pushed)["phase"]) >= PHASES.index(stored["phase"])
