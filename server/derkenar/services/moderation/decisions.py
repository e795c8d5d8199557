from uuid import UUID

from sqlalchemy import select

from derkenar.access.reports import get_moderated_group
from derkenar.database import lock_row, update_row
from derkenar.errors.moderation import AlreadyDecidedError
from derkenar.extensions import db
from derkenar.models.moderation import AuditAction, Sanction
from derkenar.models.notification import NotificationKind
from derkenar.models.report import Report, ReportDecision, ReportGroup, ReportState
from derkenar.models.user import User
from derkenar.schemas.moderation import DecisionResultSchema, ReportDecisionRequest
from derkenar.services.moderation.audit import record_action
from derkenar.services.moderation.notifications import notify_reporters
from derkenar.services.moderation.sanctions import remove_target, suspend_author


def decide_group(
    actor: User, group_id: UUID, request: ReportDecisionRequest
) -> DecisionResultSchema:
    """Close the group. Only a repeat of the same moderator's decision is not a conflict."""
    group = get_moderated_group(actor, group_id)
    if (group.handled_by_id, group.decision) != (actor.id, request.decision):
        require_open(group)
        apply_decision(actor, group, request)
        # An edit locks its content and then the group, so the group is locked last here too.
        lock_row(group)
        require_open(group)
        close_group(actor, group, request.decision)

    sanction_ids = select(Sanction.id).filter_by(user_id=group.author_id, group_id=group.id)
    return DecisionResultSchema(sanction_ids=list(db.session.scalars(sanction_ids)))


def require_open(group: ReportGroup) -> None:
    if group.state != ReportState.OPEN:
        raise AlreadyDecidedError


def apply_decision(actor: User, group: ReportGroup, request: ReportDecisionRequest) -> None:
    if request.decision == ReportDecision.DISMISS:
        record_action(actor, AuditAction.REPORTS_DISMISSED, group_id=group.id)
    elif request.decision == ReportDecision.REMOVE:
        remove_target(actor, group)
    else:
        if request.remove_content:
            remove_target(actor, group)
        is_permanent = request.decision == ReportDecision.SUSPEND_PERMANENTLY
        suspend_author(actor, group, is_permanent=is_permanent)


def close_group(actor: User, group: ReportGroup, decision: ReportDecision) -> None:
    if decision == ReportDecision.DISMISS:
        state, kind = ReportState.DISMISSED, NotificationKind.REPORT_DISMISSED
    else:
        state, kind = ReportState.ACTIONED, NotificationKind.REPORT_ACTIONED
    update_row(group, {"state": state, "decision": decision, "handled_by_id": actor.id})
    notify_reporters(select(User.id).join(Report).where(Report.group_id == group.id), kind)
