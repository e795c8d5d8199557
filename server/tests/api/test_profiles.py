import pytest

from tests.factories.users import create_block, create_follow, create_user
from tests.support.clients import create_client


def test_profile_describes_the_follow_from_the_viewers_side():
    viewer, user = create_user(), create_user()
    create_follow(user, viewer)

    profile = create_client(viewer).get(f"/users/{user.id}").json

    assert (profile["isFollowing"], profile["isFollower"]) == (False, True)
    assert (profile["followerCount"], profile["followingCount"]) == (0, 1)


def test_profile_omits_the_email():
    user = create_user()

    response = create_client(create_user()).get(f"/users/{user.id}")

    assert response.status_code == 200
    assert user.email not in response.text


def test_lookup_finds_a_profile_by_handle():
    user = create_user(handle="elifokur")

    response = create_client(create_user()).get("/user-lookup?handle=elifokur")

    assert response.json["id"] == str(user.id)


@pytest.mark.parametrize(
    "path",
    ["/users/{id}", "/users/{id}/followers", "/users/{id}/following", "/user-lookup?handle=elif"],
)
def test_profile_of_a_blocker_returns_404(path):
    blocker, blocked = create_user(handle="elif"), create_user()
    create_block(blocker, blocked)

    assert create_client(blocked).get(path.format(id=blocker.id)).status_code == 404
