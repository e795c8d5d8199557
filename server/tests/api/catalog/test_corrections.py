import pytest

from tests.factories.books import create_book
from tests.factories.users import create_moderator, create_user
from tests.support.clients import create_client, get_error
from tests.support.database import reload_row
from tests.support.notifications import list_notification_kinds

PATH = "/moderation/books/corrections"


def submit_correction(user, book, **body):
    return create_client(user).post(f"/books/{book.id}/corrections", json=body)


def list_corrections():
    return create_client(create_moderator()).get_all_items(PATH)


def decide_first_correction(decision):
    path = f"{PATH}/{list_corrections()[0]['id']}/decision"
    return create_client(create_moderator()).put(path, json={"decision": decision})


def test_correction_lists_only_the_fields_that_differ():
    book = create_book(pages=160)

    submit_correction(create_user(), book, title=book.title, pages=164)

    expected = [{"field": "pages", "currentText": "160", "proposedText": "164"}]
    assert list_corrections()[0]["changes"] == expected


def test_correction_needs_a_change_or_a_note():
    response = submit_correction(create_user(), create_book(pages=160), pages=160)

    assert get_error(response) == (422, "correction_empty")


def test_repeated_correction_is_stored_once():
    user, book = create_user(), create_book()

    submit_correction(user, book, note="Kapak yanlış.")
    submit_correction(user, book, note="Kapak yanlış.")

    assert [correction["note"] for correction in list_corrections()] == ["Kapak yanlış."]


@pytest.mark.parametrize(("decision", "expected_pages"), [("apply", 164), ("dismiss", 160)])
def test_decision_closes_the_correction(decision, expected_pages):
    book = create_book(pages=160)
    submit_correction(create_user(), book, pages=164)

    decide_first_correction(decision)

    assert (reload_row(book).pages, list_corrections()) == (expected_pages, [])


def test_applied_correction_notifies_its_author():
    user = create_user()
    submit_correction(user, create_book(), pages=164)

    decide_first_correction("apply")

    assert list_notification_kinds(user) == ["correction_applied"]


def test_correction_with_a_taken_isbn_stays_open():
    isbn13 = create_book(isbn13="9789753638029").isbn13
    submit_correction(create_user(), create_book(), isbn13=isbn13)

    response = decide_first_correction("apply")

    assert get_error(response) == (409, "isbn_taken")
    assert len(list_corrections()) == 1
