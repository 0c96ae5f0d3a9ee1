"""Opens an exported file as lines of text."""

from collections.abc import Iterator
from functools import partial
from itertools import islice
from pathlib import Path

import chardet
from django.core.exceptions import ImproperlyConfigured

from routebook.erp.connectors.csv_files.errors import FileError

BLOCK_BYTES = 64 * 1024
SAMPLE_BLOCK_COUNT = 3
MAX_LINE_LENGTH = 1024 * 1024


def read_lines(path: Path, encodings: tuple[str, ...]) -> Iterator[tuple[int, str]]:
    """Yield (line number, line). Undecodable bytes become U+FFFD, which fails only their row."""
    encoding = _detect_encoding(path, encodings)
    with path.open(encoding=encoding, errors="replace", newline="") as file:
        lines = iter(partial(file.readline, MAX_LINE_LENGTH), "")
        for line_number, line in enumerate(lines, start=1):
            if len(line) == MAX_LINE_LENGTH:
                problem = f"line {line_number} exceeds the limit of {MAX_LINE_LENGTH} characters."
                raise FileError(path.name, problem)
            yield line_number, line


def _detect_encoding(path: Path, encodings: tuple[str, ...]) -> str:
    sample = _read_sample(path)
    try:
        result = chardet.detect(
            sample, include_encodings=encodings, no_match_encoding=encodings[-1]
        )
    except (IndexError, ValueError) as error:
        raise ImproperlyConfigured(f"ERP_CSV_ENCODINGS: {error}") from error
    if result["encoding"] is None:
        raise FileError(path.name, "the file is not text. Export it as CSV in UTF-8.")
    return result["encoding"]


def _read_sample(path: Path) -> bytes:
    """chardet examines 200 kB, and the first accent can come later, so skip the ASCII blocks."""
    with path.open("rb") as file:
        blocks = iter(partial(file.read, BLOCK_BYTES), b"")
        first_block = next(blocks, b"")
        non_ascii_blocks = (block for block in blocks if not block.isascii())
        return first_block + b"".join(islice(non_ascii_blocks, SAMPLE_BLOCK_COUNT))
