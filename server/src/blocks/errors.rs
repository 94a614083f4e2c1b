use crate::error::{ApiError, StatusCode};

pub const CANNOT_BLOCK_SELF: ApiError = ApiError::new(
    StatusCode::UNPROCESSABLE_ENTITY,
    "cannot_block_self",
    "You can't block yourself.",
    "나 자신은 차단할 수 없어요.",
);
