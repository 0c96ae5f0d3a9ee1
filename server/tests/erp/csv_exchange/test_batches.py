import os
from datetime import timedelta

import pytest

from routebook.erp.connectors.csv_files import pages
from routebook.erp.errors import ErpResponseError
from routebook.erp.registry import open_connector
from tests.erp.csv_exchange.exports import FIRST_EXPORT_TIME, fetch_pages, read_batch

ROUTES = "id,name\nR1,North\nR2,South\n"


def list_tables(change_pages):
    return [table for page in change_pages for table in page.tables]


def test_reads_nothing_before_the_first_manifest(exchange, clock):
    exchange.write_file("routes.csv", ROUTES)

    assert fetch_pages() == []


def test_reads_nothing_while_a_file_is_newer_than_the_manifest(exchange, clock):
    exchange.export_table("routes", ROUTES)
    exchange.write_file("sellers.csv", "code,name\nS1,Mar")

    assert fetch_pages() == []


def test_reports_an_export_that_never_wrote_its_manifest(exchange, clock):
    exchange.write_file("routes.csv", ROUTES)
    clock.shift(timedelta(minutes=31))

    with pytest.raises(ErpResponseError, match=r"routes\.csv: no manifest\.csv has followed it"):
        fetch_pages()


@pytest.mark.parametrize("file_name", ["sellers.csv", "routes.csv", "manifest.csv"])
def test_fails_when_the_next_export_starts_during_the_read(exchange, file_name):
    exchange.write_file("sellers.csv", "code,name\nS1,Marta\n")
    exchange.export_table("routes", ROUTES)

    with open_connector() as connector:
        change_pages = connector.fetch_changes("")
        next(change_pages)
        exchange.write_file(file_name, "")
        with pytest.raises(ErpResponseError, match=f"{file_name}: the file changed"):
            list(change_pages)


@pytest.mark.parametrize("content", [b"", b"\r\n", b"\xef\xbb\xbf", b"\xff\xfe\r\x00\n\x00"])
def test_takes_an_empty_manifest_as_the_end_of_the_export(exchange, content):
    exchange.write_file("routes.csv", ROUTES)
    exchange.write_file("manifest.csv", content)

    assert list_tables(fetch_pages()) == ["routes"]


@pytest.mark.parametrize(
    ("manifest", "expected_message"),
    [
        ("file,rows\nroutes.csv,3\n", "routes.csv: the file has 2 rows, but manifest.csv says 3"),
        ("file,rows\nroutes.csv,1\n", "routes.csv: the file has 2 rows, but manifest.csv says 1"),
        ("file,bytes\nroutes.csv,28\n", "the file has 26 bytes, but manifest.csv says 28"),
        ("file,rows\ndebts.csv,1\n", "debts.csv: manifest.csv lists it, but it is missing"),
        ("file,rows\nroutes.csv,two\n", "manifest.csv, line 2, column rows: 'two' is not a number"),
    ],
)
def test_refuses_a_batch_that_contradicts_its_manifest(exchange, manifest, expected_message):
    exchange.write_file("routes.csv", ROUTES)
    exchange.write_file("manifest.csv", manifest)

    with pytest.raises(ErpResponseError, match=expected_message):
        fetch_pages()


def test_does_not_read_a_batch_twice(exchange):
    exchange.export_table("routes", ROUTES)

    assert fetch_pages(fetch_pages()[-1].cursor) == []


def test_reads_only_the_files_that_changed(exchange):
    exchange.export_table("routes", ROUTES)
    cursor = fetch_pages()[-1].cursor
    exchange.export_table("sellers", "code,name\nS1,Marta\n")

    assert list_tables(fetch_pages(cursor)) == ["sellers"]


def test_reads_a_file_that_a_copy_with_preserved_times_delivers_after_the_manifest(exchange):
    exchange.export_table("routes", ROUTES)
    cursor = fetch_pages()[-1].cursor
    exchange.next_time = FIRST_EXPORT_TIME
    exchange.write_file("routes.csv", ROUTES.replace("South", "Harbour"))

    assert list_tables(fetch_pages(cursor)) == ["routes"]


def test_reads_the_history_again_when_the_customers_change(exchange):
    exchange.write_file("saleHistory.csv", "customerId,productId,date,qty,net\n2,P,2027-01-04,1,1")
    exchange.export_table("customers", "id,code,name\n1,1,Bar\n")
    cursor = fetch_pages()[-1].cursor
    exchange.export_table("customers", "id,code,name\n2,2,Inn\n")

    assert list_tables(fetch_pages(cursor)) == ["customers", "saleHistory"]


def test_reads_a_batch_again_after_a_setting_changes(exchange, settings):
    exchange.export_table("routes", ROUTES)
    cursor = fetch_pages()[-1].cursor
    settings.ERP_CSV_DATE_ORDER = "dmy"

    assert list_tables(fetch_pages(cursor)) == ["routes"]


def test_splits_a_file_into_pages(exchange, monkeypatch):
    monkeypatch.setattr(pages, "ROWS_PER_PAGE", 2)
    exchange.export_table("routes", ROUTES + "R3,East\n")

    assert [len(page.tables["routes"]) for page in fetch_pages() if page.tables] == [2, 1]


def test_refuses_a_file_over_the_size_limit_before_reading_any_table(exchange, settings):
    settings.ERP_CSV_MAX_FILE_MEGABYTES = 1
    exchange.write_file("routes.csv", ROUTES)
    exchange.export_table("saleHistory", b"x" * (1024 * 1024 + 1))

    with open_connector() as connector, pytest.raises(ErpResponseError) as failure:
        next(connector.fetch_changes(""))

    assert str(failure.value) == "saleHistory.csv: 1048577 bytes exceed the limit of 1 MB."


def test_matches_file_names_in_any_case_and_spelling(exchange):
    exchange.export_table("PRICE_LISTS", "id,name\n1,Hotels\n")

    assert list_tables(fetch_pages()) == ["priceLists"]


def test_refuses_two_files_for_one_table(exchange):
    exchange.write_file("price_lists.csv", "id,name\n1,Bars\n")
    exchange.export_table("priceLists", "id,name\n1,Hotels\n")

    with pytest.raises(ErpResponseError, match="has the same role"):
        fetch_pages()


def test_ignores_the_lock_file_of_a_spreadsheet(exchange):
    exchange.export_table("routes", ROUTES)
    exchange.write_file("~$routes.csv", "lock")

    assert list_tables(fetch_pages()) == ["routes"]


def test_ignores_a_symbolic_link(exchange, tmp_path):
    (tmp_path / "outside.csv").write_text(ROUTES)
    (exchange.input / "routes.csv").symlink_to(tmp_path / "outside.csv")
    os.utime(exchange.input / "routes.csv", (0, 0), follow_symlinks=False)
    exchange.write_manifest()

    assert read_batch() == ([], [])


def test_refuses_a_second_company(exchange):
    with pytest.raises(ErpResponseError, match="expected one row; found 2"):
        exchange.read_table("company", "name,currency\nA,EUR\nB,GBP\n")
