from django.db import models
from django.utils import timezone

from routebook.core.columns import AMOUNT
from routebook.customers.models import RecordStatus


class DocumentKind(models.TextChoices):
    ORDER = "order"
    RECEIPT = "receipt"
    REMARK = "remark"
    INCIDENT = "incident"
    VISIT = "visit"


# Each version of these is a new edit. The other kinds are booked once, and that is final.
EDITABLE_KINDS = {DocumentKind.REMARK, DocumentKind.VISIT}


class LinkState(models.Model):
    """The single row that describes the link. Writers update only their own columns."""

    # The connector that issued `cursor`; another connector starts from an empty cursor.
    connector_name = models.TextField(blank=True)
    cursor = models.TextField(blank=True)
    is_full_import_requested = models.BooleanField(default=False)
    import_failing_since = models.DateTimeField(null=True)
    import_error = models.TextField(blank=True)
    delivery_failing_since = models.DateTimeField(null=True)
    delivery_error = models.TextField(blank=True)
    failure_notified_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return "ERP link"

    @classmethod
    def load(cls) -> "LinkState":
        return cls.objects.get_or_create(pk=1)[0]

    @classmethod
    def update(cls, **values: object) -> None:
        cls.objects.filter(pk=cls.load().pk).update(**values)


class ExchangeRun(models.Model):
    class Status(models.TextChoices):
        RUNNING = "running"
        SUCCEEDED = "succeeded"
        FAILED = "failed"

    status = models.TextField(choices=Status, default=Status.RUNNING)
    started_at = models.DateTimeField("started", default=timezone.now, db_index=True)
    finished_at = models.DateTimeField("finished", null=True)
    error = models.TextField(blank=True)
    received_count = models.PositiveIntegerField("rows received", default=0)
    changed_count = models.PositiveIntegerField("changed", default=0)
    deleted_count = models.PositiveIntegerField("deleted", default=0)
    error_count = models.PositiveIntegerField("skipped", default=0)
    # {table name: {"received": n, "changed": n, "deleted": n, "skipped": n}}
    table_counts = models.JSONField(default=dict)

    class Meta:
        verbose_name = "exchange"
        ordering = ("-id",)

    def __str__(self) -> str:
        return f"Exchange {self.pk}"


# An exchange that changed nothing and met no problem.
IDLE_RUN = models.Q(
    status=ExchangeRun.Status.SUCCEEDED, changed_count=0, deleted_count=0, error_count=0
)


class ExchangeRowError(models.Model):
    run = models.ForeignKey(
        ExchangeRun, models.CASCADE, related_name="row_errors", verbose_name="exchange"
    )
    table = models.TextField()
    row_key = models.TextField("key", blank=True)
    field_name = models.TextField("field", blank=True)
    message = models.TextField("problem")
    source = models.TextField(blank=True)

    class Meta:
        verbose_name = "skipped row"
        ordering = ("-run_id", "id")

    def __str__(self) -> str:
        return f"{self.table} {self.row_key}"


class HeldSnapshot(models.Model):
    """Deletions that a snapshot implies and that wait for an administrator's approval."""

    table = models.TextField(unique=True)
    stored_count = models.PositiveIntegerField("rows stored")
    held_at = models.DateTimeField("held since", default=timezone.now)
    notified_at = models.DateTimeField(null=True)
    approved_at = models.DateTimeField("approved", null=True)

    class Meta:
        verbose_name = "held deletion"
        ordering = ("held_at",)

    def __str__(self) -> str:
        return f"Deletions in {self.table}"


class HeldRow(models.Model):
    snapshot = models.ForeignKey(HeldSnapshot, models.CASCADE, related_name="rows")
    # {key column: value}
    key = models.JSONField()

    def __str__(self) -> str:
        return ", ".join(self.key.values())


class OutboxEntry(models.Model):
    """One attempt (`sync_version`) of an uploaded record on its way to the ERP."""

    class State(models.TextChoices):
        PENDING = "pending", "Waiting to be sent"
        DELIVERED = "delivered", "Waiting for an answer"
        ANSWERED = "answered", "Answered"
        SUPERSEDED = "superseded", "Replaced by an edit"

    kind = models.TextField(choices=DocumentKind)
    record_id = models.UUIDField()
    sync_version = models.PositiveIntegerField("version")
    data = models.JSONField()
    state = models.TextField(choices=State, default=State.PENDING)
    created_at = models.DateTimeField("uploaded", default=timezone.now)
    attempt_count = models.PositiveIntegerField("attempts", default=0)
    next_attempt_at = models.DateTimeField("next attempt", default=timezone.now)
    last_error = models.TextField(blank=True)
    delivered_at = models.DateTimeField("delivered", null=True)

    class Meta:
        verbose_name = "outbox document"
        verbose_name_plural = "outbox documents"
        ordering = ("-id",)
        constraints = (
            models.UniqueConstraint(
                fields=("record_id", "kind", "sync_version"), name="outbox_entry_unique_attempt"
            ),
        )
        indexes = (models.Index(fields=("state", "id"), name="outbox_entry_state"),)

    def __str__(self) -> str:
        return f"{self.get_kind_display()} for {self.data.get('customerName', self.record_id)}"


class StoredResult(models.Model):
    """The ERP's current decision on a record id, whether or not the server holds the record."""

    kind = models.TextField(choices=DocumentKind)
    record_id = models.UUIDField()
    sync_version = models.PositiveIntegerField()
    status = models.TextField()
    reason = models.TextField(blank=True)
    erp_number = models.TextField(blank=True)
    erp_total = models.DecimalField(null=True, **AMOUNT)
    is_invoiced = models.BooleanField(default=False)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("record_id", "kind"), name="stored_result_unique_id"),
        )

    def __str__(self) -> str:
        return f"{self.kind} {self.record_id}: {self.status}"

    @property
    def is_booked(self) -> bool:
        """Whether the decision is final, and so covers every version of the record."""
        return self.status == RecordStatus.ACCEPTED and self.kind not in EDITABLE_KINDS


class FileCopy(models.Model):
    """A product photo or the PDF. It is copied while the two versions differ; "" is no file."""

    class Kind(models.TextChoices):
        PHOTO = "photo"
        CATALOGUE = "catalogue", "PDF catalogue"

    kind = models.TextField(choices=Kind)
    product_id = models.TextField(blank=True)
    erp_version = models.TextField(blank=True)
    copied_version = models.TextField(blank=True)
    attempt_count = models.PositiveIntegerField("attempts", default=0)
    next_attempt_at = models.DateTimeField("next attempt", default=timezone.now)
    last_error = models.TextField(blank=True)

    class Meta:
        verbose_name = "file"
        ordering = ("kind", "product_id")
        constraints = (
            models.UniqueConstraint(fields=("kind", "product_id"), name="file_copy_unique_file"),
        )

    def __str__(self) -> str:
        return f"{self.get_kind_display()} {self.product_id}".strip()
