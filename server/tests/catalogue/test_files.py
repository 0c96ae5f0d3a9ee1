import pytest
from asgiref.sync import async_to_sync
from django.db import connection

from routebook.catalogue import services
from routebook.catalogue.models import Product
from tests.factories import ProductFactory
from tests.support.client import SyncClient


@pytest.fixture
def phone(seller):
    return SyncClient(seller)


def save_photo(product, content=b"photo"):
    services.save_product_photo(product_id=product.id, content=content, content_type="image/png")
    return Product.objects.get(id=product.id)


@async_to_sync
async def read_chunks(response):
    return [chunk async for chunk in response.streaming_content]


@pytest.mark.parametrize("product_id", ["P1", "A/B 10%?é"])
def test_a_photo_is_served_at_the_products_photo_url(phone, product_id):
    product = save_photo(ProductFactory(id=product_id))

    response = phone.http.get(product.photo_url, headers={"Accept": "image/*"})

    assert (response["Content-Type"], read_chunks(response)) == ("image/png", [b"photo"])


def test_a_matching_etag_gets_a_304(phone):
    product = save_photo(ProductFactory())
    etag = phone.http.get(product.photo_url)["ETag"]

    assert phone.http.get(product.photo_url, headers={"If-None-Match": etag}).status_code == 304


def test_a_new_photo_downloads_as_a_new_url(phone):
    product = save_photo(ProductFactory(id="P1"))
    phone.download()

    save_photo(product, b"new photo")

    assert phone.fetch_page()["tables"]["products"][0]["photoUrl"] != product.photo_url


def test_the_same_photo_bumps_no_version(db):
    product = save_photo(ProductFactory())

    assert save_photo(product).version == product.version


def test_a_replaced_photo_leaves_the_storage(db, settings, django_capture_on_commit_callbacks):
    product = save_photo(ProductFactory())

    with django_capture_on_commit_callbacks(execute=True):
        save_photo(product, b"new photo")

    assert [path.read_bytes() for path in settings.MEDIA_ROOT.glob("photos/*")] == [b"new photo"]


def test_a_deleted_photo_has_no_url(db):
    product = save_photo(ProductFactory())

    services.delete_product_photo(product_id=product.id)

    assert Product.objects.get().photo_url is None


@pytest.mark.parametrize("path", ["/photos/P1", "/photos/%00", "/photos/../x", "/catalogue.pdf"])
def test_an_absent_file_gets_a_json_404(phone, path):
    response = phone.http.get(path)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_the_catalogue_is_streamed_in_chunks(phone):
    services.save_catalogue_pdf(content=b"x" * 300_000)

    response = phone.http.get("/catalogue.pdf")

    assert response["Content-Length"] == "300000"
    assert [len(chunk) for chunk in read_chunks(response)] == [262_144, 37_856]


@pytest.mark.django_db(transaction=True)
def test_a_slow_download_holds_no_database_connection(phone):
    services.save_catalogue_pdf(content=b"%PDF")

    response = phone.http.get("/catalogue.pdf")

    assert (response.streaming, connection.connection) == (True, None)


def test_the_download_header_names_the_catalogue_version(phone):
    services.save_catalogue_pdf(content=b"%PDF")

    version = phone.fetch_page()["header"]["catalogueVersion"]

    assert phone.http.get("/catalogue.pdf")["ETag"] == f'"{version}"'


def test_a_file_missing_from_the_storage_gets_a_404(phone, settings):
    services.save_catalogue_pdf(content=b"%PDF")
    next(settings.MEDIA_ROOT.glob("catalogue/*")).unlink()

    assert phone.http.get("/catalogue.pdf").status_code == 404
