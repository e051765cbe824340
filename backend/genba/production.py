"""The production entry point: the real adapter behind each integration."""

import httpx2
from fastapi import FastAPI

from genba.config import Settings
from genba.context import AppContext
from genba.database import create_database_engine, create_session_factory
from genba.garbage_collection import tune_garbage_collector
from genba.integrations.app_store import AppStoreClient
from genba.integrations.apple_sign_in import AppleIdClient
from genba.integrations.google_play import GooglePlayClient
from genba.integrations.mail import SmtpMailSender
from genba.integrations.speech import find_speech_synthesizer
from genba.integrations.stores import StoreClient
from genba.logging_config import configure_logging
from genba.main import create_app
from genba.models import Store

HTTP_TIMEOUT_SECONDS = 10


def create_production_context(settings: Settings) -> AppContext:
    http_client = httpx2.Client(timeout=HTTP_TIMEOUT_SECONDS)
    store_clients: dict[Store, StoreClient] = {}
    if settings.app_store:
        store_clients[Store.APPLE] = AppStoreClient(settings.app_store, http_client)
    if settings.google_play:
        store_clients[Store.GOOGLE] = GooglePlayClient(settings.google_play, http_client)

    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    return AppContext(
        settings=settings,
        session_factory=create_session_factory(engine),
        mail_sender=SmtpMailSender(settings.smtp),
        speech_synthesizer=find_speech_synthesizer(),
        apple_identity_provider=AppleIdClient(settings.apple_sign_in, http_client) if settings.apple_sign_in else None,
        store_clients=store_clients,
    )


def create_production_app() -> FastAPI:
    configure_logging()
    tune_garbage_collector()
    return create_app(create_production_context(Settings()))
