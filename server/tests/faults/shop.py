"""A business that is driven over HTTP, by clients that retry as the app's outbox does."""

import itertools
import uuid

import httpx

from chamae.accounts.services import create_token
from chamae.queues.services.queues import create_queue
from tests.faults.processes import wait_until
from tests.support import factories
from tests.support.push import Browser
from tests.support.registers import create_register

OPENING_FLOAT_CENTS = 10000


class Shop:
    def __init__(self, deployment, push_service):
        self.deployment = deployment
        self.push_service = push_service
        self.owner = factories.MemberFactory()
        self.business = self.owner.business
        self.business.save_changes(register_enabled=True)
        self.headers = {"Authorization": f"Bearer {create_token(user=self.owner.user)}"}
        self.queue = create_queue(business=self.business, name="Corte")
        self.service = factories.ServiceFactory(business=self.business)
        self.service_point = factories.ServicePointFactory(business=self.business)
        self.register = create_register(self.owner, OPENING_FLOAT_CENTS)

    def send(self, method, path, body=None, *, server_index=0):
        """Retry on alternate servers with one Idempotency-Key, and return the success's body."""
        clients = itertools.islice(
            itertools.cycle(self.deployment.server_clients), server_index, None
        )
        headers = self.headers | {"Idempotency-Key": str(uuid.uuid4())}
        response = None

        def is_answered():
            nonlocal response
            try:
                response = next(clients).request(method, path, json=body, headers=headers)
            except httpx.TransportError:
                return False
            return response.status_code != 503

        wait_until(is_answered, f"{method} {path} is answered")
        assert response.is_success, f"{method} {path}: {response.status_code} {response.text}"
        return response.json() if response.content else None

    def join_queue(self, queue, name="Ana", **options):
        path = f"/public/queues/{queue.public_slug}/tickets"
        return self.send("POST", path, {"name": name}, **options)

    def subscribe_browser(self, resource_path, **options):
        browser = Browser(f"{self.push_service.origin}/{uuid.uuid4()}", language="en")
        self.send("PUT", f"{resource_path}/push-subscription", browser.subscription, **options)
        return browser

    def call_next(self, queue, **options):
        body = {"servicePointId": str(self.service_point.id)}
        return self.send("POST", f"/queues/{queue.id}/call-next", body, **options)

    def list_notice_titles(self, browser):
        return [
            browser.decrypt(request.body)["title"]
            for request in list(self.push_service.requests)
            if browser.subscription["endpoint"].endswith(request.path)
        ]
