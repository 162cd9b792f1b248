from uuid import UUID

from celery import shared_task

from chamae.accounts.password_reset import filter_valid_resets, send_password_reset_code


@shared_task
def send_password_reset_email(reset_id: str) -> None:
    send_password_reset_code(reset_id=UUID(reset_id))


@shared_task
def send_pending_password_reset_emails() -> None:
    for reset_id in filter_valid_resets().filter(code_digest="").values_list("id", flat=True):
        send_password_reset_email.delay(str(reset_id))
