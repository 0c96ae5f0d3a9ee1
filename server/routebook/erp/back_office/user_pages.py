"""Users and their signed-in phones."""

from functools import partial
from typing import Any

from django import forms
from django.contrib import admin, messages
from django.db import transaction
from django.db.models import Max, QuerySet
from django.http import HttpRequest
from django.template.defaultfilters import pluralize

from routebook.accounts.emails import send_invitation_email, send_password_reset_email
from routebook.accounts.models import DeviceToken, Role, Seller, User
from routebook.accounts.selectors import get_seller_scope
from routebook.erp.back_office.base import BackOfficePage, ReadOnlyPage
from routebook.erp.back_office.formatting import format_badge


def get_seller_choices(assigned_codes: list[str]) -> list[tuple[str, str]]:
    """List the ERP's sellers, and keep an assigned one that the ERP no longer sends."""
    labels = {code: f"{code} (not in the ERP)" for code in assigned_codes if code}
    labels |= {seller.code: str(seller) for seller in Seller.objects.filter(deleted=False)}
    return sorted(labels.items())


class UserForm(forms.ModelForm[User]):
    seller_code = forms.ChoiceField(
        label="Works as", required=False, help_text="The phone gets this seller's customers."
    )
    managed_seller_codes = forms.MultipleChoiceField(
        label="Manages",
        required=False,
        widget=forms.CheckboxSelectMultiple,
        help_text="The phone gets the reports of these sellers. Office staff need none.",
    )

    class Meta:
        model = User
        fields = (
            "name",
            "email",
            "role",
            "seller_code",
            "managed_seller_codes",
            "is_active",
            "is_staff",
        )
        labels = {"is_staff": "Administrator"}
        help_texts = {
            "is_active": "Turning this off signs out the user's phones. Their records are kept.",
            "is_staff": "Can open this back office, and gets an e-mail when the ERP link fails.",
        }

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        choices = get_seller_choices(
            [self.instance.seller_code, *self.instance.managed_seller_codes]
        )
        prompt = "Choose a seller" if choices else "The ERP has sent no sellers yet"
        pickers = {"seller_code": [("", prompt), *choices], "managed_seller_codes": choices}
        for name, field_choices in pickers.items():
            if isinstance(picker := self.fields.get(name), forms.ChoiceField):
                picker.choices = field_choices

    def clean(self) -> dict[str, Any]:
        values = super().clean() or {}
        if values.get("role") != Role.SELLER:
            return values | {"seller_code": ""}
        if values.get("seller_code") == "":
            self.add_error("seller_code", "Choose the seller that this user works as.")
        return values | {"managed_seller_codes": []}


@admin.register(User)
class UserPage(BackOfficePage):
    description = "A new user gets an e-mail with a link to set their password."
    form = UserForm
    radio_fields = {"role": admin.HORIZONTAL}
    list_display = ("name", "email", "roles", "sellers", "status", "last_sync")
    list_filter = ("role", "is_active")
    search_fields = ("name", "email", "seller_code")
    ordering = ("name",)
    actions = ("send_password_link",)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return User.objects.annotate(last_used_at=Max("device_tokens__last_used_at"))

    def get_readonly_fields(self, request: HttpRequest, obj: Any = None) -> tuple[str, ...]:
        # Administrators cannot lock themselves out, so one always remains.
        return ("is_active", "is_staff") if obj == request.user else ()

    def get_row_actions(self, row: User) -> dict[str, str]:
        label = "Send a password link" if row.has_usable_password() else "Send the invitation again"
        return {"send_password_link": label} if row.is_active else {}

    def save_model(self, request: HttpRequest, obj: User, form: Any, change: bool) -> None:
        if "is_staff" in form.changed_data:
            obj.is_superuser = obj.is_staff
        if not change:
            obj.set_unusable_password()
        obj.save()
        if not change:
            transaction.on_commit(partial(send_link, request, obj))

    @admin.display(description="Role", ordering="role")
    def roles(self, user: User) -> str:
        return user.get_role_display() + (", administrator" if user.is_staff else "")

    def sellers(self, user: User) -> str:
        return ", ".join(get_seller_scope(user))

    def status(self, user: User) -> str:
        if not user.is_active:
            return format_badge("Deactivated", "neutral")
        if not user.has_usable_password():
            return format_badge("Invited", "warning")
        return format_badge("Active", "success")

    @admin.display(description="Last sync", ordering="last_used_at")
    def last_sync(self, user: Any) -> Any:
        return user.last_used_at

    @admin.action(description="Send an invitation or password link", permissions=["change"])
    def send_password_link(self, request: HttpRequest, users: QuerySet[User]) -> None:
        for user in users:
            send_link(request, user)


def send_link(request: HttpRequest, user: User) -> None:
    if not user.is_active:
        messages.warning(request, f"{user.name} is deactivated, so no e-mail was sent.")
        return
    send_email = send_password_reset_email if user.has_usable_password() else send_invitation_email
    try:
        send_email(user=user)
    except OSError:
        problem = f"The e-mail to {user.email} was not sent. Check EMAIL_URL and send it again."
        messages.error(request, problem)
    else:
        messages.success(request, f"We sent {user.email} a link to set their password.")


@admin.register(DeviceToken)
class DevicePage(ReadOnlyPage):
    description = "Sign out a lost phone here. A signed-out phone keeps its unsent work."
    empty_message = "No phone is signed in."
    list_display = ("device", "user", "created_at", "last_used_at")
    fields = ("user", "created_at", "last_used_at")
    search_fields = ("device_name", "user__name", "user__email")
    ordering = ("-last_used_at",)
    actions = ("sign_out",)

    def has_sign_out_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm("accounts.delete_devicetoken")

    def get_row_actions(self, row: DeviceToken) -> dict[str, str]:
        return {"sign_out": "Sign out this phone"}

    def device(self, device: DeviceToken) -> str:
        return str(device)

    @admin.action(description="Sign out", permissions=["sign_out"])
    def sign_out(self, request: HttpRequest, devices: QuerySet[DeviceToken]) -> None:
        count, _ = devices.delete()
        messages.success(request, f"{count} phone{pluralize(count)} signed out.")
