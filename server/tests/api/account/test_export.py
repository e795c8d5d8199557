from derkenar.queries.account_export import EXPORT_SECTIONS
from tests.factories.books import create_book, create_shelf_entry
from tests.factories.chat import create_conversation, create_message
from tests.factories.clubs import create_club
from tests.factories.events import add_attendee, create_event
from tests.factories.media import upload_photo
from tests.factories.posts import create_comment, create_post
from tests.factories.users import create_block, create_follow, create_user
from tests.support.clients import create_client
from tests.support.notifications import connect_push_device


def export_records(user):
    return create_client(user).get("/me/export").json["records"]


def test_export_includes_private_shelf_fields():
    user = create_user()
    create_shelf_entry(user, create_book(title="Aylak Adam"), current_page=40, note="A note")

    [entry] = export_records(user)["shelf"]

    assert (entry["book"]["title"], entry["currentPage"], entry["note"]) == (
        "Aylak Adam",
        40,
        "A note",
    )


def test_export_includes_sent_but_not_received_messages():
    user, peer = create_user(), create_user()
    conversation = create_conversation(user, peer)
    create_message(user, conversation, "Sent")
    create_message(peer, conversation, "Received")

    assert [message["text"] for message in export_records(user)["messages"]] == ["Sent"]


def test_export_includes_downloadable_photos():
    client = create_client(create_user())
    upload_photo(client)

    [photo] = client.get("/me/export").json["photos"]

    assert create_client().get(photo["url"]).mimetype == "image/jpeg"


def test_export_omits_other_users_records():
    user, other = create_user(), create_user()
    create_block(other, user)
    create_follow(other, create_user())
    create_comment(create_post(other), other)
    create_shelf_entry(other, create_book(), rating=4)
    add_attendee(create_event(create_club(other)), other)

    records = export_records(user)

    assert [name for name in EXPORT_SECTIONS if records[name]] == ["sessions"]


def test_export_omits_credentials():
    user = create_user()
    connect_push_device(user, "device-token")

    export = create_client(user).get("/me/export").text

    assert user.email in export
    assert user.password_hash not in export
    assert "device-token" not in export
