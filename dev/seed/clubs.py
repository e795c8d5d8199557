import json
from pathlib import Path
from typing import Any

from derkenar.models.club import Club, MembershipRole, MembershipState
from derkenar.models.user import User
from derkenar.schemas.clubs import CreateClubRequest, UpdateMemberRequest
from derkenar.services.clubs.invitations import create_invitation_code
from derkenar.services.clubs.lifecycle import create_club
from derkenar.services.clubs.management import remove_member, update_member
from derkenar.services.clubs.own_membership import join_club

from .clock import rewind_clock
from .lookups import get_user


def seed_clubs() -> None:
    samples = json.loads(Path(__file__).with_name("clubs.json").read_text(encoding="utf-8"))
    for index, sample in enumerate(samples):
        with rewind_clock(days=400 - 30 * index):
            club = create_sample_club(sample)
        for request_index, (handle, note) in enumerate(sample["requests"].items()):
            with rewind_clock(hours=30 - 9 * request_index):
                join_club(get_user(handle), club.id, note)


def create_sample_club(sample: dict[str, Any]) -> Club:
    owner = get_user(sample["owner"])
    club = create_club(owner, CreateClubRequest.model_validate(sample, extra="ignore"))
    create_invitation_code(owner, club.id)
    for handle in sample["admins"]:
        add_member(owner, club, get_user(handle), MembershipRole.ADMIN)
    for handle in sample["members"]:
        add_member(owner, club, get_user(handle), MembershipRole.MEMBER)
    for handle in sample.get("removed", []):
        membership = join_club(get_user(handle), club.id)
        remove_member(owner, club.id, membership.user_id)
    return club


def add_member(owner: User, club: Club, user: User, role: MembershipRole) -> None:
    join_club(user, club.id)
    request = UpdateMemberRequest(state=MembershipState.ACTIVE, role=role)
    update_member(owner, club.id, user.id, request)
