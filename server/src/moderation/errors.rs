use crate::error::{ApiError, StatusCode};

pub const SELF_REPORT: ApiError = ApiError::new(
    StatusCode::UNPROCESSABLE_ENTITY,
    "self_report",
    "You can't report yourself or your own content.",
    "나 자신이나 내 콘텐츠는 신고할 수 없어요.",
);

pub const REPORT_LIMIT_REACHED: ApiError = ApiError::new(
    StatusCode::TOO_MANY_REQUESTS,
    "report_limit_reached",
    "You can send {limit} reports a day. Try again later.",
    "신고는 하루에 {limit}건까지 할 수 있어요. 나중에 다시 시도해 주세요.",
);

pub const DISPUTE_CLOSED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "dispute_closed",
    "A trade can be disputed for 14 days, unless it was already voided.",
    "이의 제기는 거래 후 14일까지, 무효 처리되지 않은 거래에만 할 수 있어요.",
);

pub const ALREADY_APPEALED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "already_appealed",
    "You have already appealed this decision.",
    "이미 이의 신청을 했어요.",
);

pub const OWN_CASE: ApiError = ApiError::new(
    StatusCode::FORBIDDEN,
    "own_case",
    "You are involved in this case, so another moderator must decide it.",
    "본인이 관련된 건은 다른 운영자가 처리해야 해요.",
);

pub const ACTION_UNAVAILABLE: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "action_unavailable",
    "This action doesn't apply to the case as it is now. Another moderator may have decided it.",
    "지금 상태에서는 할 수 없는 조치예요. 다른 운영자가 먼저 처리했을 수 있어요.",
);

pub const TERM_EXISTS: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "term_exists",
    "This term is already on the list.",
    "이미 등록된 단어예요.",
);

pub const TERM_LENGTH_INVALID: ApiError = ApiError::new(
    StatusCode::UNPROCESSABLE_ENTITY,
    "term_length_invalid",
    "A term needs 2 to 40 visible characters.",
    "단어는 공백을 빼고 2~40자로 입력해 주세요.",
);

pub const TERM_LIMIT_REACHED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "term_limit_reached",
    "The list holds up to {limit} terms. Remove one first.",
    "단어는 {limit}개까지 등록할 수 있어요. 먼저 하나를 삭제해 주세요.",
);
