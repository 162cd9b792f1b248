from unittest.mock import patch

from django.test import TestCase

from chamae.businesses.tasks import purge_business, purge_deleted_businesses
from tests.support.clients import create_client
from tests.support.factories import PASSWORD


def delete_owner_account(owner):
    """Send the request and run its commit hooks, but not the purge task."""
    with (
        patch.object(purge_business, "apply_async"),
        TestCase.captureOnCommitCallbacks(execute=True),
    ):
        response = create_client(owner.user).post("/auth/delete-account", {"password": PASSWORD})
    assert response.status_code == 204


def run_purge():
    """Run the periodic task, and the tasks that it publishes on commit."""
    with TestCase.captureOnCommitCallbacks(execute=True):
        purge_deleted_businesses()
