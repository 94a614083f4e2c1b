use crate::error::{ApiError, StatusCode};

pub const NOT_EVENT_OWNER: ApiError = ApiError::new(
    StatusCode::FORBIDDEN,
    "not_event_owner",
    "Only the brand that runs this event can do that.",
    "이벤트를 연 브랜드만 할 수 있어요.",
);
