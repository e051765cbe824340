import structlog
from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware

from dev import mailbox
from dev.settings import DevSettings
from dev.stand_ins import FakeAppleIdentityProvider, FakeStoreClient
from genba.config import Settings
from genba.context import AppContext
from genba.database import create_database_engine, create_session_factory
from genba.garbage_collection import tune_garbage_collector
from genba.integrations.speech import find_speech_synthesizer
from genba.logging_config import configure_logging
from genba.main import create_app
from genba.models import Store

# The browser preview runs on another port of this machine, or of its address on a private network.
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|\[::1\]|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2,3})(:\d+)?"


def configure_dev_logging() -> None:
    configure_logging(structlog.dev.ConsoleRenderer(colors=False, pad_event_to=0))


def create_dev_context(settings: Settings) -> AppContext:
    session_factory = create_session_factory(create_database_engine(settings.database_url, settings.database_pool_size))
    return AppContext(
        settings=settings,
        session_factory=session_factory,
        mail_sender=mailbox.MailboxSender(session_factory),
        speech_synthesizer=find_speech_synthesizer(),
        apple_identity_provider=FakeAppleIdentityProvider(),
        store_clients={store: FakeStoreClient(store) for store in Store},
    )


def create_dev_app() -> FastAPI:
    configure_dev_logging()
    tune_garbage_collector()
    app = create_app(create_dev_context(DevSettings()))
    app.include_router(mailbox.router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
