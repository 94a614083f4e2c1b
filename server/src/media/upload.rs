use std::num::NonZeroU32;
use std::sync::Arc;
use std::time::Duration;

use actix_multipart::{Field, Multipart};
use futures_util::TryStreamExt;
use thread_priority::{ThreadPriority, ThreadPriorityValue};
use tokio::sync::{OwnedSemaphorePermit, Semaphore};
use twofold_imaging::{ImagingError, ProcessedImage, process_image};
use utoipa::ToSchema;

use super::errors::{
    CORRUPT_IMAGE, FILE_TOO_LARGE, MEDIA_UNAVAILABLE, TOO_MANY_PIXELS, UNSUPPORTED_FORMAT,
};
use super::models::ImagePurpose;
use crate::cpu_pool::{CpuPool, CpuPoolOptions, count_cpus};
use crate::error::{ApiError, ApiResult, INTERNAL_ERROR, MALFORMED_REQUEST, VALIDATION_FAILED};
use crate::validation::REQUIRED;

const MAX_FILE_BYTES: usize = 10 * 1024 * 1024;
const MAX_TEXT_FIELD_BYTES: usize = 1024;
/// The total over all uploads that are being received or await processing.
const MAX_BUFFERED_BYTES: usize = 24 * MAX_FILE_BYTES;
/// About six seconds of work for two threads.
const MAX_PENDING_IMAGES: NonZeroU32 = NonZeroU32::new(128).expect("128 is not zero");
/// On a scale of 0 to 99; a niceness of 10 on Linux. The lowest would starve uploads on a busy host.
const THREAD_PRIORITY: u8 = 22;
const RECEIVE_TIMEOUT: Duration = Duration::from_mins(2);
const OVERLOAD_RETRY_DELAY: Duration = Duration::from_secs(2);

#[derive(ToSchema)]
pub struct UploadForm {
    /// A JPEG, PNG or WebP of at most 10 MB and 64 megapixels.
    #[schema(value_type = String, format = Binary)]
    pub file: BufferedFile,
    #[schema(required = false)]
    pub purpose: ImagePurpose,
}

/// File content that counts against `MAX_BUFFERED_BYTES` until it is dropped.
pub struct BufferedFile {
    content: Vec<u8>,
    byte_permits: OwnedSemaphorePermit,
}

/// Receives and processes uploads within this process's memory and CPU limits.
pub struct UploadProcessor {
    buffered_bytes: Arc<Semaphore>,
    pool: CpuPool,
}

impl UploadProcessor {
    /// Processes on half of the CPUs, at a lower priority than other requests.
    pub fn new() -> anyhow::Result<Self> {
        let priority =
            ThreadPriorityValue::try_from(THREAD_PRIORITY).map_err(anyhow::Error::msg)?;
        Ok(Self {
            buffered_bytes: Arc::new(Semaphore::new(MAX_BUFFERED_BYTES)),
            pool: CpuPool::new(CpuPoolOptions {
                thread_name: "image-processor",
                thread_count: count_cpus().div_ceil(2),
                priority: Some(ThreadPriority::Crossplatform(priority)),
                max_task_count: MAX_PENDING_IMAGES,
            })?,
        })
    }

    pub(super) async fn receive_form(&self, multipart: Multipart) -> ApiResult<UploadForm> {
        tokio::time::timeout(RECEIVE_TIMEOUT, self.read_fields(multipart))
            .await
            .map_err(|_| MALFORMED_REQUEST)?
    }

    pub(super) async fn process_file(&self, file: BufferedFile) -> ApiResult<ProcessedImage> {
        // The task owns the permits because it continues when the client disconnects.
        let task = move || {
            let _permits = file.byte_permits;
            process_image(&file.content)
        };
        let result = self.pool.reserve_task()?.run_task(task).await?;
        result.map_err(map_imaging_error)
    }

    async fn read_fields(&self, mut multipart: Multipart) -> ApiResult<UploadForm> {
        let mut file = None;
        let mut purpose = ImagePurpose::default();
        while let Some(field) = multipart.try_next().await.map_err(|_| MALFORMED_REQUEST)? {
            match field.name() {
                Some("file") if file.is_some() => return Err(VALIDATION_FAILED.with_field("file")),
                Some("file") => file = Some(self.read_file(field).await?),
                Some("purpose") => purpose = read_purpose(field).await?,
                _ => {}
            }
        }
        let file = file.ok_or_else(|| REQUIRED.with_field("file"))?;
        Ok(UploadForm { file, purpose })
    }

    async fn read_file(&self, mut field: Field) -> ApiResult<BufferedFile> {
        let mut file = BufferedFile {
            content: Vec::new(),
            byte_permits: self.reserve_bytes(0)?,
        };
        while let Some(chunk) = field.try_next().await.map_err(|_| MALFORMED_REQUEST)? {
            if file.content.len() + chunk.len() > MAX_FILE_BYTES {
                return Err(FILE_TOO_LARGE);
            }
            file.byte_permits
                .merge(self.reserve_bytes(chunk.len() as u32)?);
            file.content.extend_from_slice(&chunk);
        }
        Ok(file)
    }

    fn reserve_bytes(&self, byte_count: u32) -> ApiResult<OwnedSemaphorePermit> {
        let permits = self
            .buffered_bytes
            .clone()
            .try_acquire_many_owned(byte_count);
        permits.map_err(|_| MEDIA_UNAVAILABLE.with_retry_after(OVERLOAD_RETRY_DELAY))
    }
}

/// Refuses an unknown purpose, so that a misspelled `chat` does not publish the image.
async fn read_purpose(mut field: Field) -> ApiResult<ImagePurpose> {
    let Ok(Ok(text)) = field.bytes(MAX_TEXT_FIELD_BYTES).await else {
        return Err(MALFORMED_REQUEST);
    };
    match text.as_ref() {
        b"public" => Ok(ImagePurpose::Public),
        b"chat" => Ok(ImagePurpose::Chat),
        _ => Err(VALIDATION_FAILED.with_field("purpose")),
    }
}

fn map_imaging_error(error: ImagingError) -> ApiError {
    match error {
        ImagingError::UnsupportedFormat => UNSUPPORTED_FORMAT.with_field("file"),
        ImagingError::TooManyPixels { .. } => TOO_MANY_PIXELS.with_field("file"),
        ImagingError::Corrupt(_) => CORRUPT_IMAGE.with_field("file"),
        ImagingError::Internal(_) => INTERNAL_ERROR.with_cause(error),
    }
}
