from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from derkenar.models.notification import NotificationCategory, NotificationKind
from derkenar.models.user import Locale
from derkenar.schemas.base import OMITTED, PageQuery, RequestModel, ResponseModel
from derkenar.schemas.fields import UtcDatetime
from derkenar.schemas.summaries import UserSummarySchema


class NotificationQuery(PageQuery):
    locale: Locale | None = None


class NotificationSchema(ResponseModel):
    """The newest notification of a group. `link` is the app path that a tap opens."""

    id: UUID
    kind: NotificationKind
    text: str
    actor: UserSummarySchema | None
    actor_count: int
    preview: str | None
    is_spoiler: bool
    link: str
    occurs_at: datetime | None
    is_read: bool
    created_at: datetime


class UnreadNotificationCountSchema(ResponseModel):
    count: int


class NotificationsChangedSchema(ResponseModel):
    """The inbox has changed; the client fetches it again."""


class MarkNotificationsReadRequest(RequestModel):
    until: UtcDatetime


class NotificationSettingSchema(ResponseModel):
    category: NotificationCategory
    is_enabled: bool
    is_mail_enabled: bool
    has_mail: bool


class NotificationSettingsSchema(ResponseModel):
    categories: list[NotificationSettingSchema]


class SetNotificationSettingRequest(RequestModel):
    category: NotificationCategory
    is_enabled: bool = OMITTED
    is_mail_enabled: bool = OMITTED


class RegisterDeviceRequest(RequestModel):
    token: Annotated[str, StringConstraints(min_length=1, max_length=500)]
    platform: Annotated[str, StringConstraints(min_length=1, max_length=20)]


class PushMessageSchema(ResponseModel):
    kind: NotificationKind
    title: str
    body: str
    link: str
    occurs_at: datetime | None
