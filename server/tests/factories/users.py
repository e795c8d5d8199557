from itertools import count

from derkenar.models.block import Block
from derkenar.models.follow import Follow
from derkenar.models.user import User, UserRole, UserStatus
from derkenar.utils.clock import get_current_time
from derkenar.utils.passwords import hash_password
from tests.factories.rows import save_row

PASSWORD = "correct horse battery"
PASSWORD_HASH = hash_password(PASSWORD)

user_numbers = count(1)


def create_user(**overrides):
    number = next(user_numbers)
    defaults = {
        "email": f"user{number}@example.com",
        "password_hash": PASSWORD_HASH,
        "handle": f"user{number}",
        "display_name": f"User {number}",
        "rules_accepted_at": get_current_time(),
    }
    return save_row(User(**defaults | overrides))


def create_moderator(**overrides):
    return create_user(role=UserRole.MODERATOR, **overrides)


def create_suspended_user(suspended_until=None):
    return create_user(status=UserStatus.SUSPENDED, suspended_until=suspended_until)


def create_follow(follower, followee):
    follower.following_count = User.following_count + 1
    followee.follower_count = User.follower_count + 1
    return save_row(Follow(follower_id=follower.id, followee_id=followee.id))


def create_block(blocker, blocked):
    return save_row(Block(blocker_id=blocker.id, blocked_id=blocked.id))
