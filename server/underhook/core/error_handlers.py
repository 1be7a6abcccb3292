"""Conversion of every exception to the `{code, message, fieldErrors}` body."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from underhook.core.errors import ApiError, ErrorCode

ERROR_CODE_BY_STATUS = {
    401: ErrorCode.UNAUTHENTICATED,
    404: ErrorCode.NOT_FOUND,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def is_connection_error(error: Exception) -> bool:
    is_disconnect = isinstance(error, DBAPIError) and error.connection_invalidated
    return is_disconnect or isinstance(error, OSError | OperationalError | PoolTimeoutError)


def convert_to_api_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, RequestValidationError):
        field_errors = {
            ".".join(str(part) for part in detail["loc"][1:]) or "body": detail["msg"]
            for detail in error.errors()
        }
        return ApiError(422, ErrorCode.INVALID_REQUEST, "Request validation failed", field_errors)
    if isinstance(error, HTTPException):
        code = ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return ApiError(error.status_code, code, error.detail)
    if is_connection_error(error):
        return ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "Database or storage is unavailable")
    return ApiError(500, ErrorCode.INTERNAL_ERROR, "Unexpected server error")


def build_error_response(error: Exception) -> JSONResponse:
    api_error = convert_to_api_error(error)
    return JSONResponse(api_error.body.model_dump(by_alias=True), api_error.status_code)


async def handle_expected_error(_request: Request, error: Exception) -> JSONResponse:
    return build_error_response(error)


def register_error_handlers(app: FastAPI) -> None:
    for error_class in (ApiError, RequestValidationError, HTTPException):
        app.add_exception_handler(error_class, handle_expected_error)
