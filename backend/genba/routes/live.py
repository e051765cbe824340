"""The WebSocket that tells an open app what to fetch. docs/api.md describes its messages."""

from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import Field, ValidationError
from sqlalchemy.exc import SQLAlchemyError
from starlette.concurrency import run_in_threadpool

from genba.context import AppContext
from genba.errors import UnauthorizedError
from genba.routes.dependencies import Context, get_current_user
from genba.schemas.base import ApiModel
from genba.services.live_events import LiveEvent
from genba.services.live_hub import LiveHub, Subscriber

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


class AuthenticationMessage(ApiModel):
    token: str = Field(max_length=2048)


@router.websocket("/live")
async def stream_live_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    # The client can also disconnect while the socket is being closed.
    with suppress(WebSocketDisconnect):
        try:
            await _serve_socket(websocket, context)
        except* UnauthorizedError:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except* (TimeoutError, ValidationError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except* SQLAlchemyError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        except* WebSocketDisconnect:
            pass


async def _serve_socket(websocket: WebSocket, context: AppContext) -> None:
    with anyio.fail_after(AUTHENTICATION_TIMEOUT_SECONDS):
        token = AuthenticationMessage.model_validate_json(await _receive_text(websocket)).token
    user = await run_in_threadpool(get_current_user, context, token)

    hub: LiveHub = websocket.app.state.live_hub
    with hub.subscribe(user.id) as subscriber:
        # Covers a revocation between the check above and the subscription.
        subscriber.add_event(LiveEvent.SESSION)
        await websocket.send_json({"type": "ready"})
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(_forward_events, websocket, context, token, subscriber)
            # Later client messages have no meaning; receiving is how a disconnect is noticed.
            while True:
                await _receive_text(websocket)


async def _receive_text(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _forward_events(websocket: WebSocket, context: AppContext, token: str, subscriber: Subscriber) -> None:
    while True:
        events = await subscriber.take_events()
        if LiveEvent.SESSION in events:
            await run_in_threadpool(get_current_user, context, token)
        for event in sorted(events - {LiveEvent.SESSION}):
            await websocket.send_json({"type": event})
