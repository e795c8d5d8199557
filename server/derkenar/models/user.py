from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, CreationTime, PrimaryKey
from derkenar.models.city import City


class UserRole(StrEnum):
    READER = "reader"
    MODERATOR = "moderator"


class UserStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETED = "deleted"


class Locale(StrEnum):
    TR = "tr"
    EN = "en"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("handle ~ '^[a-z0-9_]{3,20}$'", name="handle_format"),
        CheckConstraint("(email IS NULL) = (status = 'deleted')", name="email_unless_deleted"),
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
    created_at: Mapped[CreationTime]
