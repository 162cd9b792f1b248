"""The subscription's status, derived from its two timestamps on each request."""

from datetime import datetime, timedelta

from django.db import models
from django.utils import timezone
from rest_framework import status
from rest_framework.exceptions import APIException

from chamae.businesses.models import Business

TRIAL_DURATION = timedelta(days=14)


class SubscriptionStatus(models.TextChoices):
    TRIAL = "trial"
    ACTIVE = "active"
    EXPIRED = "expired"


class SubscriptionExpiredError(APIException):
    status_code = status.HTTP_402_PAYMENT_REQUIRED
    default_code = "subscription_expired"
    default_detail = "The business's trial or subscription has ended."


def get_subscription_status(business: Business, now: datetime) -> SubscriptionStatus:
    if business.subscription_expires_at and now < business.subscription_expires_at:
        return SubscriptionStatus.ACTIVE
    if now < business.trial_ends_at:
        return SubscriptionStatus.TRIAL
    return SubscriptionStatus.EXPIRED


def has_subscription(business: Business) -> bool:
    return get_subscription_status(business, timezone.now()) != SubscriptionStatus.EXPIRED


def require_subscription(business: Business) -> None:
    if not has_subscription(business):
        raise SubscriptionExpiredError
