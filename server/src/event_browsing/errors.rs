use crate::error::{ApiError, StatusCode};

pub const EVENT_NOT_UPCOMING: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "event_not_upcoming",
    "You can set a reminder only before entry opens.",
    "알림은 응모가 시작되기 전에만 신청할 수 있어요.",
);
