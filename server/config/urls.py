from django.contrib import admin
from django.urls import include, path

from routebook.catalogue.api import CataloguePdfView, PhotoView
from routebook.core import errors
from routebook.core.health import HealthView
from routebook.sync.api import DownloadView, UploadView
from routebook.sync.stock import StockView

urlpatterns = [
    path("", include("routebook.accounts.urls")),
    path("sync/download", DownloadView.as_view()),
    path("sync/upload", UploadView.as_view()),
    path("stock/<path:product_id>", StockView.as_view()),
    path("photos/<path:product_id>", PhotoView.as_view()),
    path("catalogue.pdf", CataloguePdfView.as_view()),
    path("health", HealthView.as_view()),
    path("admin/", admin.site.urls),
]

handler400 = errors.handle_bad_request
handler404 = errors.handle_not_found
handler500 = errors.handle_server_error
