import pytest

from derkenar.access.clubs import find_membership
from derkenar.extensions import db
from derkenar.models.club import ClubVisibility
from derkenar.models.moderation import Sanction
from tests.factories.clubs import add_request, create_club
from tests.factories.moderation import create_sanction
from tests.factories.users import create_user
from tests.support.database import reload_row

FLAGGED_NOTE = "Geber"


@pytest.fixture
def user():
    return create_user(display_name="Elif", bio="A bio")


@pytest.fixture
def club():
    return create_club(visibility=ClubVisibility.APPROVAL)


@pytest.fixture
def group_id(moderator, client, club):
    client.put(f"/clubs/{club.id}/membership", json={"note": FLAGGED_NOTE})
    [group] = moderator.list_groups()
    return group["id"]


def test_removal_clears_the_note(moderator, user, club, group_id):
    moderator.decide_group(group_id, "remove")

    assert find_membership(club, user.id).request_note == ""


def test_removal_keeps_the_profile(moderator, user, group_id):
    moderator.decide_group(group_id, "remove")

    assert (reload_row(user).display_name, user.bio) == ("Elif", "A bio")


def test_removal_keeps_the_note_of_a_later_request(moderator, user, client, club, group_id):
    client.delete(f"/clubs/{club.id}/membership")
    client.put(f"/clubs/{club.id}/membership", json={"note": "Sorry"})

    moderator.decide_group(group_id, "remove")

    assert find_membership(club, user.id).request_note == "Sorry"


def test_reversal_restores_the_note(moderator, user, club, group_id):
    [removal_id] = moderator.decide_group(group_id, "remove").json["sanctionIds"]

    moderator.reverse_sanction(db.session.get_one(Sanction, removal_id))

    assert find_membership(club, user.id).request_note == FLAGGED_NOTE


def test_profile_removal_keeps_join_notes(user, club):
    add_request(club, user, note="Hello")

    create_sanction(user)

    assert find_membership(club, user.id).request_note == "Hello"
