from datetime import timedelta

from django.utils import timezone
from icalendar import Alarm, Calendar, Event

from chamae.appointments.models import Appointment

REMINDER_LEAD_TIME = timedelta(hours=1)


def build_calendar_file(appointment: Appointment) -> bytes:
    """Return an iCalendar (RFC 5545) file. Its UID is stable, so a second import replaces it."""
    summary = f"{appointment.service.name} · {appointment.business.name}"
    reminder = Alarm()
    reminder.add("action", "DISPLAY")
    reminder.add("description", summary)
    reminder.add("trigger", -REMINDER_LEAD_TIME)

    event = Event()
    event.add("uid", str(appointment.id))
    event.add("dtstamp", timezone.now())
    event.add("dtstart", appointment.start)
    event.add("dtend", appointment.end)
    event.add("summary", summary)
    event.add("description", appointment.booking_url)
    event.add("url", appointment.booking_url)
    event.add("status", "CANCELLED" if appointment.cancelled_at else "CONFIRMED")
    event.add_component(reminder)

    calendar = Calendar()
    calendar.add("prodid", "-//Chamae//Booking//PT")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    return bytes(calendar.to_ical())
