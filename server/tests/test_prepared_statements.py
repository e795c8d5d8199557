import pytest
from sqlalchemy import Text, bindparam, or_, select, text

from derkenar.extensions import db
from derkenar.models.user import User, UserRole
from tests.factories.users import create_user


@pytest.fixture(autouse=True)
def new_connection(app_context):
    db.engine.dispose()
    db.engine.clear_compiled_cache()


def execute_twice(statement, **parameters):
    db.session.execute(statement, parameters)
    return db.session.scalars(statement, parameters).all()


def count_prepared_statements():
    return db.session.scalar(text("SELECT count(*) FROM pg_prepared_statements"))


def test_repeated_statement_is_prepared_once_for_all_values():
    statement = select(bindparam("value", type_=Text))

    results = [execute_twice(statement, value=value) for value in ("first", "second")]

    assert results == [["first"], ["second"]]
    assert count_prepared_statements() == 1


def test_value_with_sql_syntax_stays_text():
    value = "100% '); SELECT $1, %(value)s; --"

    assert execute_twice(select(bindparam("value", type_=Text)), value=value) == [value]


def test_optional_filter_applies_each_value():
    create_user(handle="reader")
    create_user(handle="moderator", role=UserRole.MODERATOR)
    role = bindparam("role", type_=User.role.type)
    statement = select(User.handle).where(or_(role.is_(None), User.role == role)).order_by("handle")

    results = [execute_twice(statement, role=value) for value in (None, *UserRole)]

    assert results == [["moderator", "reader"], ["reader"], ["moderator"]]


def test_equal_statement_with_another_literal_keeps_its_own_value():
    users = [create_user(), create_user()]

    results = [execute_twice(select(User.id).where(User.id == user.id)) for user in users]

    assert results == [[user.id] for user in users]


def test_statements_built_for_each_call_do_not_accumulate():
    for handle in ("first", "second", "third"):
        db.session.execute(select(User.id).where(User.handle == handle))

    assert count_prepared_statements() == 1


def test_statement_can_opt_out():
    execute_twice(select(User.id).execution_options(prepare=False))

    assert count_prepared_statements() == 0


def test_prepared_statement_runs_after_a_rollback():
    statement = select(bindparam("value", type_=Text))
    execute_twice(statement, value="first")

    db.session.rollback()

    assert execute_twice(statement, value="second") == ["second"]


def test_statement_is_prepared_again_on_a_replaced_connection():
    statement = select(bindparam("value", type_=Text))
    execute_twice(statement, value="first")

    db.session().invalidate()

    assert execute_twice(statement, value="second") == ["second"]
