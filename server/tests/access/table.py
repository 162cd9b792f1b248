"""Collects the rules of every `rules_*.py` module, and sends a rule's request."""

import pkgutil
from importlib import import_module
from urllib.parse import urlencode

import tests.access

RULES = [
    rule
    for module in pkgutil.iter_modules(tests.access.__path__)
    if module.name.startswith("rules_")
    for rule in import_module(f"tests.access.{module.name}").RULES
]


def format_rule_id(rule):
    return f"{rule.method} {rule.route}"


def build_request(rule, shop):
    """Arrange the rule's data and return its method, path and body."""
    parameters = rule.arrange(shop)
    path = f"{rule.route.format(**parameters)}?{urlencode(parameters.get('query', {}))}"
    return rule.method, path, None if rule.method == "GET" else parameters.get("body")
