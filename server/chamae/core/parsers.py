from typing import IO, Any

from djangorestframework_camel_case.parser import CamelCaseJSONParser
from rest_framework.exceptions import ParseError

from chamae.core.errors import RequestTooLargeError


class BoundedJSONParser(CamelCaseJSONParser):
    """Refuses a body that is too large or too deeply nested."""

    max_body_bytes = 64 * 1024

    def parse(self, stream: IO[bytes], media_type: Any = None, parser_context: Any = None) -> Any:
        if int(parser_context["request"].META["CONTENT_LENGTH"]) > self.max_body_bytes:
            raise RequestTooLargeError(f"The request body exceeds {self.max_body_bytes} bytes.")
        try:
            return super().parse(stream, media_type, parser_context)  # type: ignore[no-untyped-call]
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error
