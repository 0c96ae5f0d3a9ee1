from routebook.catalogue.models import Family, PriceList, Product, ProductGroup, Rate
from routebook.core.serializers import RowSerializer


class FamilySerializer(RowSerializer):
    class Meta:
        model = Family
        fields = ["id", "name"]


class ProductGroupSerializer(RowSerializer):
    class Meta:
        model = ProductGroup
        fields = ["id", "name"]


class PriceListSerializer(RowSerializer):
    class Meta:
        model = PriceList
        fields = ["id", "name"]


class ProductSerializer(RowSerializer):
    class Meta:
        model = Product
        fields = [
            "id",
            "code",
            "name",
            "family_id",
            "group_id",
            "price",
            "tax_rate",
            "units_per_pack",
            "packaging",
            "stock",
            "stock_at",
            "promo",
            "discounted_stock",
            "barcode",
            "weight_kg",
            "storage_condition",
            "is_active",
            "photo_url",
        ]


class RateSerializer(RowSerializer):
    class Meta:
        model = Rate
        fields = ["price_list_id", "product_id", "price"]
