"""Logging as one JSON object a line on standard output, for our code and for libraries."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def format_exception(exc_info: ExcInfo) -> list[dict[str, object]]:
    """Return the type and stack of an exception and of its causes.

    Messages are omitted: those of database, validation and SMTP errors quote personal data.
    """
    chain: list[dict[str, object]] = []
    error: BaseException | None = exc_info[1]
    while error is not None:
        frames = traceback.extract_tb(error.__traceback__)
        stack = [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames]
        chain.append({"type": type(error).__name__, "stack": stack})
        error = error.__cause__
    return chain


SHARED_PROCESSORS: list[Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    structlog.processors.ExceptionRenderer(format_exception),
]


def configure_logging(log_level: str) -> None:
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*SHARED_PROCESSORS, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(log_level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=SHARED_PROCESSORS)
    )
    # Libraries log only from WARNING: below it, they print URLs and SQL parameters.
    handler.setLevel(logging.WARNING)
    logging.basicConfig(handlers=[handler], force=True)
    logging.getLogger("uvicorn").handlers = [handler]
    # `foja.request_log` replaces the access log, whose URLs include secret links.
    logging.getLogger("uvicorn.access").handlers = []
