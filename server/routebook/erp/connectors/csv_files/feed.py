"""Decides whether a batch is ready, and which of its files changed since the cursor."""

import hashlib
import json
from collections.abc import Iterator
from datetime import timedelta

from django.conf import settings
from django.utils import timezone

from routebook.erp.connectors.csv_files.batch import Batch
from routebook.erp.connectors.csv_files.errors import FileError
from routebook.erp.connectors.csv_files.fields import DATA_SCHEMAS, MANIFEST
from routebook.erp.connectors.csv_files.input_files import CATALOGUE_FILE_NAME
from routebook.erp.connectors.csv_files.pages import read_pages
from routebook.erp.protocol import ChangePage
from routebook.erp.schemas import CustomerChildRow

EXPORT_TIMEOUT_MINUTES = 30


def read_changes(batch: Batch, cursor: str) -> Iterator[ChangePage]:
    """The cursor is JSON with a fingerprint of the whole batch and of each imported file."""
    if batch.manifest is None or batch.find_unpublished_files():
        _check_export_is_running(batch)
        return
    imported = json.loads(cursor or "{}")
    # A copy that preserves modification times can deliver a table after its manifest.
    versions = [file.version for file in (batch.manifest, *batch.files.values())]
    fingerprints = {MANIFEST: _create_fingerprint(batch, versions)}
    if fingerprints[MANIFEST] == imported.get(MANIFEST):
        return

    for file in batch.files.values():
        file.check_size(batch.options.max_file_bytes)
    expected_counts = {table: entry.rows for table, entry in batch.read_manifest().items()}
    for table, file in batch.files.items():
        expected_count = expected_counts.get(table)
        fingerprints[table] = _create_fingerprint(
            batch, file.version, expected_count, _get_dependency_versions(batch, table)
        )
        if fingerprints[table] == imported.get(table):
            continue
        for page in read_pages(batch, batch.open_table(table), expected_count):
            # Results are applied page by page, so each page is checked before it leaves.
            file.check_unchanged()
            yield page
    batch.check_unchanged()
    catalogue = batch.directory.find_file(CATALOGUE_FILE_NAME)
    yield ChangePage(
        cursor=json.dumps(fingerprints), catalogue_version=catalogue.version if catalogue else ""
    )


def _check_export_is_running(batch: Batch) -> None:
    """Without this, an export that died before its manifest would stop imports unnoticed."""
    files = batch.find_unpublished_files()
    if not files:
        return
    latest_file = max(files, key=lambda file: file.modified_ns)
    if timezone.now() - latest_file.modified_at > timedelta(minutes=EXPORT_TIMEOUT_MINUTES):
        raise FileError(
            latest_file.path.name,
            f"no {batch.manifest_name} has followed it within {EXPORT_TIMEOUT_MINUTES} minutes. "
            "Write the manifest after the other files.",
        )


def _get_dependency_versions(batch: Batch, table: str) -> list[str]:
    """Return the versions of the other files that decide what `table` imports."""
    if table == "products":
        return [f"{name} {photo.version}" for name, photo in batch.directory.list_photos().items()]
    # A row that was skipped for an unknown customer is valid once that customer arrives.
    if issubclass(DATA_SCHEMAS[table], CustomerChildRow) and "customers" in batch.files:
        return [batch.files["customers"].version]
    return []


def _create_fingerprint(batch: Batch, *parts: object) -> str:
    """It covers the settings, so that correcting one makes the same files be read again."""
    text = repr((batch.options, settings.TIME_ZONE, parts))
    return hashlib.sha256(text.encode()).hexdigest()[:16]
