use crate::error::{ApiError, StatusCode};
use crate::validation::define_field_error;

pub const ENTRY_CLOSED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "entry_closed",
    "Entry closed",
    "응모 기간이 아니에요",
);

pub const OWN_BRAND_EVENT: ApiError = ApiError::new(
    StatusCode::FORBIDDEN,
    "own_brand_event",
    "You can't enter your own brand's event.",
    "내 브랜드의 이벤트에는 응모할 수 없어요.",
);

pub const ACCOUNT_TOO_NEW: ApiError = ApiError::new(
    StatusCode::FORBIDDEN,
    "account_too_new",
    "This event has a {days}-day minimum account age.",
    "가입한 지 {days}일이 지난 계정만 응모할 수 있어요.",
);

pub const MAILBOX_ALREADY_ENTERED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "mailbox_already_entered",
    "Another account with this email address has already entered.",
    "같은 이메일 주소를 쓰는 다른 계정으로 이미 응모했어요.",
);

pub const SIZE_REQUIRED: ApiError =
    define_field_error("Choose your size.", "사이즈를 선택해 주세요.");

pub const SIZE_NOT_OFFERED: ApiError = define_field_error(
    "This event doesn't offer that size.",
    "이 이벤트에 없는 사이즈예요.",
);
