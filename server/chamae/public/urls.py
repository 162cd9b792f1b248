from django.urls import path

from chamae.public.views import tickets

urlpatterns = [
    path("queues/<slug:slug>", tickets.QueueDetailView.as_view()),
    path("queues/<slug:slug>/tickets", tickets.JoinView.as_view()),
    path("tickets/<slug:notify_token>", tickets.OwnTicketView.as_view()),
]
