from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.types import Message, Receive, Scope, Send

from foja.error_responses import build_error_response
from foja.errors import ApiError, ErrorCode

MAX_JSON_BODY_BYTES = 256 * 1024


class BodyLimitMiddleware(RequestBodyLimitMiddleware):
    """Starlette's body limit, with its plain-text 413 replaced by the API's error format.

    A route overrides the limit with its `max_body_size` argument.
    """

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                error = ApiError(
                    ErrorCode.PAYLOAD_TOO_LARGE,
                    f"request body must be at most {scope[MAX_BODY_SIZE_SCOPE_KEY]} bytes",
                )
                await build_error_response(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await super().__call__(scope, receive, send_or_replace)
