"""Learners' sign-in sessions. The bearer token is a JWT that names a session row."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from genba.clock import get_current_time
from genba.errors import AccountDeletedError, UnauthorizedError
from genba.models import AuthSession, User
from genba.services.live_events import LiveEvent, publish_event

SESSION_LIFETIME = timedelta(days=180)
# `last_used_at` is written at most this often, so that most requests authenticate without a write.
LAST_USE_RESOLUTION = timedelta(hours=1)
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "genba-learner"

_SELECT_SESSION = (
    select(User.premium_until, AuthSession.last_used_at)
    .select_from(User)
    .outerjoin(AuthSession, (AuthSession.user_id == User.id) & (AuthSession.id == bindparam("session_id")))
    .where(User.id == bindparam("user_id"))
)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    session_id: UUID
    premium_until: datetime | None

    @property
    def is_premium(self) -> bool:
        return self.premium_until is not None and self.premium_until > get_current_time()


def create_session_token(session: Session, secret_key: SecretStr, user_id: UUID) -> str:
    auth_session = AuthSession(user_id=user_id)
    session.add(auth_session)
    session.flush()
    claims = {"aud": TOKEN_AUDIENCE, "sub": str(user_id), "sid": str(auth_session.id)}
    return jwt.encode(claims, secret_key.get_secret_value(), TOKEN_ALGORITHM)


def authenticate_token(session: Session, secret_key: SecretStr, token: str) -> AuthenticatedUser:
    try:
        claims = jwt.decode(token, secret_key.get_secret_value(), [TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The bearer token is invalid.") from error
    user_id, session_id = UUID(claims["sub"]), UUID(claims["sid"])

    row = session.connection().execute(_SELECT_SESSION, {"user_id": user_id, "session_id": session_id}).first()
    if row is None:
        raise AccountDeletedError
    now = get_current_time()
    if row.last_used_at is None or now - row.last_used_at > SESSION_LIFETIME:
        raise UnauthorizedError("The session has expired or was revoked.")
    if now - row.last_used_at > LAST_USE_RESOLUTION:
        session.execute(update(AuthSession).where(AuthSession.id == session_id).values(last_used_at=now))
    return AuthenticatedUser(id=user_id, session_id=session_id, premium_until=row.premium_until)


def revoke_session(session: Session, user: AuthenticatedUser) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == user.session_id))
    publish_event(session, LiveEvent.SESSION, user.id)


def revoke_all_sessions(session: Session, user_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.user_id == user_id))
    publish_event(session, LiveEvent.SESSION, user_id)
