"""Pairs each operation of the OpenAPI file with its access rule, which arranges real records."""

import re
from contextlib import contextmanager

import schemathesis
from django.conf import settings
from django.core.cache import cache
from django.db import connection, transaction

from tests.access.table import RULES
from tests.support.displays import pair_display

SCHEMA = schemathesis.openapi.from_path(settings.SERVER_DIRECTORY / "openapi.yaml")


def camelize_name(name):
    return re.sub("_([a-z])", lambda match: match[1].upper(), name)


def get_operation(rule):
    return SCHEMA[camelize_name(rule.route)][rule.method]


def get_authorized_client(rule, shop, owner_client):
    if rule.route == "/public/station/tickets":
        return pair_display(shop.business, "station")[1]
    return owner_client


@contextmanager
def roll_back_changes():
    """Give each request the same records and fresh rate limits."""
    cache.clear()
    with transaction.atomic():
        yield
        connection.check_constraints()
        transaction.set_rollback(True)


RULES_WITH_BODY = [rule for rule in RULES if get_operation(rule).body]
RULES_WITH_QUERY = [rule for rule in RULES if get_operation(rule).query]
