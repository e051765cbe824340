from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
import pytest
import time_machine
from fastapi.testclient import TestClient

from genba.clock import get_current_time
from tests.support.learners import PASSWORD, get_error, get_invalid_fields, log_in, sign_up


def post_login(client, email, password):
    return client.post("/auth/login", json={"email": email, "password": password})


def test_signup_returns_a_user_with_default_settings(client):
    with time_machine.travel(datetime(2027, 1, 10, tzinfo=UTC), tick=False):
        response = client.post("/auth/signup", json={"email": "new@example.com", "password": PASSWORD})

    assert response.status_code == 201
    assert response.json()["user"] == {
        "id": jwt.decode(response.json()["token"], options={"verify_signature": False})["sub"],
        "createdAt": "2027-01-10T00:00:00.000Z",
        "email": "new@example.com",
        "premiumUntil": None,
        "timezone": "Asia/Tokyo",
        "dailyQuizLastDate": None,
        "reminderEnabled": False,
        "reminderTime": "20:00",
        "selectedIndustryIds": [],
        "excludedWordIds": [],
    }


def test_email_is_trimmed_and_case_insensitive(client):
    learner = sign_up(client, " Taro@Example.COM ")

    assert log_in(client, "taro@example.com").id == learner.id


def test_signup_refuses_a_taken_email(client, learner):
    response = client.post("/auth/signup", json={"email": learner.email.upper(), "password": PASSWORD})

    assert get_error(response) == (409, "email_taken")


@pytest.mark.parametrize("length", [7, 129])
def test_signup_refuses_a_password_outside_the_length_limits(client, length):
    response = client.post("/auth/signup", json={"email": "new@example.com", "password": "x" * length})

    assert (response.status_code, get_invalid_fields(response)) == (422, ["password"])


def test_a_long_password_is_not_truncated(client):
    sign_up(client, "new@example.com", "あ" * 128)

    assert post_login(client, "new@example.com", "あ" * 127 + "い").status_code == 401
    assert post_login(client, "new@example.com", "あ" * 128).status_code == 200


def test_an_unknown_email_and_a_wrong_password_get_the_same_response(client, learner):
    wrong_password = post_login(client, learner.email, "wrong password")
    unknown_email = post_login(client, "nobody@example.com", PASSWORD)

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


def test_logout_revokes_only_its_own_session(client, learner):
    second_device = log_in(client, learner.email)

    assert learner.post("/auth/logout").status_code == 204

    assert get_error(learner.get("/content")) == (401, "unauthorized")
    assert second_device.get("/content").status_code == 200


def test_a_session_lasts_180_days_from_its_last_use(learner):
    with time_machine.travel(get_current_time()) as traveller:
        for _ in range(2):
            traveller.shift(timedelta(days=179))
            assert learner.get("/content").status_code == 200
        traveller.shift(timedelta(days=181))
        assert get_error(learner.get("/content")) == (401, "unauthorized")


@pytest.mark.parametrize("header", [None, "Bearer", "Bearer not.a.token", "Basic dXNlcg=="])
def test_a_missing_or_malformed_token_is_unauthorized(client, header):
    response = client.get("/content", headers={"Authorization": header} if header else {})

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(("key", "algorithm"), [(uuid4().hex, "HS256"), (None, "none")], ids=["other key", "unsigned"])
def test_a_token_without_the_servers_signature_is_unauthorized(client, learner, key, algorithm):
    token = jwt.encode(jwt.decode(learner.token, options={"verify_signature": False}), key, algorithm)

    assert get_error(client.get("/content", headers={"Authorization": f"Bearer {token}"})) == (401, "unauthorized")


def test_repeated_failed_logins_are_limited_until_the_window_ends(client, learner):
    for _ in range(10):
        post_login(client, learner.email, "wrong password")

    response = post_login(client, learner.email, PASSWORD)

    assert get_error(response) == (429, "rate_limited")
    with time_machine.travel(get_current_time() + timedelta(seconds=int(response.headers["Retry-After"]))):
        assert post_login(client, learner.email, PASSWORD).status_code == 200


def test_successful_logins_do_not_count_towards_the_limit(client, learner):
    assert {post_login(client, learner.email, PASSWORD).status_code for _ in range(12)} == {200}


def test_signups_are_limited_per_address(client, settings, learner):
    settings.signups_per_address_per_hour = 1

    response = client.post("/auth/signup", json={"email": "new@example.com", "password": PASSWORD})

    assert get_error(response) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 401),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 401),
    ],
    ids=["one IPv6 /64", "two IPv6 /64", "two IPv4-mapped addresses"],
)
def test_an_ipv6_subnet_counts_as_one_address(client, settings, first_host, second_host, expected_status):
    settings.auth_requests_per_address_per_hour = 1
    post_login(TestClient(client.app, client=(first_host, 1)), "user@example.com", PASSWORD)

    response = post_login(TestClient(client.app, client=(second_host, 1)), "user@example.com", PASSWORD)

    assert response.status_code == expected_status


def test_logins_for_different_emails_are_limited_per_address(client, settings):
    settings.auth_requests_per_address_per_hour = 2

    statuses = [post_login(client, f"user{index}@example.com", PASSWORD).status_code for index in range(3)]

    assert statuses == [401, 401, 429]
