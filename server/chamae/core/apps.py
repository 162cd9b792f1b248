from django.apps import AppConfig
from django.db.backends.signals import connection_created

from chamae.core.database import register_timestamp_loader


class CoreConfig(AppConfig):
    name = "chamae.core"

    def ready(self) -> None:
        connection_created.connect(register_timestamp_loader)
