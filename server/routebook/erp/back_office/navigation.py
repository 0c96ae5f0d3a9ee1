"""The sidebar, grouped by what an administrator looks for instead of by Django app."""

from collections.abc import Iterable, Mapping
from typing import Any

SECTIONS = {
    "ERP link": ["ExchangeRun", "ExchangeRowError", "OutboxEntry", "HeldSnapshot", "FileCopy"],
    "People": ["User", "DeviceToken"],
    "From the phones": ["Order", "Receipt", "Remark", "Incident", "Visit"],
    "From the ERP": [
        "Customer",
        "Route",
        "Seller",
        "Product",
        "Family",
        "ProductGroup",
        "PriceList",
        "Rate",
        "Debt",
        "InvoiceLine",
        "SaleHistory",
        "CustomerWarning",
    ],
}


def build_navigation(apps: Iterable[Mapping[str, Any]], path: str) -> list[dict[str, Any]]:
    """Arrange `apps`, the admin's list of the pages that the user may open, into SECTIONS."""
    links = {
        model["object_name"]: {
            "name": model["name"],
            "url": model["admin_url"],
            "is_current": path.startswith(model["admin_url"]),
        }
        for app in apps
        for model in app["models"]
        if model["admin_url"]
    }
    return [
        {"title": title, "links": [links[name] for name in model_names if name in links]}
        for title, model_names in SECTIONS.items()
    ]
