"""The ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware

from genba.admin.app import create_admin_app
from genba.context import AppContext
from genba.middleware.body_limit import BodyLimitMiddleware
from genba.middleware.request_log import RequestLogMiddleware
from genba.routes import auth, content, dictionary, entitlements, health, legal, live, media, sync
from genba.routes.error_handlers import ERROR_RESPONSES, register_error_handlers
from genba.services.live_hub import LiveHub

KIBIBYTE = 1024
MEBIBYTE = 1024 * KIBIBYTE
DEFAULT_BODY_LIMIT = 256 * KIBIBYTE
BODY_LIMIT_BY_PATH_PREFIX = {"/sync": 8 * MEBIBYTE, "/admin": 20 * MEBIBYTE}
WEBSOCKET_MESSAGE_LIMIT = 4 * KIBIBYTE
# Level 5 makes a content download 6% smaller and takes about 75% longer.
GZIP_LEVEL = 3
SHUTDOWN_TIMEOUT_SECONDS = 10
# Uvicorn replaces a process that has not answered within this time, which includes its imports. With the default of
# 5 seconds, a busy host kills every process before it starts.
PROCESS_HEALTH_TIMEOUT_SECONDS = 60


@asynccontextmanager
async def _run_live_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.live_hub = LiveHub(app.state.context.settings.database_url)
    async with app.state.live_hub.run():
        yield


def create_api() -> FastAPI:
    """Create the routes without their context, which is enough to describe them in OpenAPI."""
    app = FastAPI(
        title="Genba English API",
        version="1.0.0",
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        openapi_url=None,
        lifespan=_run_live_hub,
    )
    register_error_handlers(app)
    for module in (sync, content, dictionary, media, auth, entitlements, live, legal, health):
        app.include_router(module.router)
    return app


def create_app(context: AppContext) -> FastAPI:
    app = create_api()
    app.state.context = context
    app.mount("/admin", create_admin_app(context))
    app.add_middleware(
        BodyLimitMiddleware, default_bytes=DEFAULT_BODY_LIMIT, bytes_by_path_prefix=BODY_LIMIT_BY_PATH_PREFIX
    )
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(RequestLogMiddleware)
    return app


def run_api_server(app_factory: str, host: str, port: int, process_count: int) -> None:
    """Serve the app that `app_factory`, an import string, creates in each process."""
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=process_count,
        log_config=None,
        access_log=False,
        server_header=False,
        ws_max_size=WEBSOCKET_MESSAGE_LIMIT,
        # The messages are a few bytes long, and a compressor costs each socket hundreds of kilobytes.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=PROCESS_HEALTH_TIMEOUT_SECONDS,
    )
