from django.contrib.postgres.fields import ArrayField
from django.db import models

from routebook.core.columns import AMOUNT, KEY, PRICE, QUANTITY
from routebook.customers.models import CustomerRow, UploadedRecord, build_resolution_constraint


class Debt(CustomerRow):
    """An invoice, or a credit note when amount is negative."""

    invoice_no = models.TextField()
    issue_date = models.DateField()
    due_date = models.DateField()
    amount = models.DecimalField(**AMOUNT)
    paid = models.DecimalField(default=0, **AMOUNT)
    # The receipts that paid already includes. An id once listed stays listed.
    posted_receipt_ids = ArrayField(models.TextField(), blank=True, default=list)


class InvoiceLine(CustomerRow):
    invoice_no = models.TextField()
    product_id = models.CharField(null=True, blank=True, **KEY)
    description = models.TextField(blank=True)
    qty = models.DecimalField(**QUANTITY)
    price = models.DecimalField(**PRICE)
    net = models.DecimalField(null=True, blank=True, **AMOUNT)
    tax = models.DecimalField(default=0, **AMOUNT)


class ReceiptResolution(models.TextChoices):
    VOIDED = "voided"
    HANDED_TO_OFFICE = "handedToOffice"


class Receipt(UploadedRecord):
    total = models.DecimalField(**AMOUNT)
    resolution = models.CharField(max_length=20, choices=ReceiptResolution, null=True, blank=True)
    resolution_note = models.TextField(blank=True)
    erp_number = models.TextField("ERP number", blank=True)

    class Meta(UploadedRecord.Meta):
        constraints = [*UploadedRecord.Meta.constraints, build_resolution_constraint("receipt")]


class PaymentMethod(models.TextChoices):
    CASH = "cash"
    CARD = "card"
    CHEQUE = "cheque"
    TRANSFER = "transfer"


class ReceiptPayment(models.Model):
    receipt = models.ForeignKey(Receipt, on_delete=models.CASCADE, related_name="payments")
    method = models.CharField(max_length=10, choices=PaymentMethod)
    amount = models.DecimalField(**AMOUNT)
    reference = models.TextField(blank=True)

    class Meta:
        ordering = ["id"]

    def __str__(self) -> str:
        return f"{self.amount} by {self.method}"


class ReceiptAllocation(models.Model):
    """The part of a receipt that pays the debt (receipt.customer_id, debt_id)."""

    receipt = models.ForeignKey(Receipt, on_delete=models.CASCADE, related_name="allocations")
    debt_id = models.CharField(db_index=True, **KEY)
    invoice_no = models.TextField(blank=True)
    amount = models.DecimalField(**AMOUNT)

    class Meta:
        ordering = ["id"]

    def __str__(self) -> str:
        return f"{self.amount} to {self.invoice_no}"
