from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base


class SocketConnection(Base):
    """An open socket. Chat skips the members who have none.

    A process that crashes leaves its rows until their sessions end. Such a row grants nothing and
    only adds an empty room to an event's recipients.
    """

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )
