import re
from dataclasses import dataclass
from uuid import UUID

from fastapi.testclient import TestClient

from genba.services.editors import save_editor

EDITOR_PASSWORD = "correct horse battery"


def read_csrf_token(response):
    return re.search(r'name="csrf_token" value="([^"]+)"', response.text)[1]


def submit_login(client, email, password=EDITOR_PASSWORD, **fields):
    data = {"csrf_token": read_csrf_token(client.get("/admin/login")), "email": email, "password": password}
    return client.post("/admin/login", data=data | fields, follow_redirects=False)


@dataclass
class SignedInEditor:
    id: UUID
    client: TestClient
    csrf_token: str

    def get(self, url, **options):
        return self.client.get(url, **options)

    def post(self, url, data=None, **options):
        return self.client.post(url, data={"csrf_token": self.csrf_token, **(data or {})}, **options)


def sign_in_editor(app_client, session_factory, email="editor@example.com"):
    """Create an editor with a cookie jar of their own, and the pages in English."""
    with session_factory.begin() as session:
        editor_id = save_editor(session, email, EDITOR_PASSWORD).id
    client = TestClient(app_client.app, cookies={"genba_language": "en"})
    # Without the running client's event loop, each request would start its own, and new threads.
    client.portal = app_client.portal
    assert submit_login(client, email).status_code == 303
    return SignedInEditor(editor_id, client, read_csrf_token(client.get("/admin/login")))
