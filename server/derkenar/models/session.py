from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, CreationTime, PrimaryKey
from derkenar.utils.clock import get_current_time


class UserSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"
    __table_args__ = (
        Index("ix_user_sessions_by_user", "user_id", postgresql_include=["id", "last_used_at"]),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)
