import pytest

from tests.erp.connector_suite import ConnectorSuite
from tests.erp.csv_exchange.csv_erp import CsvErp


class TestCsvConnector(ConnectorSuite):
    @pytest.fixture
    def driver(self, exchange):
        return CsvErp(exchange)
