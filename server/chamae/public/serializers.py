from typing import Any

from rest_framework import serializers

from chamae.board.serializers.tickets import PublicTicketSerializer


class JoinedTicketSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    queue_id = serializers.UUIDField()
    notify_token = serializers.CharField()
    code = serializers.CharField()
    position = serializers.IntegerField(allow_null=True)


class OwnTicketSerializer(PublicTicketSerializer):
    queue_id = serializers.UUIDField()
    queue_slug = serializers.CharField(source="queue.public_slug")
    name = serializers.CharField()
    priority = serializers.BooleanField()
    joined_at = serializers.DateTimeField()
    scheduled_at = serializers.DateTimeField(allow_null=True)
