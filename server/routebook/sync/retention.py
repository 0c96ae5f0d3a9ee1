"""Removes tombstones that no usable cursor can still need."""

from datetime import datetime, timedelta

from django.conf import settings
from django.db import transaction
from django.db.models import PROTECT, Exists, Model, OuterRef, Q

from routebook.revisions.models import Revision
from routebook.revisions.services import acquire_revision_lock
from routebook.sync.download.tables import TABLES

BATCH_ROW_COUNT = 2000


def purge_tombstones(*, now: datetime) -> None:
    """Drop the revisions and tombstones older than TOMBSTONE_RETENTION_DAYS.

    The revisions go first: from then on an older cursor gets a reset instead of a download that
    lacks deletions. Deleted remarks and visits are kept, because their deletion is final.
    """
    cutoff = now - timedelta(days=settings.TOMBSTONE_RETENTION_DAYS)
    horizon = Revision.objects.filter(created_at__lt=cutoff).order_by("id").last()
    if horizon is None:
        return
    Revision.objects.filter(id__lt=horizon.pk).delete()
    # Reverse download order reaches children before their parents.
    for table in reversed(TABLES.values()):
        if table.match_deletions:
            _purge_table(table.model, horizon.pk)


def _purge_table(model: type[Model], horizon_version: int) -> None:
    condition = Q(deleted=True, version__lte=horizon_version)
    for relation in model._meta.related_objects:
        if relation.on_delete is PROTECT:
            referrers = relation.field.model._default_manager.filter(
                Q((relation.field.name, OuterRef("pk")))
            )
            condition &= ~Q(Exists(referrers))
    tombstones = model._default_manager.filter(condition)
    while row_ids := list(tombstones.values_list("pk", flat=True)[:BATCH_ROW_COUNT]):
        with transaction.atomic():
            # The lock keeps an import from restoring a row while it is being deleted.
            acquire_revision_lock()
            tombstones.filter(pk__in=row_ids).delete()
