from derkenar.models.book import BookStatus
from tests.factories.books import create_book, create_shelf_entry
from tests.factories.users import create_moderator, create_user
from tests.support.clients import create_client, get_error
from tests.support.database import record_statements
from tests.support.notifications import list_notification_kinds, list_notifications
from tests.support.shelf_imports import build_row, import_rows

PATH = "/moderation/books/suggestions"


def create_suggestion(suggester=None, **overrides):
    suggester = suggester or create_user()
    return create_book(status=BookStatus.PENDING, suggested_by_id=suggester.id, **overrides)


def send_decision(book_ids, decision, **fields):
    body = {"bookIds": book_ids, "decision": decision, **fields}
    return create_client(create_moderator()).put(f"{PATH}/decision", json=body)


def list_suggestions():
    return create_client(create_moderator()).get_all_items(PATH, limit=1)


def test_most_shelved_suggestion_comes_first():
    create_shelf_entry(create_user(), create_suggestion(title="Shelved"))
    create_suggestion(title="Unshelved")
    create_book(title="Published")

    assert [book["title"] for book in list_suggestions()] == ["Shelved", "Unshelved"]


def test_suggestion_list_runs_one_statement_besides_authentication():
    create_suggestion()
    client = create_client(create_moderator())

    with record_statements() as statements:
        client.get(PATH)

    assert len(statements) == 2


def test_queue_counts_only_pending_books():
    create_suggestion()
    create_book()

    counts = create_client(create_moderator()).get("/moderation/books/queue-counts").json

    assert counts == {"suggestionCount": 1, "correctionCount": 0}


def test_approved_books_become_searchable():
    send_decision([create_suggestion(title="Ses").id, create_suggestion().id], "approve")

    assert len(create_client(create_user()).get_all_items("/books", q="sabahattin")) == 2


def test_repeated_approval_notifies_the_suggester_once():
    suggester = create_user()
    book = create_suggestion(suggester)

    send_decision([book.id], "approve")
    send_decision([book.id], "approve")

    assert list_notification_kinds(suggester) == ["suggestion_approved"]


def test_approving_an_imports_books_notifies_the_importer_once():
    importer = create_user()
    import_rows(importer, build_row(), build_row(title="Ses"))

    send_decision([book["id"] for book in list_suggestions()], "approve")

    assert list_notification_kinds(importer) == ["suggestion_approved"]


def test_rejection_tells_the_suggester_the_reason():
    suggester = create_user()

    send_decision([create_suggestion(suggester).id], "reject", reason="Kitap değil.")

    [notification] = list_notifications(suggester)
    assert notification["kind"] == "suggestion_rejected"
    assert "Kitap değil." in notification.values()


def test_rejection_needs_a_reason():
    assert get_error(send_decision([create_suggestion().id], "reject")) == (422, "invalid_input")


def test_published_book_cannot_be_rejected():
    response = send_decision([create_book().id], "reject", reason="Geç kaldım.")

    assert get_error(response) == (409, "suggestion_already_decided")


def test_approval_reverses_a_rejection():
    book = create_book(status=BookStatus.REJECTED, rejection_reason="Eksik.")

    send_decision([book.id], "approve")

    published = create_client(create_user()).get(f"/books/{book.id}").json
    assert (published["status"], published["rejectionReason"]) == ("published", None)
