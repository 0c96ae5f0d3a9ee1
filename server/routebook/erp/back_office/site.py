from django.contrib import admin


class BackOfficeSite(admin.AdminSite):
    site_header = "Routebook"
    site_title = "Routebook back office"
