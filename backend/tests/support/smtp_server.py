"""A loopback SMTP server with optional STARTTLS and AUTH PLAIN."""

import base64
import email
import email.policy
import socketserver
import ssl
import threading
from contextlib import suppress
from datetime import timedelta
from ipaddress import ip_address

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization

from genba.clock import get_current_time
from tests.support.signing import encode_private_key, generate_ec_key

HOST = "127.0.0.1"


def create_tls_context(certificate_path):
    """Create a server context, and write its self-signed certificate to `certificate_path`."""
    key, name, now = generate_ec_key(), x509.Name.from_rfc4514_string("CN=SMTP"), get_current_time()
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now - timedelta(days=1), now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))]), critical=False)
        .sign(key, hashes.SHA256())
    )
    key_path = certificate_path.with_suffix(".key")
    key_path.write_text(encode_private_key(key))
    certificate_path.write_bytes(certificate.public_bytes(serialization.Encoding.PEM))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, key_path)
    return context


class _SmtpHandler(socketserver.StreamRequestHandler):
    is_encrypted = False
    is_authenticated = False

    def handle(self):
        with suppress(OSError):
            if self.server.is_down:
                return
            self.server.has_connection.set()
            self.server.is_responsive.wait()
            self.send_reply("220 ready")
            while line := self.rfile.readline().decode().strip():
                verb, _, argument = line.partition(" ")
                self.handle_command(verb.upper(), argument)

    def send_reply(self, text):
        self.request.sendall(f"{text}\r\n".encode())

    def handle_command(self, verb, argument):
        match verb:
            case "EHLO" if self.server.tls_context:
                self.send_reply(f"250-ready\r\n250 {'AUTH PLAIN' if self.is_encrypted else 'STARTTLS'}")
            case "STARTTLS":
                self.send_reply("220 continue")
                self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
                self.rfile, self.is_encrypted = self.request.makefile("rb"), True
            case "AUTH":
                _, *credentials = base64.b64decode(argument.split()[1]).decode().split("\0")
                self.is_authenticated = tuple(credentials) == self.server.credentials
                self.send_reply("235 accepted" if self.is_authenticated else "535 invalid credentials")
            case "MAIL" if self.server.credentials and not self.is_authenticated:
                self.send_reply("530 authentication required")
            case "RCPT" if self.server.refuses_recipients:
                self.send_reply(f"550 {argument} is unknown")
            case "DATA":
                self.send_reply("354 continue")
                data = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.messages.append(email.message_from_bytes(data, policy=email.policy.default))
                self.send_reply("250 queued")
            case "QUIT":
                self.send_reply("221 closing")
            case _:
                self.send_reply("250 ok")


class SmtpServer(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self):
        super().__init__((HOST, 0), _SmtpHandler)
        self.port = self.server_address[1]
        self.messages = []
        self.tls_context = None
        self.credentials = None
        self.refuses_recipients = False
        # While this is true, each connection is closed before the greeting.
        self.is_down = False
        self.has_connection = threading.Event()
        # While this is cleared, each connection waits for the greeting.
        self.is_responsive = threading.Event()
        self.is_responsive.set()
