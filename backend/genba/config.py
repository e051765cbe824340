"""Settings, read from environment variables. docs/deployment.md describes each one."""

from pathlib import Path

from pydantic import BaseModel, EmailStr, Field, FilePath, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

_PACKAGE_DIRECTORY = Path(__file__).resolve().parent
# The wheel holds `content/` and `migrations/` inside the package; a checkout holds them beside it.
_DATA_DIRECTORY = _PACKAGE_DIRECTORY if (_PACKAGE_DIRECTORY / "migrations").is_dir() else _PACKAGE_DIRECTORY.parent
CONTENT_DIRECTORY = _DATA_DIRECTORY / "content"
MIGRATIONS_DIRECTORY = _DATA_DIRECTORY / "migrations"


class SmtpSettings(BaseModel):
    host: str
    port: int = 587
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender: EmailStr
    use_starttls: bool = True


class OperatorSettings(BaseModel):
    """The seller's details, shown on the legal pages."""

    name: str
    representative: str
    address: str
    phone: str
    email: EmailStr


class AppleSignInSettings(BaseModel):
    bundle_id: str
    team_id: str
    key_id: str
    private_key_file: FilePath


class AppStoreSettings(BaseModel):
    bundle_id: str
    app_apple_id: int
    product_ids: frozenset[str] = Field(min_length=1)
    # An In-App Purchase key from App Store Connect, for the App Store Server API.
    issuer_id: str
    key_id: str
    private_key_file: FilePath


class GooglePlaySettings(BaseModel):
    package_name: str
    product_ids: frozenset[str] = Field(min_length=1)
    service_account_file: FilePath
    push_audience: str
    push_service_account: str


class DatabaseSettings(BaseSettings):
    """The subset that commands such as `migrate` and `seed-content` need."""

    model_config = SettingsConfigDict(env_nested_delimiter="__", extra="ignore", hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path
    smtp: SmtpSettings
    operator: OperatorSettings

    apple_sign_in: AppleSignInSettings | None = None
    app_store: AppStoreSettings | None = None
    google_play: GooglePlaySettings | None = None

    database_pool_size: int = Field(default=10, ge=1)
    pregenerate_audio: bool = True
    # Mobile carriers put many subscribers behind one address, so this limit is wider than the per-account ones.
    auth_requests_per_address_per_hour: int = Field(default=300, ge=1)
    signups_per_address_per_hour: int = Field(default=30, ge=1)
