"""The worker's periodic tasks."""

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from genba.clock import get_current_time
from genba.context import AppContext
from genba.models import (
    AppleRevocation,
    AuthSession,
    CatalogueVersion,
    OutboxMail,
    PasswordReset,
    RateLimitCounter,
    SpeechClip,
    Subscription,
    UsedNonce,
)
from genba.services.apple_accounts import revoke_apple_token
from genba.services.catalogue_items import publish_due_articles
from genba.services.entitlements import refresh_subscription
from genba.services.media import write_speech_file
from genba.services.sessions import SESSION_LIFETIME
from genba.workers.job_queue import process_due_jobs

JOB_BATCH_SIZE = 100
SPEECH_BATCH_SIZE = 20


def _send_mail(context: AppContext, session: Session, mail: OutboxMail) -> None:
    if mail.expires_at > get_current_time():
        context.mail_sender.send_mail(mail.recipient, mail.subject, mail.body)
    session.delete(mail)


def _generate_speech_file(context: AppContext, session: Session, clip: SpeechClip) -> None:
    if context.speech_synthesizer is not None:
        write_speech_file(context.settings.media_directory, context.speech_synthesizer, clip)
        clip.next_attempt_at = None


def send_outbox_mail(context: AppContext) -> None:
    process_due_jobs(context, OutboxMail, _send_mail, JOB_BATCH_SIZE)


def revoke_apple_tokens(context: AppContext) -> None:
    process_due_jobs(context, AppleRevocation, revoke_apple_token, JOB_BATCH_SIZE)


def refresh_subscriptions(context: AppContext) -> None:
    process_due_jobs(context, Subscription, refresh_subscription, JOB_BATCH_SIZE)


def pregenerate_audio(context: AppContext) -> None:
    if context.settings.pregenerate_audio and context.speech_synthesizer is not None:
        process_due_jobs(context, SpeechClip, _generate_speech_file, SPEECH_BATCH_SIZE)


def publish_scheduled_articles(context: AppContext) -> None:
    with context.session_factory.begin() as session:
        publish_due_articles(session)


def delete_expired_rows(context: AppContext) -> None:
    now = get_current_time()
    latest_version = select(func.max(CatalogueVersion.updated_at)).scalar_subquery()
    for statement in (
        delete(AuthSession).where(AuthSession.last_used_at < now - SESSION_LIFETIME),
        delete(PasswordReset).where(PasswordReset.expires_at < now),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at < now),
        delete(UsedNonce).where(UsedNonce.expires_at < now),
        delete(CatalogueVersion).where(CatalogueVersion.updated_at < latest_version),
    ):
        with context.session_factory.begin() as session:
            session.execute(statement)
