"""The club's edition has 400 pages, and the short edition 300."""

import pytest

from derkenar.utils.pages import convert_page
from tests.factories.books import create_book, create_shelf_entry
from tests.factories.readings import create_note, set_page
from tests.factories.users import create_user
from tests.support.chat import ChatClient
from tests.support.clients import create_client, get_error


@pytest.mark.parametrize(("source_count", "target_count"), [(382, 400), (705, 160), (7, 50_000)])
def test_converted_page_is_the_first_that_reaches_the_position(source_count, target_count):
    for page in range(1, source_count + 1):
        converted = convert_page(page, source_count, target_count)

        assert (converted - 1) / target_count < page / source_count <= converted / target_count


@pytest.mark.parametrize(("page", "is_reached"), [(150, False), (151, True)])
def test_note_opens_at_its_converted_page(
    client, member, owner, reading, short_edition, page, is_reached
):
    set_page(member, short_edition, page)

    note = client.get(f"/notes/{create_note(owner, reading, 201).id}").json

    assert note["viewerPage"] == {"page": 151, "isApproximate": True, "isReached": is_reached}
    assert (note["text"] is not None) == is_reached


def test_note_stores_the_page_count_of_its_authors_edition(client, member, reading, short_edition):
    set_page(member, short_edition, 10)

    note = client.post(f"/readings/{reading.id}/notes", json={"page": 30, "text": "Hm"}).json

    assert (note["page"], note["pageCount"], note["viewerPage"]["isApproximate"]) == (
        30,
        300,
        False,
    )


def test_notes_of_two_editions_are_listed_by_position(owner_client, owner, reading):
    for page, page_count in [(160, 300), (200, 400), (140, 300)]:
        create_note(owner, reading, page, page_count=page_count)

    notes = owner_client.get_all_items(f"/readings/{reading.id}/notes", limit=1)

    assert [note["page"] for note in notes] == [140, 200, 160]


def test_edition_in_progress_is_preferred_to_a_finished_one(
    client, member, reading, book, short_edition
):
    create_shelf_entry(member, book, shelf="read")
    set_page(member, short_edition, 10)

    assert client.get(f"/readings/{reading.id}").json["viewerBook"]["id"] == str(short_edition.id)


def test_note_requires_a_page_count(client, member, reading):
    set_page(member, create_book(pages=None), 10)

    response = client.post(f"/readings/{reading.id}/notes", json={"page": 5, "text": "Hm"})

    assert get_error(response) == (409, "page_count_required")


@pytest.mark.parametrize(("page_count", "expected_count"), [(None, 0), (300, 0), (200, 1)])
def test_own_page_count_decides_for_a_record_without_one(
    client, member, owner, reading, page_count, expected_count
):
    create_note(owner, reading, 200)

    set_page(member, create_book(pages=None), 100, page_count=page_count)

    assert len(client.get_all_items(f"/readings/{reading.id}/notes")) == expected_count


def test_passed_notes_are_other_members_notes_in_the_range(
    client, member, owner, reading, short_edition
):
    for author, page in [(owner, 100), (owner, 101), (member, 150), (owner, 200), (owner, 201)]:
        create_note(author, reading, page)
    query = {"previousPage": 75, "page": 150, "pageCount": 300}

    response = client.get(f"/books/{short_edition.id}/passed-notes", query_string=query)

    assert response.json == {"count": 2, "readingId": str(reading.id)}


def test_passed_notes_omit_clubs_of_other_users(owner, reading, book):
    create_note(owner, reading, 100)
    query = {"previousPage": 0, "page": 400, "pageCount": 400}

    response = create_client(create_user()).get(
        f"/books/{book.id}/passed-notes", query_string=query
    )

    assert response.json == {"count": 0, "readingId": None}


def test_viewer_page_converts_a_spoiler_page(client, member, book, short_edition):
    set_page(member, short_edition, 180)

    response = client.get(f"/books/{book.id}/viewer-page?page=240&pageCount=400")

    assert response.json == {"page": 180, "isApproximate": True, "isReached": True}


@pytest.mark.usefixtures("reading")
def test_spoiler_page_defaults_to_the_senders_edition_of_the_reading(member, club, short_edition):
    set_page(member, short_edition, 10)

    message = ChatClient(member, club).send_message(isSpoiler=True, spoilerPage=240)

    assert (message["spoilerBookId"], message["spoilerPageCount"]) == (str(short_edition.id), 300)
