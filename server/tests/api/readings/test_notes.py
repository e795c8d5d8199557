import pytest

from derkenar.models.note import Note, NoteReply
from tests.factories.books import create_shelf_entry
from tests.factories.clubs import add_member
from tests.factories.readings import create_note, create_reply
from tests.factories.users import create_block, create_user
from tests.support.account import delete_account
from tests.support.clients import get_error, run_concurrently
from tests.support.database import count_rows, record_statements, reload_row
from tests.support.notifications import list_notification_kinds


@pytest.fixture
def note(owner, member, book, reading):
    """The member's note, which the owner can read."""
    create_shelf_entry(owner, book, shelf="read")
    return create_note(member, reading, 50, quotation="A quotation")


def list_notes(client, note):
    return client.get_all_items(f"/readings/{note.reading_id}/notes")


def list_replies(client, note):
    return client.get_all_items(f"/notes/{note.id}/replies")


@pytest.mark.parametrize(
    "fields",
    [{"page": 0}, {"page": 401}, {"text": " "}, {"text": "a" * 2001}, {"quotation": "a" * 501}],
)
def test_invalid_note_names_its_field(client, reading, fields):
    response = client.post(f"/readings/{reading.id}/notes", json={"page": 1, "text": "Hm"} | fields)

    assert (response.status_code, response.json["fields"].keys()) == (422, fields.keys())


def test_concurrent_retries_create_one_note(client, reading):
    path, headers = f"/readings/{reading.id}/notes", {"Idempotency-Key": "key"}

    run_concurrently(
        [lambda: client.post(path, json={"page": 1, "text": "Hm"}, headers=headers)] * 4
    )

    assert count_rows(Note) == 1


def test_retry_creates_one_reply(client, note):
    for _ in range(2):
        client.post(
            f"/notes/{note.id}/replies", json={"text": "Hm"}, headers={"Idempotency-Key": "key"}
        )

    assert count_rows(NoteReply) == 1


def test_edit_keeps_omitted_fields_and_clears_null_ones(client, note):
    edited = client.patch(f"/notes/{note.id}", json={"quotation": None}).json

    assert (edited["page"], edited["text"], edited["quotation"]) == (50, "A note", None)
    assert edited["editedAt"]


def test_admin_deletes_a_members_note(owner_client, client, note):
    owner_client.delete(f"/notes/{note.id}")

    assert list_notes(client, note) == []
    assert (reload_row(note).text, note.quotation) == ("", None)


def test_former_member_loses_access_to_notes(client, club, note):
    client.delete(f"/clubs/{club.id}/membership")

    assert get_error(client.get(f"/notes/{note.id}?reveal=true")) == (403, "members_only")


def test_former_member_deletes_own_note(client, club, note):
    client.delete(f"/clubs/{club.id}/membership")

    assert client.delete(f"/notes/{note.id}").status_code == 204


def test_reply_notifies_the_author_of_the_note(owner_client, member, note):
    owner_client.post(f"/notes/{note.id}/replies", json={"text": "Yes"})

    assert list_notification_kinds(member) == ["note_replied"]


def test_mention_of_a_non_member_notifies_no_one(client, note):
    outsider = create_user()

    client.post(f"/notes/{note.id}/replies", json={"text": f"@{outsider.handle}"})

    assert list_notification_kinds(outsider) == []


def test_block_hides_notes_and_their_count(owner_client, owner, member, note):
    create_block(member, owner)

    assert list_notes(owner_client, note) == []
    assert owner_client.get(f"/readings/{note.reading_id}").json["noteCount"] == 0


def test_block_hides_replies_and_their_count(client, member, club, note):
    blocked_member = add_member(club)
    create_reply(blocked_member, note)

    create_block(member, blocked_member)

    assert list_replies(client, note) == []
    assert list_notes(client, note)[0]["replyCount"] == 0


def test_account_deletion_anonymizes_notes(owner_client, member, note):
    delete_account(member)

    assert [item["author"]["isDeleted"] for item in list_notes(owner_client, note)] == [True]


def test_account_deletion_erases_notes_and_replies_on_request(member, note):
    reply = create_reply(member, note)

    delete_account(member, eraseContent=True)

    assert (reload_row(note).text, reload_row(reply).text) == ("", "")


def test_export_includes_only_own_notes_and_replies(client, member, owner, reading, note):
    create_reply(member, create_note(owner, reading, text="Other note"), "Own reply")
    create_reply(owner, note, "Other reply")

    records = client.get("/me/export").json["records"]

    assert [row["text"] for row in records["marginNotes"] + records["noteReplies"]] == [
        "A note",
        "Own reply",
    ]


def test_note_list_runs_three_statements(owner_client, club, reading, note):
    for page in range(1, 6):
        create_note(add_member(club), reading, page)
    path = f"/readings/{note.reading_id}/notes"

    with record_statements() as statements:
        owner_client.get(path)

    assert len(statements) == 3


def test_deleting_a_note_erases_its_replies(client, owner, note):
    reply = create_reply(owner, note)

    client.delete(f"/notes/{note.id}")

    assert reload_row(reply).text == ""
