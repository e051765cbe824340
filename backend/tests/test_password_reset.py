import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine

from genba.clock import get_current_time
from genba.workers.tasks import send_outbox_mail
from tests.support.learners import PASSWORD, get_error, log_in, sign_up

NEW_PASSWORD = "a brand new password"


def request_reset(client, email, language="ja"):
    return client.post("/auth/password-reset/request", json={"email": email, "language": language})


def confirm_reset(learner, code):
    body = {"email": learner.email, "code": code, "password": NEW_PASSWORD}
    return learner.client.post("/auth/password-reset/confirm", json=body)


def receive_code(context, learner):
    request_reset(learner.client, learner.email)
    send_outbox_mail(context)
    return re.search(r"\d{6}", context.mail_sender.sent_mails[-1].body).group()


def test_the_mailed_code_replaces_the_password(client, context, learner):
    response = confirm_reset(learner, receive_code(context, learner))

    assert response.json()["user"]["id"] == str(learner.id)
    assert log_in(client, learner.email, NEW_PASSWORD).id == learner.id
    assert client.post("/auth/login", json={"email": learner.email, "password": PASSWORD}).status_code == 401


def test_a_reset_revokes_all_sessions(context, learner):
    confirm_reset(learner, receive_code(context, learner))

    assert get_error(learner.get("/content")) == (401, "unauthorized")


def test_a_code_works_once(context, learner):
    code = receive_code(context, learner)
    confirm_reset(learner, code)

    assert get_error(confirm_reset(learner, code)) == (400, "invalid_reset_code")


def test_a_code_expires(context, learner):
    code = receive_code(context, learner)

    with time_machine.travel(get_current_time() + timedelta(minutes=16)):
        assert get_error(confirm_reset(learner, code)) == (400, "invalid_reset_code")


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_a_code_is_void_after_five_wrong_attempts(context, learner, wrong_attempt_count, expected_status):
    code = receive_code(context, learner)
    for _ in range(wrong_attempt_count):
        confirm_reset(learner, f"{(int(code) + 1) % 1_000_000:06d}")

    assert confirm_reset(learner, code).status_code == expected_status


def test_a_code_does_not_work_for_another_account(context, learner, other_learner):
    assert get_error(confirm_reset(other_learner, receive_code(context, learner))) == (400, "invalid_reset_code")


def test_an_unknown_address_gets_the_same_response_and_no_mail(client, context):
    assert request_reset(client, "nobody@example.com").status_code == 204

    send_outbox_mail(context)

    assert context.mail_sender.sent_mails == []


def test_requests_are_limited_per_email(client, learner):
    assert [request_reset(client, learner.email).status_code for _ in range(6)] == [204] * 5 + [429]


@pytest.mark.parametrize(("language", "expected"), [("ja", "パスワード再設定"), ("en", "password reset")])
def test_the_mail_is_in_the_requested_language(client, context, learner, language, expected):
    request_reset(client, learner.email, language)
    send_outbox_mail(context)

    assert expected in context.mail_sender.sent_mails[0].subject


@pytest.mark.parametrize(("outage_minutes", "expected_mail_count"), [(1, 1), (16, 0)])
def test_mail_is_retried_until_its_code_expires(client, context, learner, outage_minutes, expected_mail_count):
    request_reset(client, learner.email)
    context.mail_sender.is_down = True
    send_outbox_mail(context)
    context.mail_sender.is_down = False

    with time_machine.travel(get_current_time() + timedelta(minutes=outage_minutes)):
        send_outbox_mail(context)

    assert len(context.mail_sender.sent_mails) == expected_mail_count


def test_concurrent_workers_send_each_mail_once(client, context):
    emails = [f"user{index}@example.com" for index in range(6)]
    for email in emails:
        request_reset(client, sign_up(client, email).email)

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(send_outbox_mail, [context] * 4))

    assert sorted(mail.recipient for mail in context.mail_sender.sent_mails) == emails
