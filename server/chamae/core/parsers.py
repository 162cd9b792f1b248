from collections.abc import Mapping
from typing import IO, Any

from djangorestframework_camel_case.parser import CamelCaseJSONParser
from rest_framework.exceptions import ParseError

from chamae.core.errors import RequestTooLargeError


class BoundedJSONParser(CamelCaseJSONParser):  # type: ignore[misc]
    """Refuses a body that is too large or too deeply nested."""

    max_body_bytes = 64 * 1024

    def parse(
        self, stream: IO[bytes], media_type: str | None, parser_context: Mapping[str, Any]
    ) -> Any:
        if int(parser_context["request"].META["CONTENT_LENGTH"]) > self.max_body_bytes:
            raise RequestTooLargeError(f"The request body exceeds {self.max_body_bytes} bytes.")
        try:
            return super().parse(stream, media_type, parser_context)
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error
