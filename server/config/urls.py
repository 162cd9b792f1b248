from django.urls import include, path, re_path

from chamae.businesses.views.logo import serve_logo
from chamae.core.views import UnknownRouteView, check_health

api_patterns = [
    # First, because patterns are tried in order and these routes are the most frequent.
    path("", include("chamae.board.urls")),
    path("", include("chamae.accounts.urls")),
    path("", include("chamae.businesses.urls")),
    path("", include("chamae.appointments.urls")),
    path("", include("chamae.expenses.urls")),
    path("", include("chamae.displays.urls")),
    path("", include("chamae.registers.urls")),
    path("", include("chamae.reports.urls")),
    path("public/", include("chamae.public.urls")),
]

urlpatterns = [
    path("api/v1/", include(api_patterns)),
    re_path("^api/", UnknownRouteView.as_view()),
    path("healthz", check_health),
    path("media/logos/<uuid:logo_id>.png", serve_logo),
    path("", include("chamae.public.page_urls")),
]
