use actix_multipart::Multipart;
use actix_web::http::header::{CACHE_CONTROL, ContentType};
use actix_web::web::{Bytes, Data, Path};
use actix_web::{HttpResponse, get, post};
use utoipa::ToSchema;
use uuid::Uuid;

use super::models::{Image, ImageFilePath, ImageKey, ImagePurpose};
use super::upload::UploadForm;
use super::{cleanup, queries};
use crate::error::{ApiResult, NOT_FOUND};
use crate::http::Created;
use crate::idempotency::IdempotencyKey;
use crate::session::errors::REGISTRATION_REQUIRED;
use crate::session::{Member, Session};
use crate::state::AppState;

#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
struct Jpeg(Bytes);

impl Jpeg {
    fn into_response(self, cache_control: &'static str) -> HttpResponse {
        HttpResponse::Ok()
            .content_type(ContentType::jpeg())
            .insert_header((CACHE_CONTROL, cache_control))
            .body(self.0)
    }
}

/// Stores a photo. It is deleted after 24 hours unless a record references it.
#[utoipa::path(
    params(IdempotencyKey),
    request_body(content = UploadForm, content_type = "multipart/form-data"),
    responses((status = CREATED, body = Image)),
)]
#[post("/media")]
pub async fn upload_image(
    session: Session,
    state: Data<AppState>,
    idempotency_key: IdempotencyKey,
    multipart: Multipart,
) -> ApiResult<Created<Image>> {
    session.require_active()?;
    let form = state.uploads.receive_form(multipart).await?;
    if form.purpose == ImagePurpose::Chat && !session.is_registered {
        return Err(REGISTRATION_REQUIRED);
    }
    let new_id = store_image(&state, session.user_id, form).await?;
    let image = deduplicate_upload(&state, &idempotency_key, session.user_id, new_id).await?;
    Ok(Created(image))
}

/// Returns a file of a public image.
#[utoipa::path(
    security(()),
    params(ImageFilePath),
    responses((status = OK, body = inline(Jpeg), content_type = "image/jpeg")),
)]
#[get("/media/public/{id}/{file}")]
pub async fn get_public_image(
    state: Data<AppState>,
    path: Path<ImageFilePath>,
) -> ApiResult<HttpResponse> {
    let key = ImageKey {
        id: path.id,
        purpose: ImagePurpose::Public,
    };
    let jpeg = Jpeg(state.media.read_file(key, path.file).await?);
    Ok(jpeg.into_response("public, max-age=31536000, immutable"))
}

/// Returns a file of a chat image to a member who may see it.
#[utoipa::path(
    params(ImageFilePath),
    responses((status = OK, body = inline(Jpeg), content_type = "image/jpeg")),
)]
#[get("/media/chat/{id}/{file}")]
pub async fn get_chat_image(
    member: Member,
    state: Data<AppState>,
    path: Path<ImageFilePath>,
) -> ApiResult<HttpResponse> {
    if !queries::can_view_private_image(&state.pool, member.id, path.id).await? {
        return Err(NOT_FOUND);
    }
    let key = ImageKey {
        id: path.id,
        purpose: ImagePurpose::Chat,
    };
    let jpeg = Jpeg(state.media.read_file(key, path.file).await?);
    Ok(jpeg.into_response("private, no-store"))
}

/// Commits the row before writing the files, so that the cleanup finds every file after a crash.
async fn store_image(state: &AppState, uploader_id: Uuid, form: UploadForm) -> ApiResult<Uuid> {
    let image = state.uploads.process_file(form.file).await?;
    let key = ImageKey {
        id: Uuid::new_v4(),
        purpose: form.purpose,
    };
    queries::insert_image(&state.pool, key, uploader_id, &image).await?;
    state.media.write_files(key, image).await?;
    Ok(key.id)
}

/// Returns the first image stored under `idempotency_key`, and deletes `new_id` if it is a repeat.
async fn deduplicate_upload(
    state: &AppState,
    idempotency_key: &IdempotencyKey,
    uploader_id: Uuid,
    new_id: Uuid,
) -> ApiResult<Image> {
    let mut transaction = state.pool.begin().await?;
    let first_id = idempotency_key
        .reserve_id(&mut transaction, uploader_id, new_id)
        .await?;
    if first_id != new_id {
        cleanup::delete_unattached_images(&mut transaction, &[new_id]).await?;
    }
    let image = queries::find_image(&mut transaction, first_id).await?;
    transaction.commit().await?;
    image.ok_or(NOT_FOUND)
}
