import io
from datetime import date

import pytest

from derkenar.services.imports.shelf_files import parse_shelf_file
from tests.support.shelf_imports import ISBN, build_csv, build_row


def parse_rows(*rows):
    return parse_shelf_file(io.BytesIO(build_csv(rows)))


def parse_row(**overrides):
    return parse_rows(build_row(**overrides))[0]


def test_reads_a_storygraph_row():
    [row] = parse_rows(
        {
            "Title": "Momo",
            "Authors": "Michael Ende",
            "Contributors": "Leman Çalışkan (Translator), Ali Ses (Narrator)",
            "ISBN/UID": "B00ABCDEFG",
            "Read Status": "read",
            "Last Date Read": "2025/06/26",
            "Star Rating": "4.5",
        }
    )

    assert row.book_values["translators"] == ["Leman Çalışkan"]
    assert (row.shelf, row.rating, row.finished_at) == ("read", 4.5, date(2025, 6, 26))


@pytest.mark.parametrize(
    ("cell", "expected"),
    [("0", None), ("", None), ("4.0", 4), ("4,5", 4.5), ("4.25", 4.5), ("3.75", 4), ("0.1", 0.5)],
)
def test_rounds_a_rating_half_up(cell, expected):
    assert parse_row(my_rating=cell).rating == expected


@pytest.mark.parametrize(
    ("cell", "expected"),
    [("to-read", "want"), ("Currently Reading", "reading"), ("OKUDUM", "read"), ("paused", None)],
)
def test_maps_shelf_names(cell, expected):
    assert parse_row(exclusive_shelf=cell).shelf == expected


def test_isbn10_column_replaces_a_rounded_isbn13():
    assert parse_row(isbn13="9.78975E+12", isbn='="9753638027"').book_values["isbn13"] == ISBN


def test_empty_finish_date_stays_empty():
    assert parse_row(date_read="", date_added="2020/01/02").finished_at is None


def test_date_order_comes_from_the_whole_file():
    rows = parse_rows(build_row(date_read="2/1/2018"), build_row(date_added="1/26/2018"))

    assert rows[0].finished_at == date(2018, 2, 1)


def test_review_and_private_note_become_one_plain_note():
    row = parse_row(my_review="Ağır.<br/>Sonu <i>iyi</i>.", private_notes="<b> kalsın")

    assert row.note == "Ağır.\nSonu iyi.\n\n<b> kalsın"


def test_volume_named_after_its_series_keeps_its_number():
    assert parse_row(title="İnce Memed (İnce Memed, #2)").book_values["title"] == "İnce Memed 2"


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"my_rating": "9"}, ("unreadable", "invalid_rating")),
        ({"date_read": "01/02/2018"}, ("unreadable", "ambiguous_date")),
        ({"date_read": "2999/01/01"}, ("unreadable", "invalid_date")),
        ({"title": ""}, ("unreadable", "missing_title")),
        ({"title": "", "isbn13": "9.78975E+12"}, ("unreadable", "rounded_isbn")),
        ({"isbn13": "9.78975E+12"}, ("queued", "rounded_isbn")),
        ({"date_read": "2018"}, ("queued", "partial_date")),
        ({"year_published": "yakında"}, ("queued", None)),
    ],
)
def test_explains_an_unusable_cell(overrides, expected):
    row = parse_row(**overrides)

    assert (row.status, row.error_code) == expected
