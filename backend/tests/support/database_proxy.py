"""A loopback TCP proxy to PostgreSQL. To its clients, an outage looks like a restart of the database."""

import select
import socket
import socketserver
from contextlib import contextmanager, suppress

from sqlalchemy import make_url

HOST = "127.0.0.1"
DEFAULT_POSTGRESQL_PORT = 5432


class _ForwardingHandler(socketserver.BaseRequestHandler):
    def handle(self):
        self.server.client_sockets.append(self.request)
        if self.server.is_down:
            return
        with suppress(OSError), socket.create_connection(self.server.database_address) as database_socket:
            peer_by_socket = {self.request: database_socket, database_socket: self.request}
            while True:
                source = select.select(peer_by_socket, [], [])[0][0]
                if not (data := source.recv(65536)):
                    return
                peer_by_socket[source].sendall(data)


class DatabaseProxy(socketserver.ThreadingTCPServer):
    daemon_threads = True
    request_queue_size = 64

    def __init__(self, database_url):
        super().__init__((HOST, 0), _ForwardingHandler)
        url = make_url(database_url)
        self.database_address = (url.host, url.port or DEFAULT_POSTGRESQL_PORT)
        self.url = url.set(host=HOST, port=self.server_address[1]).render_as_string(hide_password=False)
        self.client_sockets = []
        self.is_down = False

    @contextmanager
    def simulate_outage(self):
        """Drop the open connections, and close new ones at once until the block ends."""
        self.is_down = True
        for client_socket in self.client_sockets:
            with suppress(OSError):
                client_socket.shutdown(socket.SHUT_RDWR)
        try:
            yield
        finally:
            self.is_down = False
