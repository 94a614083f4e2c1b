use crate::error::{ApiError, StatusCode};

/// The access token is missing, invalid or expired, or its session has ended.
pub const UNAUTHENTICATED: ApiError = ApiError::new(
    StatusCode::UNAUTHORIZED,
    "unauthenticated",
    "Sign in to continue.",
    "로그인이 필요해요.",
);

pub const REGISTRATION_REQUIRED: ApiError = ApiError::new(
    StatusCode::FORBIDDEN,
    "registration_required",
    "Finish signing up to continue.",
    "회원가입을 먼저 완료해 주세요.",
);

pub const ACCOUNT_SUSPENDED: ApiError = ApiError::new(
    StatusCode::FORBIDDEN,
    "account_suspended",
    "Your account is suspended.",
    "이용이 정지된 계정이에요.",
);

pub const ROLE_REQUIRED: ApiError = ApiError::new(
    StatusCode::FORBIDDEN,
    "role_required",
    "You don't have permission to do this.",
    "이 작업을 할 권한이 없어요.",
);
