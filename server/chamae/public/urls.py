from django.urls import path

from chamae.public.views import bookings, notices, station, tickets

urlpatterns = [
    path("queues/<slug:slug>", tickets.QueueDetailView.as_view()),
    path("queues/<slug:slug>/tickets", tickets.JoinView.as_view()),
    path("queues/<slug:slug>/booking-options", bookings.BookingOptionsView.as_view()),
    path("queues/<slug:slug>/slots", bookings.PublicSlotListView.as_view()),
    path("queues/<slug:slug>/appointments", bookings.BookingView.as_view()),
    path("appointments/<slug:booking_token>", bookings.OwnAppointmentView.as_view()),
    path("appointments/<slug:booking_token>/calendar", bookings.CalendarFileView.as_view()),
    path("tickets/<slug:notify_token>", tickets.OwnTicketView.as_view()),
    path("tickets/<slug:notify_token>/push-subscription", notices.TicketSubscriptionView.as_view()),
    path("members/<slug:notify_token>", notices.MemberNoticesView.as_view()),
    path("members/<slug:notify_token>/push-subscription", notices.MemberSubscriptionView.as_view()),
    path("station/tickets", station.StationJoinView.as_view()),
    path("push-key", notices.PushKeyView.as_view()),
]
