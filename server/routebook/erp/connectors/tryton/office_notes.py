"""Reads what the office writes in the notes of a party: warnings, and closed incidents."""

from collections.abc import Iterator

from routebook.erp.connectors.tryton.client import (
    Domain,
    Record,
    TrytonClient,
    build_modified_clause,
)
from routebook.erp.connectors.tryton.cursor import Exchange
from routebook.erp.connectors.tryton.incident_notes import INCIDENT_TITLE, parse_incident
from routebook.erp.connectors.tryton.notes import REMARK_TITLE
from routebook.erp.connectors.tryton.references import parse_related_id
from routebook.erp.connectors.tryton.territory import Territory
from routebook.erp.protocol import ChangePage

WARNING_PREFIX = "Warning:"


def read_warnings(
    client: TrytonClient, exchange: Exchange, territory: Territory
) -> Iterator[ChangePage]:
    """Warnings are few and are closed by deletion, so each exchange compares all of them."""
    domain = [("message", "ilike", f"{WARNING_PREFIX}%")]
    warnings = [
        {
            "customerId": str(party["id"]),
            "id": str(note["id"]),
            "sellerCode": territory.find_seller_code(party["categories"]),
            "text": note["message"][len(WARNING_PREFIX) :].strip(),
            "createdAt": note["create_date"],
        }
        for note, party in _search_customer_notes(client, territory, domain)
    ]
    if exchange.record_digest("warnings", warnings):
        yield ChangePage(cursor="", tables={"warnings": warnings}, snapshot_tables=("warnings",))


def read_edited_incidents(
    client: TrytonClient, exchange: Exchange, territory: Territory
) -> Iterator[ChangePage]:
    domain = [
        ("message", "like", f"%{INCIDENT_TITLE}, seller %"),
        # A seller's remark can hold any text, but it always carries this title.
        ("message", "not like", f"%{REMARK_TITLE}, seller %"),
        ("write_date", "!=", None),
        build_modified_clause(exchange.get_earliest_unread_time()),
    ]
    incidents = [
        incident | {"customerId": str(party["id"])}
        for note, party in _search_customer_notes(client, territory, domain)
        if (incident := parse_incident(note["message"]))
    ]
    if incidents:
        yield ChangePage(cursor="", tables={"incidents": incidents})


def _search_customer_notes(
    client: TrytonClient, territory: Territory, domain: Domain
) -> list[tuple[Record, Record]]:
    """Return the matching notes whose party is a customer, each with that party."""
    domain = [("resource", "like", "party.party,%"), *domain]
    notes = client.search("ir.note", domain, ["resource", "message", "create_date"])
    if not notes:
        return []
    party_ids = [parse_related_id(note["resource"], "party.party") for note in notes]
    party_domain = [("id", "in", party_ids), *territory.get_customer_domain()]
    parties = {
        item["id"]: item for item in client.search("party.party", party_domain, ["categories"])
    }
    pairs = zip(notes, party_ids, strict=True)
    return [(note, parties[party_id]) for note, party_id in pairs if party_id in parties]
