"""The single error shape of the API: {code, message}."""

from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from watchfloor.api.schemas import ApiSchema


class ErrorResponse(ApiSchema):
    code: str
    message: str


class ApiError(HTTPException):
    """An error response. Clients branch on code; message is for developers and operators."""

    def __init__(
        self, status_code: int, *, code: str, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(status_code, detail=message, headers=headers)
        self.code = code

    def build_response(self) -> JSONResponse:
        body = ErrorResponse(code=self.code, message=self.detail)
        return JSONResponse(body.model_dump(), self.status_code, self.headers)


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, code="not_found", message=message)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return error.build_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return ApiError(
            error.status_code, code=code, message=error.detail, headers=error.headers
        ).build_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors()
        )
        return ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY, code="invalid_request", message=message
        ).build_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return ApiError(
            HTTPStatus.INTERNAL_SERVER_ERROR, code="internal_error", message="internal server error"
        ).build_response()
