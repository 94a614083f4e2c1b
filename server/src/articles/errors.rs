use crate::error::{ApiError, ApiResult, StatusCode};
use crate::validation::define_field_error;

const VERSION_CONFLICT: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "version_conflict",
    "Another editor saved a newer version.",
    "다른 에디터가 새 버전을 먼저 저장했어요.",
);

pub const ARTICLE_ALREADY_PUBLISHED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "article_already_published",
    "This article is already published. Unpublish it to schedule it.",
    "이미 발행된 아티클이에요. 예약하려면 먼저 발행을 취소해 주세요.",
);

pub const ARTICLE_NOT_DRAFT: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "article_not_draft",
    "Unpublish this article before you delete it.",
    "발행을 취소한 뒤에 삭제할 수 있어요.",
);

pub const COVER_REQUIRED: ApiError = define_field_error(
    "An article needs a cover to be published.",
    "발행하려면 커버 사진이 필요해요.",
);

pub const BLOCKS_REQUIRED: ApiError = define_field_error(
    "An article needs a body to be published.",
    "발행하려면 본문이 필요해요.",
);

pub const UNKNOWN_COLLAB: ApiError = define_field_error(
    "One of these collabs doesn't exist or isn't published.",
    "존재하지 않거나 공개되지 않은 콜라보가 있어요.",
);

pub const DUPLICATE_COLLAB: ApiError = define_field_error(
    "List each collab once.",
    "같은 콜라보는 한 번만 추가해 주세요.",
);

/// Refuses a write whose `expected_version` is present and differs from `current_version`.
pub fn check_version(expected_version: Option<i32>, current_version: i32) -> ApiResult<()> {
    if expected_version.is_some_and(|version| version != current_version) {
        return Err(VERSION_CONFLICT);
    }
    Ok(())
}
