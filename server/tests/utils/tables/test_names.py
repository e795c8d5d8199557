import pytest

from derkenar.utils.tables.names import split_names


@pytest.mark.parametrize("separator", ["|", "; ", " / ", ", ", " ve ", " & ", " &amp; ", "\n"])
def test_splits_several_names(separator):
    assert split_names(f"Sezer Duru{separator}Orhan Duru") == ["Sezer Duru", "Orhan Duru"]


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("Pamuk, Orhan", ["Orhan Pamuk"]),
        ("Güntekin, Reşat Nuri", ["Reşat Nuri Güntekin"]),
        ("García Márquez, Gabriel", ["Gabriel García Márquez"]),
        ("Le Guin, Ursula K.", ["Ursula K. Le Guin"]),
        ("Uyar, Tomris; Süreya, Cemal", ["Tomris Uyar", "Cemal Süreya"]),
        ("Uyar, Tomris, Süreya, Cemal", ["Tomris Uyar", "Cemal Süreya"]),
    ],
)
def test_reorders_surname_first_names(cell, expected):
    assert split_names(cell) == expected


@pytest.mark.parametrize("cell", ["Füruzan", "Louis V. Gerstner, Jr.", "Chip and Dan Heath"])
def test_keeps_a_single_name_whole(cell):
    assert split_names(cell) == [cell]


@pytest.mark.parametrize("cell", ["", "-", "N/A", " | "])
def test_returns_no_names_for_an_empty_cell(cell):
    assert split_names(cell) == []
