from typing import Any

import psycopg
from django.core.management.base import BaseCommand, CommandError, CommandParser
from psycopg import sql

from chamae.core.database import get_connection_parameters


class Command(BaseCommand):
    help = "Create the database named in DATABASE_URL if it does not exist."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--recreate", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, recreate: bool, **options: Any) -> None:
        parameters = get_connection_parameters()
        database_name = parameters["dbname"]
        identifier = sql.Identifier(database_name)
        parameters["dbname"] = "postgres"
        try:
            with psycopg.connect(**parameters, autocommit=True) as admin:
                if recreate:
                    admin.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
                matches = admin.execute("SELECT FROM pg_database WHERE datname=%s", [database_name])
                if matches.rowcount == 0:
                    admin.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
        except psycopg.Error as error:
            cause = str(error).splitlines()[0]
            raise CommandError(
                f"Can't create database '{database_name}': start PostgreSQL or set DATABASE_URL "
                f"to a role that may create databases ({cause})."
            ) from error
