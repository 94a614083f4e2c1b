use crate::error::{ApiError, StatusCode};
use crate::validation::define_field_error;

pub const EMAIL_INVALID: ApiError = define_field_error(
    "Enter a valid email address.",
    "올바른 이메일 주소를 입력해 주세요.",
);

pub const NICKNAME_HAS_INVALID_CHARACTER: ApiError = define_field_error(
    "Use only Korean, English letters, numbers, _ and .",
    "한글, 영문, 숫자, 밑줄(_), 마침표(.)만 쓸 수 있어요.",
);

pub const NICKNAME_TAKEN: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "nickname_taken",
    "Someone already has this nickname.",
    "이미 사용 중인 닉네임이에요.",
);

pub const NICKNAME_RESERVED: ApiError = ApiError::new(
    StatusCode::UNPROCESSABLE_ENTITY,
    "nickname_reserved",
    "This name is reserved for a brand or our staff.",
    "브랜드나 운영진 이름은 쓸 수 없어요.",
);

pub const AGE_NOT_CONFIRMED: ApiError = define_field_error(
    "You must be 14 or older to join.",
    "만 14세 이상만 가입할 수 있어요.",
);

pub const TERMS_NOT_ACCEPTED: ApiError = define_field_error(
    "Agree to the terms and the privacy policy to join.",
    "이용약관과 개인정보 처리방침에 동의해 주세요.",
);

pub const ALREADY_REGISTERED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "already_registered",
    "You have already signed up.",
    "이미 가입을 완료했어요.",
);

pub const MANAGER_NEEDS_BRAND: ApiError = define_field_error(
    "Choose the brand that this manager works for.",
    "매니저가 맡을 브랜드를 선택해 주세요.",
);

pub const LAST_ADMIN: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "last_admin",
    "Twofold needs at least one admin. Make someone else an admin first.",
    "관리자가 한 명은 있어야 해요. 다른 회원을 먼저 관리자로 지정해 주세요.",
);
