import json

from django.test import Client

from chamae.accounts.services import create_token


class ApiClient:
    """Sends JSON to a path under /api/v1."""

    def __init__(self, token=None):
        self.token = token
        self.headers = {"Authorization": f"Bearer {token}"} if token else {}

    def request(self, method, path, body=None, *, idempotency_key=None, **extra):
        headers = dict(self.headers)
        if idempotency_key:
            headers["Idempotency-Key"] = str(idempotency_key)
        content = "" if body is None else json.dumps(body, default=str)
        return Client().generic(
            method, f"/api/v1{path}", content, "application/json", headers=headers, **extra
        )

    def get(self, path, **options):
        return self.request("GET", path, **options)

    def post(self, path, body=None, **options):
        return self.request("POST", path, body, **options)

    def put(self, path, body=None, **options):
        return self.request("PUT", path, body, **options)

    def patch(self, path, body=None, **options):
        return self.request("PATCH", path, body, **options)

    def delete(self, path, **options):
        return self.request("DELETE", path, **options)


def create_client(user):
    return ApiClient(create_token(user=user))


def get_error(response):
    """Return the status and the first error's code."""
    return response.status_code, response.json()["errors"][0]["code"]


def get_field_errors(response):
    return {error["attr"]: error["code"] for error in response.json()["errors"]}
