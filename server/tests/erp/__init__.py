import pytest

pytest.register_assert_rewrite("tests.erp.connector_suite")
