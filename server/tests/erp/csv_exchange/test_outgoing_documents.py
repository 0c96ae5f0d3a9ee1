import os
from pathlib import Path
from unittest.mock import Mock

import pytest

from routebook.erp.errors import ErpUnavailableError
from routebook.erp.protocol import Document
from routebook.erp.registry import open_connector
from tests.erp.csv_exchange.exports import SAMPLE_DIRECTORY, read_csv
from tests.support import uploads

RECORD_ID = "5f0c9a52-6d0e-4b8e-9a43-0d6a3f1c7b21"
# Two for the state directories, and two each for the staged file, the marker and the rename.
FLUSH_COUNT = 8


def send_document(kind="order", sync_version=1, **fields):
    data = uploads.RECORD_BUILDERS[f"{kind}s"](id=RECORD_ID, **fields)
    with open_connector() as connector:
        connector.send_document(Document(kind, RECORD_ID, sync_version, data))


def consume_files(exchange, delimiter=","):
    """Read and remove every file, as the ERP does."""
    documents = []
    for path in sorted(exchange.output.iterdir()):
        documents.append(read_csv(path, delimiter))
        path.unlink()
    return documents


@pytest.mark.parametrize("kind", ["order", "receipt", "remark", "incident", "visit"])
def test_writes_each_kind_as_in_the_samples(exchange, kind):
    send_document(kind)

    name = f"{kind}-{RECORD_ID}-1.csv"
    assert read_csv(exchange.output / name) == read_csv(SAMPLE_DIRECTORY / "out" / name)


def test_writes_one_numbered_row_for_each_order_line(exchange):
    send_document(lines=[uploads.build_line(productId=name) for name in ("P1", "P2")])

    [rows] = consume_files(exchange)
    assert [(row["id"], row["lineNumber"], row["productId"]) for row in rows] == [
        (RECORD_ID, "1", "P1"),
        (RECORD_ID, "2", "P2"),
    ]


def test_writes_in_the_configured_conventions(exchange, settings):
    settings.ERP_CSV_OUTPUT_DELIMITER = "semicolon"
    settings.ERP_CSV_DECIMAL_SEPARATOR = "comma"
    settings.ERP_CSV_TAX_RATE_UNIT = "percent"

    send_document()

    [[row]] = consume_files(exchange, ";")
    assert (row["totalNet"], row["taxRate"]) == ("27,00", "10,000")


def test_does_not_write_a_document_again_after_the_erp_consumed_it(exchange):
    send_document()
    consume_files(exchange)

    send_document()

    assert consume_files(exchange) == []


def test_writes_a_later_version_as_a_new_file(exchange):
    send_document("remark")
    send_document("remark", sync_version=2, deleted=True)

    rows = [row for [row] in consume_files(exchange)]
    assert [(row["syncVersion"], row["deleted"]) for row in rows] == [("1", "false"), ("2", "true")]


@pytest.mark.parametrize("completed_count", range(FLUSH_COUNT))
def test_delivers_once_whichever_step_fails(exchange, monkeypatch, completed_count):
    flush = Mock(side_effect=[None] * completed_count + [OSError("Input/output error")])
    with monkeypatch.context() as patch:
        patch.setattr(os, "fsync", flush)
        with pytest.raises(ErpUnavailableError):
            send_document()
    documents = consume_files(exchange)

    send_document()

    assert [row["totalNet"] for [row] in documents + consume_files(exchange)] == ["27.00"]


def test_shows_the_erp_nothing_before_the_rename(exchange, monkeypatch):
    monkeypatch.setattr(Path, "replace", Mock(side_effect=OSError("Input/output error")))

    with pytest.raises(ErpUnavailableError):
        send_document()

    assert list(exchange.output.iterdir()) == []


def test_does_not_create_a_missing_output_directory(exchange):
    exchange.output.rmdir()

    with pytest.raises(ErpUnavailableError, match="does not exist"):
        send_document()


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("=1+1", "'=1+1"),
        ("+34 600", "'+34 600"),
        ("-2+3", "'-2+3"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("\uff1d1+1", "'\uff1d1+1"),
        (" \t=1+1", "' \t'=1+1"),
        ("Note;=1+1", "Note;'=1+1"),
        ('Note\n"=1+1', "Note\n'\"=1+1"),
        ('5 + 1, -2 "broken"', '5 + 1, -2 "broken"'),
    ],
)
def test_writes_text_that_cannot_run_as_a_formula(exchange, text, expected):
    send_document(customerName=text, lines=[uploads.build_line(note=text)])

    [[row]] = consume_files(exchange)
    assert (row["customerName"], row["note"]) == (expected, expected)


def test_keeps_a_negative_amount_a_number(exchange):
    send_document("incident", amountDiff="-20.00", note="-20.00")

    [[row]] = consume_files(exchange)
    assert (row["amountDiff"], row["note"]) == ("-20.00", "'-20.00")
