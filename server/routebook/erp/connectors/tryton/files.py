"""Product photos and the catalogue PDF."""

from routebook.erp.connectors.tryton.client import INCLUDE_INACTIVE, Record, TrytonClient
from routebook.erp.connectors.tryton.references import parse_record_id
from routebook.erp.errors import ErpResponseError
from routebook.erp.protocol import MAX_CATALOGUE_BYTES

CATALOGUE_NAME = "catalogue.pdf"
IMAGE_FIELDS = [
    "images.last_modified_at",
    "template.images.last_modified_at",
    "template.images.product",
]


def format_file_version(file: Record | None) -> str:
    return f"{file['id']}@{file['last_modified_at'].isoformat()}" if file else ""


def choose_image(product: Record) -> Record | None:
    """Return the variant's first image, else the first one that all variants share."""
    shared_images = [image for image in product["template."]["images."] if not image["product"]]
    return next(iter([*product["images."], *shared_images]), None)


def fetch_product_image(client: TrytonClient, product_id: str) -> bytes | None:
    domain = [("id", "=", parse_record_id(product_id)), INCLUDE_INACTIVE]
    products = client.search("product.product", domain, IMAGE_FIELDS)
    image = choose_image(products[0]) if products else None
    # Tryton converts every upload to a JPEG of at most 2048 pixels a side.
    return client.read("product.image", [image["id"]], ["image"])[0]["image"] if image else None


def find_catalogue_attachment(client: TrytonClient) -> Record | None:
    domain = [
        ("resource", "=", f"company.company,{client.context['company']}"),
        ("type", "=", "data"),
        ("name", "ilike", CATALOGUE_NAME),
    ]
    return client.find_latest("ir.attachment", domain, ["data_size"])


def fetch_catalogue_content(client: TrytonClient) -> bytes | None:
    attachment = find_catalogue_attachment(client)
    if attachment is None:
        return None
    if attachment["data_size"] > MAX_CATALOGUE_BYTES:
        raise ErpResponseError(
            f"{CATALOGUE_NAME} has {attachment['data_size']} bytes; "
            f"the limit is {MAX_CATALOGUE_BYTES}."
        )
    return client.read("ir.attachment", [attachment["id"]], ["data"])[0]["data"] or None
