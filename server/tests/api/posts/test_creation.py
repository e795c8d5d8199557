from functools import partial
from uuid import uuid4

import pytest

from derkenar.models.club import ClubVisibility
from derkenar.models.post import Post
from derkenar.models.user import UserStatus
from tests.factories.clubs import create_club
from tests.factories.media import create_media
from tests.factories.posts import publish_post
from tests.factories.rows import save_row
from tests.factories.users import create_suspended_user, create_user
from tests.support.clients import create_client, get_error, run_concurrently
from tests.support.database import count_rows, record_statements


def test_create_returns_the_post_with_its_author_and_book(user, client, book):
    response = publish_post(client, bookId=str(book.id))

    assert response.status_code == 201
    assert response.json["author"]["handle"] == user.handle
    assert response.json["book"]["title"] == book.title


def test_create_trims_the_text(client):
    assert publish_post(client, text="  Çok iyi  ").json["text"] == "Çok iyi"


def test_create_stores_the_spoiler_mark(client):
    assert publish_post(client, isSpoiler=True).json["isSpoiler"]


def test_create_keeps_the_order_of_photos(user, client):
    keys = [create_media(user).key for _ in range(4)]

    assert publish_post(client, photoKeys=keys).json["photoKeys"] == keys


def test_text_length_counts_code_points(client):
    assert publish_post(client, text="📚" * 2000).status_code == 201


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"text": " \n "}, "text"),
        ({"text": "a" * 2001}, "text"),
        ({"photoKeys": ["a", "b", "c", "d", "e"]}, "photoKeys"),
        ({"kind": "review"}, "bookId"),
        ({"kind": "thought", "rating": 4}, "rating"),
        ({"kind": "review", "bookId": str(uuid4()), "rating": 4.2}, "rating"),
    ],
)
def test_create_names_the_invalid_field(client, fields, invalid_field):
    response = publish_post(client, **fields)

    assert response.status_code == 422
    assert list(response.json["fields"]) == [invalid_field]


def test_create_refuses_the_media_key_of_another_user(client):
    response = publish_post(client, photoKeys=[create_media(create_user()).key])

    assert get_error(response) == (422, "media_not_found")


def test_create_refuses_an_unknown_book(client):
    assert publish_post(client, bookId=str(uuid4())).status_code == 404


def test_create_in_a_club_requires_membership(client):
    assert get_error(publish_post(client, clubId=str(create_club().id))) == (403, "members_only")


@pytest.mark.parametrize(
    ("visibility", "expected"), [(ClubVisibility.OPEN, False), (ClubVisibility.APPROVAL, True)]
)
def test_only_a_post_in_an_approval_club_is_members_only(user, client, visibility, expected):
    club = create_club(user, visibility=visibility)

    assert publish_post(client, clubId=str(club.id)).json["isMembersOnly"] is expected


def test_create_requires_accepted_rules():
    client = create_client(create_user(rules_accepted_at=None))

    assert get_error(publish_post(client)) == (403, "rules_not_accepted")


def test_create_refuses_a_suspended_user():
    client = create_client(create_suspended_user())

    assert get_error(publish_post(client)) == (403, "account_suspended")


def test_ten_concurrent_retries_create_one_post(user):
    fields = {"idempotency_key": "key", "photoKeys": [create_media(user).key]}
    calls = [partial(publish_post, create_client(user), **fields) for _ in range(10)]

    responses = run_concurrently(calls)

    assert len({response.json["id"] for response in responses}) == 1
    assert count_rows(Post) == 1


def test_retry_after_a_suspension_returns_the_first_post(user, client):
    first = publish_post(client, "key").json
    user.status = UserStatus.SUSPENDED
    save_row(user)

    assert publish_post(client, "key").json["id"] == first["id"]


def test_retry_does_not_restore_a_deleted_post(client):
    client.delete(f"/posts/{publish_post(client, 'key').json['id']}")

    publish_post(client, "key")

    assert client.get("/feed").json["items"] == []


def test_retry_of_a_deleted_post_names_the_cause(client):
    client.delete(f"/posts/{publish_post(client, 'key').json['id']}")

    assert get_error(publish_post(client, "key")) == (409, "post_already_published")


def test_retry_with_another_club_is_refused(user, client):
    publish_post(client, "key")

    response = publish_post(client, "key", clubId=str(create_club(user).id))

    assert get_error(response) == (409, "post_already_published")


def test_idempotency_keys_are_scoped_to_their_author(client):
    publish_post(client, "key")
    publish_post(create_client(create_user()), "key")

    assert count_rows(Post) == 2


def test_create_runs_five_statements(client):
    with record_statements() as statements:
        publish_post(client)

    assert len(statements) == 5
