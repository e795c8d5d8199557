from derkenar.access.lookup import get_row
from derkenar.access.media import require_own_media
from derkenar.access.users import require_not_suspended
from derkenar.database import update_row
from derkenar.models.user import User, UserRole, UserStatus
from derkenar.schemas.auth import UpdateCurrentUserRequest
from derkenar.services.moderation.evidence import join_changed_texts
from derkenar.services.moderation.targets.user import check_profile_terms
from derkenar.utils.clock import get_current_time

TEXT_FIELDS = ["display_name", "bio"]


def update_user(actor: User, request: UpdateCurrentUserRequest) -> None:
    changes = request.model_dump(exclude_unset=True)
    if changes.keys() - {"locale"}:
        require_not_suspended(actor)
    if request.avatar_key:
        require_own_media(actor, [request.avatar_key])
    changed_text = join_changed_texts(actor, changes, TEXT_FIELDS)
    update_row(actor, changes)
    check_profile_terms(actor, changed_text)


def accept_rules(actor: User) -> None:
    if actor.rules_accepted_at is None:
        actor.rules_accepted_at = get_current_time()


def promote_to_moderator(handle: str) -> None:
    user = get_row(User, User.handle == handle, User.status != UserStatus.DELETED)
    user.role = UserRole.MODERATOR
