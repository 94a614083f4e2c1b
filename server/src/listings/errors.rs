use crate::error::{ApiError, StatusCode};
use crate::validation::define_field_error;

pub const NOT_LISTING_SELLER: ApiError = ApiError::new(
    StatusCode::FORBIDDEN,
    "not_listing_seller",
    "Only the seller can change this listing.",
    "판매자만 변경할 수 있어요.",
);

pub const LISTING_RESERVED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "listing_reserved",
    "This listing is reserved. Put it back on sale to edit it.",
    "예약 중인 상품이에요. 판매 중으로 바꾼 뒤에 수정해 주세요.",
);

pub const LISTING_SOLD: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "listing_sold",
    "This listing is already sold.",
    "이미 판매 완료된 상품이에요.",
);

pub const OWN_LISTING_NOT_SAVABLE: ApiError = ApiError::new(
    StatusCode::FORBIDDEN,
    "own_listing_not_savable",
    "You can't save your own listing.",
    "내가 올린 상품은 저장할 수 없어요.",
);

pub const PRIZE_ALREADY_LISTED: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "prize_already_listed",
    "Another of your listings is already marked as this prize.",
    "이미 다른 상품에 연결한 당첨 내역이에요.",
);

pub const ALERT_EXISTS: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "listing_alert_exists",
    "You already have an alert for this size.",
    "이 사이즈의 알림은 이미 받고 있어요.",
);

pub const PRICE_OUT_OF_RANGE: ApiError = define_field_error(
    "Enter a price from ₩{min} to ₩{max}.",
    "{min}원부터 {max}원까지 입력할 수 있어요.",
);

pub const PRICE_NOT_MULTIPLE_OF_STEP: ApiError = define_field_error(
    "Enter a price in steps of ₩{step}.",
    "{step}원 단위로 입력해 주세요.",
);

pub const PRICE_RANGE_INVERTED: ApiError = define_field_error(
    "The maximum price is below the minimum.",
    "최고 가격이 최저 가격보다 낮아요.",
);

pub const UNKNOWN_SIZE: ApiError = define_field_error(
    "Choose one of this category's sizes, or Other.",
    "카테고리에 있는 사이즈나 기타를 선택해 주세요.",
);

pub const UNKNOWN_COLLAB: ApiError = define_field_error(
    "This collab is no longer available.",
    "더 이상 볼 수 없는 콜라보예요.",
);

pub const PRIZE_NOT_RECEIVED: ApiError = define_field_error(
    "Choose a prize that you won and received.",
    "당첨되어 수령한 상품만 선택할 수 있어요.",
);

pub const PRIZE_OF_OTHER_COLLAB: ApiError = define_field_error(
    "This prize doesn't match the linked collab.",
    "연결한 콜라보와 당첨 상품이 달라요.",
);

pub const UNKNOWN_THREAD: ApiError = define_field_error(
    "Choose one of this listing's chats.",
    "이 상품의 채팅 중에서 선택해 주세요.",
);
