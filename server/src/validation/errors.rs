use crate::error::{ApiError, StatusCode};

/// Defines a 422 `validation_failed` error with its own message.
pub const fn define_field_error(english: &'static str, korean: &'static str) -> ApiError {
    ApiError::new(
        StatusCode::UNPROCESSABLE_ENTITY,
        "validation_failed",
        english,
        korean,
    )
}

pub const REQUIRED: ApiError = define_field_error("This field is required.", "필수 항목이에요.");

pub const TEXT_TOO_SHORT: ApiError = define_field_error(
    "Enter at least {min} characters.",
    "{min}자 이상 입력해 주세요.",
);

pub const TEXT_TOO_LONG: ApiError = define_field_error(
    "Enter at most {max} characters.",
    "{max}자까지 입력할 수 있어요.",
);

pub const TEXT_HAS_NUL: ApiError = define_field_error(
    "This text has a character that can't be saved.",
    "저장할 수 없는 문자가 들어 있어요.",
);

pub const INTEGER_OUT_OF_RANGE: ApiError = define_field_error(
    "Enter a whole number from {min} to {max}.",
    "{min}부터 {max}까지의 숫자를 입력해 주세요.",
);

pub const TOO_FEW_ITEMS: ApiError =
    define_field_error("Add at least {min}.", "{min}개 이상 추가해 주세요.");

pub const TOO_MANY_ITEMS: ApiError =
    define_field_error("Add at most {max}.", "{max}개까지 추가할 수 있어요.");

pub const URL_NOT_HTTPS: ApiError = define_field_error(
    "Enter a link that starts with https://.",
    "https://로 시작하는 링크를 입력해 주세요.",
);

pub const TIMESTAMP_INVALID: ApiError = define_field_error(
    "Enter a valid date and time.",
    "올바른 날짜와 시간을 입력해 주세요.",
);
