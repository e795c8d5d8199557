from datetime import datetime

from sqlalchemy import update

from derkenar.extensions import db
from derkenar.models.notification import Notification
from derkenar.models.user import User
from derkenar.schemas.notifications import NotificationsChangedSchema
from derkenar.services.realtime import emit_to_users
from derkenar.utils.clock import get_current_time


def mark_notifications_read(actor: User, until: datetime) -> None:
    """Notifications newer than `until` stay unread, since the user has not seen them."""
    db.session.execute(
        update(Notification)
        .where(
            Notification.recipient_id == actor.id,
            Notification.read_at.is_(None),
            Notification.created_at <= until,
        )
        .values(read_at=get_current_time())
    )
    emit_to_users([actor.id], "notifications:changed", NotificationsChangedSchema())
