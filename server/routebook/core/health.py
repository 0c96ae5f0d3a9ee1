from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from routebook.core.schema import describe_errors


class HealthSerializer(serializers.Serializer[None]):
    status = serializers.CharField()


class HealthView(APIView):
    """Answers 200 while the server can take uploads, which needs PostgreSQL only."""

    authentication_classes = ()
    permission_classes = ()

    @extend_schema(
        operation_id="checkHealth", responses={200: HealthSerializer, **describe_errors(503)}
    )
    def get(self, request: Request) -> Response:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})
