from contextlib import contextmanager, suppress
from datetime import date, timedelta
from itertools import pairwise

from django.db import transaction
from django.utils import timezone
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from chamae.appointments.models import Appointment
from chamae.appointments.services.booking import cancel_appointment, create_appointment
from chamae.appointments.services.editing import update_appointment
from chamae.appointments.slots import list_slots
from chamae.core.errors import ConflictError
from tests.support.clock import sao_paulo_time
from tests.support.factories import ServiceFactory, set_daily_hours

QUICK = settings(
    max_examples=25,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
durations = st.sampled_from([10, 30, 45, 100])
recurrences = st.sampled_from([None, 7, 14, 30])
starts = st.builds(
    lambda days, steps: sao_paulo_time("2027-01-09 10:00") + timedelta(days, minutes=15 * steps),
    st.sampled_from([0, 7, 14]),
    st.integers(0, 6),
)
actions = st.sampled_from(["create", "create", "move", "edit_following", "cancel"])
clock_times = st.builds("{:02}:{:02}".format, st.integers(0, 23), st.sampled_from([0, 10, 30]))


@contextmanager
def roll_back():
    """Hypothesis runs all examples in one test, so each undoes its own writes."""
    with transaction.atomic():
        yield
        transaction.set_rollback(True)


def build_fields(queue, duration_min, start):
    service = ServiceFactory(business=queue.business, duration_min=duration_min)
    return {"queue_id": queue.id, "service_id": service.id, "customer_name": "Ana", "start": start}


@QUICK
@given(clock_times, clock_times, st.lists(st.tuples(durations, st.integers(0, 95)), max_size=5))
def test_any_offered_slot_can_be_booked(business, queue, open_time, close_time, choices):
    with roll_back():
        set_daily_hours(business, open_time, close_time)
        for duration_min, slot_index in choices:
            slots = list_slots(
                queue=queue,
                day_key=date(2027, 1, 9),
                duration=timedelta(minutes=duration_min),
                earliest_start=timezone.now(),
            )
            if slots:
                start = slots[slot_index % len(slots)]
                fields = build_fields(queue, duration_min, start)

                assert create_appointment(business=business, source="link", **fields).start == start


@QUICK
@given(
    st.lists(
        st.tuples(actions, st.integers(0, 5), durations, starts, recurrences),
        min_size=5,
        max_size=10,
    )
)
def test_no_sequence_of_writes_makes_an_overlap(business, queue, steps):
    """An overlap that the services miss fails here too, as the constraint's IntegrityError."""
    with roll_back():
        appointments = Appointment.objects.filter(cancelled_at__isnull=True).order_by("start")
        for action, index, duration_min, start, recurrence in steps:
            fields = {"business": business, **build_fields(queue, duration_min, start)}
            ids = list(appointments.values_list("id", flat=True))
            target_id = ids[index % len(ids)] if ids else None
            with suppress(ConflictError):
                if action == "create" or target_id is None:
                    create_appointment(source="counter", recurrence=recurrence, **fields)
                elif action == "move":
                    update_appointment(appointment_id=target_id, **fields)
                elif action == "edit_following":
                    update_appointment(
                        appointment_id=target_id, scope="following", recurrence=recurrence, **fields
                    )
                else:
                    cancel_appointment(business=business, appointment_id=target_id)

            assert all(first.end <= second.start for first, second in pairwise(appointments.all()))
