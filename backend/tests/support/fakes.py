from typing import NamedTuple


class SentMail(NamedTuple):
    recipient: str
    subject: str
    body: str


class RecordingMailSender:
    def __init__(self):
        self.sent_mails = []
        self.is_down = False

    def send_mail(self, recipient, subject, body):
        if self.is_down:
            raise ConnectionRefusedError
        self.sent_mails.append(SentMail(recipient, subject, body))


class FakeSynthesizer:
    """Returns `voice:text` as the audio, so that a test can read what a URL says."""

    def __init__(self):
        self.call_count = 0

    def synthesize_mp3(self, text, voice):
        self.call_count += 1
        return f"{voice}:{text}".encode()
