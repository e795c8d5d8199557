from datetime import timedelta

import pytest

from derkenar.database import commit_transaction
from derkenar.models.club import Membership, MembershipRole
from derkenar.services.clubs.own_membership import leave_all_clubs
from tests.factories.clubs import add_member, add_request, create_club
from tests.factories.events import add_attendee, create_event
from tests.factories.users import create_user
from tests.support.database import count_rows, reload_row


@pytest.fixture
def owner():
    return create_user()


@pytest.fixture
def club(owner):
    return create_club(owner)


def leave_and_commit(user):
    leave_all_clubs(user)
    commit_transaction()


def test_club_passes_to_its_longest_serving_admin(club, owner):
    add_member(club)
    first_admin = add_member(club, role=MembershipRole.ADMIN)
    add_member(club, role=MembershipRole.ADMIN)

    leave_and_commit(owner)

    assert (reload_row(club).owner_id, club.member_count) == (first_admin.id, 3)


def test_club_without_admins_passes_to_its_longest_serving_member(club, owner):
    first_member = add_member(club)
    add_member(club)

    leave_and_commit(owner)

    assert reload_row(club).owner_id == first_member.id


def test_club_without_other_members_is_deleted(club, owner):
    add_request(club)

    leave_and_commit(owner)

    assert reload_row(club).deleted_at is not None


def test_no_membership_remains(club):
    user = add_request(create_club(), add_member(club))

    leave_and_commit(user)

    assert count_rows(Membership, Membership.user_id == user.id) == 0


@pytest.mark.parametrize("day_offset", [-3, 3])
def test_going_count_is_corrected(club, day_offset):
    event = create_event(club, timedelta(days=day_offset))

    leave_and_commit(add_attendee(event, add_member(club)))

    assert reload_row(event).going_count == 0
