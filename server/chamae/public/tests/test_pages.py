import pytest


@pytest.fixture(autouse=True)
def build_pages(settings, tmp_path):
    settings.WEB_BUILD_DIRECTORY = tmp_path
    for page_name in ["join", "ticket", "notices", "privacy"]:
        (tmp_path / f"{page_name}.html").write_text(page_name)


@pytest.mark.parametrize(
    ("path", "expected"),
    [("/q/abc", "join"), ("/t/a_b-c", "ticket"), ("/n/abc", "notices"), ("/privacy", "privacy")],
)
def test_each_route_serves_its_page(client, path, expected):
    assert client.get(path).text == expected


def test_a_page_is_revalidated_and_keeps_its_url_from_other_hosts(client):
    headers = client.get("/t/token").headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-cache", "no-referrer")
    assert "default-src 'self'" in headers["Content-Security-Policy"]
