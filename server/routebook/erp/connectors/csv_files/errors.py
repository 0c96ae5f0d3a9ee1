"""The two levels of failure in a batch: one cell, or a whole file."""

from routebook.erp.errors import ErpResponseError
from routebook.erp.validation import MAX_QUOTED_VALUE_LENGTH


class CellError(ValueError):
    """A cell cannot be read, so its row is skipped."""

    def __init__(self, text: str, problem: str) -> None:
        super().__init__(f"{text[:MAX_QUOTED_VALUE_LENGTH]!r} {problem}")


class FileError(ErpResponseError):
    """A file cannot be trusted, so no table of its batch is imported."""

    def __init__(self, file_name: str, problem: str) -> None:
        super().__init__(f"{file_name}: {problem}")
