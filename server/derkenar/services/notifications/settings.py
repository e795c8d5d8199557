from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from derkenar.extensions import db
from derkenar.models.notification import NotificationCategory, NotificationSetting
from derkenar.models.user import User
from derkenar.schemas.notifications import (
    NotificationSettingSchema,
    NotificationSettingsSchema,
    SetNotificationSettingRequest,
)
from derkenar.services.notifications.policies import MAILED_CATEGORIES


def get_notification_settings(actor: User) -> NotificationSettingsSchema:
    rows = db.session.scalars(select(NotificationSetting).filter_by(user_id=actor.id)).all()
    disabled = {row.category for row in rows if not row.is_enabled}
    mail_disabled = {row.category for row in rows if not row.is_mail_enabled}
    return NotificationSettingsSchema(
        categories=[
            NotificationSettingSchema(
                category=category,
                is_enabled=category not in disabled,
                is_mail_enabled=category not in mail_disabled,
                has_mail=category in MAILED_CATEGORIES,
            )
            for category in NotificationCategory
        ]
    )


def set_notification_setting(actor: User, request: SetNotificationSettingRequest) -> None:
    values = request.model_dump(exclude_unset=True)
    db.session.execute(
        insert(NotificationSetting)
        .values(user_id=actor.id, **values)
        .on_conflict_do_update(constraint="pk_notification_settings", set_=values)
    )
