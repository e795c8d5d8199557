import pytest
from sqlalchemy import select

from derkenar.extensions import db
from derkenar.models.book import Book
from derkenar.services.imports import catalog
from tests.factories.books import create_book
from tests.support.database import count_rows, record_statements, reload_row

ISBN = "9789754589023"
OTHER_ISBN = "9789753638029"
HEADER = "isbn,title,authors,publisher,year,pages"
ROW = f"{ISBN},Suç ve Ceza,Fyodor Dostoyevski,İş Bankası,2022,687"
OTHER_ROW = f"{OTHER_ISBN},Kürk Mantolu Madonna,Sabahattin Ali,,,"


@pytest.fixture
def run_import(app, tmp_path):
    def run_command(lines, *options):
        path = tmp_path / "catalog.csv"
        path.write_text("\n".join(lines), encoding="utf-8")
        return app.test_cli_runner().invoke(args=["catalog", "import", str(path), *options])

    return run_command


def test_reads_every_field_from_turkish_headers(run_import):
    run_import(
        [
            "Barkod;Kitap Adı;Özgün Adı;YAZAR;ÇEVİRMEN;yayinevi;Yayın Tarihi;Sayfa Sayısı;Açıklama",
            f"{ISBN};Küçük Prens;Le Petit Prince;Saint-Exupéry, Antoine de;"
            "Tomris Uyar, Cemal Süreya;Can;1.03.2019;112;Bir masal.",
        ]
    )

    expected = {
        "isbn13": ISBN,
        "title": "Küçük Prens",
        "original_title": "Le Petit Prince",
        "authors": ["Antoine de Saint-Exupéry"],
        "translators": ["Tomris Uyar", "Cemal Süreya"],
        "publisher": "Can",
        "year": 2019,
        "pages": 112,
        "description": "Bir masal.",
    }
    book = db.session.scalars(select(Book)).one()
    assert {name: getattr(book, name) for name in expected} == expected


def test_second_run_adds_nothing(run_import):
    run_import([HEADER, ROW])

    result = run_import([HEADER, ROW])

    assert result.stdout == "1 rows: 0 added, 0 updated, 1 unchanged, 0 rejected.\n"


def test_fills_only_the_empty_fields_of_a_known_isbn(run_import):
    book = create_book(isbn13=ISBN, title="Stored", pages=700)

    run_import([HEADER, ROW])

    reload_row(book)
    assert (book.title, book.pages, book.year) == ("Stored", 700, 2022)


def test_overwrite_replaces_stored_values(run_import):
    book = create_book(isbn13=ISBN, title="Stored")

    run_import([HEADER, ROW], "--overwrite")

    assert reload_row(book).title == "Suç ve Ceza"


def test_empty_or_zero_cell_never_erases_a_value(run_import):
    create_book(isbn13=ISBN, publisher="Can", year=2020, pages=700)

    result = run_import([HEADER, f"{ISBN},,,,0,0"], "--overwrite")

    assert "1 unchanged" in result.stdout


def test_dry_run_reports_the_result_and_saves_nothing(run_import):
    result = run_import([HEADER, ROW], "--dry-run")

    assert "1 added" in result.stdout
    assert count_rows(Book) == 0


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("9780000000001,Kar,Orhan Pamuk", "isbn '9780000000001' is not a valid ISBN"),
        ("9.78975E+12,Kar,Orhan Pamuk", "isbn '9.78975E+12' was rounded"),
        (",Kar,Orhan Pamuk", "isbn is empty"),
        (f"{OTHER_ISBN},,Orhan Pamuk", "title is empty"),
        (f"{OTHER_ISBN},Kar,", "authors is empty"),
        (f"{OTHER_ISBN},{'a' * 999},Orhan Pamuk", "title has 999 characters"),
        (f"{OTHER_ISBN},Kar,Orhan Pamuk,,yakında", "year 'yakında'"),
        (f"{OTHER_ISBN},Kar,Orhan Pamuk,,,,fazla", "the row has 7 cells"),
        (ROW, f"isbn {ISBN} repeats line 2"),
    ],
)
def test_reports_a_rejected_row_and_imports_the_rest(run_import, row, expected_reason):
    result = run_import([HEADER, ROW, row])

    assert f"Line 3 rejected: {expected_reason}" in result.stdout
    assert count_rows(Book) == 1


def test_names_a_missing_column_and_the_option_that_maps_it(run_import):
    result = run_import(["isbn,Ad,yazar", f"{ISBN},Kar,Orhan Pamuk"])

    assert result.exit_code == 1
    assert "No column for title" in result.stderr
    assert "--column FIELD=HEADER" in result.stderr


def test_column_option_maps_an_unknown_header(run_import):
    run_import(["isbn,Ad,yazar", f"{ISBN},Kar,Orhan Pamuk"], "--column", "title=Ad")

    assert count_rows(Book, Book.title == "Kar") == 1


def test_fails_when_no_row_is_usable(run_import):
    assert run_import([HEADER, "1,Kar,Orhan Pamuk"]).exit_code == 1


def test_reports_progress_after_each_batch(run_import, monkeypatch):
    monkeypatch.setattr(catalog, "BATCH_ROW_COUNT", 1)

    result = run_import([HEADER, ROW, OTHER_ROW])

    assert result.stderr.splitlines() == ["1 rows processed", "2 rows processed"]


def test_statement_count_does_not_grow_with_a_batch(run_import):
    with record_statements() as one_row_statements:
        run_import([HEADER, ROW], "--dry-run")
    with record_statements() as two_row_statements:
        run_import([HEADER, ROW, OTHER_ROW], "--dry-run")

    assert len(two_row_statements) == len(one_row_statements)


def test_groups_editions_from_different_batches_into_one_work(run_import, monkeypatch):
    monkeypatch.setattr(catalog, "BATCH_ROW_COUNT", 1)

    run_import([HEADER, ROW, ROW.replace(ISBN, OTHER_ISBN)])

    first_work_id, second_work_id = db.session.scalars(select(Book.work_id))
    assert first_work_id == second_work_id
