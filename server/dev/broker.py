"""Celery's filesystem transport, with messages that appear atomically.

Kombu creates a message file before it writes the content. A worker that reads the file in between
exits with JSONDecodeError.
"""

import time
import uuid
from pathlib import Path
from typing import Any

from kombu.transport import filesystem
from kombu.utils.json import dumps


class AtomicChannel(filesystem.Channel):
    # The two base classes give the second parameter different names.
    def _put(self, queue: str, payload: dict[str, Any], **kwargs: Any) -> None:  # type: ignore[override]
        # The worker takes files named `<sort key>.<queue>.msg`, in name order.
        message_path = Path(self.data_folder_out, f"{time.time_ns()}_{uuid.uuid4()}.{queue}.msg")
        partial_path = message_path.with_suffix(".partial")
        partial_path.write_text(dumps(payload))
        partial_path.rename(message_path)


class AtomicTransport(filesystem.Transport):
    Channel = AtomicChannel
