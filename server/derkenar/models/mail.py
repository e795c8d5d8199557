from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, CreationTime, PrimaryKey
from derkenar.utils.clock import get_current_time


class OutgoingMail(Base):
    """A mail that waits for delivery. The row is deleted once the mail server accepts it."""

    __tablename__ = "outgoing_mails"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    created_at: Mapped[CreationTime]
