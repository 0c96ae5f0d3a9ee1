"""Reads sellers, routes and customers from parties."""

from collections.abc import Iterator
from datetime import date, datetime
from typing import Any

from routebook.erp.connectors.tryton.client import (
    INCLUDE_INACTIVE,
    Domain,
    Record,
    TrytonClient,
    build_modified_clause,
)
from routebook.erp.connectors.tryton.cursor import Exchange
from routebook.erp.connectors.tryton.invoices import POSTED_STATES, get_invoice_domain
from routebook.erp.connectors.tryton.pages import PageBuilder
from routebook.erp.connectors.tryton.territory import AmbiguousCategoryError, Territory
from routebook.erp.protocol import ChangePage, Row, RowError

PARTY_FIELDS = [
    *("active", "code", "name", "categories", "create_date", "credit_limit_amount"),
    *("sale_price_list", "customer_payment_term.name", "tax_identifier.code"),
    *(f"addresses.{name}" for name in ("party_name", "street", "postal_code", "city", "delivery")),
    *(f"contact_mechanisms.{name}" for name in ("type", "name", "value")),
]
PARTY_RELATIONS = ("addresses", "contact_mechanisms", "identifiers")


def read_customers(
    client: TrytonClient, exchange: Exchange, territory: Territory, *, is_snapshot: bool
) -> Iterator[ChangePage]:
    if is_snapshot or exchange.since is None:
        yield ChangePage(
            cursor="",
            tables={"sellers": territory.sellers, "routes": territory.routes},
            snapshot_tables=("sellers", "routes", "customers"),
        )
        domain = territory.get_customer_domain()
    else:
        domain = _build_changed_domain(client, exchange.since)
    for parties in client.search_pages("party.party", domain, PARTY_FIELDS):
        page = PageBuilder()
        last_sale_dates = _fetch_last_sale_dates(client, exchange, parties)
        for party in parties:
            key = {"id": str(party["id"])}
            try:
                assignment = territory.find_assignment(party["categories"])
            except AmbiguousCategoryError as error:
                page.row_errors.append(RowError("customers", str(error), error.field_name, key))
                continue
            if party["active"] and assignment["sellerCode"]:
                row = _build_customer(party, assignment, last_sale_dates.get(party["id"]))
                page.tables["customers"].append(row)
            else:
                page.deletions["customers"].append(key)
        yield page.build()


def _build_changed_domain(client: TrytonClient, since: datetime) -> Domain:
    invoice_domain = [*get_invoice_domain(client), build_modified_clause(since)]
    invoices = client.search("account.invoice", invoice_domain, ["party"])
    party_ids = client.find_modified_ids("party.party", since, PARTY_RELATIONS)
    # An invoice changes the customer's lastSaleDate.
    party_ids.update(invoice["party"] for invoice in invoices)
    return [INCLUDE_INACTIVE, ("id", "in", sorted(party_ids))]


def _fetch_last_sale_dates(
    client: TrytonClient, exchange: Exchange, parties: list[Record]
) -> dict[int, date]:
    """Search recent invoices first, so that older ones are read only for dormant customers."""
    dates: dict[int, date] = {}
    for operator in (">=", "<"):
        party_ids = [party["id"] for party in parties if party["id"] not in dates]
        if not party_ids:
            break
        domain = [
            *get_invoice_domain(client),
            ("party", "in", party_ids),
            ("state", "in", POSTED_STATES),
            ("total_amount_cache", ">", 0),
            ("invoice_date", operator, exchange.recent_from.date()),
        ]
        for invoice in client.search("account.invoice", domain, ["party", "invoice_date"]):
            party_id = invoice["party"]
            dates[party_id] = max(invoice["invoice_date"], dates.get(party_id, date.min))
    return dates


def _build_customer(party: Record, assignment: dict[str, Any], last_sale_date: date | None) -> Row:
    addresses = party["addresses."]
    address = next((item for item in addresses if item["delivery"]), None) or (
        addresses[0] if addresses else {}
    )
    contacts = _index_contact_mechanisms(party["contact_mechanisms."])
    latitude, _, longitude = contacts.get("coordinates", "").partition(",")
    frequency_weeks = assignment["frequencyWeeks"]
    anchor_date: str | date | None = contacts.get("anchor date")
    if assignment["visitDay"] is not None:
        frequency_weeks = 1 if frequency_weeks is None else frequency_weeks
        anchor_date = anchor_date or party["create_date"].date()
    locality = " ".join(filter(None, [address.get("postal_code"), address.get("city")]))
    street_lines = (address.get("street") or "").splitlines()
    return assignment | {
        "id": str(party["id"]),
        "code": party["code"],
        "name": address.get("party_name") or party["name"],
        "legalName": party["name"],
        "town": address.get("city"),
        "postalAddress": ", ".join(filter(None, [*street_lines, locality])),
        "taxId": (party["tax_identifier."] or {}).get("code"),
        "phone": contacts.get("phone") or contacts.get("mobile"),
        "email": contacts.get("email"),
        "lat": latitude.strip(),
        "lng": longitude.strip(),
        "openHours": contacts.get("opening hours"),
        "deliveryNotes": contacts.get("delivery notes"),
        "visitOrder": contacts.get("visit order"),
        "frequencyWeeks": frequency_weeks,
        "anchorDate": anchor_date,
        "creditLimit": party["credit_limit_amount"],
        "lastSaleDate": last_sale_date,
        "paymentTerms": (party["customer_payment_term."] or {}).get("name"),
        "priceListId": party["sale_price_list"],
    }


def _index_contact_mechanisms(mechanisms: list[Record]) -> dict[str, str]:
    """Return the first value of each type, and of each lowercase name of the type Other."""
    values: dict[str, str] = {}
    for mechanism in mechanisms:
        label = mechanism["name"] if mechanism["type"] == "other" else mechanism["type"]
        if label and mechanism["value"]:
            values.setdefault(label.strip().casefold(), mechanism["value"].strip())
    return values
