"""Sign-up and sign-in with an e-mail address and a password."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from genba.context import AppContext
from genba.errors import EmailTakenError, InvalidCredentialsError
from genba.models import User
from genba.schemas import users as user_schemas
from genba.schemas.auth import AuthResponse
from genba.services.passwords import hash_password, verify_password
from genba.services.rate_limits import RateLimit
from genba.services.sessions import create_session_token
from genba.services.users import find_and_lock_user

# The narrow limit includes the client address, so that a stranger cannot use it to lock an account's owner out.
LOGINS_PER_EMAIL_AND_ADDRESS = RateLimit("login-email-address", 10, timedelta(minutes=15))
LOGINS_PER_EMAIL = RateLimit("login-email", 100, timedelta(hours=1))


def find_password_user(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email, User.password_hash.is_not(None)))


def create_password_user(session: Session, email: str, password_hash: str) -> User:
    user: User | None = session.scalar(
        insert(User).values(email=email, password_hash=password_hash).on_conflict_do_nothing().returning(User)
    )
    if user is None:
        raise EmailTakenError("An account with this e-mail address exists.", field="email")
    return user


def start_session(context: AppContext, session: Session, user: User) -> AuthResponse:
    token = create_session_token(session, context.settings.secret_key, user.id)
    return AuthResponse(token=token, user=user_schemas.User.model_validate(user))


def sign_up(context: AppContext, email: str, password: str, client_address: str) -> AuthResponse:
    signup_limit = RateLimit("signup-address", context.settings.signups_per_address_per_hour, timedelta(hours=1))
    signup_limit.consume(context.session_factory, client_address)
    password_hash = hash_password(password)
    with context.session_factory.begin() as session:
        return start_session(context, session, create_password_user(session, email, password_hash))


def log_in(context: AppContext, email: str, password: str, client_address: str) -> AuthResponse:
    limits = [(LOGINS_PER_EMAIL_AND_ADDRESS, f"{email} {client_address}"), (LOGINS_PER_EMAIL, email)]
    for limit, key in limits:
        limit.consume(context.session_factory, key)

    with context.session_factory.begin() as session:
        candidate = find_password_user(session, email)
    # No connection is held while hashing.
    is_valid = verify_password(password, candidate.password_hash if candidate else None)

    with context.session_factory.begin() as session:
        user = find_and_lock_user(session, candidate.id) if candidate and is_valid else None
        # The password may have been reset, or the account deleted, during the verification.
        if user is None or candidate is None or user.password_hash != candidate.password_hash:
            raise InvalidCredentialsError("The e-mail address or the password is incorrect.")
        response = start_session(context, session, user)

    for limit, key in limits:
        limit.reset(context.session_factory, key)
    return response
