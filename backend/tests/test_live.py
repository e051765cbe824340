from contextlib import contextmanager

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text
from starlette.websockets import WebSocketDisconnect

from genba.main import create_app
from tests.support.catalogue import change_item
from tests.support.learners import log_in
from tests.support.sync_rows import build_event


@pytest.fixture
def connect(context):
    """Open a socket on a second application, which shares only the database with the one that `client` calls."""
    with TestClient(create_app(context)) as second_client:

        @contextmanager
        def connect(learner):
            with second_client.websocket_connect("/live") as socket:
                socket.send_json({"token": learner.token})
                assert socket.receive_json() == {"type": "ready"}
                yield socket

        yield connect


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def test_a_sync_notifies_the_learners_sockets(learner, connect):
    with connect(learner) as first, connect(learner) as second:
        learner.sync(events=[build_event()])

        assert first.receive_json() == second.receive_json() == {"type": "learner"}


def test_a_purchase_notifies_the_learner(learner, connect):
    with connect(learner) as socket:
        learner.buy_premium()

        assert socket.receive_json() == {"type": "entitlement"}


def test_a_content_change_notifies_every_learner(learner, other_learner, catalogue, session_factory, connect):
    with connect(learner) as first, connect(other_learner) as second:
        change_item(session_factory, catalogue.free_word, sort_order=5)

        assert first.receive_json() == second.receive_json() == {"type": "content"}


def test_another_learners_changes_are_not_delivered(learner, other_learner, connect):
    with connect(learner) as socket:
        other_learner.buy_premium()
        learner.sync(events=[build_event()])

        assert socket.receive_json() == {"type": "learner"}


def test_logout_closes_only_that_sessions_socket(client, learner, connect):
    second_device = log_in(client, learner.email)
    with connect(learner) as first, connect(second_device) as second:
        learner.post("/auth/logout")
        assert receive_close_code(first) == 4401

        second_device.sync(events=[build_event()])
        assert second.receive_json() == {"type": "learner"}


def test_account_deletion_closes_the_socket(learner, connect):
    with connect(learner) as socket:
        learner.delete_account()

        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize(
    ("message", "expected_code"), [('{"token": "forged"}', 4401), ("hello", 1008), ('{"token": "\\ud800"}', 1008)]
)
def test_an_invalid_first_message_closes_the_socket(client, message, expected_code):
    with client.websocket_connect("/live") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == expected_code


def test_sockets_refetch_everything_after_the_listener_reconnects(learner, session_factory, connect):
    with connect(learner) as socket:
        with session_factory.begin() as session:
            session.execute(
                text(
                    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                    " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
                )
            )

        assert {socket.receive_json()["type"] for _ in range(3)} == {"content", "entitlement", "learner"}
