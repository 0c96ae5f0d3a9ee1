"""Stores the files that the worker copies from the ERP."""

import hashlib
from functools import partial
from urllib.parse import quote

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction

from routebook.catalogue.models import CataloguePdf, Product, ProductPhoto, StoredFile
from routebook.revisions.services import create_revision

CONTENT_HASH_LENGTH = 16


def save_product_photo(*, product_id: str, content: bytes, content_type: str) -> None:
    """Store the photo and publish its URL. Unchanged content bumps no version."""
    photo = ProductPhoto.objects.filter(product_id=product_id).first()
    content_hash = _calculate_content_hash(content)
    if photo and photo.content_hash == content_hash:
        return
    file_name = default_storage.save(f"photos/{content_hash}", ContentFile(content))
    with create_revision() as version:
        _delete_stored_file(photo)
        ProductPhoto.objects.create(
            product_id=product_id,
            file=file_name,
            content_type=content_type,
            content_hash=content_hash,
        )
        photo_url = f"/photos/{quote(product_id, safe='')}?v={content_hash}"
        Product.objects.filter(id=product_id).update(photo_url=photo_url, version=version)


def delete_product_photo(*, product_id: str) -> None:
    photo = ProductPhoto.objects.filter(product_id=product_id).first()
    if photo is None:
        return
    with create_revision() as version:
        _delete_stored_file(photo)
        Product.objects.filter(id=product_id).update(photo_url=None, version=version)


def save_catalogue_pdf(*, content: bytes) -> None:
    """Store the PDF and notify the phones. Unchanged content changes nothing."""
    catalogue = CataloguePdf.objects.first()
    content_hash = _calculate_content_hash(content)
    if catalogue and catalogue.content_hash == content_hash:
        return
    file_name = default_storage.save(f"catalogue/{content_hash}.pdf", ContentFile(content))
    with create_revision():
        _delete_stored_file(catalogue)
        CataloguePdf.objects.create(
            file=file_name, content_type="application/pdf", content_hash=content_hash
        )


def delete_catalogue_pdf() -> None:
    catalogue = CataloguePdf.objects.first()
    if catalogue is None:
        return
    with create_revision():
        _delete_stored_file(catalogue)


def _calculate_content_hash(content: bytes) -> str:
    return hashlib.sha256(content).hexdigest()[:CONTENT_HASH_LENGTH]


def _delete_stored_file(stored_file: StoredFile | None) -> None:
    if stored_file is not None:
        transaction.on_commit(partial(stored_file.file.delete, save=False), robust=True)
        stored_file.delete()
