from django.db import models
from django.db.models import Q

from routebook.core.columns import KEY, PRICE, QUANTITY, TAX_RATE
from routebook.revisions.models import SyncedModel


class NamedReference(SyncedModel):
    id = models.CharField(primary_key=True, **KEY)
    name = models.TextField()

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.name


class Family(NamedReference):
    class Meta:
        verbose_name_plural = "families"


class ProductGroup(NamedReference):
    pass


class PriceList(NamedReference):
    pass


class Product(NamedReference):
    code = models.TextField()
    family_id = models.CharField(null=True, blank=True, **KEY)
    group_id = models.CharField(null=True, blank=True, **KEY)
    price = models.DecimalField(**PRICE)
    tax_rate = models.DecimalField(**TAX_RATE)
    units_per_pack = models.PositiveIntegerField(default=1)
    packaging = models.TextField(blank=True)
    stock = models.DecimalField(null=True, blank=True, **QUANTITY)
    stock_at = models.DateTimeField(null=True, blank=True)
    promo = models.TextField(null=True, blank=True)
    discounted_stock = models.BooleanField(default=False)
    barcode = models.TextField(blank=True)
    weight_kg = models.DecimalField(null=True, blank=True, **QUANTITY)
    storage_condition = models.TextField(blank=True)
    is_active = models.BooleanField(default=True)
    photo_url = models.TextField(null=True, blank=True, editable=False)

    class Meta:
        constraints = [
            models.CheckConstraint(name="product_pack_size", condition=Q(units_per_pack__gte=1)),
            models.CheckConstraint(name="product_tax_rate", condition=Q(tax_rate__range=(0, 1))),
        ]


class Rate(SyncedModel):
    row_id = models.BigAutoField(primary_key=True)
    price_list_id = models.CharField(**KEY)
    product_id = models.CharField(**KEY)
    price = models.DecimalField(**PRICE)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="rate_key", fields=["price_list_id", "product_id"])
        ]

    def __str__(self) -> str:
        return f"{self.product_id} in {self.price_list_id}"


class StoredFile(models.Model):
    """A file copied from the ERP to the server's storage."""

    file = models.FileField(max_length=200)
    content_type = models.CharField(max_length=100)
    content_hash = models.CharField(max_length=64)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.file.name or ""


class ProductPhoto(StoredFile):
    product = models.OneToOneField(
        Product, primary_key=True, on_delete=models.PROTECT, related_name="photo"
    )


class CataloguePdf(StoredFile):
    """The company's PDF catalogue. The table holds at most one row."""

    SINGLETON_ID = 1

    id = models.PositiveSmallIntegerField(primary_key=True, default=SINGLETON_ID, editable=False)

    class Meta:
        constraints = [models.CheckConstraint(name="catalogue_pdf_singleton", condition=Q(id=1))]
