import pytest

from routebook.catalogue.models import CataloguePdf, Product
from routebook.erp.models import FileCopy
from tests.erp.connector_suite import PDF_FILE, PNG_IMAGE, copy_files

pytestmark = pytest.mark.django_db


@pytest.fixture
def product_id(erp):
    created_id = erp.create_product("Chai", "10.00", 4)
    erp.set_photo(created_id, PNG_IMAGE)
    copy_files()
    return created_id


def get_photo_url():
    return Product.objects.get().photo_url


def test_an_unchanged_photo_is_fetched_once(erp, product_id):
    erp.update_row("products", product_id, price="11.00")

    copy_files()

    assert erp.requests.count(f"/photos/{product_id}") == 1


def test_a_new_photo_gets_a_new_url(erp, product_id):
    first_url = get_photo_url()
    erp.set_photo(product_id, PNG_IMAGE + b"edited")

    copy_files()

    assert get_photo_url() not in (None, first_url)


def test_a_photo_without_a_version_is_removed(erp, product_id):
    erp.update_row("products", product_id, photoVersion=None)

    copy_files()

    assert get_photo_url() is None


def test_a_deleted_product_loses_its_photo_until_it_returns(erp, product_id):
    erp.log.append(("deletions", "products", {"id": product_id}))
    copy_files()
    assert get_photo_url() is None

    erp.update_row("products", product_id)
    copy_files()

    assert get_photo_url() is not None


def test_a_file_that_is_no_image_keeps_the_previous_photo(erp, product_id):
    first_url = get_photo_url()
    erp.set_photo(product_id, b"<svg onload='alert(1)'/>")

    copy_files()

    assert get_photo_url() == first_url
    assert FileCopy.objects.get().last_error == "The photo is not a JPEG, PNG, GIF or WebP image."


def test_a_failed_copy_blocks_no_other_file(erp, product_id):
    erp.set_catalogue(b"<html>Sign in</html>")
    erp.update_row("products", product_id, photoVersion=None)

    copy_files()

    assert (CataloguePdf.objects.count(), get_photo_url()) == (0, None)


@pytest.mark.parametrize(("version", "expected_count"), [("", 0), (None, 1)])
def test_only_an_empty_version_removes_the_catalogue(erp, version, expected_count):
    erp.set_catalogue(PDF_FILE)
    copy_files()
    erp.catalogue_version = version

    copy_files()

    assert CataloguePdf.objects.count() == expected_count
