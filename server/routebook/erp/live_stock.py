"""Stock asked of the ERP while a seller waits."""

from concurrent.futures import ThreadPoolExecutor

from django.db import connections

from routebook.erp.errors import ErpError, ErpUnavailableError
from routebook.erp.protocol import STOCK_TIMEOUT_SECONDS, StockLevel
from routebook.erp.registry import open_connector
from routebook.erp.retries import report_failure

# A socket timeout bounds each read, not a call of several requests, so the deadline is enforced
# from outside the thread that makes the call. The pool also bounds the load on the ERP.
executor = ThreadPoolExecutor(max_workers=16, thread_name_prefix="live-stock")


def fetch_live_stock(
    product_id: str, *, timeout_seconds: float = STOCK_TIMEOUT_SECONDS
) -> StockLevel | None:
    """Return None if the ERP does not know `product_id`. Raise ErpError on any failure."""
    future = executor.submit(_fetch_stock, product_id)
    try:
        return future.result(timeout=timeout_seconds)
    except TimeoutError as error:
        future.cancel()
        raise ErpUnavailableError(f"The ERP gave no stock within {timeout_seconds} s.") from error
    except ErpError:
        raise
    except Exception as error:
        raise ErpUnavailableError(report_failure(error)) from error


def _fetch_stock(product_id: str) -> StockLevel | None:
    try:
        with open_connector() as connector:
            return connector.fetch_stock(product_id)
    finally:
        connections.close_all()
