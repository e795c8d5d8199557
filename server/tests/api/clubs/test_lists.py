from datetime import timedelta

import pytest

from derkenar.models.base import ContentState
from derkenar.models.city import City
from derkenar.models.club import ClubFormat, MembershipRole
from derkenar.models.event import EventState
from tests.factories.clubs import add_member, add_request, create_club
from tests.factories.events import create_event
from tests.factories.users import create_block, create_user
from tests.support.clients import create_client, get_error
from tests.support.database import record_statements


def list_club_names(client, path="/clubs", **query):
    return [club["name"] for club in client.get_all_items(path, **query)]


def list_user_ids(client, path, **query):
    return [member["userId"] for member in client.get_all_items(path, **query)]


def test_discover_lists_the_own_city_first_and_then_larger_clubs():
    add_member(create_club(name="Large", city=City.ANKARA))
    create_club(name="Small")
    create_club(name="Local", city=City.ADANA)
    client = create_client(create_user(city=City.ADANA))

    assert list_club_names(client, limit=1) == ["Local", "Large", "Small"]


@pytest.mark.parametrize("text", ["kadikoy", "KADIKÖY", "okur kadı"])
def test_search_ignores_case_accents_and_word_order(client, club, text):
    create_club(name="Rus Klasikleri")

    assert list_club_names(client, q=text) == [club.name]


def test_search_finds_a_renamed_club(club, owner_client):
    owner_client.patch(f"/clubs/{club.id}", json={"name": "Şiir Saati"})

    assert list_club_names(owner_client, q="siir") == ["Şiir Saati"]


def test_city_filter_excludes_other_cities(client):
    create_club(name="Ankara", city=City.ANKARA)
    create_club(name="Adana", city=City.ADANA)

    assert list_club_names(client, city="Adana") == ["Adana"]


@pytest.mark.parametrize("club_format", ["online", "in_person"])
def test_format_filter_includes_clubs_that_do_both(client, club_format):
    for value in ClubFormat:
        create_club(name=value, format=value)

    assert set(list_club_names(client, format=club_format)) == {club_format, "both"}


def test_discover_omits_a_removed_club(owner, owner_client):
    create_club(owner, state=ContentState.REMOVED)

    assert list_club_names(owner_client) == []


@pytest.mark.parametrize(
    ("include_requested", "expected"), [(False, ["Joined"]), (True, ["Joined", "Requested"])]
)
def test_own_clubs_include_requests_on_demand(client, user, include_requested, expected):
    create_club(name="Other")
    add_member(create_club(name="Joined"), user)
    add_request(create_club(name="Requested"), user)

    assert list_club_names(client, "/me/clubs", includeRequested=include_requested) == expected


def test_next_event_is_the_soonest_scheduled_one(client, club):
    create_event(club, timedelta(days=-1), title="Past")
    create_event(club, timedelta(days=1), title="Cancelled", state=EventState.CANCELLED)
    create_event(club, timedelta(days=3), title="Later")
    create_event(club, timedelta(days=2), title="Next")

    assert client.get(f"/clubs/{club.id}").json["nextEvent"]["title"] == "Next"


@pytest.mark.parametrize(
    ("role", "expected"), [(MembershipRole.ADMIN, 1), (MembershipRole.MEMBER, 0)]
)
def test_request_count_is_for_admins(approval_club, role, expected):
    add_request(approval_club)
    client = create_client(add_member(approval_club, role=role))

    assert client.get(f"/clubs/{approval_club.id}").json["requestCount"] == expected


def test_members_are_listed_by_role(client, club, owner):
    member = add_member(club)
    admin = add_member(club, role=MembershipRole.ADMIN)

    user_ids = list_user_ids(client, f"/clubs/{club.id}/members", limit=1)

    assert user_ids == [str(user.id) for user in (owner, admin, member)]


def test_approval_club_hides_its_members_from_a_requester(client, user, approval_club):
    add_request(approval_club, user)

    assert get_error(client.get(f"/clubs/{approval_club.id}/members")) == (403, "members_only")
    assert client.get("/clubs").json["items"][0]["memberPreview"] == []


@pytest.mark.parametrize("resource", ["members", "memberships"])
@pytest.mark.parametrize("search_text", ["irem", "SAH", "@vapur"])
def test_member_search_matches_name_or_handle(club, owner_client, resource, search_text):
    member = add_member(club, create_user(display_name="İrem Şahin", handle="vapurda"))
    create_user(display_name="İrem Şahin", handle="vapurcu")

    user_ids = list_user_ids(owner_client, f"/clubs/{club.id}/{resource}", q=search_text)

    assert user_ids == [str(member.id)]


def test_blocked_member_is_hidden(client, user, club, owner):
    create_block(owner, user)

    assert list_user_ids(client, f"/clubs/{club.id}/members") == []
    assert client.get(f"/clubs/{club.id}").json["memberPreview"] == []


def test_admin_manages_a_blocked_requester_without_the_note(approval_club, owner, owner_client):
    requester = add_request(approval_club, note="An insult")
    create_block(owner, requester)

    requests = owner_client.get_all_items(
        f"/clubs/{approval_club.id}/memberships", state="requested"
    )

    assert [(item["userId"], item["note"]) for item in requests] == [(str(requester.id), "")]


def test_member_cannot_list_memberships(club):
    response = create_client(add_member(club)).get(f"/clubs/{club.id}/memberships")

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/clubs", 2),
        ("/me/clubs", 2),
        ("/me/events", 2),
        ("/clubs/{id}", 2),
        ("/clubs/{id}/members", 3),
        ("/clubs/{id}/events", 3),
    ],
)
def test_statement_count_is_fixed(owner, owner_client, club, path, expected_count):
    for _ in range(3):
        create_club(owner)
        add_member(club)
        create_event(club)
    url = path.format(id=club.id)

    with record_statements() as statements:
        owner_client.get(url)

    assert len(statements) == expected_count


def test_discover_lists_a_nearer_city_before_a_larger_club():
    add_member(create_club(name="Van", city=City.VAN))
    create_club(name="Manisa", city=City.MANISA)
    client = create_client(create_user(city=City.IZMIR))

    assert list_club_names(client, limit=1) == ["Manisa", "Van"]
