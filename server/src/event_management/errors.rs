use crate::error::{ApiError, StatusCode};
use crate::validation::define_field_error;

pub const EVENT_NOT_DRAFT: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "event_not_draft",
    "A published event can't be deleted. Cancel it instead.",
    "공개한 이벤트는 삭제할 수 없어요. 대신 취소해 주세요.",
);

pub const EVENT_NOT_PUBLISHED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "event_not_published",
    "This event is still a draft.",
    "아직 공개하지 않은 이벤트예요.",
);

pub const EVENT_TERMS_FROZEN: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "event_terms_frozen",
    "The terms can't change once someone has entered. Add a notice instead.",
    "응모가 접수된 뒤에는 조건을 바꿀 수 없어요. 대신 공지를 추가해 주세요.",
);

pub const EVENT_ENDED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "event_ended",
    "This event has ended.",
    "이미 끝난 이벤트예요.",
);

pub const EVENT_ALREADY_DRAWN: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "event_already_drawn",
    "An event can't be cancelled after its draw.",
    "추첨이 끝난 이벤트는 취소할 수 없어요.",
);

pub const COLLAB_NOT_PUBLISHED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "collab_not_published",
    "Publish the linked collab first.",
    "연결한 콜라보를 먼저 공개해 주세요.",
);

pub const TOO_MANY_NOTICES: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "too_many_notices",
    "An event can have at most {max} notices.",
    "공지는 이벤트마다 {max}개까지 추가할 수 있어요.",
);

pub const COLLAB_NOT_OWN: ApiError = define_field_error(
    "Choose a collab that your brand is a partner of.",
    "내 브랜드가 참여한 콜라보를 선택해 주세요.",
);

pub const END_TIME_PASSED: ApiError = define_field_error(
    "Entry must end in the future.",
    "응모 마감은 지금 이후여야 해요.",
);

pub const END_BEFORE_START: ApiError = define_field_error(
    "Entry must end after it starts.",
    "응모 마감은 시작 이후여야 해요.",
);

pub const ANNOUNCEMENT_BEFORE_END: ApiError = define_field_error(
    "Results can't come before entry ends.",
    "당첨 발표는 응모 마감보다 빠를 수 없어요.",
);

pub const GIFT_HAS_PAYMENT: ApiError = define_field_error(
    "A gift can't have a price or a checkout link.",
    "증정 경품에는 가격이나 결제 링크를 넣을 수 없어요.",
);
