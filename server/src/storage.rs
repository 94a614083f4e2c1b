//! The object store that holds media files: a directory or an S3 bucket.

use std::time::Duration;

use anyhow::{Context, bail};
use object_store::aws::{AmazonS3, AmazonS3Builder};
use object_store::local::LocalFileSystem;
use object_store::prefix::PrefixStore;
use object_store::{ClientOptions, ObjectStore, RetryConfig};
use url::Url;

use crate::config::{BaseUrl, Environment};

const S3_TIMEOUT: Duration = Duration::from_secs(8);
const S3_MAX_RETRY_COUNT: usize = 2;

/// Opens `file:///directory` or `s3://bucket[/prefix]`.
pub fn open_store(url: &Url, environment: &Environment) -> anyhow::Result<Box<dyn ObjectStore>> {
    match url.scheme() {
        "file" => Ok(Box::new(open_directory(url)?)),
        "s3" => Ok(Box::new(PrefixStore::new(
            open_bucket(url, environment)?,
            url.path(),
        ))),
        _ => bail!("MEDIA_STORE_URL is invalid: expected a URL with the scheme file or s3"),
    }
}

fn open_directory(url: &Url) -> anyhow::Result<LocalFileSystem> {
    let Ok(directory) = url.to_file_path() else {
        bail!("MEDIA_STORE_URL is invalid: expected file:/// followed by an absolute path");
    };
    std::fs::create_dir_all(&directory).with_context(|| {
        format!(
            "cannot create the MEDIA_STORE_URL directory {}",
            directory.display()
        )
    })?;
    Ok(LocalFileSystem::new_with_prefix(directory)?.with_fsync(true))
}

fn open_bucket(url: &Url, environment: &Environment) -> anyhow::Result<AmazonS3> {
    let mut builder = AmazonS3Builder::new()
        .with_url(url.as_str())
        .with_region(environment.get_or("AWS_REGION", "us-east-1".to_owned())?)
        // Without explicit keys the client would query the instance metadata service.
        .with_access_key_id(environment.require::<String>("AWS_ACCESS_KEY_ID")?)
        .with_secret_access_key(environment.require::<String>("AWS_SECRET_ACCESS_KEY")?)
        .with_client_options(ClientOptions::new().with_timeout(S3_TIMEOUT))
        .with_retry(RetryConfig {
            max_retries: S3_MAX_RETRY_COUNT,
            retry_timeout: S3_TIMEOUT,
            ..RetryConfig::default()
        });
    if let Some(endpoint) = environment.get_optional::<BaseUrl>("AWS_ENDPOINT_URL")? {
        builder = builder
            .with_endpoint(endpoint.as_str())
            .with_allow_http(endpoint.as_str().starts_with("http:"));
    }
    builder.build().context("MEDIA_STORE_URL is invalid")
}
