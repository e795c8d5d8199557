from datetime import timedelta

import pytest

from derkenar.models.book import Book
from derkenar.models.shelf import ShelfEntry
from derkenar.models.shelf_import import ShelfImportRow
from derkenar.services.imports import shelf_job
from derkenar.services.imports.shelf_files import MAX_SHELF_FILE_BYTES, MAX_SHELF_ROW_COUNT
from derkenar.services.imports.shelf_imports import delete_expired_shelf_imports
from derkenar.utils.clock import get_current_time
from tests.factories.books import create_book
from tests.factories.users import create_user
from tests.support.clients import create_client, get_error
from tests.support.database import count_rows, record_statements
from tests.support.shelf_imports import (
    ISBN,
    OTHER_ISBN,
    build_csv,
    build_row,
    confirm_import,
    list_import_rows,
    preview_rows,
    run_import_job,
    upload_file,
)


def test_import_passes_through_its_states(user):
    client = create_client(user)

    created = upload_file(user, build_csv([build_row()])).json
    path = f"/shelf-imports/{created['id']}"
    run_import_job()
    matched = client.get(path).json
    confirmed = client.put(f"{path}/confirmation").json
    run_import_job()

    states = [item["state"] for item in (created, matched, confirmed, client.get(path).json)]
    assert states == ["matching", "awaiting_confirmation", "applying", "completed"]


def test_percent_encoded_file_name_is_decoded(user):
    response = upload_file(user, build_csv([build_row()]), file_name="Raf%C4%B1m%202026.csv")

    assert response.json["fileName"] == "Rafım 2026.csv"


def test_preview_counts_each_status(user):
    create_book(isbn13=ISBN)
    rows = [build_row(), build_row(isbn13=OTHER_ISBN), build_row(title="Ses"), build_row(title="")]

    counts = create_client(user).get(preview_rows(user, *rows)).json["statusCounts"]

    assert counts == {"queued": 0, "matched": 1, "uncertain": 1, "new": 1, "unreadable": 1}


def test_nothing_changes_before_confirmation(user):
    preview_rows(user, build_row())

    assert (count_rows(Book), count_rows(ShelfEntry)) == (0, 0)


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (b"a" * (MAX_SHELF_FILE_BYTES + 1), (413, "import_file_too_large")),
        (b"a" * (MAX_SHELF_FILE_BYTES + 100_000), (413, "import_file_too_large")),
        (b"Title\n" + b"Kar\n" * (MAX_SHELF_ROW_COUNT + 1), (422, "import_too_many_rows")),
        (b"Name,Price\nKar,10\n", (422, "import_column_missing")),
        (b"Title,Kitap\nSnow,Kar\n", (422, "import_table_ambiguous")),
        (b"PK\x03\x04truncated", (422, "import_file_unreadable")),
        (b"Title,Author\n", (422, "import_empty")),
    ],
    ids=["file_size", "body_size", "row_count", "columns", "ambiguous", "corrupt", "empty"],
)
def test_upload_refuses_an_unusable_file(user, content, expected_error):
    assert get_error(upload_file(user, content)) == expected_error


def test_pasted_isbns_are_each_matched_or_explained(user):
    create_book(isbn13=ISBN)
    body = {"text": f"ISBN 978 975 363 802 9\n\n{OTHER_ISBN}, 123", "shelf": "want"}

    import_id = create_client(user).post("/shelf-imports/isbns", json=body).json["id"]
    run_import_job()

    rows = list_import_rows(user, f"/shelf-imports/{import_id}")
    results = {(row["lineNumber"], row["errorCode"]) for row in rows}
    assert results == {(1, None), (3, "unknown_isbn"), (3, "invalid_isbn")}


def test_chosen_candidate_is_shelved(user):
    book = create_book(isbn13=ISBN)
    path = preview_rows(user, build_row(isbn13=OTHER_ISBN))
    [row] = list_import_rows(user, path, status="uncertain")

    create_client(user).put(f"{path}/rows/{row['id']}/book", json={"bookId": book.id})
    confirm_import(user, path)

    assert count_rows(ShelfEntry, ShelfEntry.book_id == book.id) == 1


def test_choice_must_be_a_candidate(user):
    create_book(isbn13=ISBN)
    path = preview_rows(user, build_row(isbn13=OTHER_ISBN))
    [row] = list_import_rows(user, path)

    body = {"bookId": create_book(title="Kar").id}
    response = create_client(user).put(f"{path}/rows/{row['id']}/book", json=body)

    assert get_error(response) == (422, "invalid_input")


def test_preview_lists_custom_shelves(user):
    path = preview_rows(user, build_row(exclusive_shelf="did-not-finish"), build_row(title="Ses"))

    custom_shelves = create_client(user).get(path).json["customShelves"]

    assert custom_shelves == [{"name": "did-not-finish", "rowCount": 1}]


def test_confirmation_maps_a_custom_shelf(user):
    path = preview_rows(user, build_row(exclusive_shelf="did-not-finish"))

    confirm_import(user, path, shelfMappings=[{"name": "did-not-finish", "shelf": "want"}])

    assert count_rows(ShelfEntry, ShelfEntry.shelf == "want") == 1


def test_row_on_an_unmapped_shelf_is_skipped_with_its_reason(user):
    [row] = confirm_import(user, preview_rows(user, build_row(exclusive_shelf="did-not-finish")))

    assert (row["outcome"], row["errorCode"]) == ("skipped", "unmapped_shelf")


def test_confirmation_is_refused_while_matching(user):
    import_id = upload_file(user, build_csv([build_row()])).json["id"]

    response = create_client(user).put(f"/shelf-imports/{import_id}/confirmation")

    assert get_error(response) == (409, "import_state_conflict")


def test_repeated_confirmation_changes_nothing(user):
    path = preview_rows(user, build_row())
    confirm_import(user, path)

    assert create_client(user).put(f"{path}/confirmation").json["state"] == "completed"


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("DELETE", ""), ("GET", "/rows"), ("PUT", "/confirmation")]
)
def test_import_is_hidden_from_other_users(user, method, suffix):
    path = preview_rows(user, build_row())

    assert create_client(create_user()).open(path + suffix, method=method).status_code == 404


def test_deleted_import_leaves_the_list(user):
    client = create_client(user)

    client.delete(preview_rows(user, build_row()))

    assert client.get_all_items("/shelf-imports") == []


def test_expired_import_is_deleted_with_its_rows(user, time_machine):
    preview_rows(user, build_row())
    time_machine.move_to(get_current_time() + timedelta(days=31))

    delete_expired_shelf_imports()

    assert count_rows(ShelfImportRow) == 0


def test_unexpected_error_fails_the_import(user, monkeypatch):
    monkeypatch.setattr(shelf_job, "match_rows", lambda *_arguments: 1 / 0)

    path = preview_rows(user, build_row())

    assert create_client(user).get(path).json["state"] == "failed"


def test_row_list_runs_a_fixed_number_of_statements(user):
    create_book(isbn13=ISBN)
    path = preview_rows(user, *[build_row(isbn13=OTHER_ISBN)] * 5)
    client = create_client(user)

    with record_statements() as statements:
        client.get(f"{path}/rows")

    assert len(statements) == 3
