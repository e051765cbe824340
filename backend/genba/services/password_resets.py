"""Password reset with a mailed, expiring, single-use code."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from genba.clock import get_current_time
from genba.context import AppContext
from genba.errors import InvalidResetCodeError
from genba.models import OutboxMail, PasswordReset, User
from genba.schemas.auth import AuthResponse, Language
from genba.services.accounts import find_password_user, start_session
from genba.services.passwords import hash_password
from genba.services.rate_limits import RateLimit
from genba.services.sessions import revoke_all_sessions
from genba.services.users import find_and_lock_user

CODE_LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPTS = 5
REQUEST_LIMITS = (
    RateLimit("reset-email-hour", 5, timedelta(hours=1)),
    # Together with MAX_FAILED_ATTEMPTS, this allows 50 guesses a day at one code in a million.
    RateLimit("reset-email-day", 10, timedelta(days=1)),
)

_MAIL_SUBJECTS = {
    Language.JA: "【Genba English】パスワード再設定の確認コード",
    Language.EN: "Your Genba English password reset code",
}
_MAIL_BODIES = {
    Language.JA: (
        "パスワード再設定の確認コードをお送りします。\n\n{code}\n\n"
        "{minutes}分以内にアプリに入力してください。\n"
        "お心当たりがない場合は、このメールを破棄してください。パスワードは変更されません。\n\nGenba English\n"
    ),
    Language.EN: (
        "Here is the code to reset your password.\n\n{code}\n\n"
        "Enter it in the app within {minutes} minutes.\n"
        "If you did not ask for it, ignore this message. Your password stays the same.\n\nGenba English\n"
    ),
}


def request_password_reset(context: AppContext, email: str, language: Language) -> None:
    for limit in REQUEST_LIMITS:
        limit.consume(context.session_factory, email)

    with context.session_factory.begin() as session:
        user = _find_and_lock_password_user(session, email)
        if user is None:
            return
        code = f"{secrets.randbelow(1_000_000):06d}"
        expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
        code_digest = _digest_code(context, user, code)
        session.merge(
            PasswordReset(user_id=user.id, code_digest=code_digest, failed_attempt_count=0, expires_at=expires_at)
        )
        # An unsent mail holds a code that this one has replaced. A mail that a worker is sending is skipped: waiting
        # for its lock would hold the user's lock, and block their syncs, until the SMTP timeout.
        unsent_ids = select(OutboxMail.id).where(OutboxMail.user_id == user.id).with_for_update(skip_locked=True)
        session.execute(delete(OutboxMail).where(OutboxMail.id.in_(unsent_ids)))
        session.add(
            OutboxMail(
                user_id=user.id,
                recipient=email,
                subject=_MAIL_SUBJECTS[language],
                body=_MAIL_BODIES[language].format(code=code, minutes=CODE_LIFETIME_MINUTES),
                expires_at=expires_at,
            )
        )


def confirm_password_reset(context: AppContext, email: str, code: str, password: str) -> AuthResponse:
    password_hash = hash_password(password)
    with context.session_factory.begin() as session:
        user = _find_and_lock_password_user(session, email)
        if user is not None and _consume_code(context, session, user, code):
            user.password_hash = password_hash
            revoke_all_sessions(session, user.id)
            return start_session(context, session, user)
    # Raised after the commit, so that the failed attempt stays counted.
    raise InvalidResetCodeError("The code is incorrect or has expired.", field="code")


def _find_and_lock_password_user(session: Session, email: str) -> User | None:
    user = find_password_user(session, email)
    return find_and_lock_user(session, user.id) if user else None


def _consume_code(context: AppContext, session: Session, user: User, code: str) -> bool:
    reset = session.get(PasswordReset, user.id)
    if reset is None or reset.expires_at <= get_current_time() or reset.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        return False
    if not hmac.compare_digest(reset.code_digest, _digest_code(context, user, code)):
        reset.failed_attempt_count += 1
        return False
    session.delete(reset)
    return True


def _digest_code(context: AppContext, user: User, code: str) -> str:
    key = context.settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"password-reset:{user.id}:{code}".encode(), "sha256").hexdigest()
