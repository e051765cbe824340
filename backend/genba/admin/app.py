"""The editors' back office, mounted at `/admin`."""

from fastapi import FastAPI

from genba.context import AppContext


def create_admin_app(context: AppContext) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.context = context
    return app
