use crate::error::{ApiError, StatusCode};
use crate::validation::define_field_error;

pub const NOT_COLLAB_OWNER: ApiError = ApiError::new(
    StatusCode::FORBIDDEN,
    "not_collab_owner",
    "Only the brand that created this collab can change it.",
    "콜라보를 등록한 브랜드만 변경할 수 있어요.",
);

pub const OWN_BRAND_REQUIRED: ApiError = ApiError::new(
    StatusCode::FORBIDDEN,
    "own_brand_required",
    "Your brand must be one of the partners.",
    "파트너에 내 브랜드가 포함되어야 해요.",
);

pub const OWNER_CANNOT_DETACH: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "owner_cannot_detach",
    "Your brand created this collab, so it can't be removed from it.",
    "직접 등록한 콜라보에서는 내 브랜드를 뺄 수 없어요.",
);

pub const SECOND_PARTNER_REQUIRED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "second_partner_required",
    "Add another partner before you publish.",
    "파트너를 추가한 뒤에 공개할 수 있어요.",
);

pub const COLLAB_ALREADY_PUBLISHED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "collab_already_published",
    "This collab is already published. Unpublish it to schedule it.",
    "이미 공개된 콜라보예요. 예약하려면 먼저 비공개로 바꿔 주세요.",
);

pub const COLLAB_HAS_CURRENT_EVENT: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "collab_has_current_event",
    "This collab has an open or upcoming event. Unpublish it after the event ends.",
    "진행 중이거나 예정된 이벤트가 있어요. 이벤트가 끝난 뒤에 비공개로 바꿔 주세요.",
);

pub const COLLAB_NOT_DRAFT: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "collab_not_draft",
    "Only a draft that was never published can be deleted.",
    "공개한 적 없는 임시 저장 콜라보만 삭제할 수 있어요.",
);

pub const COLLAB_ALREADY_RELEASED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "collab_already_released",
    "This collab is already out.",
    "이미 발매된 콜라보예요.",
);

pub const PUBLISH_TIME_PASSED: ApiError = define_field_error(
    "Choose a time in the future.",
    "지금 이후의 시간을 선택해 주세요.",
);

pub const DUPLICATE_PARTNER: ApiError = define_field_error(
    "List each partner once.",
    "같은 파트너는 한 번만 추가해 주세요.",
);

pub const UNKNOWN_PARTNER: ApiError = define_field_error(
    "One of these partners doesn't exist.",
    "존재하지 않는 파트너가 있어요.",
);

pub const UNKNOWN_CATEGORY: ApiError = define_field_error(
    "This category doesn't exist.",
    "존재하지 않는 카테고리예요.",
);

pub const PARTNER_DETACHED: ApiError = define_field_error(
    "A partner that left this collab can't be added again.",
    "이 콜라보에서 빠진 파트너는 다시 추가할 수 없어요.",
);
