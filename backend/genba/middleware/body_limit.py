from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send


class BodyLimitMiddleware:
    """Refuses a request body above a size limit, whether it is declared in `Content-Length` or streamed."""

    def __init__(self, app: ASGIApp, default_bytes: int, bytes_by_path_prefix: Mapping[str, int]) -> None:
        self.app = app
        self.default_bytes = default_bytes
        self.bytes_by_path_prefix = bytes_by_path_prefix

    def _get_limit(self, path: str) -> int:
        limits = (limit for prefix, limit in self.bytes_by_path_prefix.items() if path.startswith(prefix))
        return next(limits, self.default_bytes)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        limit = self._get_limit(scope["path"])
        received_bytes = 0

        def check_size(size: int) -> None:
            if size > limit:
                raise HTTPException(413, f"The request body exceeds {limit} bytes.")

        # Raising from `receive` lets the application that reads the body render the error in its own format.
        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
