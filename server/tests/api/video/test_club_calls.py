from derkenar.models.video import Call
from tests.factories.clubs import add_member, create_club
from tests.factories.users import create_user
from tests.support.clients import connect_socket, create_client, get_error, run_concurrently
from tests.support.database import count_rows, record_statements
from tests.support.notifications import list_notification_kinds


def create_club_with_client():
    owner = create_user()
    return create_club(owner), create_client(owner)


def test_members_see_a_started_call():
    club, owner_client = create_club_with_client()

    owner_client.put(f"/clubs/{club.id}/call")

    response = create_client(add_member(club)).get(f"/clubs/{club.id}/call")
    assert response.json == {"clubId": str(club.id), "isActive": True, "participantCount": 0}


def test_starting_a_call_reaches_open_sockets():
    club, owner_client = create_club_with_client()
    socket = connect_socket(add_member(club))

    owner_client.put(f"/clubs/{club.id}/call")

    assert [call["isActive"] for call in socket.get_payloads("call:changed")] == [True]


def test_repeating_the_start_notifies_members_once():
    club, owner_client = create_club_with_client()
    member = add_member(club)

    owner_client.put(f"/clubs/{club.id}/call")
    owner_client.put(f"/clubs/{club.id}/call")

    assert list_notification_kinds(member) == ["call_started"]


def test_concurrent_starts_share_one_call():
    club, owner_client = create_club_with_client()

    responses = run_concurrently([lambda: owner_client.put(f"/clubs/{club.id}/call")] * 5)

    assert {response.status_code for response in responses} == {200}
    assert count_rows(Call) == 1


def test_member_cannot_start_a_call():
    club = create_club()

    response = create_client(add_member(club)).put(f"/clubs/{club.id}/call")

    assert get_error(response) == (403, "forbidden")


def test_non_member_cannot_read_the_call():
    response = create_client(create_user()).get(f"/clubs/{create_club().id}/call")

    assert get_error(response) == (403, "members_only")


def test_club_without_a_call_issues_no_ticket():
    club, owner_client = create_club_with_client()

    assert get_error(owner_client.post(f"/clubs/{club.id}/video-tickets")) == (409, "call_ended")


def test_reading_the_call_runs_two_statements():
    club, owner_client = create_club_with_client()

    with record_statements() as statements:
        owner_client.get(f"/clubs/{club.id}/call")

    assert len(statements) == 2
