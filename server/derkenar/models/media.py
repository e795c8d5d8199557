from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base, CreationTime


class Media(Base):
    """An uploaded photo. It counts as attached while any foreign key refers to it."""

    __tablename__ = "media"

    key: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    width: Mapped[int]
    height: Mapped[int]
    # Set when a moderator removes the photo's content. It invalidates URLs issued earlier.
    is_restricted: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
