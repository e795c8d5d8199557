from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from derkenar.models.base import Base


class CodePurpose(StrEnum):
    PASSWORD_RESET = auto()
    EMAIL_VERIFICATION = auto()
    EMAIL_CHANGE = auto()


class AccountCode(Base):
    """The latest code of one purpose that was mailed for a user."""

    __tablename__ = "account_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    recipient: Mapped[str]
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
