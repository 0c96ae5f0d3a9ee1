from collections import defaultdict

from routebook.erp.protocol import RowError
from routebook.erp.validation import validate_page


class Feed:
    """One exchange of the connector, with its rows validated as the importer validates them."""

    def __init__(self, connector, cursor=""):
        pages = list(connector.fetch_changes(cursor))
        self.cursor = pages[-1].cursor
        self.catalogue_version = pages[-1].catalogue_version
        self.snapshot_tables = {table for page in pages for table in page.snapshot_tables}
        self.rows = defaultdict(list)
        self.deletions = defaultdict(list)
        self.errors = []
        for page in pages:
            for table, keys in page.deletions.items():
                self.deletions[table].extend(keys)
            for table, row in validate_page(page):
                (self.errors if isinstance(row, RowError) else self.rows[table]).append(row)

    def get_row(self, table, row_id):
        [row] = [row for row in self.rows[table] if str(row.id) == row_id]
        return row
