"""Converts every exception to the one error body."""

from collections.abc import Mapping

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from leklek.core.errors import ApiError, ErrorCode


def create_error_response(
    error: ApiError, status_code: int | None = None, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(error.body.model_dump(mode="json"), status_code or error.status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        headers = {"WWW-Authenticate": "Bearer"} if error.code is ErrorCode.UNAUTHENTICATED else None
        return create_error_response(error, headers=headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        details = {".".join(map(str, problem["loc"])): problem["msg"] for problem in error.errors()}
        return create_error_response(ApiError(ErrorCode.INVALID_REQUEST, "request is invalid", details))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = ErrorCode.NOT_FOUND if error.status_code == 404 else ErrorCode.INVALID_REQUEST
        return create_error_response(ApiError(code, error.detail), error.status_code, error.headers)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return create_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "unexpected server error"))
