from sqlalchemy import select, update

from dev.processes import wait_until
from genba.clock import get_current_time
from genba.models import OutboxMail


def queue_mail(client, learner):
    client.post("/auth/password-reset/request", json={"email": learner.email, "language": "ja"}).raise_for_status()


def list_failed_attempt_counts(session_factory):
    with session_factory() as session:
        return session.scalars(select(OutboxMail.failed_attempt_count)).all()


def list_recipients_after_delivery(smtp_server, session_factory):
    wait_until(lambda: list_failed_attempt_counts(session_factory) == [])
    return [message["To"] for message in smtp_server.messages]


def test_the_job_of_a_killed_worker_runs_again(start_command, smtp_server, client, learner, session_factory):
    queue_mail(client, learner)
    smtp_server.is_responsive.clear()
    worker = start_command("worker")
    wait_until(smtp_server.has_connection.is_set)

    worker.kill()
    worker.wait()
    smtp_server.is_responsive.set()
    start_command("worker")

    assert list_recipients_after_delivery(smtp_server, session_factory) == [learner.email]


def test_mail_is_delivered_after_an_smtp_outage(start_command, smtp_server, client, learner, session_factory):
    smtp_server.is_down = True
    queue_mail(client, learner)
    start_command("worker")
    wait_until(lambda: list_failed_attempt_counts(session_factory) == [1])

    smtp_server.is_down = False
    # Skips the retry delay.
    with session_factory.begin() as session:
        session.execute(update(OutboxMail).values(next_attempt_at=get_current_time()))

    assert list_recipients_after_delivery(smtp_server, session_factory) == [learner.email]


def test_the_worker_continues_after_a_database_restart(
    start_command, database_proxy, smtp_server, log_path, client, learner, session_factory
):
    start_command("worker")
    wait_until(lambda: "worker_started" in log_path.read_text())

    with database_proxy.simulate_outage():
        queue_mail(client, learner)
        wait_until(lambda: "OperationalError" in log_path.read_text())

    assert list_recipients_after_delivery(smtp_server, session_factory) == [learner.email]
