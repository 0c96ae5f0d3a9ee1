"""No test here has the django_db mark, so a query would fail it."""

import pytest
from django.core.management import CommandError, call_command

from routebook.erp.connectors.csv_files.fields import DATA_SCHEMAS
from tests.erp.csv_exchange.exports import SAMPLE_DIRECTORY


@pytest.fixture
def list_errors(exchange, capsys):
    def run_failing_check():
        with pytest.raises(CommandError, match=r"Errors: \d"):
            call_command("check_erp_files", exchange.input)
        return capsys.readouterr().err.splitlines()

    return run_failing_check


def test_passes_the_samples_which_cover_every_table(capsys):
    call_command("check_erp_files", SAMPLE_DIRECTORY / "in")

    lines = capsys.readouterr().out.splitlines()
    assert [line.split(".csv")[0] for line in lines if "0 skipped" in line] == list(DATA_SCHEMAS)
    assert lines[-1] == "No errors."


def test_prints_rows_counts_and_what_it_ignores(exchange, capsys):
    exchange.write_file("notes.txt", "")
    exchange.export_table("rates", "priceListId;productId;price;Margin\n01;P1;4,50;3\n")

    call_command("check_erp_files", exchange.input, "--print-rows")

    assert capsys.readouterr().out.splitlines() == [
        'rates {"priceListId":"01","productId":"P1","price":"4.5"}',
        "rates.csv: 1 valid, 0 skipped.",
        "  Ignored columns: Margin.",
        "  The file deletes nothing, because it has no row count.",
        "Ignored files: notes.txt.",
        "No errors.",
    ]


def test_prints_errors_by_file_line_and_column(exchange, list_errors):
    exchange.export_table("customers", "id,code,Name,Credit limit\n1,1,,5\n2,2,Bar,x\n3,3,Inn,5\n")

    assert list_errors() == [
        "customers.csv, line 2, column Name: A value is required.",
        "customers.csv, line 3, column Credit limit: 'x' is not a number.",
    ]


def test_reports_a_customer_id_that_lost_its_leading_zeros(exchange, list_errors):
    exchange.write_file("customers.csv", "id,code,name\n007,7,Bar\n")
    exchange.export_table("saleHistory", "customerId,productId,date,qty,net\n7,P,2027-01-04,1,1\n")

    assert list_errors() == [
        "saleHistory.csv, line 2, column customerId: No customer has the id '7'."
    ]


def test_reports_a_row_that_would_replace_an_earlier_one_with_its_key(exchange, list_errors):
    exchange.export_table(
        "debts",
        "customerId,id,invoiceNo,issueDate,dueDate,amount,postedReceiptIds\n"
        "C1,F7,F7,2027-01-04,2027-02-03,50,\n"
        "C2,F7,F7,2027-01-04,2027-02-03,20,\n"
        "C1,F7,F7,2027-01-04,2027-03-05,50,\n",
    )

    assert list_errors() == [
        "debts.csv, line 4, column id: Line 2 has the same key. Only the last is imported."
    ]


def test_continues_after_an_unreadable_file(exchange, list_errors):
    exchange.write_file("sellers.csv", "number\n1\n")
    exchange.write_file("routes.csv", "id,name\n1,North\n")
    exchange.write_file("photos/P1.png", "<html>")
    exchange.write_file("catalogue.pdf", "<html>")
    exchange.write_manifest(routes=2)

    file_names = [error.split(":")[0] for error in list_errors()]
    assert file_names == ["sellers.csv", "routes.csv", "P1.png", "catalogue.pdf"]


def test_reports_a_missing_manifest(exchange, list_errors):
    exchange.write_file("routes.csv", "id,name\n1,North\n")

    assert list_errors() == ["manifest.csv: the file is missing. Write it after the others."]


def test_reports_a_directory_without_tables(exchange, list_errors):
    exchange.write_manifest()

    assert "found none of the files" in list_errors()[0]


def test_reports_a_missing_directory(tmp_path):
    with pytest.raises(CommandError, match="No such file or directory"):
        call_command("check_erp_files", tmp_path / "missing")
