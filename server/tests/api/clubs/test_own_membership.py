from functools import partial

from derkenar.models.club import Membership, MembershipRole, MembershipState
from derkenar.utils.clock import get_current_time
from tests.factories.clubs import add_member, add_request
from tests.factories.users import create_user
from tests.support.clients import connect_socket, create_client, get_error, run_concurrently
from tests.support.clubs import get_membership
from tests.support.database import count_rows, reload_row
from tests.support.notifications import list_notification_kinds


def test_open_club_admits_at_once(client, club):
    response = client.put(f"/clubs/{club.id}/membership")

    assert response.json["state"] == "active"
    assert reload_row(club).member_count == 2


def test_repeated_join_counts_once(client, club):
    client.put(f"/clubs/{club.id}/membership")
    client.put(f"/clubs/{club.id}/membership")

    assert reload_row(club).member_count == 2


def test_member_count_equals_its_rows_after_concurrent_requests(club):
    clients = [create_client(create_user()) for _ in range(10)]
    calls = [
        partial(client.open, f"/clubs/{club.id}/membership", method=method)
        for client in clients
        for method in ["PUT", "DELETE", "PUT"]
    ]

    responses = run_concurrently(calls)

    assert {response.status_code for response in responses} == {200, 204}
    assert reload_row(club).member_count == count_rows(
        Membership, Membership.state == MembershipState.ACTIVE
    )


def test_approval_club_takes_a_request_with_its_note(client, approval_club, owner_client):
    client.put(f"/clubs/{approval_club.id}/membership", json={"note": "Hello"})

    requests = owner_client.get_all_items(
        f"/clubs/{approval_club.id}/memberships", state="requested"
    )
    assert [request["note"] for request in requests] == ["Hello"]
    assert reload_row(approval_club).member_count == 1


def test_repeated_request_notifies_the_owner_once(client, approval_club, owner):
    client.put(f"/clubs/{approval_club.id}/membership")

    client.put(f"/clubs/{approval_club.id}/membership")

    assert list_notification_kinds(owner) == ["join_requested"]


def test_request_does_not_notify_members(client, approval_club):
    member = add_member(approval_club)

    client.put(f"/clubs/{approval_club.id}/membership")

    assert list_notification_kinds(member) == []


def test_request_is_mailed_to_admins(client, approval_club, mail_server):
    admin = create_user(email_verified_at=get_current_time())
    add_member(approval_club, admin, MembershipRole.ADMIN)

    client.put(f"/clubs/{approval_club.id}/membership")

    assert [mail["To"] for mail in mail_server.receive_due_mail()] == [admin.email]


def test_request_can_be_withdrawn(client, user, approval_club):
    client.put(f"/clubs/{approval_club.id}/membership")

    client.delete(f"/clubs/{approval_club.id}/membership")

    assert get_membership(approval_club, user)["state"] == "left"
    assert reload_row(approval_club).member_count == 1


def test_sixth_request_to_one_club_in_a_day_is_refused(client, approval_club):
    path = f"/clubs/{approval_club.id}/membership"
    for _ in range(5):
        client.put(path)
        client.delete(path)

    assert get_error(client.put(path)) == (429, "rate_limited")


def test_owner_cannot_leave(club, owner_client):
    response = owner_client.delete(f"/clubs/{club.id}/membership")

    assert get_error(response) == (409, "owner_cannot_leave")


def test_admin_who_left_rejoins_as_a_member(club):
    client = create_client(add_member(club, role=MembershipRole.ADMIN))
    client.delete(f"/clubs/{club.id}/membership")

    assert client.put(f"/clubs/{club.id}/membership").json["role"] == "member"


def test_leaving_does_not_undo_a_removal(client, user, club, owner_client):
    add_member(club, user)
    owner_client.delete(f"/clubs/{club.id}/members/{user.id}")

    client.delete(f"/clubs/{club.id}/membership")

    assert get_error(client.put(f"/clubs/{club.id}/membership")) == (403, "removed_from_club")


def test_departure_time_survives_a_later_request(client, user, approval_club):
    add_member(approval_club, user)
    client.delete(f"/clubs/{approval_club.id}/membership")

    client.put(f"/clubs/{approval_club.id}/membership")

    assert count_rows(Membership, Membership.left_at.is_not(None)) == 1


def test_join_reaches_the_open_app_of_an_admin(client, club, owner):
    socket = connect_socket(owner)

    client.put(f"/clubs/{club.id}/membership")

    assert socket.get_payloads("members:changed") == [{"clubId": str(club.id)}]


def test_withdrawn_request_reaches_the_open_app_of_an_admin(client, user, approval_club, owner):
    add_request(approval_club, user)
    socket = connect_socket(owner)

    client.delete(f"/clubs/{approval_club.id}/membership")

    assert socket.get_payloads("members:changed") == [{"clubId": str(approval_club.id)}]
