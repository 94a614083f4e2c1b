use crate::error::{ApiError, StatusCode};

pub const BUYER_MESSAGE_REQUIRED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "buyer_message_required",
    "You can complete a trade only with a buyer who has messaged you about this listing.",
    "이 상품으로 메시지를 보낸 구매자와만 거래를 완료할 수 있어요.",
);

pub const BUYER_UNAVAILABLE: ApiError = ApiError::new(
    StatusCode::NOT_FOUND,
    "buyer_unavailable",
    "You can no longer trade with this member.",
    "더 이상 거래할 수 없는 회원이에요.",
);
