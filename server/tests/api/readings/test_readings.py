from functools import partial

from derkenar.models.reading import Reading
from tests.factories.books import create_book, create_shelf_entry
from tests.factories.clubs import create_club
from tests.factories.events import create_event
from tests.factories.readings import create_note, create_reading
from tests.factories.users import create_user
from tests.support.clients import create_client, get_error, run_concurrently
from tests.support.database import count_rows, record_statements
from tests.support.notifications import list_notification_kinds


def start_reading(client, club, book):
    return client.post(f"/clubs/{club.id}/readings", json={"bookId": book.id})


def list_history(client, club):
    return client.get_all_items(f"/clubs/{club.id}/readings")


def test_club_shows_its_current_book_to_everyone(owner_client, club, book):
    start_reading(owner_client, club, book)

    [listed_club] = create_client(create_user()).get_all_items("/clubs")

    assert listed_club["currentReading"]["book"]["id"] == str(book.id)


def test_repeated_start_notifies_once(owner_client, member, club, book):
    first, second = [start_reading(owner_client, club, book).json for _ in range(2)]

    assert first["id"] == second["id"]
    assert list_notification_kinds(member) == ["reading_started"]


def test_starting_another_book_finishes_the_current_reading(owner_client, club, reading):
    start_reading(owner_client, club, create_book(title="Aylak Adam"))

    current, previous = list_history(owner_client, club)

    assert (current["book"]["title"], current["finishedAt"]) == ("Aylak Adam", None)
    assert previous["id"] == str(reading.id)
    assert previous["finishedAt"]


def test_concurrent_starts_leave_one_current_reading(owner_client, club):
    bodies = [{"bookId": create_book(title=f"Book {index}").id} for index in range(4)]
    path = f"/clubs/{club.id}/readings"

    run_concurrently([partial(owner_client.post, path, json=body) for body in bodies])

    assert count_rows(Reading, Reading.finished_at.is_(None)) == 1


def test_history_counts_each_members_rating_of_any_edition_once(
    owner_client, owner, member, club, book, short_edition, reading
):
    create_shelf_entry(owner, book, rating=5)
    create_shelf_entry(member, book, rating=2)
    create_shelf_entry(member, short_edition, rating=4)
    create_shelf_entry(create_user(), book, rating=0.5)

    owner_client.put(f"/readings/{reading.id}/completion")

    [finished] = list_history(owner_client, club)
    assert (finished["ratingSum"], finished["ratingCount"]) == (8, 2)


def test_deleted_reading_leaves_no_history(owner_client, club, reading):
    owner_client.delete(f"/readings/{reading.id}")

    assert list_history(owner_client, club) == []


def test_reading_with_notes_cannot_be_deleted(owner_client, member, club, reading):
    create_note(member, reading)

    response = owner_client.delete(f"/readings/{reading.id}")

    assert get_error(response) == (409, "reading_has_notes")
    assert list_history(owner_client, club)[0]["finishedAt"] is None


def test_event_about_any_edition_links_to_the_reading(client, club, short_edition, reading):
    event = create_event(club, book_id=short_edition.id)

    assert client.get(f"/events/{event.id}").json["readingId"] == str(reading.id)


def test_event_hides_the_reading_from_non_members(club, reading):
    event = create_event(club, book_id=reading.book_id)

    assert create_client(create_user()).get(f"/events/{event.id}").json["readingId"] is None


def test_book_lists_clubs_that_read_any_edition(client, short_edition, reading):
    create_reading(create_club(), create_book(title="Aylak Adam"))

    clubs = client.get_all_items(f"/books/{short_edition.id}/clubs")

    assert [club["id"] for club in clubs] == [str(reading.club_id)]


def test_collection_orders_books_by_club_count(client, reading):
    shared_book = create_book(title="Aylak Adam")
    for _ in range(2):
        create_reading(create_club(), shared_book)

    books = client.get_all_items("/book-collections", collection="clubs", limit=1)

    assert [book["id"] for book in books] == [str(shared_book.id), str(reading.book_id)]


def test_deleted_club_leaves_the_library(owner_client, client, reading):
    owner_client.delete(f"/clubs/{reading.club_id}")

    assert client.get_all_items("/book-collections", collection="clubs") == []
    assert client.get_all_items(f"/books/{reading.book_id}/clubs") == []


def test_reading_detail_runs_three_statements(client, reading):
    path = f"/readings/{reading.id}"

    with record_statements() as statements:
        client.get(path)

    assert len(statements) == 3
