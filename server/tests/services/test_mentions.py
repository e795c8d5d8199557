import pytest

from derkenar.models.club import ClubVisibility
from derkenar.services.mentions import parse_mentioned_handles
from tests.factories.clubs import create_club
from tests.factories.posts import create_post, publish_post
from tests.factories.users import create_block, create_user
from tests.support.clients import create_client
from tests.support.notifications import list_notification_kinds, list_notifications


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("@elif ve (@Mert_K).", {"elif", "mert_k"}),
        ("@elif’in önerisi", {"elif"}),
        ("elif@example.com", set()),
        ("example.com/@elif", set()),
        ("@ab @barış", set()),
        ("@" + "a" * 21, set()),
    ],
)
def test_parse_mentioned_handles(text, expected):
    assert parse_mentioned_handles(text) == expected


def test_mention_in_a_post_notifies():
    mentioned = create_user(handle="elif")

    publish_post(create_client(create_user()), text="@elif @elif")

    assert list_notification_kinds(mentioned) == ["mentioned"]


def test_mention_in_a_spoiler_has_no_preview():
    mentioned = create_user(handle="elif")

    publish_post(create_client(create_user()), text="@elif he dies", isSpoiler=True)

    assert list_notifications(mentioned)[0]["preview"] is None


def test_edit_notifies_only_new_mentions():
    first, second = create_user(handle="elif"), create_user(handle="mert")
    client = create_client(create_user())
    post = publish_post(client, text="@elif").json

    client.patch(f"/posts/{post['id']}", json={"text": "@elif @mert"})

    assert list_notification_kinds(first) == list_notification_kinds(second) == ["mentioned"]


def test_mentioning_the_author_in_a_comment_notifies_once():
    author = create_user(handle="elif")
    post = create_post(author)

    create_client(create_user()).post(f"/posts/{post.id}/comments", json={"text": "@elif"})

    assert list_notification_kinds(author) == ["mentioned"]


def test_mentioned_author_with_mentions_turned_off_is_notified_of_the_comment():
    author = create_user(handle="elif")
    post = create_post(author)
    setting = {"category": "mentions", "isEnabled": False}
    create_client(author).put("/me/notification-settings", json=setting)

    create_client(create_user()).post(f"/posts/{post.id}/comments", json={"text": "@elif"})

    assert list_notification_kinds(author) == ["post_commented"]


def test_mention_does_not_cross_a_block():
    author, mentioned = create_user(), create_user(handle="elif")
    create_block(mentioned, author)

    publish_post(create_client(author), text="@elif")

    assert list_notification_kinds(mentioned) == []


def test_mention_in_an_approval_club_does_not_reach_a_non_member():
    author, mentioned = create_user(), create_user(handle="elif")
    club = create_club(author, visibility=ClubVisibility.APPROVAL)

    publish_post(create_client(author), text="@elif", clubId=str(club.id))

    assert list_notification_kinds(mentioned) == []
