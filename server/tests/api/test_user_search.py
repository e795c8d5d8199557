import pytest

from derkenar.models.city import City
from tests.factories.users import create_block, create_follow, create_suspended_user, create_user
from tests.support.clients import create_client
from tests.support.database import record_statements


def list_handles(viewer, path, **query):
    return [item["handle"] for item in create_client(viewer).get_all_items(path, limit=2, **query)]


@pytest.mark.parametrize(
    "search_text", ["ışık", "IŞIK", "isik", "cag", "Çağlar Iş", "@kitap_k", "kurdu", "KİTAP"]
)
def test_search_matches_folded_prefixes_of_name_and_handle(search_text):
    create_user(display_name="Işık Çağlar", handle="kitap_kurdu")

    assert list_handles(create_user(), "/users", q=search_text) == ["kitap_kurdu"]


@pytest.mark.parametrize("search_text", ["%", "' & !(", "📚", "elif yok", "x" * 200])
def test_search_without_a_match_is_empty(search_text):
    assert list_handles(create_user(display_name="Elif"), "/users", q=search_text) == []


def test_search_lists_exact_handle_then_followees_then_newest():
    viewer = create_user()
    create_user(handle="deniz")
    create_follow(viewer, create_user(handle="deniz_followed"))
    for handle in ["deniz_1", "deniz_2", "deniz_3"]:
        create_user(handle=handle)

    handles = list_handles(viewer, "/users", q="Deniz")

    assert handles == ["deniz", "deniz_followed", "deniz_3", "deniz_2", "deniz_1"]


def test_empty_search_lists_followees_first():
    followee, viewer = create_user(), create_user()
    create_follow(viewer, followee)

    assert list_handles(viewer, "/users") == [followee.handle, viewer.handle]


def test_search_uses_the_changed_display_name():
    user = create_user(display_name="Leyla")

    create_client(user).patch("/me", json={"displayName": "Tomris"})

    assert list_handles(user, "/users", q="tomris") == [user.handle]
    assert list_handles(user, "/users", q="leyla") == []


def test_search_omits_blocks_in_both_directions():
    viewer = create_user()
    create_block(viewer, create_user(handle="deniz"))
    create_block(create_user(handle="deniz_2"), viewer)

    assert list_handles(viewer, "/users", q="deniz") == []


def test_suggestions_list_the_nearest_city_first():
    cities = {
        "izmir_old": City.IZMIR,
        "van": City.VAN,
        "no_city": None,
        "manisa": City.MANISA,
        "izmir_mid": City.IZMIR,
        "ankara": City.ANKARA,
        "izmir_new": City.IZMIR,
    }
    for handle, city in cities.items():
        create_user(handle=handle, city=city)

    handles = list_handles(create_user(city=City.IZMIR), "/user-suggestions")

    assert handles == ["izmir_new", "izmir_mid", "izmir_old", "manisa", "ankara", "van", "no_city"]


def test_suggestions_ignore_follower_counts():
    popular, newest = create_user(handle="popular"), create_user(handle="newest")
    create_follow(newest, popular)

    assert list_handles(create_user(), "/user-suggestions") == ["newest", "popular"]


@pytest.mark.parametrize("city", [None, City.IZMIR])
def test_suggestions_omit_followed_blocked_and_suspended_users(city):
    viewer = create_user(city=city)
    create_follow(viewer, create_user())
    create_block(create_user(), viewer)
    create_suspended_user()

    assert list_handles(viewer, "/user-suggestions") == []


@pytest.mark.parametrize("path", ["/users?q=user", "/user-suggestions"])
def test_user_list_runs_two_statements(path):
    users = [create_user(city=City.BOLU) for _ in range(3)]
    client = create_client(users[0])

    with record_statements() as statements:
        client.get(path)

    assert len(statements) == 2
