from datetime import UTC, datetime

import pytest

from tests.erp.csv_exchange.exports import FIRST_EXPORT_TIME, ExchangeDirectory


@pytest.fixture
def exchange(settings, tmp_path):
    directory = ExchangeDirectory(tmp_path / "exchange")
    settings.ERP_CONNECTOR = "csv"
    settings.ERP_CSV_DIRECTORY = str(directory.path)
    return directory


@pytest.fixture
def set_mapping(settings, tmp_path):
    def write_mapping(text):
        path = tmp_path / "mapping.toml"
        path.write_text(text, encoding="utf-8")
        settings.ERP_CSV_MAPPING_FILE = str(path)

    return write_mapping


@pytest.fixture
def clock(time_machine):
    """Stands at the time of the first export."""
    time_machine.move_to(datetime.fromtimestamp(FIRST_EXPORT_TIME, UTC), tick=False)
    return time_machine
