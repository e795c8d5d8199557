from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, EmailStr, StringConstraints

from derkenar.models.city import City
from derkenar.models.user import Locale, UserRole, UserStatus
from derkenar.schemas.base import OMITTED, QueryModel, RequestModel, ResponseModel
from derkenar.schemas.fields import NULL_AS_EMPTY_TEXT, MediaKey
from derkenar.schemas.summaries import UserSummarySchema


def normalize_email(email: str) -> str:
    # A Turkish keyboard capitalizes i as İ, which str.lower() turns into two code points.
    return email.replace("İ", "i").lower()


Email = Annotated[EmailStr, AfterValidator(normalize_email)]
NewPassword = Annotated[
    str, StringConstraints(min_length=8, max_length=128, strip_whitespace=False)
]
CurrentPassword = Annotated[
    str, StringConstraints(min_length=1, max_length=128, strip_whitespace=False)
]
Handle = Annotated[str, StringConstraints(min_length=3, max_length=20, pattern=r"^[a-z0-9_]+$")]
DisplayName = Annotated[str, StringConstraints(min_length=1, max_length=50)]
Bio = Annotated[str, StringConstraints(max_length=300)]


class SignUpRequest(RequestModel):
    email: Email
    password: NewPassword
    display_name: DisplayName
    handle: Handle
    city: City | None = None
    locale: Locale = Locale.TR


class SignInRequest(RequestModel):
    email: Email
    password: CurrentPassword


class UpdateCurrentUserRequest(RequestModel):
    display_name: DisplayName = OMITTED
    bio: Annotated[Bio | None, NULL_AS_EMPTY_TEXT] = None
    city: City | None = None
    avatar_key: MediaKey | None = None
    locale: Locale = OMITTED


class HandleQuery(QueryModel):
    handle: Handle


class HandleAvailabilitySchema(ResponseModel):
    is_available: bool


class CurrentUserSchema(UserSummarySchema):
    """The signed-in user's own account, private fields included."""

    email: str
    email_verified_at: datetime | None
    bio: str
    city: City | None
    role: UserRole
    status: UserStatus
    suspended_until: datetime | None
    rules_accepted_at: datetime | None
    locale: Locale
    created_at: datetime


class SessionSchema(ResponseModel):
    token: str
    user: CurrentUserSchema
