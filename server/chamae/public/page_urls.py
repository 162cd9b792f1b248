from django.urls import path

from chamae.public.pages import serve_page

PAGE_NAMES_BY_ROUTE = {
    "q/<str:slug>": "join",
    "q/<str:slug>/book": "book",
    "a/<str:booking_token>": "appointment",
    "t/<str:notify_token>": "ticket",
    "n/<str:notify_token>": "notices",
    "tv": "tv",
    "station": "station",
    "privacy": "privacy",
}

urlpatterns = [
    path(route, serve_page, {"page_name": page_name})
    for route, page_name in PAGE_NAMES_BY_ROUTE.items()
]
