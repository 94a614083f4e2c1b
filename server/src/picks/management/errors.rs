use crate::error::{ApiError, StatusCode};
use crate::validation::define_field_error;

pub const SECTION_ORDER_OUTDATED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "section_order_outdated",
    "Another editor added or deleted a section. Check the order and try again.",
    "다른 에디터가 섹션을 추가하거나 삭제했어요. 순서를 확인하고 다시 시도해 주세요.",
);

pub const TOO_MANY_SECTIONS: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "too_many_sections",
    "Picks can have up to {max} sections. Delete one first.",
    "섹션은 {max}개까지 만들 수 있어요. 다른 섹션을 먼저 삭제해 주세요.",
);

pub const RISING_HAS_NO_ITEMS: ApiError = define_field_error(
    "Rising is ranked automatically, so it takes no items.",
    "인기 급상승은 자동으로 집계돼서 항목을 추가할 수 없어요.",
);

pub const ONE_TARGET_REQUIRED: ApiError = define_field_error(
    "Choose one collab, event or article.",
    "콜라보, 이벤트, 아티클 중 하나를 선택해 주세요.",
);

pub const COLLAB_REQUIRED: ApiError =
    define_field_error("Choose a collab.", "콜라보를 선택해 주세요.");

pub const DUPLICATE_ITEM: ApiError = define_field_error(
    "This collab is already in the section.",
    "이미 이 섹션에 있는 콜라보예요.",
);

pub const UNKNOWN_TARGET: ApiError = define_field_error(
    "This doesn't exist or isn't published.",
    "존재하지 않거나 공개되지 않은 항목이에요.",
);

pub const DISCOUNT_REQUIRED: ApiError =
    define_field_error("Enter the discount.", "할인율을 입력해 주세요.");

pub const DISCOUNT_NOT_ALLOWED: ApiError = define_field_error(
    "Only a discount section can have discounts.",
    "할인율은 할인 섹션에서만 설정할 수 있어요.",
);

pub const DISCOUNT_NEEDS_PRICE: ApiError = define_field_error(
    "This collab has no price, so it can't be discounted.",
    "가격이 없는 콜라보는 할인할 수 없어요.",
);

pub const END_NOT_AFTER_START: ApiError = define_field_error(
    "The end must be after the start.",
    "종료 시간은 시작 시간보다 뒤여야 해요.",
);
