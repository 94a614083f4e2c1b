//! Albums: records that exist only as owners of images.

use twofold_server::error::ApiResult;
use twofold_server::media::{self, ImageField};

use crate::support::*;

pub const ALBUM_PHOTOS: ImageField = ImageField::public("album", "photoUrls");
pub const ALBUM_ID: Uuid = Uuid::from_u128(1);

pub async fn spawn_app_with_member() -> (TestApp, TestUser) {
    let app = TestApp::spawn().await;
    let member = app.create_member().await;
    (app, member)
}

pub async fn replace_album_photos(
    app: &TestApp,
    editor: &TestUser,
    urls: &[&str],
) -> ApiResult<Vec<Uuid>> {
    let mut transaction = app.pool.begin().await?;
    let image_ids =
        media::replace_images(&mut transaction, ALBUM_PHOTOS, ALBUM_ID, editor.id, urls).await?;
    transaction.commit().await?;
    Ok(image_ids)
}
