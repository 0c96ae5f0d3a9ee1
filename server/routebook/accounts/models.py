import uuid
from typing import Any, ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower
from django.utils import timezone

from routebook.core.columns import KEY
from routebook.revisions.models import SyncedModel


class Company(models.Model):
    """The distributor. The table holds at most one row."""

    SINGLETON_ID = 1

    id = models.PositiveSmallIntegerField(primary_key=True, default=SINGLETON_ID, editable=False)
    name = models.TextField(blank=True)
    currency = models.CharField(max_length=3, default="EUR")
    erp_imported_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        verbose_name_plural = "company"
        constraints = [models.CheckConstraint(name="company_singleton", condition=Q(id=1))]

    def __str__(self) -> str:
        return self.name


class Seller(SyncedModel):
    code = models.CharField(primary_key=True, **KEY)
    name = models.TextField()

    def __str__(self) -> str:
        return f"{self.name} ({self.code})"


class Role(models.TextChoices):
    SELLER = "seller"
    MANAGER = "manager"


class UserManager(BaseUserManager["User"]):
    @classmethod
    def normalize_email(cls, email: str | None) -> str:
        return (email or "").strip().lower()

    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=self.normalize_email(username))

    def derive_id(self, email: str) -> uuid.UUID:
        """Return the id for a new user with `email`.

        A phone keeps unsent work under the user's id, so a user who is added again after a database
        restore must get the same one. It is taken if an earlier user has since changed address.
        """
        derived_id = uuid.uuid5(uuid.NAMESPACE_URL, f"mailto:{email}")
        return uuid.uuid4() if self.filter(pk=derived_id).exists() else derived_id

    def create_user(self, email: str, password: str | None = None, **fields: Any) -> "User":
        user = self.model(email=email, **fields)
        user.set_password(password)
        user.save()
        return user

    def create_superuser(self, email: str, password: str | None = None, **fields: Any) -> "User":
        defaults = {"role": Role.MANAGER, "is_staff": True, "is_superuser": True}
        return self.create_user(email, password, **(defaults | fields))


class User(AbstractBaseUser, PermissionsMixin):
    id = models.UUIDField(primary_key=True, editable=False)
    email = models.EmailField("e-mail", unique=True)
    name = models.CharField(max_length=200)
    role = models.CharField(max_length=10, choices=Role, default=Role.SELLER)
    seller_code = models.CharField(blank=True, **KEY)
    managed_seller_codes = ArrayField(models.CharField(max_length=100), blank=True, default=list)
    is_active = models.BooleanField("active", default=True)
    is_staff = models.BooleanField("back office access", default=False)

    _password: str | None

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    REQUIRED_FIELDS: ClassVar[list[str]] = ["name"]

    class Meta:
        constraints = [
            models.CheckConstraint(name="user_email_lower_case", condition=Q(email=Lower("email"))),
            models.CheckConstraint(
                name="user_seller_has_code",
                condition=Q(role=Role.MANAGER) | (Q(role=Role.SELLER) & ~Q(seller_code="")),
                violation_error_message="Choose the seller that this user works as.",
            ),
        ]

    def __str__(self) -> str:
        return self.name

    def save(self, *args: Any, **kwargs: Any) -> None:
        """Save the user, and sign out their devices after a deactivation or password change."""
        self.email = UserManager.normalize_email(self.email)
        if self.pk is None:
            self.pk = User.objects.derive_id(self.email)
        # set_password() leaves _password set until the next save; a hash upgrade does not.
        is_password_changed = self._password is not None or not self.has_usable_password()
        super().save(*args, **kwargs)
        if is_password_changed or not self.is_active:
            self.device_tokens.all().delete()

    def clean(self) -> None:
        super().clean()
        self.email = UserManager.normalize_email(self.email)


class DeviceToken(models.Model):
    """One signed-in phone. Only the SHA-256 hash of its bearer token is stored."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_tokens")
    token_hash = models.CharField(max_length=64, unique=True, editable=False)
    device_name = models.CharField(max_length=200, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    last_used_at = models.DateTimeField(default=timezone.now)

    class Meta:
        verbose_name = "device"

    def __str__(self) -> str:
        return self.device_name or "Unnamed device"
