from typing import NamedTuple


class PosterTexts(NamedTuple):
    headline: str
    subtitle: str
    steps: tuple[str, str, str]
    footer: str


TEXTS_BY_LANGUAGE = {
    "pt-BR": PosterTexts(
        headline="Pegue sua senha aqui",
        subtitle="Entre na fila pelo celular, sem instalar nada.",
        steps=(
            "Aponte a câmera para o QR code",
            "Digite seu nome e receba a senha",
            "Acompanhe sua vez de onde estiver",
        ),
        footer="Sem celular? Peça sua senha no balcão. · Chamaê",
    ),
    "en": PosterTexts(
        headline="Take your ticket here",
        subtitle="Join the queue on your phone, with nothing to install.",
        steps=(
            "Point your camera at the QR code",
            "Type your name and get your ticket",
            "Follow your turn from anywhere",
        ),
        footer="No phone? Ask for a ticket at the counter. · Chamaê",
    ),
}
