import logging
from collections.abc import AsyncIterator

from asgiref.sync import sync_to_async
from django.core.files import File
from django.http import HttpResponseBase, StreamingHttpResponse
from django.utils.cache import get_conditional_response
from django.utils.http import quote_etag
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.views import APIView

from routebook.catalogue.models import CataloguePdf, StoredFile
from routebook.catalogue.selectors import get_product_photo
from routebook.core.schema import describe_errors

CHUNK_BYTES = 256 * 1024
FILE_RESPONSES = {304: None, **describe_errors(401, 404)}

logger = logging.getLogger(__name__)


class PhotoView(APIView):
    """A product's photo. Use the product's photoUrl, whose `v` changes with the content."""

    @extend_schema(
        operation_id="getPhoto",
        parameters=[OpenApiParameter("v", str, description="The photo's content hash.")],
        responses={(200, "image/*"): OpenApiTypes.BINARY, **FILE_RESPONSES},
    )
    def get(self, request: Request, product_id: str) -> HttpResponseBase:
        return _create_file_response(request, get_product_photo(product_id))


class CataloguePdfView(APIView):
    """The company's PDF catalogue."""

    @extend_schema(
        operation_id="getCataloguePdf",
        responses={(200, "application/pdf"): OpenApiTypes.BINARY, **FILE_RESPONSES},
    )
    def get(self, request: Request) -> HttpResponseBase:
        return _create_file_response(request, CataloguePdf.objects.first())


def _create_file_response(request: Request, stored_file: StoredFile | None) -> HttpResponseBase:
    if stored_file is None:
        raise NotFound
    etag = quote_etag(stored_file.content_hash)
    response = get_conditional_response(request, etag=etag) or _stream_file(stored_file)
    response["ETag"] = etag
    is_versioned_url = request.query_params.get("v") == stored_file.content_hash
    response["Cache-Control"] = (
        "private, max-age=31536000, immutable" if is_versioned_url else "private, no-cache"
    )
    return response


def _stream_file(stored_file: StoredFile) -> StreamingHttpResponse:
    try:
        byte_count = stored_file.file.size
    except FileNotFoundError as error:
        logger.error("%s is missing from MEDIA_ROOT.", stored_file.file.name)
        raise NotFound from error
    # Under ASGI, FileResponse would read the whole file into memory before sending it.
    return StreamingHttpResponse(
        _read_chunks(stored_file.file),
        content_type=stored_file.content_type,
        headers={"Content-Length": str(byte_count)},
    )


async def _read_chunks(file: "File[bytes]") -> AsyncIterator[bytes]:
    with await sync_to_async(file.open)("rb"):
        while chunk := await sync_to_async(file.read)(CHUNK_BYTES):
            yield chunk
