//! Errors that any route can return.

use super::{ApiError, StatusCode};

pub const MALFORMED_REQUEST: ApiError = ApiError::new(
    StatusCode::BAD_REQUEST,
    "malformed_request",
    "The request could not be read.",
    "요청 형식이 올바르지 않아요.",
);

/// The resource is missing, or invisible to the caller.
pub const NOT_FOUND: ApiError = ApiError::new(
    StatusCode::NOT_FOUND,
    "not_found",
    "No longer available",
    "더 이상 볼 수 없어요",
);

pub const ROUTE_NOT_FOUND: ApiError = ApiError::new(
    StatusCode::NOT_FOUND,
    "route_not_found",
    "There is nothing at this address.",
    "존재하지 않는 주소예요.",
);

pub const BODY_TOO_LARGE: ApiError = ApiError::new(
    StatusCode::PAYLOAD_TOO_LARGE,
    "body_too_large",
    "This is too large to send.",
    "용량이 너무 커서 보낼 수 없어요.",
);

pub const VALIDATION_FAILED: ApiError = ApiError::new(
    StatusCode::UNPROCESSABLE_ENTITY,
    "validation_failed",
    "This value isn't valid.",
    "올바르지 않은 값이에요.",
);

pub const RATE_LIMITED: ApiError = ApiError::new(
    StatusCode::TOO_MANY_REQUESTS,
    "rate_limited",
    "Too many requests. Try again in a moment.",
    "요청이 너무 많아요. 잠시 후 다시 시도해 주세요.",
);

pub const INTERNAL_ERROR: ApiError = ApiError::new(
    StatusCode::INTERNAL_SERVER_ERROR,
    "internal_error",
    "Something went wrong. Try again.",
    "문제가 생겼어요. 다시 시도해 주세요.",
);

pub const SERVICE_UNAVAILABLE: ApiError = ApiError::new(
    StatusCode::SERVICE_UNAVAILABLE,
    "service_unavailable",
    "Twofold is unavailable right now. Try again in a moment.",
    "지금은 서비스를 이용할 수 없어요. 잠시 후 다시 시도해 주세요.",
);

/// The process is at one of its capacity limits.
pub const SERVER_BUSY: ApiError = ApiError::new(
    StatusCode::SERVICE_UNAVAILABLE,
    "server_busy",
    "Twofold is very busy right now. Try again in a moment.",
    "지금 접속자가 많아요. 잠시 후 다시 시도해 주세요.",
);
