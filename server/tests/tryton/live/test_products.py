import base64
from decimal import Decimal

import pytest

from tests.tryton.live.documents import build_line, build_order
from tests.tryton.live.feed import Feed

ONE_PIXEL_GIF = base64.b64decode("R0lGODlhAQABAIAAAP///wAAACH5BAEAAAAALAAAAAABAAEAAAICRAEAOw==")


def test_categories_give_the_family_group_promotion_and_storage(office, connector):
    product_id = office.create_product(
        categories=["Dairy", "Cheese", "5 + 1", "Chilled", "Discounted stock"]
    )

    feed = Feed(connector)

    product = feed.get_row("products", product_id)
    assert feed.get_row("families", product.family_id).name == "Dairy"
    assert feed.get_row("productGroups", product.group_id).name == "Cheese"
    assert (product.promo, product.storage_condition) == ("5 + 1", "Chilled")
    assert product.discounted_stock


def test_the_sale_unit_is_the_pack_and_the_price_is_per_unit(office, connector):
    product_id = office.create_product(price="0.40", tax="VAT 21", unit="Case of 6")

    product = Feed(connector).get_row("products", product_id)

    assert (product.units_per_pack, product.packaging) == (6, "Case of 6")
    assert (product.price, product.tax_rate) == (Decimal("0.40"), Decimal("0.21"))


def test_logistics_data_is_converted(office, connector):
    product_id = office.create_product(weight=250, weight_uom=office.find_id("product.uom", "Gram"))
    office.create("product.identifier", product=int(product_id), type="ean", code="4006381333931")

    product = Feed(connector).get_row("products", product_id)

    assert (product.weight_kg, product.barcode) == (Decimal("0.25"), "4006381333931")


def test_a_service_has_no_stock(office, connector):
    product_id = office.create_product(type="service")

    assert Feed(connector).get_row("products", product_id).stock is None
    assert connector.fetch_stock(product_id) is None


def test_a_product_that_is_no_longer_salable_is_inactive(office, connector, product_id):
    office.write("product.template", office.get_template_id(product_id), salable=False)

    assert not Feed(connector).get_row("products", product_id).is_active


def test_a_product_without_a_list_price_is_reported(office, connector):
    office.create_product(price=None)

    assert [error.field_name for error in Feed(connector).errors] == ["price"]


def test_a_rate_is_the_formula_of_the_price_list_for_one_unit(office, connector):
    product_id = office.create_product(price="0.40", unit="Case of 6")
    price_list_id = office.create_price_list("list_price * 0.9")
    customer_id = office.create_customer(sale_price_list=int(price_list_id))

    feed = Feed(connector)

    assert [(rate.price_list_id, rate.product_id, rate.price) for rate in feed.rows["rates"]] == [
        (price_list_id, product_id, Decimal("0.36"))
    ]
    assert feed.get_row("customers", customer_id).price_list_id == price_list_id


@pytest.mark.usefixtures("product_id")
def test_a_price_list_with_tax_included_gives_net_rates(office, connector):
    office.create_price_list("9.90", tax_included=True)

    assert [rate.price for rate in Feed(connector).rows["rates"]] == [9]


def test_live_stock_excludes_what_has_been_assigned(office, connector, customer_id, product_id):
    office.receive_stock(product_id, 40)
    connector.send_document(build_order(customer_id, [build_line(product_id, qty="15")]))

    office.press("stock.shipment.out", office.find_open_shipment(customer_id)["id"], "assign_force")

    assert connector.fetch_stock(product_id).stock == 25


@pytest.mark.parametrize("unknown_id", ["999999", "P1", "9" * 40])
def test_an_unknown_product_has_no_stock_or_photo(connector, unknown_id):
    assert (connector.fetch_stock(unknown_id), connector.fetch_photo(unknown_id)) == (None, None)


def test_a_new_image_is_announced_and_served(office, connector, product_id, create_cursor):
    cursor = create_cursor()
    office.create("product.image", template=office.get_template_id(product_id), image=ONE_PIXEL_GIF)

    assert Feed(connector, cursor).get_row("products", product_id).photo_version
    assert connector.fetch_photo(product_id).startswith(b"\xff\xd8")


def test_the_catalogue_is_the_attachment_of_the_company(office, connector):
    office.attach_catalogue(b"%PDF-1.4 spring")

    assert Feed(connector).catalogue_version
    assert connector.fetch_catalogue() == b"%PDF-1.4 spring"


def test_there_is_no_catalogue_without_the_attachment(connector):
    assert (Feed(connector).catalogue_version, connector.fetch_catalogue()) == ("", None)
