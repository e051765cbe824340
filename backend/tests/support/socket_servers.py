import threading
from contextlib import contextmanager

SHUTDOWN_POLL_SECONDS = 0.02


@contextmanager
def run_in_thread(server):
    with server:
        threading.Thread(target=server.serve_forever, args=[SHUTDOWN_POLL_SECONDS], daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()
