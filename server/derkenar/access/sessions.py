from datetime import timedelta

from sqlalchemy import ColumnElement

from derkenar.access.viewer import CURRENT_TIME
from derkenar.models.session import UserSession

SESSION_IDLE_TIMEOUT = timedelta(days=90)


def is_session_active() -> ColumnElement[bool]:
    return UserSession.last_used_at > CURRENT_TIME - SESSION_IDLE_TIMEOUT
