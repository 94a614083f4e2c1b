use crate::error::{ApiError, StatusCode};
use crate::validation::define_field_error;

pub const CATEGORY_NAME_TAKEN: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "category_name_taken",
    "A category with this name already exists.",
    "같은 이름의 카테고리가 이미 있어요.",
);

pub const CATEGORY_IN_USE: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "category_in_use",
    "This category is in use, so it can't be deleted.",
    "사용 중인 카테고리는 삭제할 수 없어요.",
);

pub const CATEGORY_ORDER_OUTDATED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "category_order_outdated",
    "The categories have changed. Refresh and try again.",
    "카테고리가 바뀌었어요. 새로고침 후 다시 시도해 주세요.",
);

pub const DUPLICATE_SIZE: ApiError = define_field_error(
    "List each size once.",
    "같은 사이즈는 한 번만 입력해 주세요.",
);
