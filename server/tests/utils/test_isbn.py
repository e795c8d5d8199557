import pytest
from hypothesis import given, seed, strategies

from derkenar.utils.isbn import parse_isbn


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("9789753638029", "9789753638029"),
        ("978-975-363-802-9", "9789753638029"),
        (" 978 975 363 802 9 ", "9789753638029"),
        ("979-10-90636-07-1", "9791090636071"),
        ("2253002690", "9782253002697"),
        ("080442957X", "9780804429573"),
        ("0-8044-2957-x", "9780804429573"),
    ],
)
def test_parse_isbn_returns_the_isbn13(text, expected):
    assert parse_isbn(text) == expected


@pytest.mark.parametrize(
    "text", ["", "9780000000001", "8690000000005", "B00ABCDEFG", "9.78975E+12", "80442957X"]
)
def test_parse_isbn_returns_none_for_invalid_text(text):
    assert parse_isbn(text) is None


@seed(1)
@given(strategies.from_regex(r"97[89][0-9]{9}", fullmatch=True))
def test_parse_isbn_accepts_exactly_one_check_digit(prefix):
    valid_digits = [digit for digit in range(10) if parse_isbn(f"{prefix}{digit}")]

    assert len(valid_digits) == 1


@seed(1)
@given(strategies.text())
def test_parse_isbn_returns_none_or_13_digits_for_any_text(text):
    isbn13 = parse_isbn(text)

    assert isbn13 is None or (len(isbn13) == 13 and isbn13.isdigit())
