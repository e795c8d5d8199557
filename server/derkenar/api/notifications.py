from apiflask import APIBlueprint

from derkenar.api.authentication import get_actor, get_session_id
from derkenar.queries import notifications
from derkenar.schemas.base import Page
from derkenar.schemas.notifications import (
    MarkNotificationsReadRequest,
    NotificationQuery,
    NotificationSchema,
    NotificationSettingsSchema,
    RegisterDeviceRequest,
    SetNotificationSettingRequest,
    UnreadNotificationCountSchema,
)
from derkenar.services.notifications import devices, inbox, settings

blueprint = APIBlueprint("notifications", __name__)


@blueprint.get("/notifications")
@blueprint.input(NotificationQuery, location="query", arg_name="query")
@blueprint.output(Page[NotificationSchema])
def list_notifications(query: NotificationQuery) -> Page[NotificationSchema]:
    return notifications.list_notifications(get_actor(), query)


@blueprint.get("/notifications/unread-count")
@blueprint.output(UnreadNotificationCountSchema)
def count_unread_notifications() -> UnreadNotificationCountSchema:
    return notifications.count_unread_notifications(get_actor())


@blueprint.put("/notifications/read-marker")
@blueprint.input(MarkNotificationsReadRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def mark_notifications_read(body: MarkNotificationsReadRequest) -> str:
    inbox.mark_notifications_read(get_actor(), body.until)
    return ""


@blueprint.get("/me/notification-settings")
@blueprint.output(NotificationSettingsSchema)
def get_notification_settings() -> NotificationSettingsSchema:
    return settings.get_notification_settings(get_actor())


@blueprint.put("/me/notification-settings")
@blueprint.input(SetNotificationSettingRequest, arg_name="body")
@blueprint.output(NotificationSettingsSchema)
def set_notification_setting(body: SetNotificationSettingRequest) -> NotificationSettingsSchema:
    settings.set_notification_setting(get_actor(), body)
    return settings.get_notification_settings(get_actor())


@blueprint.post("/devices")
@blueprint.input(RegisterDeviceRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def register_device(body: RegisterDeviceRequest) -> str:
    devices.register_device(get_actor(), get_session_id(), body)
    return ""
