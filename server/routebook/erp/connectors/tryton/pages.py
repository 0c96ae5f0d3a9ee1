from collections import defaultdict
from dataclasses import dataclass, field

from routebook.erp.protocol import ChangePage, Row, RowError


@dataclass(slots=True)
class PageBuilder:
    """Collects the rows of one page. Only the last page of an exchange carries a cursor."""

    tables: dict[str, list[Row]] = field(default_factory=lambda: defaultdict(list))
    deletions: dict[str, list[Row]] = field(default_factory=lambda: defaultdict(list))
    row_errors: list[RowError] = field(default_factory=list)

    def build(self) -> ChangePage:
        return ChangePage(
            cursor="",
            tables=dict(self.tables),
            deletions=dict(self.deletions),
            row_errors=self.row_errors,
        )
