from django.contrib.admin.apps import AdminConfig


class BackOfficeConfig(AdminConfig):
    default_site = "routebook.erp.back_office.site.BackOfficeSite"
