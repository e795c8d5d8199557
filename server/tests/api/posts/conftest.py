import pytest

from tests.factories.posts import create_post
from tests.factories.users import create_user


@pytest.fixture
def author():
    """Another user than the one whom `client` signs in."""
    return create_user()


@pytest.fixture
def post(author):
    return create_post(author)
