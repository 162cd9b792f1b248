from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe


@require_safe
@cache_control(no_cache=True)
def serve_page(request: HttpRequest, page_name: str, **url_parameters: str) -> HttpResponse:
    """Return the built `web/<page_name>.html`. Its script reads the URL and calls the API."""
    return HttpResponse((settings.WEB_BUILD_DIRECTORY / f"{page_name}.html").read_bytes())
