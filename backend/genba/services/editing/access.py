"""Editors' sign-in. Only the `editors` table is read, so a learner's credentials never match."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from genba.database import SessionFactory
from genba.errors import InvalidCredentialsError
from genba.models import Editor
from genba.services.passwords import verify_password
from genba.services.rate_limits import RateLimit

LOGINS_PER_ADDRESS = RateLimit("editor-login-address", 100, timedelta(hours=1))
LOGINS_PER_EMAIL_AND_ADDRESS = RateLimit("editor-login-email-address", 10, timedelta(minutes=15))
LOGINS_PER_EMAIL = RateLimit("editor-login-email", 100, timedelta(hours=1))


def authenticate_editor(session_factory: SessionFactory, email: str, password: str, client_address: str) -> Editor:
    email = email.strip().lower()
    LOGINS_PER_ADDRESS.consume(session_factory, client_address)
    account_limits = [(LOGINS_PER_EMAIL_AND_ADDRESS, f"{email} {client_address}"), (LOGINS_PER_EMAIL, email)]
    for limit, key in account_limits:
        limit.consume(session_factory, key)

    with session_factory.begin() as session:
        editor = session.scalar(select(Editor).where(Editor.email == email)) if email.isprintable() else None
    if not verify_password(password, editor.password_hash if editor else None) or editor is None:
        raise InvalidCredentialsError("The e-mail address or the password is incorrect.")

    for limit, key in account_limits:
        limit.reset(session_factory, key)
    return editor


def revoke_editor_sessions(session: Session, editor_id: UUID) -> None:
    session.execute(update(Editor).where(Editor.id == editor_id).values(session_version=Editor.session_version + 1))
