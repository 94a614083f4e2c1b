use crate::error::{ApiError, StatusCode};

pub const FILE_TOO_LARGE: ApiError = ApiError::new(
    StatusCode::PAYLOAD_TOO_LARGE,
    "image_file_too_large",
    "Choose a photo of 10 MB or less.",
    "10MB 이하의 사진을 선택해 주세요.",
);

pub const TOO_MANY_PIXELS: ApiError = ApiError::new(
    StatusCode::UNPROCESSABLE_ENTITY,
    "image_dimensions_too_large",
    "This photo's resolution is too high. Choose one of 64 megapixels or less.",
    "해상도가 너무 높아요. 6,400만 화소 이하의 사진을 선택해 주세요.",
);

pub const UNSUPPORTED_FORMAT: ApiError = ApiError::new(
    StatusCode::UNPROCESSABLE_ENTITY,
    "image_format_unsupported",
    "Choose a JPEG, PNG or WebP photo.",
    "JPEG, PNG, WebP 형식의 사진을 선택해 주세요.",
);

pub const CORRUPT_IMAGE: ApiError = ApiError::new(
    StatusCode::UNPROCESSABLE_ENTITY,
    "image_corrupt",
    "This photo is damaged. Choose another one.",
    "손상된 사진이에요. 다른 사진을 선택해 주세요.",
);

/// The URL is not an upload of the caller with the field's purpose, nor attached to the record.
pub const IMAGE_UNAVAILABLE: ApiError = ApiError::new(
    StatusCode::UNPROCESSABLE_ENTITY,
    "image_unavailable",
    "A photo is no longer available. Add it again.",
    "사용할 수 없는 사진이 있어요. 다시 추가해 주세요.",
);

pub const MEDIA_UNAVAILABLE: ApiError = ApiError::new(
    StatusCode::SERVICE_UNAVAILABLE,
    "media_unavailable",
    "Photos are unavailable right now. Try again in a moment.",
    "지금은 사진을 처리할 수 없어요. 잠시 후 다시 시도해 주세요.",
);
