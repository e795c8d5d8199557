import contextlib
import csv
import io
from datetime import date

import openpyxl
import pytest
from hypothesis import given, seed, settings, strategies

from derkenar.utils.tables.errors import TableError, TableErrorCode
from derkenar.utils.tables.header import TableSchema, override_columns
from derkenar.utils.tables.parser import parse_table
from derkenar.utils.tables.sources import ENCODING_SAMPLE_BYTES

SCHEMA = TableSchema({"title": ["title", "Kitap Adı"], "author": ["author", "Yazar"]}, [["title"]])
ROWS = [["Kitap Adı", "Yazar"], ["Çalıkuşu", "Reşat Nuri Güntekin"]]
EXPECTED_VALUES = [{"title": "Çalıkuşu", "author": "Reşat Nuri Güntekin"}]


def build_csv(rows, encoding="utf-8", **dialect):
    output = io.StringIO()
    csv.writer(output, **dialect).writerows(rows)
    return output.getvalue().encode(encoding)


def build_workbook(**rows_by_sheet):
    workbook = openpyxl.Workbook(write_only=True)
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def parse_records(content, schema=SCHEMA, max_bytes=10_000_000, sheet_name=None):
    return list(parse_table(io.BytesIO(content), schema, max_bytes, sheet_name))


def parse_values(content, **options):
    return [record.values for record in parse_records(content, **options)]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1254"])
@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
def test_reads_each_encoding_and_delimiter(encoding, delimiter):
    assert parse_values(build_csv(ROWS, encoding, delimiter=delimiter)) == EXPECTED_VALUES


@pytest.mark.parametrize("line_terminator", ["\n", "\r\n", "\r"])
def test_reads_each_line_terminator(line_terminator):
    assert parse_values(build_csv(ROWS, lineterminator=line_terminator)) == EXPECTED_VALUES


@pytest.mark.parametrize("padding", ["", " "])
def test_reads_utf8_when_the_encoding_sample_ends_inside_a_character(padding):
    title = "ç" * 50_000
    row_count = ENCODING_SAMPLE_BYTES // len(title.encode()) + 1

    values = parse_values(build_csv([["title" + padding], *[[title]] * row_count]))

    assert values[-1] == {"title": title}


@pytest.mark.parametrize("column_name", ["kitap_adi", "KİTAP ADI", "KitapAdı", " TITLE "])
def test_matches_a_column_name_in_any_spelling(column_name):
    assert parse_values(build_csv([[column_name], ["Kar"]])) == [{"title": "Kar"}]


def test_ignores_terminal_color_codes():
    content = b"title;\x1b[1mauthor\x1b[0m\n\x1b[1;32mKar\x1b[m\x1b[K;Orhan Pamuk\n"

    assert parse_values(content) == [{"title": "Kar", "author": "Orhan Pamuk"}]


def test_skips_rows_above_the_header():
    assert parse_values(build_csv([["Stok listesi"], ["Yazar"], [], *ROWS])) == EXPECTED_VALUES


def test_numbers_a_record_by_its_first_line():
    records = parse_records(b'title\n"two\nlines"\n\n,\nKar\n')

    assert [record.line_number for record in records] == [2, 6]


def test_reports_a_row_with_more_cells_than_the_header():
    [record] = parse_records(b"title,author\nEvet,Hayir,Ali\n")

    assert record.syntax_error == "the row has 3 cells but the header has 2"


def test_reports_the_lines_that_an_unclosed_quote_consumes():
    [record] = parse_records(b'title\n"Kar\nDava\n')

    assert "up to line 3" in record.syntax_error


def test_continues_after_a_malformed_row():
    assert parse_values(b'title\n"Kar" x\nDava\n')[-1] == {"title": "Dava"}


def test_names_a_missing_column_and_the_columns_found():
    with pytest.raises(TableError, match=r"No column for title.*'Eser', 'Yazar'"):
        parse_records(b"Eser,Yazar\nKar,Orhan Pamuk\n")


def test_names_ambiguous_columns():
    with pytest.raises(TableError, match="for title: 'title', 'kitap_adi'"):
        parse_records(b"title,kitap_adi\nSnow,Kar\n")


def test_column_override_resolves_an_ambiguity():
    schema = override_columns(SCHEMA, {"title": "Kitap Adı"})

    assert parse_values(b"title,kitap_adi\nSnow,Kar\n", schema=schema) == [{"title": "Kar"}]


def test_column_override_requires_its_column():
    with pytest.raises(TableError, match="No column for author"):
        parse_records(build_csv(ROWS), override_columns(SCHEMA, {"author": "Müellif"}))


def test_refuses_a_file_over_the_size_limit():
    with pytest.raises(TableError, match="the limit is 10"):
        parse_records(build_csv(ROWS), max_bytes=10)


def test_reads_the_worksheet_that_holds_the_table():
    assert parse_values(build_workbook(Notes=[["Liste"]], Books=ROWS)) == EXPECTED_VALUES


def test_reads_worksheet_numbers_and_dates_as_text():
    content = build_workbook(Books=[["title", "author"], [9789753638029, date(2023, 8, 16)]])

    assert parse_values(content) == [{"title": "9789753638029", "author": "2023-08-16 00:00:00"}]


def test_refuses_to_choose_between_two_worksheets():
    with pytest.raises(TableError, match="'First', 'Second'"):
        parse_records(build_workbook(First=ROWS, Second=ROWS))


def test_reads_the_named_worksheet():
    content = build_workbook(First=[["title"], ["Kar"]], Second=ROWS)

    assert parse_values(content, sheet_name="Second") == EXPECTED_VALUES


def test_refuses_a_workbook_that_expands_past_the_limit():
    content = build_workbook(
        Books=[["title"], *[[f"{index}" + "a" * 30_000] for index in range(9)]]
    )

    with pytest.raises(TableError, match="expands to"):
        parse_records(content, max_bytes=len(content))


def test_refuses_a_truncated_workbook():
    with pytest.raises(TableError) as raised:
        parse_records(build_workbook(Books=ROWS)[:-100])

    assert raised.value.code is TableErrorCode.UNREADABLE


@seed(1)
@settings(deadline=None)
@given(
    strategies.lists(strategies.text('abçğıİöşü ,;\t"\n').map(lambda text: f"a{text}z")),
    strategies.sampled_from(",;\t"),
    strategies.sampled_from(["utf-8", "utf-16", "cp1254"]),
)
def test_written_cells_are_read_back(titles, delimiter, encoding):
    rows = [ROWS[0], *([title, "Ali"] for title in titles)]

    values = parse_values(build_csv(rows, encoding, delimiter=delimiter))

    assert [value["title"] for value in values] == titles


@seed(1)
@settings(deadline=None)
@given(strategies.sampled_from([b"", b"title\n", b"PK\x03\x04"]), strategies.binary())
def test_arbitrary_bytes_give_storable_text_or_a_table_error(prefix, content):
    with contextlib.suppress(TableError):
        assert all("\0" not in value.get("title", "") for value in parse_values(prefix + content))
