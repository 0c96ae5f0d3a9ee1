from typing import ClassVar

from django.db import models
from django.db.models import Q

from routebook.catalogue.models import NamedReference
from routebook.core.columns import AMOUNT, KEY
from routebook.revisions.models import SyncedModel


class Route(NamedReference):
    seller_code = models.CharField(blank=True, **KEY)


class Customer(NamedReference):
    code = models.TextField()
    town = models.TextField(blank=True)
    postal_address = models.TextField(blank=True)
    tax_id = models.TextField(blank=True)
    phone = models.TextField(blank=True)
    email = models.TextField(blank=True)
    lat = models.FloatField(null=True, blank=True)
    lng = models.FloatField(null=True, blank=True)
    open_hours = models.TextField(blank=True)
    route_id = models.CharField(null=True, blank=True, **KEY)
    erp_seller_code = models.CharField(blank=True, **KEY)
    visit_day = models.PositiveSmallIntegerField(null=True, blank=True)
    frequency_weeks = models.PositiveSmallIntegerField(null=True, blank=True)
    anchor_date = models.DateField(null=True, blank=True)
    visit_order = models.IntegerField(null=True, blank=True)
    credit_limit = models.DecimalField(null=True, blank=True, **AMOUNT)
    last_sale_date = models.DateField(null=True, blank=True)
    legal_name = models.TextField(blank=True)
    payment_terms = models.TextField(blank=True)
    delivery_notes = models.TextField(blank=True)
    price_list_id = models.CharField(null=True, blank=True, **KEY)

    # Derived by update_customer_assignments(). A deleted customer has no seller.
    seller_code = models.CharField(blank=True, db_index=True, editable=False, **KEY)
    assigned_version = models.BigIntegerField(default=0, editable=False)
    assigned_price_list_id = models.CharField(blank=True, editable=False, **KEY)
    price_list_version = models.BigIntegerField(default=0, editable=False)

    class Meta:
        constraints = [
            models.CheckConstraint(name="customer_visit_day", condition=Q(visit_day__range=(1, 7))),
            models.CheckConstraint(
                name="customer_frequency", condition=Q(frequency_weeks__range=(1, 8))
            ),
            models.CheckConstraint(name="customer_lat", condition=Q(lat__range=(-90, 90))),
            models.CheckConstraint(name="customer_lng", condition=Q(lng__range=(-180, 180))),
        ]


class FormerAssignment(models.Model):
    """When a seller last lost a customer, by reassignment or deletion."""

    customer = models.ForeignKey(
        Customer, on_delete=models.CASCADE, related_name="former_assignments", db_index=False
    )
    seller_code = models.CharField(**KEY)
    ended_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="former_assignment_key", fields=["customer", "seller_code"]
            )
        ]

    def __str__(self) -> str:
        return f"{self.customer_id} left {self.seller_code}"


class CustomerRow(SyncedModel):
    """A synced row keyed by (customer_id, id). row_id exists only for the ORM and the admin."""

    row_id = models.BigAutoField(primary_key=True)
    customer = models.ForeignKey(Customer, on_delete=models.PROTECT, db_index=False)
    id = models.CharField(**KEY)

    class Meta:
        abstract = True
        constraints: ClassVar[list[models.BaseConstraint]] = [
            models.UniqueConstraint(name="%(class)s_key", fields=["customer", "id"])
        ]

    def __str__(self) -> str:
        return self.id


class CustomerWarning(CustomerRow):
    seller_code = models.CharField(blank=True, **KEY)
    text = models.TextField()
    created_at = models.DateTimeField()
    is_open = models.BooleanField(default=True)

    class Meta(CustomerRow.Meta):
        verbose_name = "warning"


class RecordStatus(models.TextChoices):
    SENT = "Sent"
    ACCEPTED = "Accepted"
    REJECTED = "Rejected"


class UploadedRecord(CustomerRow):
    """A record written on a phone. Its id is the phone's UUID and seller_code is its author."""

    customer_code = models.TextField(blank=True)
    customer_name = models.TextField(blank=True)
    seller_code = models.CharField(blank=True, **KEY)
    sync_version = models.PositiveIntegerField(default=0)
    date = models.DateField()
    created_at = models.DateTimeField()
    status = models.CharField(max_length=10, choices=RecordStatus, default=RecordStatus.SENT)
    rejection_reason = models.TextField(blank=True)

    class Meta(CustomerRow.Meta):
        abstract = True
        indexes = [
            models.Index(name="%(class)s_id", fields=["id"]),
            models.Index(name="%(class)s_author", fields=["seller_code", "version"]),
        ]
        constraints = [
            *CustomerRow.Meta.constraints,
            # The ERP's own incidents have no author, and their ids are unique only per customer.
            models.UniqueConstraint(
                name="%(class)s_uploaded_id", fields=["id"], condition=~Q(seller_code="")
            ),
            models.CheckConstraint(
                name="%(class)s_status", condition=Q(status__in=RecordStatus.values)
            ),
        ]

    @property
    def is_resolved(self) -> bool:
        """Whether the seller closed the record for good."""
        return getattr(self, "resolution", None) is not None


def build_resolution_constraint(model_name: str) -> models.CheckConstraint:
    return models.CheckConstraint(
        name=f"{model_name}_resolved_is_rejected",
        condition=Q(resolution__isnull=True) | Q(status=RecordStatus.REJECTED),
    )


class Remark(UploadedRecord):
    text = models.TextField(blank=True)
    updated_at = models.DateTimeField()


class VisitOutcome(models.TextChoices):
    PLANNED = "planned"
    NO_SALE = "noSale"


class Visit(UploadedRecord):
    outcome = models.CharField(max_length=10, choices=VisitOutcome)
    reason = models.TextField(blank=True)
    updated_at = models.DateTimeField()
