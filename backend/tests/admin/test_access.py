from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from genba.services.editing.access import LOGINS_PER_EMAIL_AND_ADDRESS
from genba.services.editors import save_editor
from tests.support.editors import EDITOR_PASSWORD, submit_login
from tests.support.learners import PASSWORD


def is_signed_in(client, **options):
    return client.get("/admin/units", follow_redirects=False, **options).status_code == 200


@pytest.mark.parametrize("path", ["/", "/words", "/words/new", "/problems", f"/articles/{uuid4()}"])
def test_page_redirects_to_login_without_a_session(client, path):
    assert client.get(f"/admin{path}").url.path == "/admin/login"


def test_change_is_refused_without_a_session(client, catalogue, learner):
    assert client.post(f"/admin/words/{catalogue.free_word.id}/remove").status_code == 403
    assert len(learner.get_content()["words"]) == 2


def test_learner_password_is_refused(client, learner):
    assert submit_login(client, learner.email, PASSWORD).status_code == 401
    assert not is_signed_in(client)


def test_learner_token_is_refused(client, learner):
    assert not is_signed_in(client, headers=learner.headers)
    assert not is_signed_in(client, headers={"Cookie": f"genba_editor={learner.token}"})


def test_email_is_trimmed_and_case_insensitive(client, editor):
    submit_login(client, " Editor@Example.com ")

    assert is_signed_in(client)


def test_email_with_a_nul_character_is_refused(client):
    assert submit_login(client, "a\0@example.com").status_code == 401


def test_login_is_rate_limited_even_with_the_right_password(client, editor):
    for _ in range(LOGINS_PER_EMAIL_AND_ADDRESS.max_requests):
        submit_login(client, "editor@example.com", "wrong password")

    response = submit_login(client, "editor@example.com")

    assert response.status_code == 429
    assert not is_signed_in(client)


@pytest.mark.parametrize(
    ("return_url", "expected"),
    [("/admin/words?page=2", "/admin/words?page=2"), ("https://example.com/", "/admin/"), ("//example.com", "/admin/")],
)
def test_login_returns_only_to_the_back_office(client, editor, return_url, expected):
    assert submit_login(client, "editor@example.com", return_url=return_url).headers["location"] == expected


@pytest.mark.parametrize("token", ["", "wrong", "トークン"])
def test_change_needs_the_csrf_token(editor, catalogue, learner, token):
    response = editor.post(f"/admin/words/{catalogue.free_word.id}/remove", {"csrf_token": token})

    assert response.status_code == 403
    assert len(learner.get_content()["words"]) == 2


def test_login_needs_the_csrf_token(client, editor):
    response = client.post("/admin/login", data={"email": "editor@example.com", "password": EDITOR_PASSWORD})

    assert response.status_code == 403


def test_logout_revokes_a_copied_cookie(client, editor):
    cookie = editor.client.cookies["genba_editor"]

    editor.post("/admin/logout")

    assert not is_signed_in(client, headers={"Cookie": f"genba_editor={cookie}"})


def test_new_password_revokes_sessions(editor, session_factory):
    with session_factory.begin() as session:
        save_editor(session, "editor@example.com", "another password")

    assert not is_signed_in(editor.client)


def test_session_cookie_is_protected_over_https(client):
    cookie = TestClient(client.app, base_url="https://testserver").get("/admin/login").headers["set-cookie"]

    assert {"httponly", "secure", "samesite=lax", "path=/admin"} <= set(cookie.lower().split("; "))


def test_pages_forbid_inline_scripts_and_framing(client):
    policy = client.get("/admin/login").headers["content-security-policy"].split("; ")

    assert {"default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"} <= set(policy)


@pytest.mark.parametrize("path", ["/unknown", "/words/123", f"/words/{uuid4()}"])
def test_unknown_page_is_not_found(editor, path):
    response = editor.get(f"/admin{path}")

    assert response.status_code == 404
    assert "<h1>Page not found</h1>" in response.text
