"""Clients that join, call, finish and pay without pause, and subscribers that follow them."""

import itertools
from concurrent.futures import ThreadPoolExecutor
from threading import Event

import httpx

from tests.faults.processes import POLL_INTERVAL_SECONDS, wait_until
from tests.support.live_server import iterate_snapshots

CLIENT_COUNT = 4
PAYMENT_METHODS = ["cash", "pix"]


class Subscriber:
    """Keeps the latest snapshot from one server, and reconnects when the stream ends."""

    def __init__(self, client, path, headers):
        self.client, self.path, self.headers = client, path, headers
        self.snapshot = {"version": 0}

    def follow_stream(self, is_closing):
        while not is_closing.wait(POLL_INTERVAL_SECONDS):
            try:
                with self.client.stream("GET", self.path, headers=self.headers) as response:
                    for self.snapshot in iterate_snapshots(response):
                        if is_closing.is_set():
                            return
            except httpx.TransportError:
                continue


class Traffic:
    """Records every write that a server acknowledged."""

    def __init__(self, shop):
        self.shop = shop
        self.joined_ids, self.called_ids, self.payments, self.withdrawals = [], [], [], []
        self.subscribers = [
            Subscriber(client, path, headers)
            for client in shop.deployment.server_clients
            for path, headers in [
                ("/business/events", shop.headers),
                (f"/queues/{shop.queue.id}/events", {}),
            ]
        ]
        self._amounts = itertools.count(1)
        self._is_stopping, self._is_closing = Event(), Event()
        self._executor = ThreadPoolExecutor(CLIENT_COUNT + len(self.subscribers))
        for subscriber in self.subscribers:
            self._executor.submit(subscriber.follow_stream, self._is_closing)
        self._round_counts = [0] * CLIENT_COUNT
        self._clients = [
            self._executor.submit(self._run_client, index) for index in range(CLIENT_COUNT)
        ]

    def wait_for_progress(self):
        """Return when every client has finished the customer that it is serving."""
        initial_counts = list(self._round_counts)

        def has_progressed():
            for client in self._clients:
                if client.done():
                    client.result()
            return all(map(int.__gt__, self._round_counts, initial_counts))

        wait_until(has_progressed, "every client has served a customer")

    def stop_clients(self):
        self._is_stopping.set()
        for client in self._clients:
            client.result()

    def close(self):
        self._is_stopping.set()
        self._is_closing.set()
        # A subscriber returns at its next snapshot.
        self.shop.send("PATCH", "/business", {"name": "Fechada"})
        self._executor.shutdown()

    def _run_client(self, client_index):
        while not self._is_stopping.is_set():
            self._serve_customer(server_index=client_index % 2)
            self._round_counts[client_index] += 1

    def _serve_customer(self, **options):
        shop = self.shop
        # Each amount is unique, so a duplicate can't make up for a loss.
        amount_cents = next(self._amounts)
        method = PAYMENT_METHODS[amount_cents % len(PAYMENT_METHODS)]

        ticket = shop.join_queue(shop.queue, **options)
        self.joined_ids.append(ticket["id"])
        shop.subscribe_browser(f"/public/tickets/{ticket['notifyToken']}", **options)

        ticket_id = shop.call_next(shop.queue, **options)["id"]
        self.called_ids.append(ticket_id)
        shop.send("POST", f"/tickets/{ticket_id}/arrived", **options)

        record = {"serviceId": str(shop.service.id), "priceCents": amount_cents, "method": method}
        shop.send("POST", f"/tickets/{ticket_id}/finish", {"serviceRecords": [record]}, **options)
        self.payments.append((ticket_id, amount_cents, method))

        move = {"type": "withdrawal", "amountCents": 1}
        path = f"/register/{shop.register.id}/cash-moves"
        self.withdrawals.append(shop.send("POST", path, move, **options)["id"])
