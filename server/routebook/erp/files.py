"""Copies product photos and the PDF catalogue from the ERP to the server's storage."""

import re

from django.db.models import F, QuerySet
from django.utils import timezone

from routebook.catalogue import services as catalogue
from routebook.catalogue.models import Product
from routebook.erp.errors import ErpResponseError, ErpUnavailableError
from routebook.erp.locks import Lock, hold_lock
from routebook.erp.models import FileCopy
from routebook.erp.protocol import ErpConnector
from routebook.erp.retries import calculate_retry_delay, make_storable, report_failure

# The type comes from the content, so a mislabelled HTML or SVG file is never served as a photo.
IMAGE_SIGNATURES = {
    "image/jpeg": re.compile(rb"\xff\xd8\xff"),
    "image/png": re.compile(rb"\x89PNG\r\n\x1a\n"),
    "image/gif": re.compile(rb"GIF8[79]a"),
    "image/webp": re.compile(rb"RIFF.{4}WEBP", re.DOTALL),
}


def get_image_type(content: bytes) -> str:
    for content_type, signature in IMAGE_SIGNATURES.items():
        if signature.match(content):
            return content_type
    raise ErpResponseError("The photo is not a JPEG, PNG, GIF or WebP image.")


def check_pdf(content: bytes) -> None:
    if not content.startswith(b"%PDF-"):
        raise ErpResponseError("The catalogue is not a PDF file.")


def record_catalogue_version(version: str) -> None:
    file_copy, _ = FileCopy.objects.get_or_create(kind=FileCopy.Kind.CATALOGUE, product_id="")
    erp_version = make_storable(version)
    FileCopy.objects.filter(pk=file_copy.pk).exclude(erp_version=erp_version).update(
        erp_version=erp_version, attempt_count=0, next_attempt_at=timezone.now(), last_error=""
    )


def release_deleted_photos() -> None:
    """Mark the photos of deleted products for removal. A product that returns is copied again."""
    deleted_ids = Product.objects.filter(deleted=True).values("id")
    photos = FileCopy.objects.filter(kind=FileCopy.Kind.PHOTO, product_id__in=deleted_ids)
    photos.exclude(erp_version="").update(erp_version="", next_attempt_at=timezone.now())


def get_outdated_copies() -> QuerySet[FileCopy]:
    return FileCopy.objects.exclude(copied_version=F("erp_version"))


def get_due_copies() -> QuerySet[FileCopy]:
    return get_outdated_copies().filter(next_attempt_at__lte=timezone.now())


def copy_due_files(connector: ErpConnector, *, lock_timeout_seconds: float = 0) -> int:
    """Return the number of files brought up to date. A failed copy keeps the previous file."""
    copied_count = 0
    with hold_lock(Lock.FILE_COPY, timeout_seconds=lock_timeout_seconds):
        for file_copy in get_due_copies():
            row = FileCopy.objects.filter(pk=file_copy.pk)
            try:
                if file_copy.kind == FileCopy.Kind.CATALOGUE:
                    _copy_catalogue(connector, file_copy)
                else:
                    _copy_photo(connector, file_copy)
            except Exception as error:  # noqa: BLE001 - one file must not block the others
                attempt_count = file_copy.attempt_count + 1
                row.update(
                    attempt_count=attempt_count,
                    next_attempt_at=timezone.now() + calculate_retry_delay(attempt_count),
                    last_error=report_failure(error),
                )
                if isinstance(error, ErpUnavailableError):
                    break
            else:
                row.update(copied_version=file_copy.erp_version, attempt_count=0, last_error="")
                copied_count += 1
    return copied_count


def _copy_photo(connector: ErpConnector, file_copy: FileCopy) -> None:
    product_id = file_copy.product_id
    if not file_copy.erp_version:
        catalogue.delete_product_photo(product_id=product_id)
        return
    content = connector.fetch_photo(product_id)
    if content is None:
        raise ErpResponseError("The product has a photoVersion, but the ERP has no photo for it.")
    content_type = get_image_type(content)
    catalogue.save_product_photo(product_id=product_id, content=content, content_type=content_type)


def _copy_catalogue(connector: ErpConnector, file_copy: FileCopy) -> None:
    if not file_copy.erp_version:
        catalogue.delete_catalogue_pdf()
        return
    content = connector.fetch_catalogue()
    if content is None:
        raise ErpResponseError("The feed has a catalogueVersion, but the ERP has no PDF.")
    check_pdf(content)
    catalogue.save_catalogue_pdf(content=content)
