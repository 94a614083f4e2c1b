use crate::error::{ApiError, StatusCode};

pub const CANNOT_FOLLOW_SELF: ApiError = ApiError::new(
    StatusCode::UNPROCESSABLE_ENTITY,
    "cannot_follow_self",
    "You can't follow yourself.",
    "나 자신은 팔로우할 수 없어요.",
);

pub const FOLLOW_LIMIT_REACHED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "follow_limit_reached",
    "You can follow up to 2,000 brands and members. Unfollow some to make room.",
    "브랜드와 멤버는 합쳐서 2,000개까지 팔로우할 수 있어요. 팔로잉을 정리해 주세요.",
);
