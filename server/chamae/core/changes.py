"""Change notification between processes, through PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import Callable
from typing import Any, NoReturn
from uuid import UUID

import psycopg
from django.db import connection

from chamae.core.database import database_outage, execute_statement, get_connection_parameters

logger = logging.getLogger(__name__)

CHANNEL_NAME = "business_changed"
RECONNECT_DELAY_SECONDS = 0.5
TCP_KEEPALIVE_PARAMETERS = {"keepalives_idle": 15, "keepalives_interval": 5, "keepalives_count": 3}


def publish_change(business_id: UUID) -> int:
    """Increment the business's version, notify all processes on commit, and return the version.

    The counter row stays locked until commit, so versions commit in ascending order. To avoid
    deadlocks, take every other row lock of the transaction before this call.
    """
    [(version, _)] = execute_statement(
        """
        INSERT INTO core_changecounter AS counter (business_id, version) VALUES ($1, 1)
        ON CONFLICT (business_id) DO UPDATE SET version = counter.version + 1
        RETURNING version, pg_notify($2, business_id::text)
        """,
        [business_id, CHANNEL_NAME],
    )
    return int(version)


def get_change_version(business_id: UUID) -> int:
    sql = "SELECT version FROM core_changecounter WHERE business_id = $1"
    rows = execute_statement(sql, [business_id])
    return rows[0][0] if rows else 0


async def listen_for_changes(
    *, on_change: Callable[[UUID], None], on_connect: Callable[[], None]
) -> NoReturn:
    """Call `on_change` with each changed business id, reconnecting until cancelled.

    Notifications sent while disconnected are lost, so `on_connect` must refresh everything.
    """
    parameters: dict[str, Any] = TCP_KEEPALIVE_PARAMETERS | get_connection_parameters()
    while True:
        try:
            async with await _connect_listener(parameters) as listener:
                await listener.execute(f"LISTEN {CHANNEL_NAME}")
                on_connect()
                async for notification in listener.notifies():
                    on_change(UUID(notification.payload))
        except psycopg.Error as error:
            logger.warning("LISTEN connection lost: %s", error)
        # The pooled connections were probably cut too, and each would delay one request.
        await asyncio.to_thread(connection.pool.drain)  # type: ignore[attr-defined]
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _connect_listener(parameters: dict[str, Any]) -> psycopg.AsyncConnection[Any]:
    try:
        listener = await psycopg.AsyncConnection.connect(**parameters, autocommit=True)
    except psycopg.OperationalError:
        database_outage.set()
        raise
    database_outage.clear()
    return listener
