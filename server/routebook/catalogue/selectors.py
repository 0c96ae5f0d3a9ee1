from routebook.catalogue.models import CataloguePdf, Product, ProductPhoto
from routebook.core.serializers import is_valid_key


def has_product(product_id: str) -> bool:
    return (
        is_valid_key(product_id) and Product.objects.filter(id=product_id, deleted=False).exists()
    )


def get_product_photo(product_id: str) -> ProductPhoto | None:
    if not is_valid_key(product_id):
        return None
    return ProductPhoto.objects.filter(product_id=product_id, product__deleted=False).first()


def get_catalogue_version() -> str | None:
    return CataloguePdf.objects.values_list("content_hash", flat=True).first()
