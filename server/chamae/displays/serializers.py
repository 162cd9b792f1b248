from typing import Any

from rest_framework import serializers

from chamae.core.fields import NameField
from chamae.displays.models import DisplayKind
from chamae.displays.pairing import PairingStatus


class DisplayKindSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(DisplayKind.choices)


class DisplaySerializer(DisplayKindSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField(help_text="May be empty. For an app, the member's name.")
    is_app = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class DisplayTokenSerializer(serializers.Serializer[Any]):
    token = serializers.CharField(max_length=64)


class StartedPairingSerializer(DisplayTokenSerializer):
    user_code = serializers.CharField()


class PairingStatusSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(PairingStatus.choices)


class PairingApprovalSerializer(serializers.Serializer[Any]):
    user_code = serializers.CharField(max_length=40)
    name = NameField(required=False, allow_blank=True)
