"""The member is at page 100, and the note is at page 200."""

import pytest

from derkenar.database import commit_transaction
from derkenar.utils.clock import get_current_time
from tests.factories.books import create_book, create_shelf_entry
from tests.factories.events import create_event
from tests.factories.moderation import create_sanction, send_report
from tests.factories.readings import create_note, create_reply, set_page
from tests.support.clients import list_get_paths
from tests.support.notifications import connect_push_device, list_notifications

SECRET = "the-butler-did-it"


@pytest.fixture
def note(owner, member, book, reading):
    set_page(member, book, 100)
    note = create_note(owner, reading, 200, text=SECRET, quotation=SECRET)
    create_reply(owner, note, SECRET)
    return note


def write_about_member(author_client, member, note):
    """Make each write that notifies or emits, with a text that mentions `member`."""
    text = f"@{member.handle} {SECRET}"
    body = {"page": 200, "text": text, "quotation": SECRET}
    reply = author_client.post(f"/notes/{note.id}/replies", json={"text": text})
    responses = [
        reply,
        author_client.patch(f"/note-replies/{reply.json['id']}", json={"text": f"{text}!"}),
        author_client.post(f"/readings/{note.reading_id}/notes", json=body),
        author_client.patch(f"/notes/{note.id}", json=body),
    ]
    assert [response.status_code for response in responses] == [201, 200, 201, 200]


def get_text(client, note, **query):
    return client.get(f"/notes/{note.id}", query_string=query).json["text"]


def test_no_get_route_returns_text_of_a_later_note(client, owner, club, book, note):
    ids = {
        "book_id": book.id,
        "channel_id": club.chat_channel_id,
        "club_id": club.id,
        "event_id": create_event(club, book_id=book.id).id,
        "note_id": note.id,
        "reading_id": note.reading_id,
        "user_id": owner.id,
    }
    paths = list_get_paths(**ids)

    leaking_paths = [path for path in paths if SECRET in client.get(path).text]

    assert {f"/notes/{note.id}/replies", "/me/export", "/feed"} <= set(paths)
    assert leaking_paths == []


def test_no_socket_event_or_push_has_text_of_a_later_note(member, owner_client, note):
    device = connect_push_device(member)

    write_about_member(owner_client, member, note)

    packets = device.get_received()
    assert {"reading:changed", "push:message"} <= {packet["name"] for packet in packets}
    assert SECRET not in str(packets)


def test_no_notification_has_text_of_a_later_note(member, owner_client, note):
    write_about_member(owner_client, member, note)

    [notification] = list_notifications(member)

    assert SECRET not in str(notification)


def test_writes_about_notes_send_no_mail(member, owner_client, note, mail_server):
    member.email_verified_at = get_current_time()
    commit_transaction()

    write_about_member(owner_client, member, note)

    assert mail_server.receive_due_mail() == []


def test_reporting_a_later_note_discloses_no_text(client, member, note):
    response = send_report(member, note)

    assert response.status_code == 201
    assert SECRET not in response.text + client.get("/me/export").text


def test_replying_to_a_later_note_discloses_no_text(client, note):
    response = client.post(f"/notes/{note.id}/replies", json={"text": "What is it?"})

    later_responses = [client.get(f"/notes/{note.id}/replies"), client.get("/me/export")]
    assert response.status_code == 201
    assert not any(SECRET in each.text for each in [response, *later_responses])


def test_sanction_for_a_reply_omits_the_later_note(client, member, owner, note):
    reply = create_reply(member, note, "Rude reply")
    create_sanction(reply, reporter=owner)

    sanctions = client.get("/me/sanctions").text

    assert "Rude reply" in sanctions
    assert SECRET not in sanctions


def test_club_admin_receives_no_text_of_a_later_note(owner_client, member, reading):
    assert get_text(owner_client, create_note(member, reading, 200)) is None


def test_later_notes_are_counted(client, owner, reading, note):
    create_note(owner, reading, 20)

    detail = client.get(f"/readings/{note.reading_id}").json

    assert (detail["noteCount"], detail["redactedNoteCount"]) == (2, 1)
    assert [index for index, count in enumerate(detail["noteDistribution"]) if count] == [0, 9]


@pytest.mark.parametrize(
    "path", ["/readings/{note.reading_id}/notes", "/notes/{note.id}", "/notes/{note.id}/replies"]
)
def test_reveal_includes_the_text(client, note, path):
    assert SECRET in client.get(path.format(note=note), query_string={"reveal": "true"}).text


def test_reveal_applies_to_one_request(client, note):
    get_text(client, note, reveal="true")

    assert get_text(client, note) is None


def test_author_reads_own_later_note(owner_client, note):
    assert get_text(owner_client, note) == SECRET


@pytest.mark.parametrize(("page", "expected"), [(199, None), (200, SECRET)])
def test_note_opens_at_its_page(client, member, book, note, page, expected):
    set_page(member, book, page)

    assert get_text(client, note) == expected


def test_finished_book_opens_every_note(client, member, book, note):
    create_shelf_entry(member, book, shelf="read")

    assert get_text(client, note) == SECRET


def test_finishing_the_club_reading_opens_no_note(client, owner_client, note):
    owner_client.put(f"/readings/{note.reading_id}/completion")

    assert get_text(client, note) is None


def test_progress_in_another_work_opens_no_note(client, member, note):
    create_shelf_entry(member, create_book(title="Aylak Adam"), shelf="read")

    assert get_text(client, note) is None
