import pytest

from derkenar.extensions import db
from derkenar.models.event import Event
from derkenar.models.post import Post
from tests.factories.chat import create_conversation, create_message
from tests.factories.clubs import add_member, create_club
from tests.factories.events import create_event, create_meetup, publish_event
from tests.factories.media import upload_photo
from tests.factories.moderation import create_report_group, create_sanction
from tests.factories.posts import create_comment, publish_post
from tests.support.chat import ChatClient
from tests.support.clients import create_client
from tests.support.database import reload_row
from tests.support.notifications import list_notification_kinds


def test_removed_post_is_hidden_from_others(reporter, post):
    create_sanction(post)

    assert create_client(reporter).get_all_items("/discover") == []


def test_author_sees_the_removed_state(author, post):
    create_sanction(post)

    assert create_client(author).get(f"/posts/{post.id}").json["state"] == "removed"


def test_author_is_notified_of_the_removal(author, post):
    create_sanction(post)

    assert list_notification_kinds(author) == ["content_removed"]


def test_reversal_restores_a_post(moderator, reporter, post):
    moderator.reverse_sanction(create_sanction(post))

    assert create_client(reporter).get(f"/posts/{post.id}").json["state"] == "visible"


def test_comment_removal_lowers_the_count(author, post):
    create_sanction(create_comment(post, author))

    assert reload_row(post).comment_count == 0


def test_repeated_reversal_raises_the_count_once(moderator, author, post):
    removal = create_sanction(create_comment(post, author))

    moderator.reverse_sanction(removal)
    moderator.reverse_sanction(removal)

    assert reload_row(post).comment_count == 1
    assert moderator.list_audit_actions() == ["content_restored", "content_removed"]


def test_removal_of_a_deleted_comment_keeps_the_count(moderator, author, post):
    comment = create_comment(post, author)
    group = create_report_group(comment)
    create_client(author).delete(f"/comments/{comment.id}")

    response = moderator.decide_group(group.id, "remove")

    assert (response.status_code, reload_row(post).comment_count) == (200, 0)


def test_removed_message_leaves_an_open_chat(reporter, author):
    club = create_club(author)
    chat = ChatClient(add_member(club, reporter), club)

    create_sanction(create_message(author, club), reporter=reporter)

    assert len(chat.socket.get_payloads("message:changed")) == 1
    assert chat.list_history_texts() == []


def test_removed_club_is_hidden(reporter):
    club = create_club()

    create_sanction(club)

    assert create_client(reporter).get(f"/clubs/{club.id}").status_code == 404


def test_club_removal_cancels_its_events():
    club = create_club()
    event = create_event(club)

    create_sanction(club)

    assert reload_row(event).state == "cancelled"


def test_event_removal_replaces_its_texts():
    club = create_club()
    event = create_meetup(club, title="An insult", description="Another insult")

    create_sanction(event)

    event = reload_row(event)
    assert (event.title, event.location, event.description) == (club.name, None, "")


def test_event_removal_clears_its_title_from_notifications(author, reporter):
    club = create_club(author)
    client = create_client(add_member(club, reporter))
    event_id = publish_event(create_client(author), club, title="An insult").json["id"]

    create_sanction(db.session.get_one(Event, event_id))

    [notification] = client.get_all_items("/notifications")
    assert notification["text"].endswith(club.name)


def test_reversal_restores_an_event(moderator):
    event = create_meetup(create_club(), title="A title", location="A café")

    moderator.reverse_sanction(create_sanction(event))

    event = reload_row(event)
    assert (event.title, event.location) == ("A title", "A café")


def attach_to_post(author, _reporter, key):
    return db.session.get_one(Post, publish_post(create_client(author), photoKeys=[key]).json["id"])


def attach_to_message(author, reporter, key):
    return create_message(author, create_conversation(author, reporter), photo_key=key)


def attach_to_club(author, _reporter, key):
    return create_club(author, cover_key=key)


def attach_to_profile(author, _reporter, key):
    create_client(author).patch("/me", json={"avatarKey": key})
    return reload_row(author)


@pytest.fixture(params=[attach_to_post, attach_to_message, attach_to_club, attach_to_profile])
def removed_photo(request, author, reporter):
    photo = upload_photo(create_client(author)).json
    target = request.param(author, reporter, photo["key"])
    return photo["url"], create_sanction(target, reporter=reporter)


def test_removed_photo_is_no_longer_served(removed_photo):
    url, _ = removed_photo

    assert create_client().get(url).status_code == 404


def test_removed_photo_stays_visible_to_moderators(moderator, removed_photo):
    [entry] = moderator.http.get_all_items("/moderation/audit-entries")

    [photo] = entry["group"]["snapshot"]["photos"]

    assert create_client().get(photo["url"]).status_code == 200


def test_restored_photo_is_served_again(moderator, removed_photo):
    url, removal = removed_photo

    moderator.reverse_sanction(removal)

    assert create_client().get(url).status_code == 200
