from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import SettingsConfigDict

from genba.config import OperatorSettings, Settings, SmtpSettings

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]
DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@127.0.0.1:5432/genba"


class DevSettings(Settings):
    """Working defaults, which the environment and the repository's `.env` override."""

    model_config = SettingsConfigDict(env_file=REPOSITORY_DIRECTORY / ".env", env_ignore_empty=True)

    database_url: str = Field(default=DEFAULT_DATABASE_URL, pattern=r"^postgres(ql)?(\+psycopg)?://")
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    media_directory: Path = REPOSITORY_DIRECTORY / "backend" / "media"
    smtp: SmtpSettings = SmtpSettings(host="localhost", sender="no-reply@example.com")
    operator: OperatorSettings = OperatorSettings(
        name="開発用の事業者名",
        representative="開発用の責任者名",
        address="開発用の所在地",
        phone="00-0000-0000",
        email="support@example.com",
    )
    # Browser tests sign up many learners from one address.
    auth_requests_per_address_per_hour: int = 1_000_000
    signups_per_address_per_hour: int = 1_000_000
