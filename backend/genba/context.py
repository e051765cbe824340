"""What an entry point constructs and passes to the API and the worker."""

from collections.abc import Mapping
from dataclasses import dataclass

from genba.config import Settings
from genba.database import SessionFactory
from genba.integrations.apple_sign_in import AppleIdentityProvider
from genba.integrations.mail import MailSender
from genba.integrations.speech import SpeechSynthesizer
from genba.integrations.stores import StoreClient
from genba.models import Store


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    session_factory: SessionFactory
    mail_sender: MailSender
    # The following are absent when they are not installed or not configured.
    speech_synthesizer: SpeechSynthesizer | None
    apple_identity_provider: AppleIdentityProvider | None
    store_clients: Mapping[Store, StoreClient]
