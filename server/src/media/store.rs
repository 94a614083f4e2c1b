use bytes::Bytes;
use object_store::path::Path;
use object_store::{ObjectStore, ObjectStoreExt};
use twofold_imaging::ProcessedImage;
use uuid::Uuid;

use super::errors::MEDIA_UNAVAILABLE;
use super::models::{ImageFile, ImageKey, ImagePurpose};
use crate::error::{ApiResult, NOT_FOUND};

/// The files of all images.
pub struct MediaStore(Box<dyn ObjectStore>);

impl MediaStore {
    pub fn new(store: Box<dyn ObjectStore>) -> Self {
        Self(store)
    }

    pub(super) async fn write_files(&self, key: ImageKey, image: ProcessedImage) -> ApiResult<()> {
        let full_path = build_path(key, ImageFile::Full);
        let thumbnail_path = build_path(key, ImageFile::Thumbnail);
        tokio::try_join!(
            self.0.put(&full_path, image.full_jpeg.into()),
            self.0.put(&thumbnail_path, image.thumbnail_jpeg.into()),
        )
        .map_err(|error| MEDIA_UNAVAILABLE.with_cause(error))?;
        Ok(())
    }

    pub(super) async fn read_file(&self, key: ImageKey, file: ImageFile) -> ApiResult<Bytes> {
        let content = async { self.0.get(&build_path(key, file)).await?.bytes().await };
        content.await.map_err(|error| match error {
            object_store::Error::NotFound { .. } => NOT_FOUND,
            error => MEDIA_UNAVAILABLE.with_cause(error),
        })
    }

    /// Moves the files of a public image out of the public route. Succeeds when they have moved.
    pub(super) async fn make_files_private(&self, id: Uuid) -> object_store::Result<()> {
        for file in [ImageFile::Full, ImageFile::Thumbnail] {
            let [public_path, private_path] = [ImagePurpose::Public, ImagePurpose::Chat]
                .map(|purpose| build_path(ImageKey { id, purpose }, file));
            // SeaweedFS answers the copy of a missing object with 400, so look it up first.
            match self.0.head(&public_path).await {
                Ok(_) => self.0.rename(&public_path, &private_path).await?,
                Err(object_store::Error::NotFound { .. }) => {}
                Err(error) => return Err(error),
            }
        }
        Ok(())
    }

    /// Succeeds when the files do not exist.
    pub(super) async fn delete_files(&self, key: ImageKey) -> object_store::Result<()> {
        for file in [ImageFile::Full, ImageFile::Thumbnail] {
            match self.0.delete(&build_path(key, file)).await {
                Ok(()) | Err(object_store::Error::NotFound { .. }) => {}
                Err(error) => return Err(error),
            }
        }
        Ok(())
    }
}

/// The purpose is part of the path, so the public route cannot reach a private file and needs no
/// query. The ID's last byte spreads the files over 256 directories.
fn build_path(ImageKey { id, purpose }: ImageKey, file: ImageFile) -> Path {
    let directory = match purpose {
        ImagePurpose::Public => "public",
        ImagePurpose::Chat => "chat",
    };
    let size = match file {
        ImageFile::Full => "full",
        ImageFile::Thumbnail => "thumbnail",
    };
    Path::from(format!(
        "{directory}/{:02x}/{id}-{size}.jpg",
        id.as_bytes()[15]
    ))
}
