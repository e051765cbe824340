"""The ASGI application."""

from fastapi import FastAPI

from genba.routes import contract
from genba.routes.error_handlers import ERROR_RESPONSES, register_error_handlers


def create_api() -> FastAPI:
    """Create the routes without their context, which is enough to describe them in OpenAPI."""
    app = FastAPI(
        title="Genba English API",
        version="1.0.0",
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        openapi_url=None,
    )
    register_error_handlers(app)
    app.include_router(contract.router)
    return app
