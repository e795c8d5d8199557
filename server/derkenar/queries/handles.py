from sqlalchemy import exists, select

from derkenar.extensions import db
from derkenar.models.user import User


def is_handle_available(handle: str) -> bool:
    return not db.session.scalar(select(exists().where(User.handle == handle)))
