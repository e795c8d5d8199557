from datetime import date

import pytest

from derkenar.utils.tables.dates import DateOrder, infer_date_order, parse_date_cell
from derkenar.utils.tables.errors import RowError, RowErrorCode


@pytest.mark.parametrize(
    ("cell", "file_order"),
    [
        ("2018/02/01", None),
        ("2018-02-01 00:00:00", None),
        ("1.02.2018", None),
        ("01/02/2018", DateOrder.DAY_FIRST),
        ("2/1/18", DateOrder.MONTH_FIRST),
    ],
)
def test_parse_date_cell_reads_each_format(cell, file_order):
    assert parse_date_cell(cell, file_order) == date(2018, 2, 1)


@pytest.mark.parametrize(
    ("cell", "expected_code"),
    [
        ("01/02/2018", RowErrorCode.AMBIGUOUS_DATE),
        ("2018/02/30", RowErrorCode.INVALID_DATE),
        ("dün", RowErrorCode.INVALID_DATE),
        ("2018/02", RowErrorCode.PARTIAL_DATE),
    ],
)
def test_parse_date_cell_names_why_a_date_is_unusable(cell, expected_code):
    with pytest.raises(RowError) as raised:
        parse_date_cell(cell, None)

    assert raised.value.code is expected_code


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        (["01/02/2018", "26/01/2018"], DateOrder.DAY_FIRST),
        (["01/02/2018", "1/26/2018"], DateOrder.MONTH_FIRST),
        (["01/02/2018", "2018/01/26", ""], None),
        (["26/01/2018", "1/26/2018"], None),
    ],
)
def test_infer_date_order_needs_consistent_evidence(cells, expected):
    assert infer_date_order(cells) is expected
