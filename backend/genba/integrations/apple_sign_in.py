"""Sign in with Apple."""

import hashlib
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Protocol

import httpx2
import jwt

from genba.clock import get_current_time
from genba.config import AppleSignInSettings
from genba.errors import InvalidCredentialsError, ServiceUnavailableError
from genba.integrations.key_sets import CLOCK_SKEW, RemoteKeySet

APPLE_ID_URL = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    email: str | None
    nonce_digest: str
    expires_at: datetime


class AppleIdentityProvider(Protocol):
    def verify_identity_token(self, identity_token: str, nonce: str) -> AppleIdentity:
        """Return the token's identity, or raise `InvalidCredentialsError`."""

    def exchange_code(self, authorization_code: str, subject: str) -> str:
        """Return the refresh token for an authorization code that was issued to `subject`."""

    def revoke_token(self, refresh_token: str) -> None: ...


class AppleIdClient:
    def __init__(self, settings: AppleSignInSettings, http_client: httpx2.Client) -> None:
        self._settings = settings
        self._http_client = http_client
        self._private_key = settings.private_key_file.read_bytes()
        self._key_set = RemoteKeySet(http_client, f"{APPLE_ID_URL}/auth/keys")

    def verify_identity_token(self, identity_token: str, nonce: str) -> AppleIdentity:
        try:
            claims = self._key_set.decode_token(identity_token, issuer=APPLE_ID_URL, audience=self._settings.bundle_id)
        except jwt.InvalidTokenError as error:
            raise InvalidCredentialsError("The identity token is invalid.", field="identityToken") from error
        nonce_digest = hashlib.sha256(nonce.encode()).hexdigest()
        if claims.get("nonce") != nonce_digest:
            raise InvalidCredentialsError("The nonce does not match the identity token.", field="nonce")
        # Apple sends `email_verified` as a boolean or as a string.
        has_verified_email = claims.get("email") and claims.get("email_verified") in (True, "true")
        return AppleIdentity(
            subject=claims["sub"],
            email=claims["email"].lower() if has_verified_email else None,
            nonce_digest=nonce_digest,
            expires_at=datetime.fromtimestamp(claims["exp"], UTC) + CLOCK_SKEW,
        )

    def exchange_code(self, authorization_code: str, subject: str) -> str:
        response = self._post_form("/auth/token", {"grant_type": "authorization_code", "code": authorization_code})
        if response.status_code == httpx2.codes.BAD_REQUEST and "invalid_grant" in response.text:
            raise InvalidCredentialsError("The authorization code is invalid.", field="authorizationCode")
        tokens = self._check_success(response).json()
        # This token comes straight from Apple over TLS, so its signature needs no check.
        if jwt.decode(tokens["id_token"], options={"verify_signature": False})["sub"] != subject:
            raise InvalidCredentialsError("The authorization code is another user's.", field="authorizationCode")
        return str(tokens["refresh_token"])

    def revoke_token(self, refresh_token: str) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        self._check_success(self._post_form("/auth/revoke", form))

    def _post_form(self, path: str, form: dict[str, str]) -> httpx2.Response:
        credentials = {"client_id": self._settings.bundle_id, "client_secret": self._create_client_secret()}
        try:
            return self._http_client.post(f"{APPLE_ID_URL}{path}", data=form | credentials)
        except httpx2.HTTPError as error:
            raise ServiceUnavailableError("Apple's sign-in service is unreachable.") from error

    @staticmethod
    def _check_success(response: httpx2.Response) -> httpx2.Response:
        if not response.is_success:
            raise ServiceUnavailableError(f"Apple's sign-in service answered with status {response.status_code}.")
        return response

    def _create_client_secret(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self._settings.team_id,
            "sub": self._settings.bundle_id,
            "aud": APPLE_ID_URL,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self._private_key, "ES256", headers={"kid": self._settings.key_id})
