import pytest

from tests.support.editors import sign_in_editor


@pytest.fixture
def editor(client, session_factory):
    return sign_in_editor(client, session_factory)


@pytest.fixture
def other_editor(client, session_factory):
    return sign_in_editor(client, session_factory, "other-editor@example.com")
