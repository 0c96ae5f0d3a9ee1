from django.apps import AppConfig


class ErpConfig(AppConfig):
    name = "routebook.erp"
    verbose_name = "ERP link"
