from unittest.mock import Mock

from derkenar.database import commit_transaction, roll_back_transaction, run_after_commit


def test_callback_runs_once_after_commit():
    callback = Mock()
    run_after_commit(callback)

    commit_transaction()
    commit_transaction()

    callback.assert_called_once()


def test_rollback_discards_callbacks():
    callback = Mock()
    run_after_commit(callback)

    roll_back_transaction()
    commit_transaction()

    callback.assert_not_called()


def test_failing_callback_does_not_stop_the_next_one():
    callback = Mock()
    run_after_commit(Mock(side_effect=ConnectionError))
    run_after_commit(callback)

    commit_transaction()

    callback.assert_called_once()
