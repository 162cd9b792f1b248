from tests.access.conftest import shop

__all__ = ["shop"]
