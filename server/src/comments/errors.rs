use crate::error::{ApiError, StatusCode};

pub const COMMENT_NOT_DELETABLE: ApiError = ApiError::new(
    StatusCode::FORBIDDEN,
    "comment_not_deletable",
    "Only the author of the comment or of the post can delete it.",
    "댓글이나 게시물의 작성자만 삭제할 수 있어요.",
);
