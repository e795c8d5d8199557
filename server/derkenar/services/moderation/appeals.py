from uuid import UUID

from derkenar.access.lookup import get_row
from derkenar.access.reports import get_moderated_sanction
from derkenar.database import lock_row, update_row
from derkenar.errors.common import NotFoundError
from derkenar.errors.moderation import AlreadyDecidedError, AppealUnavailableError
from derkenar.models.moderation import AppealState, AuditAction, Sanction
from derkenar.models.notification import NotificationKind
from derkenar.models.user import User
from derkenar.services.moderation.audit import record_sanction_action
from derkenar.services.moderation.notifications import notify_sanctioned_user
from derkenar.utils.clock import get_current_time


def appeal_sanction(actor: User, sanction_id: UUID, text: str) -> None:
    """A sanction takes one appeal. Repeating the open appeal's `text` is a retry."""
    sanction = get_row(Sanction, Sanction.id == sanction_id, Sanction.user_id == actor.id)
    lock_row(sanction)
    if sanction.appeal_state == AppealState.OPEN and sanction.appeal_text == text:
        return
    if sanction.appeal_state or sanction.reversed_at:
        raise AppealUnavailableError
    update_row(
        sanction,
        {"appeal_state": AppealState.OPEN, "appeal_text": text, "appealed_at": get_current_time()},
    )


def reject_appeal(actor: User, sanction_id: UUID) -> None:
    sanction = get_moderated_sanction(actor, sanction_id)
    lock_row(sanction)
    if sanction.appeal_state is None:
        raise NotFoundError
    if sanction.appeal_state == AppealState.ACCEPTED:
        raise AlreadyDecidedError
    if sanction.appeal_state == AppealState.OPEN:
        update_row(sanction, {"appeal_state": AppealState.REJECTED})
        record_sanction_action(actor, AuditAction.APPEAL_REJECTED, sanction)
        notify_sanctioned_user(sanction, NotificationKind.APPEAL_REJECTED)
