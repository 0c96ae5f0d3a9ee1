from collections.abc import Mapping
from typing import Any

from routebook.erp.connectors.tryton.client import INCLUDE_INACTIVE, TrytonClient
from routebook.erp.connectors.tryton.references import parse_record_id
from routebook.erp.connectors.tryton.results import InvalidDocumentError


def require_party_id(
    client: TrytonClient, record: Mapping[str, Any], *, allow_inactive: bool = False
) -> int:
    """Return the party of an uploaded `record`, or raise InvalidDocumentError."""
    domain = [("id", "=", parse_record_id(record["customerId"])), INCLUDE_INACTIVE]
    parties = client.search("party.party", domain, ["active"])
    if not parties:
        raise InvalidDocumentError("This customer does not exist in Tryton.")
    if not (parties[0]["active"] or allow_inactive):
        raise InvalidDocumentError("This customer is no longer active in Tryton.")
    return int(parties[0]["id"])
