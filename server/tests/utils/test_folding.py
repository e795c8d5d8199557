import unicodedata

import pytest
from hypothesis import given, seed, strategies

from derkenar.utils.folding import fold_text, split_index_words, split_words

LATIN_TEXT = strategies.text(strategies.characters(max_codepoint=0x24F))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Çalıkuşu", "calikusu"),
        ("IŞIK", "isik"),
        ("ışık", "isik"),
        ("İNCE", "ince"),
        ("INCE", "ince"),
        ("Nâzım", "nazim"),
        ("Stanisław", "stanislaw"),
    ],
)
def test_fold_text_removes_case_and_diacritics(text, expected):
    assert fold_text(text) == expected


@seed(1)
@given(LATIN_TEXT)
def test_fold_text_is_idempotent(text):
    assert fold_text(fold_text(text)) == fold_text(text)


@seed(1)
@given(LATIN_TEXT)
def test_fold_text_ignores_the_unicode_normalization_form(text):
    assert fold_text(unicodedata.normalize("NFD", text)) == fold_text(text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Suç ve Ceza (2 Cilt)", ["suc", "ve", "ceza", "2", "cilt"]),
        ("Aşk-ı Memnu", ["ask", "i", "memnu"]),
        ("Sofie'nin Dünyası", ["sofienin", "dunyasi"]),
        ("Sofie\u2019nin", ["sofienin"]),
        ("J.R.R. Tolkien", ["j", "r", "r", "tolkien"]),
        ("_ & !", []),
    ],
)
def test_split_words_returns_folded_words(text, expected):
    assert split_words(text) == expected


def test_split_index_words_adds_the_parts_of_a_word_with_an_apostrophe():
    assert split_index_words("Sofie'nin Dünyası") == ["sofienin", "dunyasi", "sofie", "nin"]


@seed(1)
@given(strategies.text())
def test_index_words_contain_every_query_word_of_the_same_text(text):
    assert set(split_words(text)) <= set(split_index_words(text))
