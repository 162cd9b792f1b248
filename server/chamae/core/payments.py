from django.db import models


class PaymentMethod(models.TextChoices):
    CASH = "cash"
    PIX = "pix"
    DEBIT = "debit"
    CREDIT = "credit"
