use crate::error::{ApiError, StatusCode};
use crate::validation::define_field_error;

pub const NOT_POST_AUTHOR: ApiError = ApiError::new(
    StatusCode::FORBIDDEN,
    "not_post_author",
    "Only the author can change this post.",
    "작성자만 변경할 수 있어요.",
);

pub const TAGGED_COLLAB_UNAVAILABLE: ApiError = define_field_error(
    "A tagged collab is no longer available. Remove it and try again.",
    "더 이상 볼 수 없는 콜라보가 있어요. 태그를 지우고 다시 시도해 주세요.",
);
