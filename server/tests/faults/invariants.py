from chamae.queues.models import EventType, TicketEvent
from chamae.registers.models import ServiceRecord
from tests.faults.processes import wait_until
from tests.faults.shop import OPENING_FLOAT_CENTS


def list_ids(queryset, field_name="id"):
    return sorted(str(value) for value in queryset.values_list(field_name, flat=True))


def assert_recovery(traffic, expected_notices):
    """Restart what the fault stopped, run the clients some more, and check all that they did."""
    shop = traffic.shop
    shop.deployment.start_stopped_processes()
    traffic.wait_for_progress()
    traffic.stop_clients()

    assert_acknowledged_writes_exist_once(traffic)
    assert_no_ticket_was_called_twice(traffic)
    assert_drawer_matches(traffic)
    for browser, title in expected_notices:
        wait_until(
            lambda browser=browser, title=title: title in shop.list_notice_titles(browser),
            f"the notice {title!r} arrives",
        )
    assert_subscribers_reach_the_current_snapshot(traffic)


def assert_acknowledged_writes_exist_once(traffic):
    shop = traffic.shop
    records = ServiceRecord.objects.filter(register=shop.register)
    payments = [(str(record.ticket_id), record.price_cents, record.method) for record in records]
    assert list_ids(shop.queue.tickets) == sorted(traffic.joined_ids)
    assert list_ids(shop.queue.tickets.filter(state="done")) == sorted(traffic.joined_ids)
    assert sorted(payments) == sorted(traffic.payments)
    assert list_ids(shop.register.cash_moves) == sorted(traffic.withdrawals)


def assert_no_ticket_was_called_twice(traffic):
    calls = TicketEvent.objects.filter(ticket__queue=traffic.shop.queue, type=EventType.CALL)
    assert sorted(traffic.called_ids) == sorted(traffic.joined_ids)
    assert list_ids(calls, "ticket_id") == sorted(traffic.joined_ids)


def assert_drawer_matches(traffic):
    cash_cents = sum(amount for _, amount, method in traffic.payments if method == "cash")
    register = traffic.shop.send("GET", f"/register/{traffic.shop.register.id}")
    assert register["expectedCents"] == OPENING_FLOAT_CENTS + cash_cents - len(traffic.withdrawals)


def assert_subscribers_reach_the_current_snapshot(traffic):
    def list_waiting_ids(snapshot):
        queue = snapshot["queues"][0] if "queues" in snapshot else snapshot
        return [ticket["id"] for ticket in queue.get("tickets", [])]

    ticket = traffic.shop.join_queue(traffic.shop.queue)
    wait_until(
        lambda: all(
            list_waiting_ids(subscriber.snapshot) == [ticket["id"]]
            for subscriber in traffic.subscribers
        ),
        "every subscriber shows only the last ticket",
    )
