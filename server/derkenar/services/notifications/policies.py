"""How each kind of notification is delivered."""

from dataclasses import dataclass

from derkenar.models.notification import NotificationCategory as Category
from derkenar.models.notification import NotificationKind as Kind


@dataclass(frozen=True)
class Policy:
    # The toggle that controls the kind; None when it cannot be turned off.
    category: Category | None
    is_stored: bool = True
    is_mailed: bool = False
    # Notifications with one link share an inbox row.
    is_grouped: bool = False
    # Undoing and repeating the action does not notify again.
    is_once_per_actor: bool = False


POLICIES = {
    Kind.POST_LIKED: Policy(Category.LIKES, is_grouped=True, is_once_per_actor=True),
    Kind.POST_COMMENTED: Policy(Category.COMMENTS, is_grouped=True),
    Kind.MENTIONED: Policy(Category.MENTIONS),
    Kind.FOLLOWED: Policy(Category.FOLLOWS, is_once_per_actor=True),
    Kind.DIRECT_MESSAGE: Policy(Category.MESSAGES, is_stored=False),
    Kind.CLUB_MESSAGE: Policy(Category.MESSAGES, is_stored=False),
    Kind.JOIN_REQUESTED: Policy(Category.CLUBS, is_mailed=True, is_grouped=True),
    Kind.JOIN_ACCEPTED: Policy(Category.CLUBS, is_mailed=True),
    Kind.JOIN_DECLINED: Policy(Category.CLUBS, is_mailed=True),
    Kind.ADMIN_APPOINTED: Policy(Category.CLUBS),
    Kind.OWNERSHIP_TRANSFERRED: Policy(Category.CLUBS),
    Kind.ANNOUNCEMENT_PINNED: Policy(Category.CLUBS, is_mailed=True),
    Kind.CALL_STARTED: Policy(Category.CLUBS),
    Kind.EVENT_CREATED: Policy(Category.EVENTS),
    Kind.EVENT_CHANGED: Policy(Category.EVENTS, is_mailed=True),
    Kind.EVENT_CANCELLED: Policy(Category.EVENTS, is_mailed=True),
    Kind.EVENT_DAY_REMINDER: Policy(Category.EVENTS, is_mailed=True),
    Kind.EVENT_HOUR_REMINDER: Policy(Category.EVENTS),
    Kind.WAITLIST_PROMOTED: Policy(Category.EVENTS, is_mailed=True),
    Kind.POLL_OPENED: Policy(Category.READINGS),
    Kind.POLL_CLOSED: Policy(Category.READINGS),
    Kind.POLL_TIED: Policy(Category.READINGS),
    Kind.READING_STARTED: Policy(Category.READINGS),
    Kind.CHECKPOINT_REMINDER: Policy(Category.READINGS),
    Kind.NOTE_REPLIED: Policy(Category.READINGS, is_grouped=True),
    Kind.REPORT_ACTIONED: Policy(None),
    Kind.REPORT_DISMISSED: Policy(None),
    Kind.CONTENT_REMOVED: Policy(None),
    Kind.CONTENT_RESTORED: Policy(None),
    Kind.ACCOUNT_SUSPENDED: Policy(None),
    Kind.SUSPENSION_LIFTED: Policy(None),
    Kind.APPEAL_REJECTED: Policy(None),
    Kind.SUGGESTION_APPROVED: Policy(None),
    Kind.SUGGESTION_REJECTED: Policy(None),
    Kind.CORRECTION_APPLIED: Policy(None),
}

MAILED_CATEGORIES = {policy.category for policy in POLICIES.values() if policy.is_mailed}
