import gzip
from typing import Any

import orjson
from django.http import HttpResponse
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import ParseError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from routebook.accounts.authentication import get_request_user
from routebook.accounts.permissions import IsSeller
from routebook.core.schema import describe_errors
from routebook.sync.download.pages import read_download_page
from routebook.sync.download.serializers import DownloadPageSerializer, DownloadQuerySerializer
from routebook.sync.upload.parsing import parse_upload
from routebook.sync.upload.serializers import UploadResponseSerializer, UploadSerializer
from routebook.sync.upload.service import apply_upload

# GZipMiddleware is fixed at level 6, which takes about twice the time for a little less data.
GZIP_LEVEL = 4


class DownloadView(APIView):
    """One page of the user's data: everything, or the changes since the cursor."""

    @extend_schema(
        operation_id="download",
        parameters=[DownloadQuerySerializer],
        responses={200: DownloadPageSerializer, **describe_errors(400, 401)},
    )
    def get(self, request: Request) -> HttpResponse:
        query = DownloadQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        page = read_download_page(
            user=get_request_user(request),
            is_full_requested=query.validated_data["mode"] == "full",
            cursor_text=query.validated_data["cursor"],
            today=timezone.localdate(),
        )
        return _create_page_response(request, page)


class UploadView(APIView):
    """Stores a seller's records, and answers with one result for each. Repeating it is safe."""

    permission_classes = (IsSeller,)

    @extend_schema(
        operation_id="upload",
        request=UploadSerializer,
        responses={200: UploadResponseSerializer, **describe_errors(400, 401, 403, 413, 415)},
    )
    def post(self, request: Request) -> Response:
        if request.stream is None:
            # DRF reads a chunked body as empty, which would look like an upload of nothing.
            raise ParseError("The request needs a JSON body and a Content-Length header.")
        results = apply_upload(
            seller_code=get_request_user(request).seller_code,
            uploads=parse_upload(request.data),
            now=timezone.now(),
        )
        return Response(UploadResponseSerializer({"results": results}).data)


def _create_page_response(request: Request, page: dict[str, Any]) -> HttpResponse:
    content = orjson.dumps(page)
    headers = {"Cache-Control": "no-store", "Vary": "Accept-Encoding"}
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        content = gzip.compress(content, GZIP_LEVEL)
        headers["Content-Encoding"] = "gzip"
    return HttpResponse(content, content_type="application/json", headers=headers)
