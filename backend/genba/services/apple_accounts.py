"""Accounts that sign in with Apple. They are keyed by Apple's subject, never by e-mail address."""

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from genba.context import AppContext
from genba.errors import InvalidCredentialsError, ServiceUnavailableError
from genba.integrations.apple_sign_in import AppleIdentity, AppleIdentityProvider
from genba.models import AppleRevocation, UsedNonce, User
from genba.schemas.auth import AppleSignInRequest, AuthResponse
from genba.services.accounts import start_session


def _get_provider(context: AppContext) -> AppleIdentityProvider:
    if context.apple_identity_provider is None:
        raise ServiceUnavailableError("Sign in with Apple is not configured.")
    return context.apple_identity_provider


def sign_in_with_apple(context: AppContext, request: AppleSignInRequest) -> AuthResponse:
    provider = _get_provider(context)
    identity = provider.verify_identity_token(request.identity_token, request.nonce)
    refresh_token = provider.exchange_code(request.authorization_code, identity.subject)
    with context.session_factory.begin() as session:
        _consume_nonce(session, identity)
        return start_session(context, session, _save_apple_user(session, identity, refresh_token))


def revoke_apple_token(context: AppContext, session: Session, revocation: AppleRevocation) -> None:
    _get_provider(context).revoke_token(revocation.refresh_token)
    session.delete(revocation)


def _consume_nonce(session: Session, identity: AppleIdentity) -> None:
    statement = insert(UsedNonce).values(digest=identity.nonce_digest, expires_at=identity.expires_at)
    if session.scalar(statement.on_conflict_do_nothing().returning(UsedNonce.digest)) is None:
        raise InvalidCredentialsError("The nonce has been used.", field="nonce")


def _save_apple_user(session: Session, identity: AppleIdentity, refresh_token: str) -> User:
    statement = insert(User).values(
        apple_subject=identity.subject, email=identity.email, apple_refresh_token=refresh_token
    )
    return session.scalars(
        statement.on_conflict_do_update(
            index_elements=[User.apple_subject],
            set_={"email": func.coalesce(statement.excluded.email, User.email), "apple_refresh_token": refresh_token},
        ).returning(User)
    ).one()
