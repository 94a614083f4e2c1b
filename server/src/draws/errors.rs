use crate::error::{ApiError, StatusCode};

pub const DRAW_TOO_EARLY: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "draw_too_early",
    "You can run the draw once the announcement time arrives.",
    "추첨은 발표 시간부터 진행할 수 있어요.",
);

pub const DRAW_NOT_RUN: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "draw_not_run",
    "The draw hasn't taken place.",
    "아직 추첨 전이에요.",
);

pub const EVENT_CANCELLED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "event_cancelled",
    "This event was cancelled.",
    "취소된 이벤트예요.",
);
