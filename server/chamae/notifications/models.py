from django.db import models


class Language(models.TextChoices):
    PORTUGUESE = "pt-BR"
    ENGLISH = "en"


class PushSubscription(models.Model):
    """One browser that receives the notices of a ticket's or a member's notify token."""

    notify_token = models.CharField(max_length=64)
    endpoint = models.CharField(max_length=2048)
    p256dh = models.CharField(max_length=88)
    auth = models.CharField(max_length=24)
    language = models.CharField(max_length=5, choices=Language)
    # The page that a tap on the notice opens.
    page_path = models.CharField(max_length=128)
    subscribed_at = models.DateTimeField()
    expires_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["notify_token", "endpoint"], name="push_subscription_unique_endpoint"
            )
        ]

    def __str__(self) -> str:
        return f"Push subscription {self.pk}"


class PendingNotice(models.Model):
    """A notice that no push service has accepted yet. Delivery deletes the row."""

    notify_token = models.CharField(max_length=64)
    title = models.TextField()
    body = models.TextField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"Pending notice {self.pk}"
