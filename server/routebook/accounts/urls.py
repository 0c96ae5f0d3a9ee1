from django.contrib.auth.views import PasswordResetConfirmView
from django.urls import path, reverse_lazy
from django.views.generic import TemplateView

from routebook.accounts.api import LoginView, LogoutView, PasswordResetView

urlpatterns = [
    path("auth/login", LoginView.as_view()),
    path("auth/logout", LogoutView.as_view()),
    path("auth/password-reset", PasswordResetView.as_view()),
    path(
        "account/password/<uidb64>/<token>/",
        PasswordResetConfirmView.as_view(
            template_name="accounts/set_password.html", success_url=reverse_lazy("password-saved")
        ),
        name="set-password",
    ),
    path(
        "account/password/saved/",
        TemplateView.as_view(template_name="accounts/password_saved.html"),
        name="password-saved",
    ),
]
