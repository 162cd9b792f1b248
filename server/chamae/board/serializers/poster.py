from typing import Any

from rest_framework import serializers

from chamae.board.poster_texts import TEXTS_BY_LANGUAGE


class PosterQuerySerializer(serializers.Serializer[Any]):
    language = serializers.ChoiceField(list(TEXTS_BY_LANGUAGE), default="pt-BR")
