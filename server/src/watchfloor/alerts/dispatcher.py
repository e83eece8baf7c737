"""Drains the outbox in batches, over one HTTP/2 connection to each provider."""

import asyncio
from collections import Counter, defaultdict
from collections.abc import Sequence

import httpx
import structlog

from watchfloor.alerts.credentials import update_credential_rejection
from watchfloor.alerts.outbox import Attempt, LeasedPush, lease_pushes, record_attempts
from watchfloor.alerts.push import SendOutcome, SendResult
from watchfloor.alerts.schemas import PushProvider
from watchfloor.context import Context

# With SQLite's busy timeout added, this is below LEASE_DURATION, so a live worker keeps its lease.
SEND_TIMEOUT_SECONDS = 15

logger = structlog.get_logger()


async def drain_outbox(context: Context) -> None:
    providers = set(context.dependencies.push_senders)
    pushes = _lease_next_batch(context, providers)
    if not pushes:
        return
    async with httpx.AsyncClient(http2=True, timeout=None) as http_client:
        while pushes:
            attempts = await asyncio.gather(
                *(_send_push(context, http_client, push) for push in pushes)
            )
            # An unavailable provider waits for the next run, so that it cannot delay the others.
            providers -= _record_batch(context, attempts)
            pushes = _lease_next_batch(context, providers)


def _lease_next_batch(context: Context, providers: set[PushProvider]) -> list[LeasedPush]:
    """Skip each batch whose rows are all obsolete. Return an empty list if no row is due."""
    while True:
        with context.database.begin_write() as session:
            pushes = lease_pushes(session, providers=providers, now=context.get_time())
        if pushes is None:
            return []
        if pushes:
            return pushes


async def _send_push(context: Context, http_client: httpx.AsyncClient, push: LeasedPush) -> Attempt:
    sender = context.dependencies.push_senders[push.provider]
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            return push, await sender.send_push(
                http_client, token=push.token, message=push.message, now=context.get_time()
            )
    except Exception as error:  # One failure must not lose the results of the rest of its batch.
        # Only the type is kept, since the message can quote the URL, which holds the token.
        return push, SendResult(SendOutcome.RETRYABLE_ERROR, type(error).__name__)


def _record_batch(context: Context, attempts: Sequence[Attempt]) -> set[PushProvider]:
    """Store and log the results, and return the providers for which every push needs a retry."""
    results_by_provider = defaultdict(list)
    for push, result in attempts:
        results_by_provider[push.provider].append(result)

    now = context.get_time()
    with context.database.begin_write() as session:
        record_attempts(session, attempts, now=now)
        for provider, results in results_by_provider.items():
            update_credential_rejection(session, provider, results, now=now)

    failure_counts = Counter(
        (push.provider, result.reason)
        for push, result in attempts
        if result.outcome is not SendOutcome.SENT
    )
    for (provider, reason), push_count in failure_counts.items():
        logger.warning("pushes_failed", provider=provider, reason=reason, push_count=push_count)
    return {
        provider
        for provider, results in results_by_provider.items()
        if all(result.outcome is SendOutcome.RETRYABLE_ERROR for result in results)
    }
