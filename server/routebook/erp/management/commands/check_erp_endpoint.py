from collections.abc import Iterator
from contextlib import closing
from functools import partial
from textwrap import indent
from typing import Any

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.core.management.base import BaseCommand, CommandError, CommandParser

from routebook.erp.connectors.http_connector import HttpConnector
from routebook.erp.contract_check.booking import book_order
from routebook.erp.contract_check.checks import CheckOutcome, ContractCheck, run_check


class Command(BaseCommand):
    help = (
        "Check the endpoint at ERP_URL against the HTTP contract. Imports nothing, and books "
        "nothing without --book-order. Exits with status 1 if a check fails."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--book-order",
            nargs=2,
            metavar=("CUSTOMER_ID", "PRODUCT_ID"),
            help="Also send a real order for one unit, twice, and wait for its result.",
        )
        parser.add_argument(
            "--result-timeout", type=float, default=60, metavar="SECONDS", help="Default: 60."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        if settings.ERP_CONNECTOR != "http":
            raise CommandError(f"ERP_CONNECTOR is {settings.ERP_CONNECTOR!r}; expected 'http'.")
        try:
            connector = HttpConnector()
        except ImproperlyConfigured as error:
            raise CommandError(error) from error
        failure_count = 0
        with closing(connector):
            for outcome in self.run_checks(ContractCheck(connector), options):
                self.print_outcome(outcome)
                failure_count += not outcome.is_passed
        if failure_count:
            raise CommandError(f"Failed checks: {failure_count}.")

    def run_checks(self, check: ContractCheck, options: dict[str, Any]) -> Iterator[CheckOutcome]:
        yield from check.run_read_only_checks()
        if options["book_order"]:
            timeout_seconds = options["result_timeout"]
            book = partial(
                book_order, check, *options["book_order"], timeout_seconds=timeout_seconds
            )
            yield run_check("An order sent twice gets one result", book)

    def print_outcome(self, outcome: CheckOutcome) -> None:
        verdict = self.style.SUCCESS("PASS") if outcome.is_passed else self.style.ERROR("FAIL")
        self.stdout.write(f"{verdict} {outcome.name}")
        if outcome.detail:
            self.stdout.write(indent(outcome.detail, "     "))
