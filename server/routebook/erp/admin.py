"""Django imports this module at start-up, and the imports register the back office's pages."""

from django.contrib import admin
from django.contrib.auth import admin as group_pages
from django.contrib.auth.models import Group

from routebook.erp.back_office import link_pages, record_pages, reference_pages, user_pages

__all__ = ["group_pages", "link_pages", "record_pages", "reference_pages", "user_pages"]

# Back office access is one switch on the user, so groups would have no effect.
admin.site.unregister(Group)
