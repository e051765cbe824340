from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from genba.schemas.base import ApiModel, WithoutNul
from genba.schemas.users import User

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]


class Language(StrEnum):
    JA = "ja"
    EN = "en"


class SignupRequest(ApiModel):
    email: Email
    password: NewPassword


class LoginRequest(ApiModel):
    email: Email
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)


class AppleSignInRequest(ApiModel):
    identity_token: Annotated[str, Field(min_length=1, max_length=8192), WithoutNul]
    authorization_code: Annotated[str, Field(min_length=1, max_length=1024), WithoutNul]
    nonce: str = Field(
        min_length=1, max_length=256, description="The raw nonce. Apple receives its SHA-256 in lower-case hex."
    )


class PasswordResetRequest(ApiModel):
    email: Email
    language: Language


class PasswordResetConfirmRequest(ApiModel):
    email: Email
    code: str = Field(pattern=r"^[0-9]{6}$")
    password: NewPassword


class AuthResponse(ApiModel):
    token: str
    user: User
