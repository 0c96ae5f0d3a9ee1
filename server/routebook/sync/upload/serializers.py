from rest_framework import serializers

from routebook.core.serializers import WireSerializer
from routebook.customers.models import RecordStatus
from routebook.sync.upload.kinds import RECORD_KINDS

CONFLICT = "Conflict"
UPLOAD_STATUSES = [*RecordStatus.values, CONFLICT]
KIND_NAMES = [kind.name for kind in RECORD_KINDS]

# Describes the body for the OpenAPI file. Records are validated one by one, in parsing.py.
UploadSerializer = type(
    "UploadSerializer",
    (WireSerializer,),
    {kind.table_name: kind.serializer_class(many=True, required=False) for kind in RECORD_KINDS},
)


class UploadResultSerializer(WireSerializer):
    kind = serializers.ChoiceField(KIND_NAMES)
    id = serializers.CharField()
    sync_version = serializers.IntegerField()
    status = serializers.ChoiceField(UPLOAD_STATUSES)
    rejection_reason = serializers.CharField()
    is_stored = serializers.BooleanField(help_text="False when no download will hold this save.")
    server_sync_version = serializers.IntegerField(required=False, help_text="With Conflict only.")


class UploadResponseSerializer(WireSerializer):
    results = UploadResultSerializer(many=True)
