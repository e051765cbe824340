import smtplib
import ssl
import traceback
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from genba.config import SmtpSettings
from genba.integrations.mail import SmtpMailSender
from genba.models import OutboxMail
from tests.support.smtp_server import HOST, create_tls_context

RECIPIENT = "taro@example.com"


@pytest.fixture
def secure_smtp_server(smtp_server, tmp_path, monkeypatch):
    """A server that requires STARTTLS and authentication, with a certificate that this process trusts."""
    smtp_server.tls_context = create_tls_context(tmp_path / "trusted.pem")
    smtp_server.credentials = ("genba", "smtp password")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "trusted.pem"))
    return smtp_server


def send_mail(server, **options):
    settings = SmtpSettings(host=HOST, port=server.port, sender="no-reply@example.com", **options)
    SmtpMailSender(settings).send_mail(RECIPIENT, "確認コード", "コードは123456です。")


def test_japanese_mail_arrives_intact(smtp_server):
    send_mail(smtp_server, use_starttls=False)

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"]) == (RECIPIENT, "確認コード")
    assert message.get_content().strip() == "コードは123456です。"


def test_mail_is_not_sent_in_clear_text_by_default(smtp_server):
    with pytest.raises(OSError, match="STARTTLS"):
        send_mail(smtp_server)

    assert smtp_server.messages == []


def test_mail_is_sent_with_starttls_and_authentication(secure_smtp_server):
    send_mail(secure_smtp_server, username="genba", password="smtp password")

    assert [message["To"] for message in secure_smtp_server.messages] == [RECIPIENT]


def test_a_wrong_smtp_password_raises(secure_smtp_server):
    with pytest.raises(smtplib.SMTPAuthenticationError):
        send_mail(secure_smtp_server, username="genba", password="wrong password")


def test_an_untrusted_certificate_is_refused(secure_smtp_server, tmp_path):
    secure_smtp_server.tls_context = create_tls_context(tmp_path / "untrusted.pem")

    with pytest.raises(ssl.SSLCertVerificationError):
        send_mail(secure_smtp_server, username="genba", password="smtp password")


def test_the_traceback_of_a_refused_recipient_omits_the_address(smtp_server):
    smtp_server.refuses_recipients = True

    with pytest.raises(smtplib.SMTPException, match="550") as raised:
        send_mail(smtp_server, use_starttls=False)

    assert RECIPIENT not in "".join(traceback.format_exception(raised.value))


def test_a_reset_request_does_not_wait_for_a_mail_that_is_being_sent(client, learner, session_factory):
    def request_reset():
        return client.post("/auth/password-reset/request", json={"email": learner.email, "language": "ja"})

    request_reset()

    with ThreadPoolExecutor() as executor, session_factory.begin() as worker_session:
        worker_session.execute(select(OutboxMail).with_for_update(key_share=True))

        assert executor.submit(request_reset).result(timeout=30).status_code == 204
