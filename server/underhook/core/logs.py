import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def format_exception_without_message(exc_info: ExcInfo) -> str:
    """Keep the type and the stack. Exception messages can quote user text."""
    exception_class, _, stack = exc_info
    return "".join([*traceback.format_tb(stack), exception_class.__qualname__])


def configure_json_logs() -> None:
    """Write the logs of the application and of its libraries to stdout as JSON lines."""
    processors: list[Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception_without_message),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(processors=[*processors, renderer], cache_logger_on_first_use=True)

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
