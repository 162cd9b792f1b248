from django.urls import path

from chamae.appointments.views import appointments, blocked_days

urlpatterns = [
    path("agenda", appointments.AgendaView.as_view()),
    path("appointments", appointments.AppointmentListView.as_view()),
    path("appointments/<uuid:appointment_id>", appointments.AppointmentView.as_view()),
    path("appointments/<uuid:appointment_id>/cancel", appointments.CancellationView.as_view()),
    path("appointments/<uuid:appointment_id>/check-in", appointments.CheckInView.as_view()),
    path("queues/<uuid:queue_id>/slots", appointments.SlotListView.as_view()),
    path("blocked-days", blocked_days.BlockedDayListView.as_view()),
    path("blocked-days/<uuid:blocked_day_id>", blocked_days.BlockedDayView.as_view()),
]
