from typing import Any

from django.core.exceptions import ImproperlyConfigured
from django.core.management.base import BaseCommand, CommandError, CommandParser

from routebook.erp.delivery import deliver_pending
from routebook.erp.exchange import run_import
from routebook.erp.files import copy_due_files
from routebook.erp.locks import LockTimeoutError
from routebook.erp.models import ExchangeRun, LinkState
from routebook.erp.registry import open_connector

LOCK_TIMEOUT_SECONDS = 600


class Command(BaseCommand):
    help = (
        "Send the waiting documents to the ERP, import its changes and copy its files, "
        "without Redis or the worker. Exits with status 1 if the import fails."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--full", action="store_true", help="Ask the ERP for everything.")
        parser.add_argument("--skip-files", action="store_true", help="Copy no photo or PDF.")

    def handle(self, *args: Any, **options: Any) -> None:
        if options["full"]:
            LinkState.update(is_full_import_requested=True)
        try:
            self.run_exchange(skip_files=options["skip_files"])
        except (ImproperlyConfigured, LockTimeoutError) as error:
            raise CommandError(error) from error

    def run_exchange(self, *, skip_files: bool) -> None:
        with open_connector() as connector:
            summary = deliver_pending(
                connector, ignore_backoff=True, lock_timeout_seconds=LOCK_TIMEOUT_SECONDS
            )
            self.stdout.write(
                f"Documents: {summary.delivered_count} sent, {summary.failed_count} failed."
            )
            if summary.last_error:
                self.stderr.write(summary.last_error)

            run = run_import(lock_timeout_seconds=LOCK_TIMEOUT_SECONDS)
            if run.status == ExchangeRun.Status.FAILED:
                raise CommandError(f"The import failed. {run.error}")
            self.print_run(run)

            if not skip_files:
                file_count = copy_due_files(connector, lock_timeout_seconds=LOCK_TIMEOUT_SECONDS)
                self.stdout.write(f"Files: {file_count} updated.")

    def print_run(self, run: ExchangeRun) -> None:
        self.stdout.write(
            f"Rows: {run.received_count} received, {run.changed_count} changed, "
            f"{run.deleted_count} deleted, {run.error_count} skipped."
        )
        for error in run.row_errors.all():
            parts = [error.source, error.table, error.row_key, error.field_name, error.message]
            self.stderr.write(": ".join(filter(None, parts)))
