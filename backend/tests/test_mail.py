import email
import email.policy
import socketserver
import threading

import pytest

from genba.config import SmtpSettings
from genba.integrations.mail import SmtpMailSender


class SmtpHandler(socketserver.StreamRequestHandler):
    """Accepts every command and offers no extension."""

    def handle(self):
        self.wfile.write(b"220 ready\r\n")
        for command in self.rfile:
            if command.strip().upper() == b"DATA":
                self.wfile.write(b"354 continue\r\n")
                data = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.messages.append(email.message_from_bytes(data, policy=email.policy.default))
            self.wfile.write(b"221 bye\r\n" if command.strip().upper() == b"QUIT" else b"250 ok\r\n")


@pytest.fixture
def smtp_server():
    with socketserver.TCPServer(("127.0.0.1", 0), SmtpHandler) as server:
        server.messages = []
        threading.Thread(target=server.handle_request, daemon=True).start()
        yield server


def create_sender(server, **options):
    host, port = server.server_address
    return SmtpMailSender(SmtpSettings(host=host, port=port, sender="no-reply@example.com", **options))


def test_japanese_mail_arrives_intact(smtp_server):
    create_sender(smtp_server, use_starttls=False).send_mail("taro@example.com", "確認コード", "コードは123456です。")

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"]) == ("taro@example.com", "確認コード")
    assert message.get_content().strip() == "コードは123456です。"


def test_mail_is_not_sent_in_clear_text_by_default(smtp_server):
    with pytest.raises(OSError, match="STARTTLS"):
        create_sender(smtp_server).send_mail("taro@example.com", "確認コード", "123456")

    assert smtp_server.messages == []
