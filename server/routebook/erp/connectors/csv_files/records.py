"""Splits lines into records, so that a stray quote spoils one record and not the rest."""

import csv
from collections import deque
from collections.abc import Iterator
from typing import NamedTuple

MAX_LINES_PER_RECORD = 200
# DOS programs end a file with U+001A.
BLANK_CHARACTERS = " \t\r\n\xa0\0\x1a"


class Record(NamedTuple):
    line_number: int
    cells: list[str]
    # Why the cells cannot be matched to the header, or "".
    problem: str = ""


class RewindableLines:
    """A line source that remembers the lines of the current record."""

    def __init__(self, numbered_lines: Iterator[tuple[int, str]]) -> None:
        self.source = numbered_lines
        self.pending: deque[tuple[int, str]] = deque()
        self.consumed: list[tuple[int, str]] = []

    def __iter__(self) -> Iterator[str]:
        return self

    def __next__(self) -> str:
        if len(self.consumed) == MAX_LINES_PER_RECORD:
            raise csv.Error(f"the record exceeds {MAX_LINES_PER_RECORD} lines")
        numbered_line = self.pending.popleft() if self.pending else next(self.source)
        self.consumed.append(numbered_line)
        return numbered_line[1]

    def rewind_to_second_line(self) -> None:
        self.pending.extendleft(reversed(self.consumed[1:]))


def split_line(line: str, delimiter: str) -> list[str]:
    """Split one line as far as its quotes allow."""
    try:
        return next(csv.reader([line], delimiter=delimiter, skipinitialspace=True), [])
    except csv.Error:
        return []


def read_records(
    numbered_lines: Iterator[tuple[int, str]], delimiter: str, cell_counts: range
) -> Iterator[Record]:
    """Yield each record that is not blank. A valid one has one of `cell_counts` cells."""
    lines = RewindableLines(numbered_lines)
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    while True:
        lines.consumed.clear()
        problem = ""
        try:
            cells = next(reader)
        except StopIteration:
            return
        except csv.Error as error:
            problem = f"The quotes of the row cannot be read ({error}). Double each inner quote."
        else:
            if not "".join(cells).strip(BLANK_CHARACTERS):
                continue
            if len(cells) not in cell_counts:
                problem = (
                    f"The row has {len(cells)} cells; the header has {cell_counts.start}. "
                    f"Quote text that contains {delimiter!r} or a line break."
                )
        line_number, first_line = lines.consumed[0]
        if problem:
            cells = split_line(first_line, delimiter)
            lines.rewind_to_second_line()
        yield Record(line_number, cells, problem)
