use crate::error::{ApiError, StatusCode};

pub const BRAND_NAME_TAKEN: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "brand_name_taken",
    "A brand or creator with this name already exists.",
    "같은 이름의 브랜드나 크리에이터가 이미 있어요.",
);
