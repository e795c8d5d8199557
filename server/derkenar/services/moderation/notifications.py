"""Tells users about decisions. No notification names the moderator or a reporter."""

from derkenar.models.moderation import Sanction
from derkenar.models.notification import NotificationKind
from derkenar.schemas.moderation import ModerationChangedSchema
from derkenar.services.notifications.content import NotificationContent
from derkenar.services.notifications.delivery import notify_users
from derkenar.services.realtime import UserIds, emit_to_users


def notify_reporters(reporter_ids: UserIds, kind: NotificationKind) -> None:
    notify_about_decision(reporter_ids, NotificationContent(kind, "notifications"))


def notify_sanctioned_user(sanction: Sanction, kind: NotificationKind) -> None:
    notify_about_decision([sanction.user_id], NotificationContent(kind, "settings/sanctions"))


def notify_about_decision(user_ids: UserIds, content: NotificationContent) -> None:
    notify_users(user_ids, content)
    emit_to_users(user_ids, "moderation:changed", ModerationChangedSchema())
