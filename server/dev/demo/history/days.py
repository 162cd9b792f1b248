"""Simulates one past day: arrivals, first-come service at each point, payments and closing."""

import uuid
from collections import Counter
from datetime import date, datetime, time, timedelta
from itertools import cycle
from random import Random
from statistics import mean
from typing import TypeVar

from django.utils import timezone

from chamae.businesses.models import Business, Role, Service
from chamae.businesses.schedule import to_instant
from chamae.core.payments import PaymentMethod
from chamae.queues.models import PRIORITY_LETTER, Queue, Ticket, TicketSource, TicketState
from chamae.queues.tasks import PERSONAL_DATA_RETENTION
from chamae.registers.models import CashMove, CashMoveType, Register, ServiceRecord
from dev.demo.history.bulk_copy import Row, copy_rows

ItemT = TypeVar("ItemT")

# Monday first. The mean is 1.
WEEKDAY_FACTORS = [0.75, 0.85, 0.95, 1.05, 1.25, 1.45, 0.7]
HOUR_WEIGHTS = {8: 5, 9: 9, 10: 13, 11: 10, 12: 3, 13: 6, 14: 8, 15: 9, 16: 10, 17: 11, 18: 5}
STATE_WEIGHTS = {TicketState.DONE: 91, TicketState.NO_SHOW: 4, TicketState.GAVE_UP: 5}
SOURCE_WEIGHTS = {TicketSource.WEB: 55, TicketSource.COUNTER: 35, TicketSource.STATION: 10}
METHOD_WEIGHTS = {
    PaymentMethod.PIX: 48,
    PaymentMethod.CASH: 24,
    PaymentMethod.DEBIT: 16,
    PaymentMethod.CREDIT: 12,
}
CUSTOMER_NAMES = [
    *("André", "Bruno", "Caio", "Camila", "Davi", "Dona Lúcia", "Eduardo", "Felipe", "Gustavo"),
    *("Henrique", "Igor", "João Pedro", "Larissa", "Marcos", "Rafael", "Seu Antônio", "Vinícius"),
]
WITHDRAWAL_NOTES = ["Água e café", "Almoço", "Depósito no banco", "Material de limpeza"]
OPENING_FLOAT_CENTS = 100_00
COUNT_DIFFERENCES_CENTS = [0] * 12 + [-500, -200, 100]
# The share of an average day that staff spend serving. Services are shortened to stay within it.
MAX_UTILIZATION = 0.6


