"""Writes that the ERP link makes, and threads for tests of concurrency."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from django.utils import timezone

from routebook.customers.models import Route
from routebook.customers.services import reassign_route_customers, update_customer_assignments
from routebook.erp.results import apply_results
from routebook.erp.schemas import DocumentResult
from routebook.revisions.services import create_revision

TIMEOUT_SECONDS = 20


def update_row(row, *, now=None, **fields):
    with create_revision() as version:
        type(row).objects.filter(pk=row.pk).update(version=version, **fields)
        update_customer_assignments(version=version, now=now or timezone.now())
    if isinstance(row, Route):
        reassign_route_customers(now=now or timezone.now())


def apply_erp_result(kind, record, status, **fields):
    result = {"kind": kind, "id": record["id"], "syncVersion": record["syncVersion"]}
    apply_results([DocumentResult.model_validate(result | {"status": status} | fields)])


def run_on_own_connection(function):
    try:
        return function()
    finally:
        connection.close()


def run_concurrently(*functions):
    """Start the functions together, each on its own thread, and return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait(TIMEOUT_SECONDS)
        return run_on_own_connection(function)

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
