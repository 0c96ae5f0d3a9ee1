"""Publishes each outgoing file atomically and exactly once.

The ERP removes the files that it has read, so an absent file proves nothing. A marker does:

1. The content is written to a staged file, outside the output directory.
2. The marker is created. From here on, the content is never staged again.
3. The staged file is renamed into the output directory, which can succeed only once.

A retry after a crash resumes at the step that was not reached. The outbox's lock admits one
sender at a time.
"""

import os
from pathlib import Path
from uuid import UUID

from routebook.erp.errors import ErpUnavailableError
from routebook.erp.protocol import Document

OUTPUT_DIRECTORY_NAME = "out"
STATE_DIRECTORY_NAME = "state"


def publish_document(exchange_directory: Path, document: Document, content: bytes) -> None:
    output_directory = exchange_directory / OUTPUT_DIRECTORY_NAME
    # Creating it would hide an unmounted share, and the ERP would never see the file.
    if not output_directory.is_dir():
        raise ErpUnavailableError(f"The output directory {output_directory} does not exist.")
    record_id = UUID(document.id)
    name = f"{document.kind}-{record_id}-{document.sync_version}"
    # Markers are kept for good, so they are spread over 256 directories.
    state_directory = exchange_directory / STATE_DIRECTORY_NAME / record_id.hex[:2]
    staged_path = state_directory / f"{name}.staged"
    marker_path = state_directory / f"{name}.sent"

    if not marker_path.exists():
        for directory in (state_directory.parent, state_directory):
            directory.mkdir(exist_ok=True)
            _flush_directory(directory.parent)
        _write_durably(staged_path, content)
        _write_durably(marker_path, b"")
    if staged_path.exists():
        staged_path.replace(output_directory / f"{name}.csv")
        _flush_directory(output_directory)
        _flush_directory(state_directory)


def _write_durably(path: Path, content: bytes) -> None:
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
    _flush_directory(path.parent)


def _flush_directory(path: Path) -> None:
    # Windows cannot open a directory.
    if os.name != "posix":
        return
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
