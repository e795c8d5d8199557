from datetime import timedelta
from functools import partial

import pytest

from derkenar.models.club import Club, MembershipRole
from tests.factories.clubs import add_member, add_request, create_club
from tests.factories.events import add_attendee, add_waitlist_entry, create_event
from tests.factories.media import create_media
from tests.factories.posts import create_post
from tests.factories.users import create_suspended_user
from tests.support.clients import create_client, get_error, run_concurrently
from tests.support.clubs import get_event, get_membership
from tests.support.database import count_rows, reload_row
from tests.support.notifications import list_notification_kinds


def test_creator_becomes_the_owner_and_only_member(client, user):
    club = client.post("/clubs", json={"name": "Şiir Saati"}).json

    assert (club["ownerId"], club["memberCount"]) == (str(user.id), 1)
    assert club["membership"]["role"] == "owner"


def test_creation_stores_every_field(client, user):
    fields = {
        "name": "Şiir Saati",
        "description": "Weekly poetry",
        "city": "İzmir",
        "coverKey": create_media(user).key,
        "visibility": "approval",
        "format": "online",
        "rules": "Listen first",
    }

    club = client.post("/clubs", json=fields).json

    assert {name: club[name] for name in fields} == fields


@pytest.mark.parametrize("name", ["ab", "  ab  ", "ş" * 61])
def test_name_must_have_3_to_60_characters(client, name):
    assert "name" in client.post("/clubs", json={"name": name}).json["fields"]


def test_cover_must_be_an_own_upload(client, owner):
    response = client.post("/clubs", json={"name": "Club", "coverKey": create_media(owner).key})

    assert response.json["code"] == "media_not_found"


def test_concurrent_requests_with_one_idempotency_key_create_one_club(client):
    post_club = partial(
        client.post, "/clubs", json={"name": "Club"}, headers={"Idempotency-Key": "key"}
    )

    responses = run_concurrently([post_club] * 5)

    assert {response.status_code for response in responses} == {201}
    assert count_rows(Club) == 1


def test_each_request_without_an_idempotency_key_creates_a_club(client):
    client.post("/clubs", json={"name": "Club"})
    client.post("/clubs", json={"name": "Club"})

    assert count_rows(Club) == 2


def test_suspended_user_cannot_create_a_club():
    response = create_client(create_suspended_user()).post("/clubs", json={"name": "Club"})

    assert get_error(response) == (403, "account_suspended")


def test_admin_edits_the_club_and_keeps_the_cover_of_the_owner(club, owner, owner_client):
    cover_key = create_media(owner).key
    owner_client.patch(f"/clubs/{club.id}", json={"coverKey": cover_key})
    admin_client = create_client(add_member(club, role=MembershipRole.ADMIN))

    response = admin_client.patch(f"/clubs/{club.id}", json={"rules": "New", "coverKey": cover_key})

    assert (response.json["rules"], response.json["coverKey"]) == ("New", cover_key)


def test_member_cannot_edit_the_club(club):
    response = create_client(add_member(club)).patch(f"/clubs/{club.id}", json={"name": "Mine"})

    assert get_error(response) == (403, "forbidden")


def test_requiring_approval_hides_earlier_posts(club, owner, owner_client, client):
    post = create_post(owner, club_id=club.id)

    owner_client.patch(f"/clubs/{club.id}", json={"visibility": "approval"})

    assert client.get(f"/posts/{post.id}").status_code == 404


def test_opening_the_club_keeps_earlier_posts_hidden(approval_club, owner, owner_client, client):
    post = create_post(owner, club_id=approval_club.id, is_members_only=True)

    owner_client.patch(f"/clubs/{approval_club.id}", json={"visibility": "open"})

    assert client.get(f"/posts/{post.id}").status_code == 404


def test_opening_the_club_accepts_pending_requests(approval_club, owner_client):
    requester = add_request(approval_club)

    owner_client.patch(f"/clubs/{approval_club.id}", json={"visibility": "open"})

    assert get_membership(approval_club, requester)["state"] == "active"


def test_admin_cannot_delete_the_club(club):
    admin_client = create_client(add_member(club, role=MembershipRole.ADMIN))

    assert get_error(admin_client.delete(f"/clubs/{club.id}")) == (403, "forbidden")


def test_deleted_club_is_not_found(club, owner_client):
    owner_client.delete(f"/clubs/{club.id}")

    assert owner_client.get(f"/clubs/{club.id}").status_code == 404


def test_deletion_can_be_repeated(club, owner_client):
    owner_client.delete(f"/clubs/{club.id}")

    assert owner_client.delete(f"/clubs/{club.id}").status_code == 204


def test_deletion_cancels_future_events_only(club, owner_client):
    events = [create_event(club), create_event(club, starts_in=timedelta(days=-3))]

    owner_client.delete(f"/clubs/{club.id}")

    assert [reload_row(event).state for event in events] == ["cancelled", "scheduled"]


@pytest.mark.parametrize("add_to_event", [add_attendee, add_waitlist_entry])
def test_deletion_sends_a_cancellation_that_opens(club, owner_client, add_to_event):
    event = create_event(club)
    member = add_to_event(event, add_member(club))

    owner_client.delete(f"/clubs/{club.id}")

    assert list_notification_kinds(member) == ["event_cancelled"]
    assert get_event(event, member)["state"] == "cancelled"


@pytest.mark.parametrize("field", ["description", "rules"])
def test_null_clears_a_text_field(owner, owner_client, field):
    club = create_club(owner, **{field: "A text"})

    assert owner_client.patch(f"/clubs/{club.id}", json={field: None}).json[field] == ""
