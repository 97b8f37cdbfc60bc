"""The API's error codes, each with one HTTP status."""

from enum import StrEnum

from leklek.core.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    INVALID_PHONE = "invalid_phone"
    SMS_REGION_UNSUPPORTED = "sms_region_unsupported"
    INVALID_EMAIL = "invalid_email"
    INVALID_CODE = "invalid_code"
    INVALID_IMAGE = "invalid_image"
    IMAGE_TOO_LARGE = "image_too_large"
    TOO_MANY_PAGES = "too_many_pages"
    UNAUTHENTICATED = "unauthenticated"
    DELETION_PENDING = "deletion_pending"
    CHILD_ARCHIVED = "child_archived"
    PIN_NOT_SET = "pin_not_set"
    PIN_INCORRECT = "pin_incorrect"
    PIN_LOCKED = "pin_locked"
    LINK_EXPIRED = "link_expired"
    NOT_FOUND = "not_found"
    CONFLICT = "conflict"
    PURCHASE_INVALID = "purchase_invalid"
    PURCHASE_OWNED_BY_OTHER_ACCOUNT = "purchase_owned_by_other_account"
    QUOTA_EXCEEDED = "quota_exceeded"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    SMS_UNAVAILABLE = "sms_unavailable"
    MAIL_UNAVAILABLE = "mail_unavailable"
    STORE_UNAVAILABLE = "store_unavailable"
    SERVICE_UNAVAILABLE = "service_unavailable"


STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.INVALID_PHONE: 422,
    ErrorCode.SMS_REGION_UNSUPPORTED: 422,
    ErrorCode.INVALID_EMAIL: 422,
    ErrorCode.INVALID_CODE: 401,
    ErrorCode.INVALID_IMAGE: 422,
    ErrorCode.IMAGE_TOO_LARGE: 413,
    ErrorCode.TOO_MANY_PAGES: 422,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.DELETION_PENDING: 403,
    ErrorCode.CHILD_ARCHIVED: 403,
    ErrorCode.PIN_NOT_SET: 403,
    ErrorCode.PIN_INCORRECT: 403,
    ErrorCode.PIN_LOCKED: 423,
    ErrorCode.LINK_EXPIRED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.CONFLICT: 409,
    ErrorCode.PURCHASE_INVALID: 422,
    ErrorCode.PURCHASE_OWNED_BY_OTHER_ACCOUNT: 409,
    ErrorCode.QUOTA_EXCEEDED: 429,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SMS_UNAVAILABLE: 503,
    ErrorCode.MAIL_UNAVAILABLE: 503,
    ErrorCode.STORE_UNAVAILABLE: 503,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    details: dict[str, str | int]


class ApiError(Exception):
    """A refusal. The app translates `code`; `message` is for developers; `details` keys are camelCase."""

    def __init__(self, code: ErrorCode, message: str, details: dict[str, str | int] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.status_code = STATUS_BY_ERROR_CODE[code]
        self.body = ErrorResponse(code=code, message=message, details=details or {})
