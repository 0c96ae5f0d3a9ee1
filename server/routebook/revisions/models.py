import uuid

from django.db import models
from django.utils import timezone


class Revision(models.Model):
    """One committed write. Its id is the version of the rows that it changed."""

    # A restored database reuses ids but not tokens, which is how a cursor detects the restore.
    token = models.UUIDField(default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return f"Revision {self.pk}"


class SyncedModel(models.Model):
    """A row that phones download. Write it only inside create_revision()."""

    version = models.BigIntegerField(db_index=True, editable=False)
    deleted = models.BooleanField(default=False)

    class Meta:
        abstract = True
