"""Each reportable type has one module in this package, listed in TARGET_MODULES."""

from typing import Protocol
from uuid import UUID

from derkenar.models.base import ContentState
from derkenar.models.moderation import Sanction
from derkenar.models.report import TargetType
from derkenar.models.user import User
from derkenar.services.moderation.evidence import Evidence
from derkenar.services.moderation.targets import (
    club,
    comment,
    event,
    join_note,
    message,
    note,
    note_reply,
    post,
    user,
)


class TargetModule(Protocol):
    def collect_evidence(self, reporter: User, target_id: UUID, /) -> Evidence:
        """Copy the target and its context. Raise NotFoundError if `reporter` never had access."""

    def set_state(self, target_id: UUID, state: ContentState, removal: Sanction, /) -> None:
        """Remove or restore the target, which its author may have deleted since the report."""


TARGET_MODULES: dict[TargetType, TargetModule] = {
    TargetType.POST: post,
    TargetType.COMMENT: comment,
    TargetType.USER: user,
    TargetType.MESSAGE: message,
    TargetType.CLUB: club,
    TargetType.NOTE: note,
    TargetType.NOTE_REPLY: note_reply,
    TargetType.EVENT: event,
    TargetType.JOIN_NOTE: join_note,
}
