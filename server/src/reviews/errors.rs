use crate::error::{ApiError, StatusCode};

pub const ALREADY_REVIEWED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "already_reviewed",
    "You have already reviewed this trade.",
    "이미 후기를 남긴 거래예요.",
);

pub const REVIEW_WINDOW_CLOSED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "review_window_closed",
    "The 14 days to review this trade have passed.",
    "후기는 거래 후 14일 안에만 남길 수 있어요.",
);

pub const TRADE_VOIDED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "trade_voided",
    "This trade was voided, so it can't be reviewed.",
    "무효 처리된 거래에는 후기를 남길 수 없어요.",
);

pub const NOT_REVIEW_RECIPIENT: ApiError = ApiError::new(
    StatusCode::FORBIDDEN,
    "not_review_recipient",
    "You can reply only to reviews about you.",
    "내가 받은 후기에만 답글을 남길 수 있어요.",
);

pub const ALREADY_REPLIED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "already_replied",
    "You have already replied to this review.",
    "이미 답글을 남긴 후기예요.",
);
