from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, validates

from derkenar.models.base import Base, CreationTime, PrimaryKey
from derkenar.models.city import City
from derkenar.utils.search_lexemes import build_tsvector, split_document_words


class UserRole(StrEnum):
    READER = auto()
    MODERATOR = auto()


class UserStatus(StrEnum):
    ACTIVE = auto()
    SUSPENDED = auto()
    DELETED = auto()


class Locale(StrEnum):
    TR = auto()
    EN = auto()


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("handle ~ '^[a-z0-9_]{3,20}$'", name="handle_format"),
        CheckConstraint("(email IS NULL) = (status = 'deleted')", name="email_unless_deleted"),
        Index(None, "created_at", "id"),
        Index("ix_users_city_created_at_id", text("coalesce(city::text, '')"), "created_at", "id"),
        Index(
            None, "search_lexemes", postgresql_using="gin", postgresql_with={"fastupdate": "off"}
        ),
    )

    id: Mapped[PrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    email_verified_at: Mapped[datetime | None]
    password_hash: Mapped[str | None]
    handle: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    bio: Mapped[str] = mapped_column(default="")
    city: Mapped[City | None]
    avatar_key: Mapped[str | None] = mapped_column(
        ForeignKey("media.key", use_alter=True), index=True
    )
    role: Mapped[UserRole] = mapped_column(default=UserRole.READER)
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    suspended_until: Mapped[datetime | None]
    rules_accepted_at: Mapped[datetime | None]
    locale: Mapped[Locale] = mapped_column(default=Locale.TR)
    follower_count: Mapped[int] = mapped_column(default=0)
    following_count: Mapped[int] = mapped_column(default=0)
    search_lexemes: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    created_at: Mapped[CreationTime]

    @validates("handle", "display_name")
    def index_name(self, attribute: str, value: str) -> str:
        """Rebuild `search_lexemes` whenever either name is assigned."""
        names = {"handle": self.handle, "display_name": self.display_name, attribute: value}
        self.search_lexemes = build_tsvector(split_document_words(filter(None, names.values())))
        return value
