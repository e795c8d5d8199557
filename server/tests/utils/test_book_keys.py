import pytest

from derkenar.utils.book_keys import build_title_key, is_same_person


@pytest.mark.parametrize(
    "title",
    [
        "SUÇ VE CEZA",
        "Suç ve Ceza (2 Cilt)",
        "Suç ve Ceza (3 Cilt) (Cep Boy) (Tam Metin)",
        "Suç ve Ceza (2 Cilt Takım) (Ciltli, İplik Dikişli)",
        "Suç ve Ceza-Bez Ciltli",
        "Suç ve Ceza - Hasan Ali Yücel Klasikleri",
        "Suç ve Ceza - Modern Klasikler 163",
        "Suç ve Ceza (Rus Romanları, #2)",
    ],
)
def test_title_key_drops_shop_and_series_suffixes(title):
    assert build_title_key(title) == "suc ve ceza"


@pytest.mark.parametrize(
    ("title", "expected_key"),
    [
        ("İnce Memed 2", "ince memed 2"),
        ("Sefiller (1. Cilt)", "sefiller 1 cilt"),
        ("Gizli Yediler - 1. Kitap", "gizli yediler 1 kitap"),
        ("Aşk-ı Memnu", "ask i memnu"),
        ("Mektuplar (1929-1940)", "mektuplar 1929 1940"),
        ("Klasikler", "klasikler"),
    ],
)
def test_title_key_keeps_volumes_and_subtitles(title, expected_key):
    assert build_title_key(title) == expected_key


@pytest.mark.parametrize(
    ("first_name", "second_name", "expected"),
    [
        ("Fyodor Mihayloviç Dostoyevski", "Fyodor Mihailoviç Dostoyevski", True),
        ("F. M. Dostoyevski", "Fyodor Dostoevsky", True),
        ("Lev Nikolayeviç Tolstoy", "Leo Tolstoy", True),
        ("Anton Çehov", "Chekhov", True),
        ("Halil Cibran (Kahlil Gibran)", "Halil Cibran", True),
        ("Orhan Kemal", "Yaşar Kemal", False),
        ("Yahya Kemal", "Yaşar Kemal", False),
        ("Orhan Kemal", "Orhan Pamuk", False),
    ],
)
def test_is_same_person(first_name, second_name, expected):
    assert is_same_person(first_name, second_name) is expected
