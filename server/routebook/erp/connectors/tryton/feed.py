"""One exchange: everything that changed in Tryton since a cursor."""

from collections.abc import Iterator

from routebook.erp.connectors.tryton.categories import fetch_category_tree
from routebook.erp.connectors.tryton.client import TrytonClient
from routebook.erp.connectors.tryton.cursor import calculate_digest, start_exchange
from routebook.erp.connectors.tryton.customers import read_customers
from routebook.erp.connectors.tryton.deliveries import read_deliveries
from routebook.erp.connectors.tryton.files import find_catalogue_attachment, format_file_version
from routebook.erp.connectors.tryton.invoices import InvoiceReader
from routebook.erp.connectors.tryton.measures import TaxTable, UnitTable
from routebook.erp.connectors.tryton.office_notes import read_edited_incidents, read_warnings
from routebook.erp.connectors.tryton.products import ProductReader
from routebook.erp.connectors.tryton.results import read_results
from routebook.erp.connectors.tryton.territory import Territory
from routebook.erp.protocol import ChangePage


def read_changes(client: TrytonClient, *, cursor: str, url: str) -> Iterator[ChangePage]:
    catalogue = find_catalogue_attachment(client)
    exchange = start_exchange(
        cursor=cursor,
        source=calculate_digest([url, client.company["id"]]),
        now=client.session.get_server_time(),
    )
    party_tree = fetch_category_tree(client, "party.category")
    product_tree = fetch_category_tree(client, "product.category")
    territory = Territory(party_tree)
    units, taxes = UnitTable(client), TaxTable(client)

    is_reorganized = exchange.record_digest("customers", party_tree.fingerprint)
    yield from read_customers(client, exchange, territory, is_snapshot=is_reorganized)
    yield from ProductReader(client, exchange, product_tree, units, taxes).read_pages()
    yield from InvoiceReader(client, exchange, product_tree, units, taxes).read_pages(territory)
    yield from read_deliveries(client, exchange, territory, units)
    yield from read_edited_incidents(client, exchange, territory)
    yield from read_warnings(client, exchange, territory)
    yield from read_results(client, exchange)
    yield ChangePage(
        cursor=exchange.format_cursor(),
        company={
            "name": client.company["party."]["name"],
            "currency": client.company["currency."]["code"],
        },
        catalogue_version=format_file_version(catalogue),
    )
