from derkenar.models.chat import ChatChannel
from derkenar.models.club import Club, ClubVisibility, Membership, MembershipRole, MembershipState
from derkenar.utils.clock import get_current_time
from tests.factories.rows import save_row
from tests.factories.users import create_user


def create_club(owner=None, **overrides):
    owner = owner or create_user()
    channel = save_row(ChatChannel())
    defaults = {"name": "Kadıköy Okurları", "visibility": ClubVisibility.OPEN}
    club = save_row(Club(owner_id=owner.id, chat_channel_id=channel.id, **defaults | overrides))
    add_member(club, owner, role=MembershipRole.OWNER)
    return club


def add_member(club, user=None, role=MembershipRole.MEMBER):
    """Make `user`, or a new user, an active member and return that user."""
    user = user or create_user()
    club.member_count = Club.member_count + 1
    save_row(
        Membership(
            club_id=club.id,
            user_id=user.id,
            role=role,
            state=MembershipState.ACTIVE,
            joined_at=get_current_time(),
        )
    )
    return user


def add_request(club, user=None, note=""):
    """Give `user`, or a new user, a pending request and return that user."""
    user = user or create_user()
    state = MembershipState.REQUESTED
    save_row(Membership(club_id=club.id, user_id=user.id, state=state, request_note=note))
    return user