class DayGenerator:
    def __init__(self, business: Business, tickets_per_day: int, random: Random) -> None:
        self.business = business
        self.tickets_per_day = tickets_per_day
        self.random = random
        self.queues = list(business.queues.filter_active())
        self.services = list(business.services.filter_active())
        self.members = list(business.members.filter_active())
        self.owner = next(member for member in self.members if member.role == Role.OWNER)
        service_points = business.service_points.filter_active()
        self.service_point_by_member = dict(zip(self.members, cycle(service_points)))
        capacity_minutes = len(self.members) * len(HOUR_WEIGHTS) * 60 * MAX_UTILIZATION
        mean_duration_minutes = mean(service.duration_min for service in self.services)
        self.duration_factor = capacity_minutes / max(
            capacity_minutes, tickets_per_day * mean_duration_minutes
        )

    def add_day(self, day_key: date) -> None:
        arrivals = self._generate_arrivals(day_key)
        if not arrivals:
            return
        register_id = uuid.uuid4()
        issued_counts: Counter[tuple[Queue, str]] = Counter()
        free_at_by_member = dict.fromkeys(self.members, arrivals[0])
        tickets, records = [], []
        for joined_at in arrivals:
            service = self._choose_favouring_first(self.services)
            ticket = self._build_ticket(day_key, joined_at, service, issued_counts)
            member = min(self.members, key=free_at_by_member.__getitem__)
            called_at = max(joined_at, free_at_by_member[member]) + self._draw_minutes(0.5, 4)
            if ticket["state"] == TicketState.GAVE_UP:
                ticket["finished_at"] = called_at
            else:
                ticket |= self._build_call(ticket["state"], called_at, service)
                ticket["attendant_id"] = member.id
                ticket["service_point_id"] = self.service_point_by_member[member].id
                free_at_by_member[member] = ticket["finished_at"]
            ticket["updated_at"] = ticket["finished_at"]
            tickets.append(ticket)
            if ticket["state"] == TicketState.DONE:
                records.append(self._build_record(register_id, ticket, service))
        copy_rows(Ticket, tickets)
        self._add_register(register_id, day_key, records, max(free_at_by_member.values()))

    def _generate_arrivals(self, day_key: date) -> list[datetime]:
        day_factor = WEEKDAY_FACTORS[day_key.weekday()] * self.random.uniform(0.85, 1.15)
        hours = self.random.choices(
            list(HOUR_WEIGHTS),
            list(HOUR_WEIGHTS.values()),
            k=round(self.tickets_per_day * day_factor),
        )
        midnight = to_instant(self.business, day_key, time.min)
        return sorted(midnight + timedelta(hours=hour + self.random.random()) for hour in hours)

    def _build_ticket(
        self,
        day_key: date,
        joined_at: datetime,
        service: Service,
        issued_counts: Counter[tuple[Queue, str]],
    ) -> Row:
        namesake_queues = [queue for queue in self.queues if queue.name == service.name]
        queue = self._choose_favouring_first(namesake_queues or self.queues)
        is_priority = self.random.random() < 0.08
        letter = PRIORITY_LETTER if is_priority else queue.letter
        issued_counts[queue, letter] += 1
        is_name_retained = day_key >= (timezone.now() - PERSONAL_DATA_RETENTION).date()
        return {
            "id": uuid.uuid4(),
            "queue_id": queue.id,
            "day_key": day_key,
            "code": f"{letter}{issued_counts[queue, letter]:03}",
            "name": self.random.choice(CUSTOMER_NAMES) if is_name_retained else "",
            "priority": is_priority,
            "source": self._choose_weighted(SOURCE_WEIGHTS),
            "state": self._choose_weighted(STATE_WEIGHTS),
            "created_at": joined_at,
            "joined_at": joined_at,
            "enqueued_at": joined_at,
            "enqueue_sequence": issued_counts.total(),
        }

    def _build_call(self, state: str, called_at: datetime, service: Service) -> Row:
        if state == TicketState.NO_SHOW:
            return {"called_at": called_at, "finished_at": called_at + self._draw_minutes(2, 4)}
        started_at = called_at + self._draw_minutes(0.3, 1.5)
        duration = self._draw_minutes(service.duration_min * 0.7, service.duration_min * 1.2)
        return {
            "called_at": called_at,
            "started_at": started_at,
            "finished_at": started_at + duration,
        }

    def _build_record(self, register_id: uuid.UUID, ticket: Row, service: Service) -> Row:
        return {
            "register_id": register_id,
            "ticket_id": ticket["id"],
            "service_id": service.id,
            "attendant_id": ticket["attendant_id"],
            "price_cents": service.price_cents,
            "method": self._choose_weighted(METHOD_WEIGHTS),
            "created_at": ticket["finished_at"],
        }

    def _add_register(
        self, register_id: uuid.UUID, day_key: date, records: list[Row], last_finish_at: datetime
    ) -> None:
        opened_at = to_instant(self.business, day_key, time(7, 50))
        closed_at = last_finish_at + timedelta(minutes=10)
        moves = self._build_cash_moves(
            register_id, day_key, opened_at + (closed_at - opened_at) / 2
        )
        expected_cents = (
            OPENING_FLOAT_CENTS
            + sum(row["price_cents"] for row in records if row["method"] == PaymentMethod.CASH)
            - sum(move["amount_cents"] for move in moves)
        )
        Register.objects.create(
            id=register_id,
            business=self.business,
            day_key=day_key,
            opening_float_cents=OPENING_FLOAT_CENTS,
            opened_by=self.owner,
            created_at=opened_at,
            closed_at=closed_at,
            counted_cents=expected_cents + self.random.choice(COUNT_DIFFERENCES_CENTS),
        )
        copy_rows(ServiceRecord, records)
        copy_rows(CashMove, moves)

    def _build_cash_moves(
        self, register_id: uuid.UUID, day_key: date, moved_at: datetime
    ) -> list[Row]:
        """Together the moves stay below the float, so the drawer is never negative."""
        moves: list[Row] = []
        if self.random.random() < 0.4:
            moves.append(
                {
                    "type": CashMoveType.WITHDRAWAL,
                    "amount_cents": self.random.randrange(15_00, 45_00, 5_00),
                    "note": self.random.choice(WITHDRAWAL_NOTES),
                }
            )
        if day_key.isoweekday() == 5:
            member_id = self.members[-1].id
            moves.append(
                {"type": CashMoveType.ADVANCE, "amount_cents": 50_00, "member_id": member_id}
            )
        return [move | {"register_id": register_id, "created_at": moved_at} for move in moves]

    def _draw_minutes(self, min_minutes: float, max_minutes: float) -> timedelta:
        minutes = self.random.uniform(min_minutes, max_minutes)
        return timedelta(minutes=minutes * self.duration_factor)

    def _choose_weighted(self, weights: dict[ItemT, int]) -> ItemT:
        return self.random.choices(list(weights), list(weights.values()))[0]

    def _choose_favouring_first(self, items: list[ItemT]) -> ItemT:
        return self.random.choices(items, [1 / rank for rank in range(1, len(items) + 1)])[0]
