"""The text of a seller's incident in a Tryton note, written and read back."""

import re
from collections.abc import Mapping
from decimal import Decimal
from typing import Any

from routebook.erp.connectors.tryton.client import INCLUDE_INACTIVE, Record, TrytonClient
from routebook.erp.connectors.tryton.references import (
    build_attempts_clause,
    parse_record_id,
    parse_reference,
)

INCIDENT_TITLE = "Incident"
CLOSED_PREFIX = "closed"
FIGURES_PATTERN = re.compile(
    r"\(id (?P<productId>[^)]+)\)\s+Sold (?P<soldQty>[0-9.]+), delivered (?P<deliveredQty>[0-9.]+)"
)


def format_incident(client: TrytonClient, incident: Mapping[str, Any]) -> str:
    product_domain = [("id", "=", parse_record_id(incident["productId"])), INCLUDE_INACTIVE]
    product = client.find_latest("product.product", product_domain, ["rec_name"])
    sold, delivered = (Decimal(incident[name]).normalize() for name in ("soldQty", "deliveredQty"))
    lines = [
        f"Product: {product['rec_name'] if product else 'unknown'} (id {incident['productId']})",
        f"Sold {sold:f}, delivered {delivered:f}",
        f"Amount difference: {incident['amountDiff']}",
    ]
    if order_id := incident.get("orderId"):
        sale_domain = [build_attempts_clause("reference", order_id)]
        sale = client.find_latest("sale.sale", sale_domain, ["number"])
        lines.append(f"Sale: {sale['number'] if sale else order_id}")
    return "\n".join([*lines, incident.get("note", "")])


def parse_incident(message: str) -> Record | None:
    """Return the fields of an incident's note. The office closes it by prefixing "Closed"."""
    reference, figures = parse_reference(message), FIGURES_PATTERN.search(message)
    if reference is None or figures is None:
        return None
    is_closed = message.lstrip().casefold().startswith(CLOSED_PREFIX)
    return {"id": reference.id, "isOpen": not is_closed, **figures.groupdict()}
