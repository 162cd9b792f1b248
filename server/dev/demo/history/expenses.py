from datetime import date
from random import Random

from dateutil.rrule import MONTHLY, rrule

from chamae.businesses.models import Business
from chamae.expenses.services import create_expense_group

# Description, day of the month, typical amount in cents, scope, kind and method.
MONTHLY_EXPENSES = [
    ("Lâminas e descartáveis", 3, 240_00, "business", "variable", "debit"),
    ("Aluguel do salão", 5, 2800_00, "business", "fixed", "pix"),
    ("Salário da Paula", 5, 3200_00, "business", "fixed", "pix"),
    ("Mercado", 7, 940_00, "personal", "variable", "credit"),
    ("Escola da Júlia", 8, 780_00, "personal", "fixed", "pix"),
    ("Conta de luz", 12, 410_00, "business", "variable", "pix"),
    ("Internet", 15, 119_90, "business", "fixed", "debit"),
    ("Pomadas e xampus", 18, 620_00, "business", "variable", "credit"),
    ("Contador", 20, 350_00, "business", "fixed", "pix"),
    ("Gasolina", 24, 260_00, "personal", "variable", "cash"),
]


def add_expenses(business: Business, first_date: date, last_date: date, random: Random) -> None:
    for description, day, amount_cents, scope, kind, method in MONTHLY_EXPENSES:
        for due_time in rrule(MONTHLY, dtstart=first_date, until=last_date, bymonthday=day):
            amount_factor = 1 if kind == "fixed" else random.uniform(0.8, 1.2)
            create_expense_group(
                business=business,
                description=description,
                amount_cents=round(amount_cents * amount_factor),
                scope=scope,
                kind=kind,
                method=method,
                instalments=1,
                first_due=due_time.date(),
            )
    create_expense_group(
        business=business,
        description="Cadeira de barbeiro",
        amount_cents=2890_00,
        scope="business",
        kind="variable",
        method="credit",
        instalments=12,
        first_due=first_date,
    )
