from datetime import date

from hypothesis import given, settings
from hypothesis import strategies as st

from chamae.core.fields import MAX_AMOUNT_CENTS
from chamae.expenses.instalments import plan_instalments

totals = st.integers(24, MAX_AMOUNT_CENTS)
counts = st.integers(1, 24)
first_dues = st.dates(date(2000, 1, 1), date(2100, 12, 31))
seeded = settings(derandomize=True, database=None, deadline=None)


@seeded
@given(totals, counts, first_dues)
def test_instalments_sum_to_the_total(total_cents, instalment_count, first_due):
    instalments = plan_instalments(total_cents, instalment_count, first_due)

    assert sum(instalment.amount_cents for instalment in instalments) == total_cents


@seeded
@given(totals, counts, first_dues)
def test_instalments_fall_in_consecutive_months(total_cents, instalment_count, first_due):
    instalments = plan_instalments(total_cents, instalment_count, first_due)

    month_offsets = [
        (due_date.year - first_due.year) * 12 + due_date.month - first_due.month
        for _, _, due_date in instalments
    ]
    assert month_offsets == list(range(instalment_count))


def test_all_remainder_cents_go_on_the_first_instalment():
    instalments = plan_instalments(1003, 4, date(2027, 1, 5))

    assert [instalment.amount_cents for instalment in instalments] == [253, 250, 250, 250]


def test_due_date_clamps_to_29_february_in_a_leap_year():
    assert plan_instalments(200, 2, date(2028, 1, 31))[1].due_date == date(2028, 2, 29)
