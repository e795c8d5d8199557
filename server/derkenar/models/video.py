from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, CreationTime, PrimaryKey


class Call(Base):
    """The call of an online event or, without `event_id`, an ad-hoc club call."""

    __tablename__ = "calls"
    __table_args__ = (
        Index(
            "uq_calls_active_club_call",
            "club_id",
            unique=True,
            postgresql_where=text("event_id IS NULL AND ended_at IS NULL"),
        ),
        Index(None, "started_at", postgresql_where=text("ended_at IS NULL")),
    )

    # Also the id of the Janus room.
    id: Mapped[PrimaryKey]
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), index=True)
    event_id: Mapped[UUID | None] = mapped_column(ForeignKey("events.id"), unique=True)
    roster_version: Mapped[int] = mapped_column(default=0)
    started_at: Mapped[CreationTime]
    ended_at: Mapped[datetime | None]


class CallParticipant(Base):
    """The row outlives a connection, so that rejoining lifts no mute or removal."""

    __tablename__ = "call_participants"
    __table_args__ = (Index(None, "last_seen_at", postgresql_where=text("socket_id IS NOT NULL")),)

    call_id: Mapped[UUID] = mapped_column(ForeignKey("calls.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    # NULL while the user is not in the call.
    socket_id: Mapped[str | None]
    # The id of the Janus participant, which is new for each connection.
    feed_id: Mapped[UUID]
    is_microphone_on: Mapped[bool] = mapped_column(default=False)
    is_camera_on: Mapped[bool] = mapped_column(default=False)
    hand_raised_at: Mapped[datetime | None]
    is_muted: Mapped[bool] = mapped_column(default=False)
    is_removed: Mapped[bool] = mapped_column(default=False)
    joined_at: Mapped[CreationTime]
    last_seen_at: Mapped[datetime]


class VideoTicket(Base):
    """Lets one socket act for a session in one call. Redeeming it deletes the row."""

    __tablename__ = "video_tickets"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )
    call_id: Mapped[UUID] = mapped_column(ForeignKey("calls.id"))
    expires_at: Mapped[datetime]
