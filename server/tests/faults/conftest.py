"""All tests share one deployment and one database, so each arranges a business of its own."""

import pytest
import redis
from django.db import connection
from django.test.utils import setup_databases, teardown_databases

from tests.faults.deployment import Deployment
from tests.faults.shop import Shop
from tests.faults.traffic import Traffic
from tests.support.push import run_push_service


@pytest.fixture(scope="session")
def shared_deployment(django_db_blocker, tmp_path_factory):
    # pytest-django's fixtures would truncate the tables while the worker reads them.
    connection.settings_dict["TEST"]["NAME"] = f"test_{connection.settings_dict['NAME']}_faults"
    with django_db_blocker.unblock():
        databases = setup_databases(verbosity=0, interactive=False, serialized_aliases=())
        deployment = Deployment(tmp_path_factory.mktemp("deployment"))
        try:
            yield deployment
        finally:
            deployment.close()
            teardown_databases(databases, verbosity=0)


@pytest.fixture
def deployment(shared_deployment):
    """The deployment with every process running and no request counted."""
    shared_deployment.start_stopped_processes()
    with redis.from_url(shared_deployment.environment["CACHE_URL"]) as cache:
        cache.flushdb()
    yield shared_deployment
    # Pytest shows this for a failed test.
    print(f"The process logs are in {shared_deployment.directory}.")  # noqa: T201


@pytest.fixture(scope="session")
def push_service():
    with run_push_service() as service:
        yield service


@pytest.fixture
def shop(deployment, push_service):
    return Shop(deployment, push_service)


@pytest.fixture
def traffic(shop):
    traffic = Traffic(shop)
    try:
        traffic.wait_for_progress()
        yield traffic
    finally:
        shop.deployment.start_stopped_processes()
        traffic.close()
