from datetime import UTC, datetime
from zoneinfo import ZoneInfo


def sao_paulo_time(local_time):
    """Convert "2027-01-09 10:00" in São Paulo to an instant in UTC."""
    local_datetime = datetime.fromisoformat(local_time)
    return local_datetime.replace(tzinfo=ZoneInfo("America/Sao_Paulo")).astimezone(UTC)
