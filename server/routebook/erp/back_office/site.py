from typing import Any

from django.contrib import admin
from django.contrib.auth.views import LogoutView
from django.http import HttpRequest
from django.urls import URLPattern, URLResolver, path

from routebook.erp.back_office.login import ThrottledLoginForm
from routebook.erp.back_office.navigation import build_navigation
from routebook.erp.back_office.overview import build_overview, start_exchange


class BackOfficeSite(admin.AdminSite):
    site_header = "Routebook"
    site_title = "Routebook back office"
    site_url = None
    index_title = "Overview"
    index_template = "back_office/overview.html"
    login_template = "back_office/login.html"
    login_form = ThrottledLoginForm
    empty_value_display = "\N{EN DASH}"

    def each_context(self, request: HttpRequest) -> dict[str, Any]:
        context = super().each_context(request)
        return context | {"navigation": build_navigation(context["available_apps"], request.path)}

    def index(self, request: HttpRequest, extra_context: dict[str, Any] | None = None) -> Any:
        return super().index(request, build_overview() | (extra_context or {}))

    def logout(self, request: HttpRequest, extra_context: dict[str, Any] | None = None) -> Any:
        return LogoutView.as_view(next_page="admin:index")(request)

    def get_urls(self) -> list[URLResolver | URLPattern]:
        exchange_url = path("exchange/", self.admin_view(start_exchange), name="start_exchange")
        return [exchange_url, *super().get_urls()]
