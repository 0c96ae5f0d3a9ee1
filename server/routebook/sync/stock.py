import logging

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.exceptions import APIException, NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from routebook.catalogue.selectors import has_product
from routebook.core.database import release_connection
from routebook.core.schema import describe_errors
from routebook.core.serializers import InstantField, WireSerializer
from routebook.erp.errors import ErpError
from routebook.erp.live_stock import fetch_live_stock

logger = logging.getLogger(__name__)


class StockUnavailableError(APIException):
    status_code = 503
    default_code = "erp_unavailable"
    default_detail = "The ERP gave no stock figure."


class StockSerializer(WireSerializer):
    product_id = serializers.CharField()
    stock = serializers.DecimalField(max_digits=None, decimal_places=3, rounding="ROUND_HALF_UP")
    stock_at = InstantField()
    is_live = serializers.BooleanField(
        help_text="False when the ERP link has only a stored figure."
    )


class StockView(APIView):
    """Asks the ERP for a product's stock, in units."""

    @extend_schema(
        operation_id="getStock", responses={200: StockSerializer, **describe_errors(401, 404, 503)}
    )
    def get(self, request: Request, product_id: str) -> Response:
        if not has_product(product_id):
            raise NotFound
        # The ERP may take seconds, during which other requests need the pool.
        release_connection()
        try:
            level = fetch_live_stock(product_id)
        except ErpError as error:
            logger.warning("Live stock failed: %s", error)
            raise StockUnavailableError from error
        if level is None:
            raise NotFound
        stock = {
            "product_id": product_id,
            "stock": level.stock,
            "stock_at": level.stock_at,
            "is_live": level.is_live,
        }
        return Response(StockSerializer(stock).data)
