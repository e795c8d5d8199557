import pytest

from tests.factories.moderation import create_sanction, send_report
from tests.factories.readings import create_note, create_reply
from tests.factories.users import create_block, create_user
from tests.support.moderation import ModeratorClient

FLAGGED_TERM = "şerefsiz"


@pytest.fixture
def moderator():
    return ModeratorClient()


@pytest.fixture
def note(member, reading):
    return create_note(member, reading, quotation="A quotation")


@pytest.fixture(params=["note", "reply"])
def content(request, member, note):
    return note if request.param == "note" else create_reply(member, note)


@pytest.fixture
def list_path(content, note):
    return f"/readings/{note.reading_id}/notes" if content is note else f"/notes/{note.id}/replies"


def list_states(client, path):
    return [item["state"] for item in client.get_all_items(path, reveal="true")]


def list_queued_content(moderator):
    return [(group["targetType"], group["snapshot"]["text"]) for group in moderator.list_groups()]


def test_report_keeps_the_text_and_quotation_of_a_deleted_note(moderator, owner, client, note):
    send_report(owner, note)

    client.delete(f"/notes/{note.id}")

    assert list_queued_content(moderator) == [("note", "“A quotation”\n\nA note")]


def test_reported_reply_is_queued(moderator, owner, member, note):
    send_report(owner, create_reply(member, note))

    assert list_queued_content(moderator) == [("note_reply", "A reply")]


def test_non_member_cannot_report(content):
    assert send_report(create_user(), content).status_code == 404


def test_later_block_does_not_prevent_a_report(owner, member, content):
    create_block(member, owner)

    assert send_report(owner, content).status_code == 201


def test_removed_content_is_listed_only_for_its_author(
    owner, owner_client, client, content, list_path
):
    create_sanction(content, reporter=owner)

    assert list_states(owner_client, list_path) == []
    assert list_states(client, list_path) == ["removed"]


def test_reversal_restores_the_content(moderator, owner, owner_client, content, list_path):
    moderator.reverse_sanction(create_sanction(content, reporter=owner))

    assert list_states(owner_client, list_path) == ["visible"]


def test_removed_note_cannot_be_edited(owner, client, note):
    create_sanction(note, reporter=owner)

    response = client.patch(f"/notes/{note.id}", json={"text": "Sorry"})

    assert response.json["code"] == "content_removed"


def test_flagged_term_in_a_quotation_queues_the_note(moderator, client, note):
    client.patch(f"/notes/{note.id}", json={"quotation": FLAGGED_TERM})

    assert list_queued_content(moderator) == [("note", f"“{FLAGGED_TERM}”\n\nA note")]


def test_flagged_term_queues_a_reply(moderator, client, note):
    client.post(f"/notes/{note.id}/replies", json={"text": FLAGGED_TERM})

    assert list_queued_content(moderator) == [("note_reply", FLAGGED_TERM)]
