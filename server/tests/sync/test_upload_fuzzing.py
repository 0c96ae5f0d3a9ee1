"""Generated requests rarely name a real customer, so this mutates valid records instead."""

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.uploads import RECORD_BUILDERS

BOUNDARY_VALUES = [
    "",
    "-0",
    "-1",
    "1e400",
    "Infinity",
    "999999999.999",
    "9999999999.9999",
    "0001-01-01",
    "9999-12-31",
    "9999-12-31T23:59:59-12:00",
    "0001-01-01T00:00:00Z",
    "\x00",
    "\udc00",
    2**31,
    1e308,
]
json_values = st.sampled_from(BOUNDARY_VALUES) | st.recursive(
    st.none() | st.booleans() | st.integers() | st.text(),
    lambda values: st.lists(values, max_size=2) | st.dictionaries(st.text(), values, max_size=2),
    max_leaves=3,
)


@pytest.mark.parametrize("table_name", RECORD_BUILDERS)
@settings(max_examples=60, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(data=st.data(), value=json_values)
def test_any_field_value_gets_the_same_result_twice(phone, debt, table_name, data, value):
    record = RECORD_BUILDERS[table_name]()
    child_rows = [rows[0] for rows in record.values() if isinstance(rows, list)]
    row = [record, *child_rows][data.draw(st.integers(0, len(child_rows)))]
    row[data.draw(st.sampled_from(sorted(row)))] = value

    assert phone.upload_one(table_name, record) == phone.upload_one(table_name, record)
