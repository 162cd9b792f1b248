from rest_framework import status
from rest_framework.exceptions import APIException, ErrorDetail, ValidationError


class ConflictError(APIException):
    """The request is well-formed, but the current state refuses it. Clients translate `code`."""

    status_code = status.HTTP_409_CONFLICT

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail, code)


class FieldError(ValidationError):
    """A 400 that a form shows beside the field `field_name`."""

    def __init__(self, field_name: str, code: str, detail: str) -> None:
        super().__init__({field_name: [ErrorDetail(detail, code)]})


class RequestTooLargeError(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "request_too_large"
    default_detail = "The request body exceeds this route's size limit."


class IdempotencyKeyReusedError(APIException):
    status_code = status.HTTP_422_UNPROCESSABLE_ENTITY
    default_code = "idempotency_key_reused"
    default_detail = "Idempotency-Key was already used for a different request."


class LengthRequiredError(APIException):
    status_code = status.HTTP_411_LENGTH_REQUIRED
    default_code = "length_required"
    default_detail = "A request body needs a Content-Length header."


class ServiceUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "service_unavailable"
    default_detail = "The database is unavailable. Retry with the same Idempotency-Key."
    # The exception handler sends this as Retry-After.
    wait = 1
