from functools import partial

import pytest

from derkenar.models.club import Membership, MembershipRole
from derkenar.utils.clock import get_current_time
from tests.factories.clubs import add_member, add_request
from tests.factories.users import create_user
from tests.support.clients import connect_socket, create_client, get_error, run_concurrently
from tests.support.clubs import get_membership
from tests.support.database import count_rows, reload_row
from tests.support.notifications import list_notification_kinds


def update_member(client, club, user, **changes):
    return client.patch(f"/clubs/{club.id}/members/{user.id}", json=changes)


def decide_requests(client, club, users, decision):
    body = {"userIds": [str(user.id) for user in users], "decision": decision}
    return client.post(f"/clubs/{club.id}/join-decisions", json=body)


@pytest.fixture
def admin_client(club):
    return create_client(add_member(club, role=MembershipRole.ADMIN))


@pytest.mark.parametrize(
    ("state", "expected_kind"), [("active", "join_accepted"), ("left", "join_declined")]
)
def test_requester_is_notified_of_the_decision(approval_club, owner_client, state, expected_kind):
    requester = add_request(approval_club)

    update_member(owner_client, approval_club, requester, state=state)

    assert list_notification_kinds(requester) == [expected_kind]


@pytest.mark.parametrize("decision", ["accept", "decline"])
def test_decision_is_mailed_to_the_requester(approval_club, owner_client, mail_server, decision):
    requester = add_request(approval_club, create_user(email_verified_at=get_current_time()))

    decide_requests(owner_client, approval_club, [requester], decision)

    assert [mail["To"] for mail in mail_server.receive_due_mail()] == [requester.email]


@pytest.mark.parametrize(
    ("decision", "expected_state"), [("accept", "active"), ("decline", "left")]
)
def test_decision_applies_to_the_listed_requests(
    approval_club, owner_client, decision, expected_state
):
    requesters = [add_request(approval_club) for _ in range(3)]

    decide_requests(owner_client, approval_club, requesters[:2], decision)

    states = [get_membership(approval_club, user)["state"] for user in requesters]
    assert states == [expected_state, expected_state, "requested"]


def test_acceptance_counts_only_pending_requests(approval_club, owner, owner_client, user):
    requester = add_request(approval_club)

    decide_requests(owner_client, approval_club, [requester, requester, owner, user], "accept")

    assert reload_row(approval_club).member_count == 2


def test_withdrawn_request_cannot_be_accepted(approval_club, owner_client, client, user):
    add_request(approval_club, user)
    client.delete(f"/clubs/{approval_club.id}/membership")

    response = update_member(owner_client, approval_club, user, state="active")

    assert get_error(response) == (409, "membership_changed")


def test_requester_cannot_accept_their_own_request(approval_club, client, user):
    add_request(approval_club, user)

    assert update_member(client, approval_club, user, state="active").status_code == 403


def test_owner_promotes_a_member(club, owner_client):
    member = add_member(club)

    update_member(owner_client, club, member, role="admin")

    assert get_membership(club, member)["role"] == "admin"


def test_promoted_member_is_notified(club, owner_client):
    member = add_member(club)

    update_member(owner_client, club, member, role="admin")

    assert list_notification_kinds(member) == ["admin_appointed"]


def test_demoted_admin_cannot_manage_members(club, owner_client):
    admin = add_member(club, role=MembershipRole.ADMIN)

    update_member(owner_client, club, admin, role="member")

    assert update_member(create_client(admin), club, admin, role="admin").status_code == 403


@pytest.mark.parametrize("changes", [{"role": "member"}, {"state": "removed"}, {"state": "left"}])
def test_admin_cannot_change_the_owner(club, owner, admin_client, changes):
    assert get_error(update_member(admin_client, club, owner, **changes)) == (403, "forbidden")


def test_admin_cannot_remove_the_owner(club, owner, admin_client):
    assert admin_client.delete(f"/clubs/{club.id}/members/{owner.id}").status_code == 403


def test_admin_cannot_transfer_ownership(club, admin_client):
    assert update_member(admin_client, club, add_member(club), role="owner").status_code == 403


def test_transfer_makes_the_previous_owner_an_admin(club, owner, owner_client):
    successor = add_member(club)

    update_member(owner_client, club, successor, role="owner")

    assert reload_row(club).owner_id == successor.id
    assert get_membership(club, owner)["role"] == "admin"


def test_concurrent_transfers_leave_one_owner(club, owner_client):
    paths = [f"/clubs/{club.id}/members/{add_member(club).id}" for _ in range(4)]

    run_concurrently([partial(owner_client.patch, path, json={"role": "owner"}) for path in paths])

    assert count_rows(Membership, Membership.role == MembershipRole.OWNER) == 1


def test_ownership_cannot_pass_to_a_requester(approval_club, owner_client):
    response = update_member(owner_client, approval_club, add_request(approval_club), role="owner")

    assert get_error(response) == (409, "membership_changed")


def test_repeated_removal_counts_once(club, owner_client):
    path = f"/clubs/{club.id}/members/{add_member(club).id}"

    owner_client.delete(path)
    owner_client.delete(path)

    assert reload_row(club).member_count == 1


def test_removal_reaches_the_open_app_of_the_member(club, owner_client):
    member = add_member(club)
    socket = connect_socket(member)

    owner_client.delete(f"/clubs/{club.id}/members/{member.id}")

    assert socket.get_payloads("club:changed") == [{"clubId": str(club.id)}]


def test_removed_member_rejoins_once_allowed(club, owner_client, client, user):
    add_member(club, user)
    owner_client.delete(f"/clubs/{club.id}/members/{user.id}")

    update_member(owner_client, club, user, state="left")

    assert client.put(f"/clubs/{club.id}/membership").json["state"] == "active"
