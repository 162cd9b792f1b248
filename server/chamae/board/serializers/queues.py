from typing import Any

from rest_framework import serializers

from chamae.core.fields import NameField
from chamae.queues.services.queues import QUEUE_LETTERS


class QueueSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(read_only=True)
    business_id = serializers.UUIDField(read_only=True)
    name = NameField()
    letter = serializers.CharField(read_only=True)
    order = serializers.IntegerField(read_only=True)
    public_slug = serializers.CharField(read_only=True)
    public_url = serializers.CharField(read_only=True)
    is_paused = serializers.BooleanField(read_only=True)
    day_key = serializers.DateField(
        read_only=True, allow_null=True, help_text="The business day of the latest ticket."
    )
    next_number = serializers.IntegerField(
        read_only=True, help_text="The number of the next regular ticket on `dayKey`."
    )


class QueuePauseSerializer(serializers.Serializer[Any]):
    is_paused = serializers.BooleanField()


class QueueOrderSerializer(serializers.Serializer[Any]):
    queue_ids = serializers.ListField(child=serializers.UUIDField(), max_length=len(QUEUE_LETTERS))
