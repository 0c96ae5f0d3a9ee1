"""Runs the real import on pages that a test supplies."""

from contextlib import nullcontext
from types import SimpleNamespace
from unittest.mock import patch

from routebook.erp.exchange import run_import
from routebook.erp.protocol import ChangePage
from routebook.revisions.models import Revision


def import_pages(pages):
    connector = SimpleNamespace(fetch_changes=lambda cursor: pages)
    with patch("routebook.erp.exchange.open_connector", lambda: nullcontext(connector)):
        return run_import()


def import_page(**fields):
    run = import_pages([ChangePage("cursor-1", **fields)])
    assert run.error == ""
    return run


def import_rows(**tables):
    return import_page(tables=tables)


def import_snapshot(**tables):
    return import_page(tables=tables, snapshot_tables=list(tables))


def get_live_ids(model):
    return sorted(model.objects.filter(deleted=False).values_list("id", flat=True))


def get_errors(run):
    return list(run.row_errors.values_list("table", "row_key", "field_name"))


def count_revisions():
    return Revision.objects.count()
