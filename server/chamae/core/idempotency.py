"""Makes a write safe to repeat: the second request with a key gets the first one's result."""

import json
from collections.abc import Callable
from functools import wraps
from typing import Any, TypeVar, cast
from uuid import UUID

from django.db import IntegrityError, transaction
from django.http import Http404
from django.utils.crypto import salted_hmac
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.exceptions import APIException
from rest_framework.request import Request
from rest_framework.response import Response

from chamae.core.compiled_writes import insert_instance
from chamae.core.errors import FieldError, IdempotencyKeyReusedError
from chamae.core.models import IdempotencyRecord
from chamae.core.views import ApiView

HEADER_NAME = "Idempotency-Key"
HEADER_PARAMETER = OpenApiParameter(HEADER_NAME, UUID, OpenApiParameter.HEADER)

HandlerT = TypeVar("HandlerT", bound=Callable[..., Response])
ReplayRenderer = Callable[[Any, UUID], Any]


def idempotent(render_replay: ReplayRenderer | None = None) -> Callable[[HandlerT], HandlerT]:
    """Decorate a view's write handler so that it honours the Idempotency-Key header.

    `render_replay(view, resource_id)` returns the body of a replay, where `resource_id` is the
    `id` in the original response, or None if it had none. Omit it for a response with no body.

    The record is inserted last, in the write's own transaction. A repeated request therefore runs
    the handler, fails in it or on the record's primary key, rolls back, and then replays. Handlers
    must have no effect outside the database before commit. Any refusal rolls the whole write back,
    so a service on a hot path can skip its savepoint.
    """

    def decorate(handler: HandlerT) -> HandlerT:
        @wraps(handler)
        def handle(view: ApiView, request: Request, **path_parameters: Any) -> Response:
            if HEADER_NAME not in request.headers:
                with transaction.atomic():
                    return handler(view, request, **path_parameters)

            identity = {"scope_id": view.get_idempotency_scope_id(), "key": _parse_key(request)}
            request_digest = _compute_request_digest(request)
            try:
                with transaction.atomic():
                    response = handler(view, request, **path_parameters)
                    new_record = IdempotencyRecord(
                        **identity,
                        request_digest=request_digest,
                        status_code=response.status_code,
                        resource_id=_get_resource_id(response),
                    )
                    insert_instance(new_record)
                return response
            except (APIException, Http404, IntegrityError):
                record = IdempotencyRecord.objects.filter(**identity).first()
                if record is None:
                    raise
            if record.request_digest != request_digest:
                raise IdempotencyKeyReusedError
            body = render_replay(view, cast(UUID, record.resource_id)) if render_replay else None
            return Response(body, status=record.status_code)

        handle.is_idempotent = True  # type: ignore[attr-defined]
        return cast(HandlerT, extend_schema(parameters=[HEADER_PARAMETER])(handle))

    return decorate


def _parse_key(request: Request) -> UUID:
    try:
        return UUID(request.headers[HEADER_NAME])
    except ValueError as error:
        raise FieldError(HEADER_NAME, "invalid", f"{HEADER_NAME} must be a UUID.") from error


def _compute_request_digest(request: Request) -> str:
    # Keyed, because a plain hash of a name and a phone number could be reversed by guessing.
    content = json.dumps([request.method, request.get_full_path(), request.data], sort_keys=True)
    return salted_hmac(__name__, content, algorithm="sha256").hexdigest()


def _get_resource_id(response: Response) -> str | None:
    return response.data.get("id") if isinstance(response.data, dict) else None
