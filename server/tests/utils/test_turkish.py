import pytest
from hypothesis import given, seed, strategies

from derkenar.utils.turkish import build_sort_key, to_turkish_lowercase

ALPHABET = "abcçdefgğhıijklmnoöprsştuüvyz"


@pytest.mark.parametrize(
    ("text", "expected"),
    [("IŞIK", "ışık"), ("İNCE", "ince"), ("I\u0307NCE", "ince"), ("SIKICI", "sıkıcı")],
)
def test_to_turkish_lowercase_keeps_dotted_and_dotless_i_apart(text, expected):
    assert to_turkish_lowercase(text) == expected


@pytest.mark.parametrize(
    "expected",
    [
        ["Cemile", "Çalıkuşu", "Dava", "Irazca", "İnce Memed"],
        ["Dune 2", "Dune 10", "Dune Mesihi"],
        ["Kabuk", "Kâğıt", "Kalem"],
        ["Kar", "Kar Tanesi", "Kara Kitap"],
        ["1984", "ada", '"Beyaz"', "Zorba", "Идиот"],
    ],
)
def test_build_sort_key_orders_titles(expected):
    titles = expected[::-1]

    assert sorted(titles, key=build_sort_key) == expected


@seed(1)
@given(strategies.lists(strategies.text(ALPHABET)))
def test_build_sort_key_follows_the_turkish_alphabet(words):
    expected = sorted(words, key=lambda word: [ALPHABET.index(letter) for letter in word])

    assert sorted(words, key=build_sort_key) == expected
