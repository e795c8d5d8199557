from derkenar.models.base import ContentState
from derkenar.models.notification import NotificationKind as Kind
from tests.factories.clubs import create_club
from tests.factories.notifications import send_notification
from tests.factories.posts import create_comment, create_post
from tests.factories.rows import save_row
from tests.factories.users import create_block, create_user
from tests.support.clients import create_client
from tests.support.database import record_statements
from tests.support.notifications import list_notifications


def count_unread(user):
    return create_client(user).get("/notifications/unread-count").json["count"]


def test_likes_of_one_post_share_a_row():
    author = create_user(locale="en")
    for name in ["Mert", "Zeynep", "Deniz", "Elif"]:
        send_notification(author, Kind.POST_LIKED, actor=create_user(display_name=name))

    [notification] = list_notifications(author)

    assert notification["text"] == "Elif and 3 others liked your post"


def test_a_group_counts_as_one_unread_notification():
    author = create_user()
    send_notification(author, Kind.POST_LIKED, actor=create_user())
    send_notification(author, Kind.POST_LIKED, actor=create_user())

    assert count_unread(author) == 1


def test_locale_parameter_overrides_the_users_locale():
    user = create_user(locale="en")
    send_notification(user, Kind.EVENT_CANCELLED, subject="Atölye")

    [notification] = create_client(user).get("/notifications?locale=tr").json["items"]

    assert notification["text"] == "Etkinlik iptal edildi: Atölye"


def test_read_marker_leaves_newer_notifications_unread():
    user = create_user()
    send_notification(user, Kind.EVENT_CREATED)
    [seen] = list_notifications(user)
    send_notification(user, Kind.EVENT_CHANGED)

    create_client(user).put("/notifications/read-marker", json={"until": seen["createdAt"]})

    assert [item["isRead"] for item in list_notifications(user)] == [False, True]


def test_block_removes_the_actor_from_an_existing_group():
    author, blocked = create_user(locale="en"), create_user()
    send_notification(author, Kind.POST_LIKED, actor=create_user(display_name="Elif"))
    send_notification(author, Kind.POST_LIKED, actor=blocked)

    create_block(author, blocked)

    assert [item["text"] for item in list_notifications(author)] == ["Elif liked your post"]


def test_preview_shows_the_comment():
    author, commenter = create_user(), create_user()
    post = create_post(author)
    comment = create_comment(post, commenter, text="Katılıyorum")

    send_notification(author, Kind.POST_COMMENTED, actor=commenter, post=post, comment=comment)

    assert list_notifications(author)[0]["preview"] == "Katılıyorum"


def test_spoiler_has_no_preview():
    user, author = create_user(), create_user()

    send_notification(user, Kind.MENTIONED, actor=author, post=create_post(author, is_spoiler=True))

    [notification] = list_notifications(user)
    assert (notification["isSpoiler"], notification["preview"]) == (True, None)


def test_notification_disappears_with_its_removed_post():
    user, author = create_user(), create_user()
    post = create_post(author)
    send_notification(user, Kind.MENTIONED, actor=author, post=post)

    post.state = ContentState.REMOVED
    save_row(post)

    assert (list_notifications(user), count_unread(user)) == ([], 0)


def test_members_only_post_does_not_notify_a_non_member():
    user, author = create_user(), create_user()
    post = create_post(author, club_id=create_club(author).id, is_members_only=True)

    send_notification(user, Kind.MENTIONED, actor=author, post=post)

    assert list_notifications(user) == []


def test_list_runs_two_statements():
    user = create_user()
    for _ in range(5):
        send_notification(user, Kind.MENTIONED, actor=create_user())
    client = create_client(user)

    with record_statements() as statements:
        client.get("/notifications")

    assert len(statements) == 2


def test_setting_one_toggle_keeps_the_other():
    client = create_client(create_user())
    client.put("/me/notification-settings", json={"category": "events", "isMailEnabled": False})

    response = client.put(
        "/me/notification-settings", json={"category": "events", "isEnabled": False}
    )

    [events] = [item for item in response.json["categories"] if item["category"] == "events"]
    assert (events["isEnabled"], events["isMailEnabled"]) == (False, False)
