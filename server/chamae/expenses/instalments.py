from datetime import date
from typing import NamedTuple

from chamae.core.months import add_months


class Instalment(NamedTuple):
    instalment_no: int
    amount_cents: int
    due_date: date


def get_due_date(first_due: date, instalment_no: int) -> date:
    """Count from `first_due`, so that a short month doesn't shift the later instalments."""
    return add_months(first_due, instalment_no - 1)


def plan_instalments(total_cents: int, instalment_count: int, first_due: date) -> list[Instalment]:
    """Split `total_cents` into monthly parts, with all remainder cents on the first."""
    part_cents, remainder_cents = divmod(total_cents, instalment_count)
    return [
        Instalment(
            instalment_no=instalment_no,
            amount_cents=part_cents + (remainder_cents if instalment_no == 1 else 0),
            due_date=get_due_date(first_due, instalment_no),
        )
        for instalment_no in range(1, instalment_count + 1)
    ]
