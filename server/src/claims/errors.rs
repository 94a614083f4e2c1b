use crate::error::{ApiError, StatusCode};
use crate::validation::define_field_error;

pub const CLAIM_CLOSED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "claim_closed",
    "This prize was declined or has expired.",
    "포기했거나 기한이 지난 당첨이에요.",
);

pub const CLAIM_FULFILLED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "claim_fulfilled",
    "This prize has already been sent or picked up.",
    "이미 발송했거나 수령한 경품이에요.",
);

pub const CLAIM_PENDING: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "claim_pending",
    "The winner hasn't claimed this prize yet.",
    "당첨자가 아직 수령 신청을 하지 않았어요.",
);

pub const CLAIM_NOT_OVERDUE: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "claim_not_overdue",
    "You can expire a claim only after its pickup or purchase deadline.",
    "수령 또는 구매 기한이 지난 뒤에만 만료 처리할 수 있어요.",
);

pub const PICKUP_CODE_UNKNOWN: ApiError = ApiError::new(
    StatusCode::NOT_FOUND,
    "pickup_code_unknown",
    "None of your brand's prizes has this code. Check the digits.",
    "일치하는 수령 코드가 없어요. 숫자를 다시 확인해 주세요.",
);

pub const PICKUP_CODE_USED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "pickup_code_used",
    "This code has already been redeemed.",
    "이미 사용한 수령 코드예요.",
);

pub const PICKUP_CODE_INVALID: ApiError = define_field_error(
    "Enter the 12 digits of the pickup code.",
    "수령 코드 12자리를 입력해 주세요.",
);

pub const PHONE_INVALID: ApiError = define_field_error(
    "Enter a Korean phone number, such as 010-1234-5678.",
    "010-1234-5678처럼 국내 전화번호를 입력해 주세요.",
);

pub const POSTAL_CODE_INVALID: ApiError = define_field_error(
    "Enter the 5-digit postal code.",
    "우편번호 5자리를 입력해 주세요.",
);

pub const CONSENT_REQUIRED: ApiError = define_field_error(
    "To get your prize, agree to share these details with the brand.",
    "경품을 받으려면 브랜드에 배송 정보를 제공하는 데 동의해 주세요.",
);
