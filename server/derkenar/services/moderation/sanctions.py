"""Imposes and reverses removals and suspensions."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from derkenar.access.reports import get_moderated_sanction
from derkenar.database import insert_row, lock_row, update_row
from derkenar.errors.moderation import AuthorDeletedError
from derkenar.extensions import db
from derkenar.models.base import ContentState
from derkenar.models.moderation import AppealState, AuditAction, Sanction, SanctionKind
from derkenar.models.notification import NotificationKind
from derkenar.models.report import ReportGroup, TargetType
from derkenar.models.user import User, UserStatus
from derkenar.services.moderation.audit import record_sanction_action
from derkenar.services.moderation.notifications import notify_sanctioned_user
from derkenar.services.moderation.photos import list_reported_photo_keys, set_photo_state
from derkenar.services.moderation.targets.registry import TARGET_MODULES
from derkenar.services.video.calls import end_user_calls
from derkenar.utils.clock import get_current_time

TEMPORARY_SUSPENSION_DURATION = timedelta(days=7)


def remove_target(actor: User, group: ReportGroup) -> None:
    removal = insert_row(
        Sanction(group_id=group.id, user_id=group.author_id, kind=SanctionKind.REMOVAL)
    )
    set_target_state(group, ContentState.REMOVED, removal)
    record_sanction_action(actor, AuditAction.CONTENT_REMOVED, removal)
    notify_sanctioned_user(removal, NotificationKind.CONTENT_REMOVED)


def suspend_author(actor: User, group: ReportGroup, *, is_permanent: bool) -> None:
    author = lock_user(group.author_id)
    if author.status == UserStatus.DELETED:
        raise AuthorDeletedError
    suspension = Sanction(group_id=group.id, user_id=author.id, kind=SanctionKind.SUSPENSION)
    if not is_permanent:
        suspension.suspended_until = get_current_time() + TEMPORARY_SUSPENSION_DURATION
    insert_row(suspension)
    update_suspension_status(author)
    end_user_calls(author.id)
    record_sanction_action(actor, AuditAction.USER_SUSPENDED, suspension)
    notify_sanctioned_user(suspension, NotificationKind.ACCOUNT_SUSPENDED)


def reverse_sanction(actor: User, sanction_id: UUID) -> None:
    """Reversing also accepts the sanction's appeal."""
    sanction = get_moderated_sanction(actor, sanction_id)
    lock_row(sanction)
    if sanction.reversed_at:
        return
    appeal_state = AppealState.ACCEPTED if sanction.appeal_state else None
    update_row(sanction, {"reversed_at": get_current_time(), "appeal_state": appeal_state})
    if sanction.kind == SanctionKind.REMOVAL:
        restore_target(actor, sanction)
    else:
        lift_suspension(actor, sanction)


def restore_target(actor: User, removal: Sanction) -> None:
    group = db.session.get_one(ReportGroup, removal.group_id)
    set_target_state(group, ContentState.VISIBLE, removal)
    record_sanction_action(actor, AuditAction.CONTENT_RESTORED, removal)
    notify_sanctioned_user(removal, NotificationKind.CONTENT_RESTORED)


def set_target_state(group: ReportGroup, state: ContentState, removal: Sanction) -> None:
    TARGET_MODULES[group.target_type].set_state(group.target_id, state, removal)
    # The author may have detached these photos from the target since the report.
    set_photo_state(list_reported_photo_keys(group), state)


def lift_suspension(actor: User, suspension: Sanction) -> None:
    user = lock_user(suspension.user_id)
    if user.status != UserStatus.DELETED:
        update_suspension_status(user)
    record_sanction_action(actor, AuditAction.SUSPENSION_LIFTED, suspension)
    notify_sanctioned_user(suspension, NotificationKind.SUSPENSION_LIFTED)


def lock_user(user_id: UUID) -> User:
    user = db.session.get_one(User, user_id)
    lock_row(user)
    return user


def update_suspension_status(user: User) -> None:
    """Apply the unreversed suspension that ends last, so a shorter one never cuts a longer one."""
    longest = db.session.scalar(
        select(Sanction)
        .filter_by(user_id=user.id, kind=SanctionKind.SUSPENSION, reversed_at=None)
        .order_by(Sanction.suspended_until.desc().nulls_first())
        .limit(1)
    )
    end_time = longest.suspended_until if longest else None
    if longest and (end_time is None or end_time > get_current_time()):
        update_row(user, {"status": UserStatus.SUSPENDED, "suspended_until": end_time})
    else:
        update_row(user, {"status": UserStatus.ACTIVE, "suspended_until": None})


def clear_expired_suspensions() -> None:
    """Updates the rows of inactive users. Access checks compare the end time themselves."""
    db.session.execute(
        update(User)
        .where(User.status == UserStatus.SUSPENDED, User.suspended_until <= get_current_time())
        .values(status=UserStatus.ACTIVE, suspended_until=None)
    )


def erase_removed_profiles(user: User) -> None:
    """A deleted account cannot be restored, so the copies kept for a reversal go with it."""
    db.session.execute(
        update(Sanction)
        .where(Sanction.user_id == user.id, Sanction.group_id == ReportGroup.id)
        # An event stays with its club, so its removal stays reversible.
        .where(ReportGroup.target_type != TargetType.EVENT)
        .values(replaced_texts={}, removed_avatar_key=None)
    )
