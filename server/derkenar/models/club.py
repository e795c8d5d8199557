from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, validates

from derkenar.models.base import Base, ContentState, CreationTime, PrimaryKey
from derkenar.models.city import City
from derkenar.utils.folding import split_words


class ClubVisibility(StrEnum):
    OPEN = auto()
    APPROVAL = auto()


class ClubFormat(StrEnum):
    ONLINE = auto()
    IN_PERSON = auto()
    BOTH = auto()


class MembershipRole(StrEnum):
    OWNER = auto()
    ADMIN = auto()
    MEMBER = auto()


class MembershipState(StrEnum):
    REQUESTED = auto()
    ACTIVE = auto()
    LEFT = auto()
    REMOVED = auto()


class Club(Base):
    __tablename__ = "clubs"
    __table_args__ = (
        CheckConstraint("member_count >= 0", name="member_count_not_negative"),
        UniqueConstraint("creator_id", "idempotency_key"),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    search_name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    city: Mapped[City | None]
    cover_key: Mapped[str | None] = mapped_column(ForeignKey("media.key"), index=True)
    visibility: Mapped[ClubVisibility]
    format: Mapped[ClubFormat] = mapped_column(default=ClubFormat.BOTH)
    rules: Mapped[str] = mapped_column(default="")
    member_count: Mapped[int] = mapped_column(default=0)
    chat_channel_id: Mapped[UUID] = mapped_column(ForeignKey("chat_channels.id"), unique=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    state: Mapped[ContentState] = mapped_column(default=ContentState.VISIBLE)
    invitation_code: Mapped[str | None] = mapped_column(unique=True)
    creator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[str | None]
    created_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None]

    @validates("name")
    def update_search_name(self, _attribute: str, name: str) -> str:
        self.search_name = " ".join(split_words(name))
        return name


class Membership(Base):
    __tablename__ = "memberships"
    __table_args__ = (
        Index(None, "user_id", "state"),
        Index("ix_memberships_listing", "club_id", "state", "role_rank", "changed_at", "user_id"),
    )

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    role: Mapped[MembershipRole] = mapped_column(default=MembershipRole.MEMBER)
    state: Mapped[MembershipState]
    joined_at: Mapped[datetime | None]
    # When the user last stopped being an active member, and so what they could once read.
    left_at: Mapped[datetime | None]
    # Sorts the owner before admins, and admins before members.
    role_rank: Mapped[int] = mapped_column(
        Computed("CASE role WHEN 'owner' THEN 0 WHEN 'admin' THEN 1 ELSE 2 END", persisted=True)
    )
    request_note: Mapped[str] = mapped_column(default="")
    # When the row entered its current state.
    changed_at: Mapped[CreationTime]
