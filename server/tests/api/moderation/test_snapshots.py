from datetime import timedelta

from derkenar.extensions import db
from derkenar.models.post import Post
from derkenar.tasks.media import purge_unattached_media
from derkenar.utils.clock import get_current_time
from tests.factories.chat import create_conversation, create_message
from tests.factories.clubs import create_club
from tests.factories.media import upload_photo
from tests.factories.moderation import send_report
from tests.factories.posts import create_comment, create_post, publish_post
from tests.factories.users import PASSWORD, create_block, create_user
from tests.support.clients import create_client


def list_texts(snapshots):
    return [snapshot["text"] for snapshot in snapshots]


def test_each_report_keeps_the_version_that_it_saw(moderator, author, post):
    send_report(create_user(), post)
    create_client(author).patch(f"/posts/{post.id}", json={"text": "A compliment"})
    send_report(create_user(), post)

    snapshots = [report["snapshot"] for report in moderator.list_reports()]

    assert list_texts(snapshots) == ["An insult", "A compliment"]
    assert moderator.list_groups()[0]["versionCount"] == 2


def test_snapshot_survives_account_deletion(moderator, reporter, author, post):
    handle = author.handle
    send_report(reporter, post)

    create_client(author).delete("/me", json={"password": PASSWORD, "eraseContent": True})

    [group] = moderator.list_groups()
    assert group["authorRecord"]["isDeleted"] is True
    assert (group["snapshot"]["text"], group["snapshot"]["author"]["handle"]) == (
        "An insult",
        handle,
    )


def test_photo_survives_deletion_and_the_purge(moderator, reporter, author, time_machine):
    client = create_client(author)
    post_id = publish_post(client, photoKeys=[upload_photo(client).json["key"]]).json["id"]
    send_report(reporter, db.session.get_one(Post, post_id))
    client.delete(f"/posts/{post_id}")
    time_machine.move_to(get_current_time() + timedelta(days=2))

    purge_unattached_media()

    [photo] = moderator.list_groups()[0]["snapshot"]["photos"]
    assert create_client().get(photo["url"]).status_code == 200


def test_comment_has_its_post_as_context(moderator, reporter, post):
    send_report(reporter, create_comment(post, create_user()))

    assert list_texts(moderator.list_reports()[0]["context"]) == ["An insult"]


def test_message_has_the_five_before_it_as_context(moderator, reporter, author):
    conversation = create_conversation(author, reporter)
    messages = [create_message(author, conversation, str(index)) for index in range(8)]

    send_report(reporter, messages[6])

    assert list_texts(moderator.list_reports()[0]["context"]) == ["1", "2", "3", "4", "5"]


def test_user_has_only_their_messages_to_the_reporter_as_context(moderator, reporter, author):
    conversation = create_conversation(author, reporter)
    create_message(author, conversation, "A threat")
    create_message(reporter, conversation, "Stop")
    create_message(author, create_conversation(author, create_user()), "To someone else")
    create_client(reporter).delete(f"/conversations/{conversation.id}")
    create_block(author, reporter)

    send_report(reporter, author)

    assert list_texts(moderator.list_reports()[0]["context"]) == ["A threat"]


def test_user_has_only_their_comments_to_the_reporter_as_context(moderator, reporter, author):
    create_comment(create_post(reporter), author, text="A threat")
    create_comment(create_post(create_user()), author, text="To someone else")
    create_block(reporter, author)

    send_report(reporter, author)

    assert list_texts(moderator.list_reports()[0]["context"]) == ["A threat"]


def test_club_snapshot_has_its_name_and_texts(moderator, reporter):
    send_report(reporter, create_club(name="A club", description="About", rules="Rules"))

    snapshot = moderator.list_groups()[0]["snapshot"]

    assert (snapshot["title"], snapshot["text"]) == ("A club", "About\n\nRules")
