use crate::error::{ApiError, StatusCode};
use crate::validation::define_field_error;

pub const OWN_LISTING_CHAT: ApiError = ApiError::new(
    StatusCode::FORBIDDEN,
    "own_listing_chat",
    "You can't start a chat on your own listing.",
    "내가 올린 상품에는 채팅할 수 없어요.",
);

pub const LISTING_NOT_ACTIVE: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "listing_not_active",
    "This listing is reserved or sold, so it takes no new chats.",
    "예약 중이거나 판매 완료된 상품이라 새 채팅을 시작할 수 없어요.",
);

pub const PARTNER_UNAVAILABLE: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "partner_unavailable",
    "This member can no longer receive messages.",
    "더 이상 메시지를 받을 수 없는 회원이에요.",
);

pub const MESSAGE_EMPTY: ApiError = define_field_error(
    "Write a message or choose a photo.",
    "메시지를 입력하거나 사진을 선택해 주세요.",
);
