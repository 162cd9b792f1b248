from django.db import models
from django.db.models import F, Q

from chamae.businesses.models import Business
from chamae.core.models import BaseModel
from chamae.core.payments import PaymentMethod

MAX_INSTALMENT_COUNT = 24
MAX_DESCRIPTION_LENGTH = 80


class ExpenseScope(models.TextChoices):
    BUSINESS = "business"
    PERSONAL = "personal"


class ExpenseKind(models.TextChoices):
    FIXED = "fixed"
    VARIABLE = "variable"


class Expense(BaseModel):
    """One instalment. The instalments of a purchase share `group_id`."""

    # `expense_due` starts with this column and serves as its index.
    business = models.ForeignKey(Business, models.CASCADE, related_name="expenses", db_index=False)
    group_id = models.UUIDField()
    description = models.CharField(max_length=MAX_DESCRIPTION_LENGTH)
    amount_cents = models.PositiveIntegerField()
    scope = models.CharField(max_length=16, choices=ExpenseScope)
    kind = models.CharField(max_length=16, choices=ExpenseKind)
    method = models.CharField(max_length=16, choices=PaymentMethod)
    instalments = models.PositiveSmallIntegerField()
    instalment_no = models.PositiveSmallIntegerField()
    first_due = models.DateField()
    due_date = models.DateField()
    # The previous month's fixed expense that this one was copied from. It may have been deleted.
    source_id = models.UUIDField(null=True)

    class Meta:
        ordering = ["due_date", "created_at", "id"]
        indexes = [models.Index(name="expense_due", fields=["business", "due_date"])]
        constraints = [
            models.UniqueConstraint(
                name="expense_instalment_unique", fields=["group_id", "instalment_no"]
            ),
            models.CheckConstraint(
                name="expense_instalment_in_range",
                condition=Q(
                    instalment_no__gte=1,
                    instalment_no__lte=F("instalments"),
                    instalments__lte=MAX_INSTALMENT_COUNT,
                ),
            ),
            models.CheckConstraint(name="expense_amount_positive", condition=Q(amount_cents__gt=0)),
        ]
