"""Opens an exported file as lines of text."""

from collections.abc import Iterator
from functools import partial
from pathlib import Path

from chardet import UniversalDetector
from django.core.exceptions import ImproperlyConfigured

from routebook.erp.connectors.csv_files.errors import FileError

BLOCK_BYTES = 64 * 1024
MAX_LINE_LENGTH = 1024 * 1024


def read_lines(path: Path, encodings: tuple[str, ...]) -> Iterator[tuple[int, str]]:
    """Yield (line number, line). Undecodable bytes become U+FFFD, which fails only their row."""
    with path.open(
        encoding=_detect_encoding(path, encodings), errors="replace", newline=""
    ) as file:
        lines = iter(partial(file.readline, MAX_LINE_LENGTH), "")
        for line_number, line in enumerate(lines, start=1):
            if len(line) == MAX_LINE_LENGTH:
                problem = f"line {line_number} exceeds the limit of {MAX_LINE_LENGTH} characters."
                raise FileError(path.name, problem)
            yield line_number, line


def _detect_encoding(path: Path, encodings: tuple[str, ...]) -> str:
    try:
        detector = UniversalDetector(include_encodings=encodings, no_match_encoding=encodings[-1])
    except (IndexError, ValueError) as error:
        raise ImproperlyConfigured(f"ERP_CSV_ENCODINGS: {error}") from error
    with path.open("rb") as file:
        # The detector keeps only 200 kB, and the first accent can come much later.
        for index, block in enumerate(iter(partial(file.read, BLOCK_BYTES), b"")):
            if index == 0 or not block.isascii():
                detector.feed(block)
            if detector.done:
                break
    encoding = detector.close()["encoding"]
    if encoding is None:
        raise FileError(path.name, "the file is not text. Export it as CSV in UTF-8.")
    return encoding
