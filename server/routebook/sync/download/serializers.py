from rest_framework import serializers

from routebook.accounts.serializers import CompanySerializer, UserSerializer
from routebook.core.serializers import InstantField, WireSerializer
from routebook.sync.download.tables import TABLES


class DownloadQuerySerializer(WireSerializer):
    mode = serializers.ChoiceField(["full", "diff"])
    cursor = serializers.CharField(
        allow_blank=True, default="", help_text="The cursor of the latest page received."
    )


class VisibleIdsSerializer(WireSerializer):
    customers = serializers.ListField(child=serializers.CharField())
    routes = serializers.ListField(child=serializers.CharField())
    price_lists = serializers.ListField(child=serializers.CharField())


class DownloadHeaderSerializer(WireSerializer):
    is_full = serializers.BooleanField()
    user = UserSerializer()
    company = CompanySerializer()
    erp_imported_at = InstantField(allow_null=True)
    history_from = serializers.DateField()
    catalogue_version = serializers.CharField(allow_null=True)
    visible_ids = VisibleIdsSerializer(required=False, help_text="Omitted when unchanged.")
    row_counts = serializers.DictField(child=serializers.IntegerField())


class ProgressSerializer(WireSerializer):
    done = serializers.IntegerField()
    total = serializers.IntegerField()


TablesSerializer = type(
    "TablesSerializer",
    (WireSerializer,),
    {name: table.serializer_class(many=True, required=False) for name, table in TABLES.items()},
)


class DownloadPageSerializer(WireSerializer):
    cursor = serializers.CharField()
    has_more = serializers.BooleanField()
    reset = serializers.BooleanField(help_text="The cursor was unusable; a full download begins.")
    header = DownloadHeaderSerializer(required=False, help_text="On the first page only.")
    progress = ProgressSerializer()
    tables = TablesSerializer()
    deletions = serializers.DictField(
        child=serializers.ListField(child=serializers.DictField(child=serializers.CharField())),
        help_text="The keys of deleted rows, by table.",
    )
