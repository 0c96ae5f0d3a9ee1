"""Removes the tokens and personal data that libraries quote in their messages."""

import logging
import re

SENSITIVE_TEXT = re.compile(
    r"""
    (?<=/account/password/).+                            # The token of a set-password link
    | (?<![\w.+-])[\w.+-]+@[\w-]+(\.[\w-]+)*\.[a-z]{2,}  # An e-mail address
    """,
    re.VERBOSE | re.IGNORECASE,
)
# PostgreSQL quotes the failing row, which can span lines, after the text of an error.
QUOTED_ROW = re.compile(
    r"^(DETAIL|CONTEXT):  .*?(?=\n\nThe above exception|\n\nDuring handling|\Z)",
    re.MULTILINE | re.DOTALL,
)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        text = QUOTED_ROW.sub(r"\1: [redacted]", super().format(record))
        return SENSITIVE_TEXT.sub("[redacted]", text)
