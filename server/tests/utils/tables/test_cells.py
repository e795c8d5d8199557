import pytest
from hypothesis import given, seed, strategies

from derkenar.utils.tables.cells import (
    clean_cell,
    convert_html_to_text,
    escape_formula,
    parse_isbn_cell,
    parse_page_cell,
    parse_year_cell,
)
from derkenar.utils.tables.errors import RowError


@pytest.mark.parametrize(
    "cell",
    [
        '="9789753638029"',
        "'9789753638029",
        "9789753638029.0",
        "9.789.753.638.029",
        "9.789753638029E+12",
        "ISBN 975-363-802-7",
    ],
)
def test_parse_isbn_cell_ignores_spreadsheet_decoration(cell):
    assert parse_isbn_cell(cell) == "9789753638029"


@pytest.mark.parametrize("cell", ["", '=""', "N/A"])
def test_parse_isbn_cell_returns_none_for_an_empty_cell(cell):
    assert parse_isbn_cell(cell) is None


@pytest.mark.parametrize("cell", ["9.78975E+12", "9,78975E+12", "9789750000000"])
def test_parse_isbn_cell_never_guesses_a_rounded_number(cell):
    with pytest.raises(RowError, match="rounded by a spreadsheet"):
        parse_isbn_cell(cell)


@pytest.mark.parametrize(
    "cell", ["2021", "2021.0", "2.021,0", "1.03.2021", "2021-03-01T00:00:00", "Mart 2021"]
)
def test_parse_year_cell_finds_the_year(cell):
    assert parse_year_cell(cell, 1000, 2100) == 2021


@pytest.mark.parametrize("cell", ["", "0", "0.0", "-", "0000-00-00"])
def test_parse_year_cell_returns_none_for_an_unknown_year(cell):
    assert parse_year_cell(cell, 1000, 2100) is None


@pytest.mark.parametrize("cell", ["01.03.21", "44256", "1998-2021", "yakında"])
def test_parse_year_cell_rejects_an_unclear_year(cell):
    with pytest.raises(RowError, match=cell):
        parse_year_cell(cell, 1000, 2100)


@pytest.mark.parametrize(
    ("cell", "expected"),
    [("160", 160), ("160.0", 160), ("160 sayfa", 160), ("1.025", 1025), ("0", None), ("", None)],
)
def test_parse_page_cell_returns_the_page_count(cell, expected):
    assert parse_page_cell(cell, 10_000) == expected


@pytest.mark.parametrize("cell", ["-5", "12.5", "çok", "10001"])
def test_parse_page_cell_rejects_other_values(cell):
    with pytest.raises(RowError, match=cell):
        parse_page_cell(cell, 10_000)


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("Ağır.<br/><br/>Sonu <i>çok</i> iyi &amp; sert.", "Ağır.\n\nSonu çok iyi & sert."),
        ('<spoiler>Dönmüyor.</spoiler> <a href="/x">Bak</a>', "Dönmüyor. Bak"),
        ("<Kar> <3, a <b ve c> d, ?x=1&copy=2", "<Kar> <3, a <b ve c> d, ?x=1&copy=2"),
    ],
)
def test_convert_html_to_text_removes_only_markup(cell, expected):
    assert convert_html_to_text(cell) == expected


@pytest.mark.parametrize("text", ["=1+1", "+90", "-madde", "@elif"])
def test_escape_formula_prefixes_an_apostrophe(text):
    assert escape_formula(text) == f"'{text}"


@seed(1)
@given(strategies.text("'=+-@ a").map(str.strip))
def test_clean_cell_undoes_escape_formula(text):
    assert clean_cell(escape_formula(text)) == text
