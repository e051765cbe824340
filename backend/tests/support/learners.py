import json
from datetime import timedelta
from uuid import UUID, uuid4

from genba.clock import get_current_time
from genba.schemas.base import format_timestamp

PASSWORD = "correct horse battery"


class Learner:
    """A signed-in client of the API."""

    def __init__(self, client, auth_response):
        self.client = client
        self.token = auth_response["token"]
        self.id = UUID(auth_response["user"]["id"])
        self.email = auth_response["user"]["email"]
        self.headers = {"Authorization": f"Bearer {self.token}"}

    def get(self, path, **params):
        return self.client.get(path, params=params, headers=self.headers)

    def post(self, path, body=None):
        # `json.dumps` escapes lone surrogates, which the client's own encoder refuses.
        headers = self.headers | {"Content-Type": "application/json"}
        return self.client.post(path, content=json.dumps(body), headers=headers)

    def delete_account(self):
        return self.client.delete("/account", headers=self.headers)

    def sync(self, **body):
        return self.post("/sync", body).raise_for_status().json()

    def get_content(self, **params):
        return self.get("/content", **params).raise_for_status().json()

    def get_premium_until(self):
        return self.sync()["premiumUntil"]

    def verify_receipt(self, store, receipt):
        return self.post("/entitlements/verify", {"store": store, "receipt": receipt, "productId": "premium.monthly"})

    def buy_premium(self, duration=timedelta(days=30)):
        expires_at = format_timestamp(get_current_time() + duration)
        receipt = {"transactionId": str(uuid4()), "productId": "premium.monthly", "expiresAt": expires_at}
        self.verify_receipt("apple", json.dumps(receipt)).raise_for_status()


def sign_up(client, email, password=PASSWORD):
    response = client.post("/auth/signup", json={"email": email, "password": password})
    return Learner(client, response.raise_for_status().json())


def log_in(client, email, password=PASSWORD):
    response = client.post("/auth/login", json={"email": email, "password": password})
    return Learner(client, response.raise_for_status().json())


def get_error(response):
    return response.status_code, response.json()["code"]


def get_invalid_fields(response):
    return [field["field"] for field in response.json()["fields"]]
