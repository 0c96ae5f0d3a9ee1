"""What the back office's pages have in common."""

from collections.abc import Callable
from typing import Any

from django.contrib import admin
from django.db.models import Field, QuerySet
from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse
from django.utils.text import capfirst


def can_operate_link(request: HttpRequest) -> bool:
    return request.user.has_perm("erp.change_linkstate")


class BackOfficePage(admin.ModelAdmin[Any]):
    change_list_template = "back_office/change_list.html"
    change_form_template = "back_office/change_form.html"
    list_per_page = 50
    show_facets = admin.ShowFacets.NEVER
    # Shown under the title of the list, and in place of an empty list.
    description = ""
    empty_message = "Nothing here yet."

    def get_row_actions(self, row: Any) -> dict[str, str]:
        """Return {action name: label} for the buttons on the page of `row`."""
        return {}

    def has_operate_permission(self, request: HttpRequest) -> bool:
        return can_operate_link(request)

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def lookup_allowed(self, lookup: str, value: str, request: Any = None) -> bool:
        # PostgreSQL cannot compare a NUL character.
        return "\x00" not in value and super().lookup_allowed(lookup, value, request)

    def get_action_choices(self, request: HttpRequest, default_choices: Any = None) -> Any:
        return super().get_action_choices(request, [("", "Choose\N{HORIZONTAL ELLIPSIS}")])

    def changelist_view(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> HttpResponse:
        title = capfirst(self.opts.verbose_name_plural)
        return super().changelist_view(request, {"title": title, **(extra_context or {})})

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse | TemplateResponse:
        if row := context["original"]:
            permitted = self.get_actions(request)
            actions = self.get_row_actions(row).items()
            context["row_actions"] = [(name, label) for name, label in actions if name in permitted]
            context |= {"title": self.get_row_title(row), "subtitle": None}
        return super().render_change_form(request, context, *args, **kwargs)

    def get_row_title(self, row: Any) -> str:
        return str(row)


class ReadOnlyPage(BackOfficePage):
    # The count of a whole table takes seconds on a long history.
    show_full_result_count = False

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


class SyncedPage(ReadOnlyPage):
    """Rows that only the ERP or a phone may change. Tombstones are hidden."""

    empty_message = "The ERP has not sent any yet."

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return super().get_queryset(request).filter(deleted=False)

    def get_fields(self, request: HttpRequest, obj: Any = None) -> list[Any]:
        """List the columns that the row has a value for, except the bookkeeping of sync."""
        columns: list[Field[Any, Any]] = list(self.opts.concrete_fields)
        return [
            column.name
            for column in columns
            if (column.editable or column.name == "seller_code")
            and column.name not in ("row_id", "deleted", "erp_seller_code")
            and getattr(obj, column.attname) not in (None, "", [])
        ]


class ReadOnlyInline(admin.TabularInline[Any, Any]):
    can_delete = False

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


class OverdueFilter(admin.SimpleListFilter):
    """Keeps the rows that the overview counts as overdue."""

    title = "delay"
    parameter_name = "overdue"
    label: str
    get_overdue_rows: Callable[[], QuerySet[Any]]

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [("yes", self.label)]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        return queryset.filter(pk__in=self.get_overdue_rows()) if self.value() else queryset
