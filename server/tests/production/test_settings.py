import runpy
import shutil
import subprocess
import sys
from copy import deepcopy

import pytest
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from config import base_settings
from tests.support.production import PRODUCTION_VARIABLES, build_production_environment


@pytest.fixture
def load_settings(monkeypatch):
    # The production module changes these two in place, and the running tests share them.
    for name in ("LOGGING", "REST_FRAMEWORK"):
        monkeypatch.setattr(base_settings, name, deepcopy(getattr(base_settings, name)))

    def load_with_variables(**variables):
        for name, value in (PRODUCTION_VARIABLES | variables).items():
            monkeypatch.setenv(name, value)
        return runpy.run_module("config.settings")

    return load_with_variables


@pytest.mark.parametrize(
    "name", sorted(PRODUCTION_VARIABLES.keys() - {"DJANGO_SETTINGS_MODULE", "NUM_PROXIES"})
)
def test_missing_variable_stops_the_start(load_settings, name):
    with pytest.raises(ImproperlyConfigured, match=f"^{name} is not set; expected "):
        load_settings(**{name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "development-only"),
        ("SECRET_KEY", "ab" * 40),
        ("SECRET_KEY", "django-insecure-abcdefghijklmnopqrstuvwxyz0123456789"),
        ("PUBLIC_URL", "http://fila.example.org"),
        ("PUBLIC_URL", "https://fila.example.org/app"),
        ("DATABASE_URL", "sqlite:///chamae.db"),
        ("CACHE_URL", "locmemcache://"),
        ("CELERY_BROKER_URL", "filesystem://"),
        ("EMAIL_URL", "consolemail://"),
        ("DEFAULT_FROM_EMAIL", "Chamaê"),
        ("MEDIA_ROOT", "media"),
        ("NUM_PROXIES", "-1"),
        ("VAPID_PRIVATE_KEY", "not-a-key"),
    ],
)
def test_unsafe_value_stops_the_start_and_is_not_quoted(load_settings, name, value):
    with pytest.raises(ImproperlyConfigured, match=f"^{name} is invalid; expected ") as refusal:
        load_settings(**{name: value})

    assert value not in str(refusal.value)


def test_forwarding_headers_are_not_trusted_by_default(load_settings):
    assert load_settings(NUM_PROXIES="")["REST_FRAMEWORK"]["NUM_PROXIES"] == 0


def test_deploy_check_passes_without_the_dev_directory(tmp_path):
    for name in ("chamae", "config"):
        ignore_tests = shutil.ignore_patterns("tests")
        shutil.copytree(settings.SERVER_DIRECTORY / name, tmp_path / name, ignore=ignore_tests)

    result = subprocess.run(
        [sys.executable, "-m", "django", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=tmp_path,
        env=build_production_environment(),
        capture_output=True,
        text=True,
    )

    assert result.stdout == "System check identified no issues (0 silenced).\n", result.stderr
