use crate::error::{ApiError, StatusCode};
use crate::validation::define_field_error;

pub const CODE_MALFORMED: ApiError =
    define_field_error("Enter the 6-digit code.", "6자리 코드를 입력해 주세요.");

// A refused code is 400, because the app answers 401 with a token refresh.
pub const CODE_INCORRECT: ApiError = ApiError::new(
    StatusCode::BAD_REQUEST,
    "code_incorrect",
    "That code isn't right. Tries left: {count}",
    "코드가 맞지 않아요. {count}번 더 입력할 수 있어요.",
);

pub const CODE_ATTEMPTS_EXHAUSTED: ApiError = ApiError::new(
    StatusCode::BAD_REQUEST,
    "code_attempts_exhausted",
    "Too many wrong tries. Get a new code.",
    "입력 횟수를 초과했어요. 코드를 다시 받아 주세요.",
);

pub const CODE_EXPIRED: ApiError = ApiError::new(
    StatusCode::BAD_REQUEST,
    "code_expired",
    "This code no longer works. Get a new one.",
    "만료된 코드예요. 코드를 다시 받아 주세요.",
);

pub const CODE_ALREADY_SENT: ApiError = ApiError::new(
    StatusCode::TOO_MANY_REQUESTS,
    "code_already_sent",
    "We just sent you a code. Wait a moment before asking for another.",
    "방금 코드를 보냈어요. 잠시 후에 다시 요청해 주세요.",
);

pub const CODE_ADDRESS_LIMIT_REACHED: ApiError = ApiError::new(
    StatusCode::TOO_MANY_REQUESTS,
    "code_address_limit_reached",
    "This address has had too many codes today. Try again tomorrow.",
    "오늘 받을 수 있는 코드를 모두 받았어요. 내일 다시 시도해 주세요.",
);

pub const CODE_IP_LIMIT_REACHED: ApiError = ApiError::new(
    StatusCode::TOO_MANY_REQUESTS,
    "code_ip_limit_reached",
    "Too many codes were requested from this network. Try again later.",
    "이 네트워크에서 요청이 너무 많아요. 나중에 다시 시도해 주세요.",
);

pub const MAIL_UNAVAILABLE: ApiError = ApiError::new(
    StatusCode::SERVICE_UNAVAILABLE,
    "mail_unavailable",
    "We couldn't send the email. Check the address and try again.",
    "메일을 보내지 못했어요. 주소를 확인하고 다시 시도해 주세요.",
);

pub const REDIRECT_URI_NOT_ALLOWED: ApiError = ApiError::new(
    StatusCode::BAD_REQUEST,
    "redirect_uri_not_allowed",
    "Sign-in can't return to this app.",
    "이 앱에서는 소셜 로그인을 쓸 수 없어요.",
);

pub const SOCIAL_CODE_INVALID: ApiError = ApiError::new(
    StatusCode::BAD_REQUEST,
    "social_code_invalid",
    "This sign-in has expired. Try again.",
    "로그인 시간이 지났어요. 다시 시도해 주세요.",
);

pub const ACCOUNT_BARRED: ApiError = ApiError::new(
    StatusCode::FORBIDDEN,
    "account_barred",
    "You can't sign up again, because your previous account was suspended.",
    "이용 정지 중에 탈퇴한 계정이라 다시 가입할 수 없어요.",
);
