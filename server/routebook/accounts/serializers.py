from rest_framework import serializers

from routebook.accounts.models import Company, Seller, User
from routebook.core.serializers import RowSerializer, TextField, WireSerializer

MAX_EMAIL_LENGTH = 254


class UserSerializer(RowSerializer):
    class Meta:
        model = User
        fields = ["id", "email", "name", "role", "seller_code", "managed_seller_codes"]


class CompanySerializer(RowSerializer):
    class Meta:
        model = Company
        fields = ["name", "currency"]


class SellerSerializer(RowSerializer):
    class Meta:
        model = Seller
        fields = ["code", "name"]


class LoginSerializer(WireSerializer):
    email = serializers.CharField(max_length=MAX_EMAIL_LENGTH, allow_blank=True)
    password = TextField(max_length=1000, allow_blank=True)
    device_name = serializers.CharField(
        max_length=200, allow_blank=True, allow_null=True, default=""
    )


class SessionSerializer(WireSerializer):
    token = serializers.CharField()
    user = UserSerializer()


class PasswordResetSerializer(WireSerializer):
    email = serializers.CharField(max_length=MAX_EMAIL_LENGTH)
