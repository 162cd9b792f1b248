from django.urls import path

from chamae.displays import views

urlpatterns = [
    path("displays", views.DisplayListView.as_view()),
    path("displays/this-device", views.AppDisplayView.as_view()),
    path("displays/<uuid:display_id>", views.DisplayView.as_view()),
    path("display-pairings", views.PairingView.as_view()),
    path("display-pairings/status", views.PairingStatusView.as_view()),
]
