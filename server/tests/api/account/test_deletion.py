from functools import partial

import pytest
from sqlalchemy import select

from derkenar.extensions import db
from derkenar.models.base import Base
from derkenar.models.media import Media
from derkenar.services.account import references
from tests.factories.books import create_book, create_shelf_entry
from tests.factories.chat import create_conversation, create_message
from tests.factories.clubs import add_member, create_club
from tests.factories.events import add_attendee, create_event
from tests.factories.media import create_media, upload_photo
from tests.factories.posts import create_comment, create_post, publish_post
from tests.factories.users import (
    PASSWORD,
    create_block,
    create_follow,
    create_suspended_user,
    create_user,
)
from tests.support.account import delete_account, sign_in
from tests.support.clients import create_client, run_concurrently
from tests.support.database import count_rows, reload_row
from tests.support.notifications import connect_push_device

OWN_TEXT = "Text by the deleted user"


@pytest.fixture
def user():
    return create_user(
        email="tomris@example.com", handle="tomris", display_name="Tomris", bio="I am Tomris"
    )


def create_activity(user):
    other, client = create_user(), create_client(user)
    post, club = create_post(other), create_club(user, cover_key=create_media(user).key)
    add_member(club, other)
    add_attendee(create_event(club), user)
    publish_post(client, text=OWN_TEXT, photoKeys=[create_media(user).key])
    create_comment(post, user, text=OWN_TEXT)
    create_message(user, club, OWN_TEXT)
    create_message(user, create_conversation(user, other), OWN_TEXT)
    create_shelf_entry(user, create_book(suggested_by_id=user.id), rating=4)
    create_follow(other, user)
    create_block(user, create_user())
    client.put(f"/users/{other.id}/follow")
    client.put(f"/posts/{post.id}/like")
    client.post("/me/email-verification-codes")
    connect_push_device(user)


def dump_database():
    tables = Base.metadata.tables.values()
    return str([tuple(row) for table in tables for row in db.session.execute(select(table))])


def test_deletion_ends_all_access(user):
    client = create_client(user)

    assert delete_account(user).status_code == 204

    assert client.get("/me").status_code == 401
    assert sign_in("tomris@example.com", PASSWORD).status_code == 401


def test_deletion_leaves_no_email_name_or_bio_in_any_table(user):
    create_activity(user)

    delete_account(user)

    assert "tomris" not in dump_database().lower()


def test_deletion_leaves_only_retained_references(user):
    create_activity(user)
    columns = [
        *references.DELETED_REFERENCES,
        *references.COUNTED_REFERENCES,
        *references.CLEARED_REFERENCES,
    ]

    delete_account(user)

    assert [str(column) for column in columns if count_rows(column.class_, column == user.id)] == []


def test_deletion_keeps_posts_under_an_anonymous_author(user):
    post = create_post(user)

    delete_account(user)

    author = create_client(create_user()).get(f"/posts/{post.id}").json["author"]
    assert (author["displayName"], author["isDeleted"]) == ("Deleted reader", True)


def test_erase_content_removes_texts_and_photos(user):
    create_activity(user)

    delete_account(user, eraseContent=True)

    assert OWN_TEXT not in dump_database()
    assert count_rows(Media) == 0


def test_erase_content_corrects_post_counters(user):
    post = create_post(create_user())
    create_comment(post, user)
    create_client(user).put(f"/posts/{post.id}/like")
    create_client(create_user()).put(f"/posts/{post.id}/like")

    delete_account(user, eraseContent=True)

    assert (reload_row(post).like_count, post.comment_count) == (1, 0)


def test_deletion_stops_serving_the_avatar(user):
    client = create_client(user)
    photo = upload_photo(client).json
    client.patch("/me", json={"avatarKey": photo["key"]})

    delete_account(user)

    assert create_client().get(photo["url"]).status_code == 404


def test_deletion_corrects_rating_totals(user):
    book = create_book()
    create_shelf_entry(user, book, rating=2)
    create_shelf_entry(create_user(), book, rating=5)

    delete_account(user)

    assert (reload_row(book).rating_sum, book.rating_count) == (5, 1)


def test_deletion_corrects_follow_counters(user):
    other = create_user()
    create_follow(user, other)
    create_follow(other, user)

    delete_account(user)

    assert (reload_row(other).follower_count, other.following_count) == (0, 0)


def test_deletion_corrects_member_and_attendee_counts(user):
    club = create_club()
    event = create_event(club)
    add_attendee(event, add_member(club, user))

    delete_account(user)

    assert (reload_row(club).member_count, reload_row(event).going_count) == (1, 0)


def test_deletion_transfers_an_owned_club(user):
    club = create_club(user)
    member = add_member(club)

    delete_account(user)

    assert reload_row(club).owner_id == member.id


def test_deleted_user_is_absent_from_profiles_and_search(user):
    client = create_client(create_user())

    delete_account(user)

    assert client.get(f"/users/{user.id}").status_code == 404
    assert client.get_all_items("/users", q="deleted") == []


def test_suspended_user_can_delete_the_account():
    assert delete_account(create_suspended_user()).status_code == 204


def test_mutual_followers_can_delete_their_accounts_concurrently(user):
    other = create_user()
    for follower, followee in [(user, other), (other, user)]:
        create_client(follower).put(f"/users/{followee.id}/follow")

    responses = run_concurrently(
        [
            partial(create_client(account).delete, "/me", json={"password": PASSWORD})
            for account in (user, other)
        ]
    )

    assert [response.status_code for response in responses] == [204, 204]
