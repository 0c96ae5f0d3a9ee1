"""The counts and row errors of one exchange."""

from collections import Counter, defaultdict

from routebook.erp.models import ExchangeRowError, ExchangeRun
from routebook.erp.protocol import RowError
from routebook.erp.retries import make_storable
from routebook.erp.validation import format_row_key, format_source

# Further errors are counted but not listed.
MAX_LISTED_ERRORS_PER_TABLE = 200


class ImportReport:
    def __init__(self) -> None:
        self.counts: defaultdict[str, Counter[str]] = defaultdict(Counter)
        self.errors: list[ExchangeRowError] = []

    def add_count(self, table: str, counter_name: str, row_count: int) -> None:
        if row_count:
            self.counts[table][counter_name] += row_count

    def add_error(self, error: RowError) -> None:
        table = make_storable(error.table)
        self.add_count(table, "skipped", 1)
        if self.counts[table]["skipped"] <= MAX_LISTED_ERRORS_PER_TABLE:
            self.errors.append(
                ExchangeRowError(
                    table=table,
                    row_key=make_storable(format_row_key(error)),
                    field_name=make_storable(error.field_name),
                    message=make_storable(error.message),
                    source=make_storable(format_source(error)),
                )
            )

    def save(self, run: ExchangeRun) -> None:
        totals: Counter[str] = sum(self.counts.values(), Counter())
        run.received_count = totals["received"]
        run.changed_count = totals["changed"]
        run.deleted_count = totals["deleted"]
        run.error_count = totals["skipped"]
        run.table_counts = {table: dict(counts) for table, counts in self.counts.items()}
        run.save()
        for error in self.errors:
            error.run = run
        ExchangeRowError.objects.bulk_create(self.errors)
