"""Outgoing mail."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

from genba.config import SmtpSettings

SENDER_NAME = "Genba English"
SMTP_TIMEOUT_SECONDS = 20


class MailSender(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Deliver a plain-text message, or raise."""


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = formataddr((SENDER_NAME, self.settings.sender))
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self.settings.sender.partition("@")[2])
        message.set_content(body, cte="base64")

        with smtplib.SMTP(self.settings.host, self.settings.port, timeout=SMTP_TIMEOUT_SECONDS) as connection:
            if self.settings.use_starttls:
                connection.starttls(context=ssl.create_default_context())
            if self.settings.username:
                connection.login(self.settings.username, self.settings.password.get_secret_value())
            try:
                connection.send_message(message)
            except smtplib.SMTPRecipientsRefused as error:
                # The original error holds the learner's address, and the worker logs what it catches.
                [(status_code, _)] = error.recipients.values()
                raise smtplib.SMTPResponseException(status_code, "The recipient was refused.") from None
