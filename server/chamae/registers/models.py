from django.db import models
from django.db.models import Q

from chamae.businesses.models import Business, Member, Service
from chamae.core.models import BaseModel
from chamae.core.payments import PaymentMethod
from chamae.queues.models import Ticket


class RegisterState(models.TextChoices):
    OPEN = "open"
    CLOSED = "closed"


class Register(BaseModel):
    """One session of the cash drawer. A day has several if it is opened again after closing."""

    # `register_history` starts with this column and serves as its index.
    business = models.ForeignKey(Business, models.CASCADE, related_name="registers", db_index=False)
    day_key = models.DateField()
    opening_float_cents = models.PositiveIntegerField()
    opened_by = models.ForeignKey(Member, models.RESTRICT, related_name="+")
    counted_cents = models.PositiveIntegerField(null=True)
    closed_at = models.DateTimeField(null=True)
    # Whether anything changed after closing.
    edited = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(name="register_history", fields=["business", "day_key"])]
        constraints = [
            models.UniqueConstraint(
                name="register_one_open_per_day",
                fields=["business", "day_key"],
                condition=Q(closed_at__isnull=True),
            ),
            models.CheckConstraint(
                name="register_closed_has_count",
                condition=Q(closed_at__isnull=True, counted_cents__isnull=True)
                | Q(closed_at__isnull=False, counted_cents__isnull=False),
            ),
        ]

    @property
    def state(self) -> RegisterState:
        return RegisterState.CLOSED if self.closed_at else RegisterState.OPEN


class ServiceRecord(BaseModel):
    """One payment for one service. A split payment gives a service several records."""

    register = models.ForeignKey(Register, models.CASCADE, related_name="service_records")
    ticket = models.ForeignKey(Ticket, models.RESTRICT, related_name="service_records")
    service = models.ForeignKey(Service, models.RESTRICT, related_name="+")
    attendant = models.ForeignKey(Member, models.RESTRICT, related_name="+")
    price_cents = models.PositiveIntegerField()
    method = models.CharField(max_length=16, choices=PaymentMethod)
    edited = models.BooleanField(default=False)


class CashMoveType(models.TextChoices):
    WITHDRAWAL = "withdrawal"
    ADVANCE = "advance"


class CashMove(BaseModel):
    register = models.ForeignKey(Register, models.CASCADE, related_name="cash_moves")
    type = models.CharField(max_length=16, choices=CashMoveType)
    amount_cents = models.PositiveIntegerField()
    note = models.CharField(max_length=80, default="")
    # Who received an advance.
    member = models.ForeignKey(Member, models.RESTRICT, null=True, related_name="+")
    edited = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="cash_move_amount_positive", condition=Q(amount_cents__gt=0)
            ),
            models.CheckConstraint(
                name="cash_move_member_needs_advance",
                condition=Q(type="advance") | Q(member__isnull=True),
            ),
        ]


class EditSubject(models.TextChoices):
    OPENING_FLOAT = "openingFloat"
    COUNTED_AMOUNT = "countedAmount"
    SERVICE_RECORD = "serviceRecord"
    CASH_MOVE = "cashMove"


class RegisterEdit(BaseModel):
    """Who changed what. `before` and `after` are `edits.EntryValues`, and hold no customer data."""

    register = models.ForeignKey(Register, models.CASCADE, related_name="edits")
    author = models.ForeignKey(Member, models.RESTRICT, related_name="+")
    subject = models.CharField(max_length=16, choices=EditSubject)
    # Null for an entry added after closing.
    before = models.JSONField(null=True)
    # Null for a deletion.
    after = models.JSONField(null=True)


class PixKeyType(models.TextChoices):
    CPF = "cpf"
    CNPJ = "cnpj"
    PHONE = "phone"
    EMAIL = "email"
    RANDOM = "random"


class PixAccount(BaseModel):
    """Where the Finish sheet's PIX QR code sends a payment."""

    business = models.OneToOneField(Business, models.CASCADE, related_name="+")
    key_type = models.CharField(max_length=16, choices=PixKeyType)
    key = models.CharField(max_length=77)
    merchant_name = models.CharField(max_length=60)
    merchant_city = models.CharField(max_length=60)
