from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, ContentState, CreationTime, PrimaryKey


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (
        UniqueConstraint("author_id", "idempotency_key"),
        Index(None, "post_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    idempotency_key: Mapped[str]
    text: Mapped[str]
    state: Mapped[ContentState] = mapped_column(default=ContentState.VISIBLE)
    created_at: Mapped[CreationTime]
    edited_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
