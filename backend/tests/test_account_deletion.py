from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from genba.models import Base
from tests.support.learners import PASSWORD, get_error, log_in, sign_up
from tests.support.sync_rows import build_bookmark, build_event, build_progress


def list_tables_that_mention(session_factory, learner):
    with session_factory() as session:
        return {
            name
            for name in Base.metadata.tables
            for row in session.scalars(text(f"SELECT {name}::text FROM {name}"))
            if str(learner.id) in row or learner.email in row
        }


def test_deletion_erases_every_row_that_names_the_learner(client, premium_learner, catalogue, session_factory):
    premium_learner.sync(
        progress=[build_progress(catalogue.free_word.id)], bookmarks=[build_bookmark()], events=[build_event()]
    )
    client.post("/auth/password-reset/request", json={"email": premium_learner.email, "language": "ja"})
    assert len(list_tables_that_mention(session_factory, premium_learner)) == 8

    assert premium_learner.delete_account().status_code == 204

    assert list_tables_that_mention(session_factory, premium_learner) == set()


def test_deletion_leaves_other_learners_data(learner, other_learner):
    before = other_learner.sync(events=[build_event()])

    learner.delete_account()

    assert other_learner.sync() == before


def test_another_device_learns_that_the_account_is_deleted(client, learner):
    second_device = log_in(client, learner.email)

    learner.delete_account()

    assert get_error(second_device.post("/sync", {})) == (401, "account_deleted")


def test_login_fails_after_deletion(client, learner):
    learner.delete_account()

    response = client.post("/auth/login", json={"email": learner.email, "password": PASSWORD})

    assert get_error(response) == (401, "invalid_credentials")


def test_the_address_can_sign_up_again_with_no_data(client, learner):
    learner.sync(events=[build_event()])
    learner.delete_account()

    assert sign_up(client, learner.email).sync()["events"] == []


def test_syncs_that_race_with_deletion_leave_no_row(learner, session_factory):
    with ThreadPoolExecutor(8) as executor:
        requests = [
            executor.submit(learner.delete_account)
            if index == 8
            else executor.submit(learner.post, "/sync", {"events": [build_event()]})
            for index in range(24)
        ]

    assert {request.result().status_code for request in requests} <= {200, 204, 401}
    assert list_tables_that_mention(session_factory, learner) == set()
