import pytest
from sqlalchemy import select

from derkenar.errors.common import InvalidInputError
from derkenar.models.user import User
from derkenar.queries.cursors import encode_cursor
from derkenar.queries.pagination import fetch_page, paginate_statement
from derkenar.queries.summaries import get_user_summary_fields, label_fields
from derkenar.schemas.base import PageQuery
from derkenar.schemas.summaries import UserSummarySchema
from derkenar.utils.clock import get_current_time
from tests.factories.users import create_user

USERS = paginate_statement(
    select(*label_fields(get_user_summary_fields())),
    order_by=[User.created_at, User.id],
    descending=True,
)


def fetch_users(cursor=None):
    return fetch_page(USERS, UserSummarySchema, PageQuery(cursor=cursor, limit=2))


def test_pages_hold_rows_with_equal_times_once_each():
    created_at = get_current_time()
    user_ids = [create_user(created_at=created_at).id for _ in range(4)]

    first_page = fetch_users()
    second_page = fetch_users(first_page.next_cursor)

    listed_ids = [user.id for user in first_page.items + second_page.items]
    assert listed_ids == sorted(user_ids, reverse=True)


def test_full_last_page_has_no_cursor():
    create_user()
    create_user()

    assert fetch_users().next_cursor is None


def test_unsigned_cursor_is_rejected():
    with pytest.raises(InvalidInputError):
        fetch_users("WzFd.forged")


def test_cursor_of_another_list_is_rejected():
    with pytest.raises(InvalidInputError):
        fetch_users(encode_cursor(["title", 1]))
