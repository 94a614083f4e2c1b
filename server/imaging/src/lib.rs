//! Decodes, orients, resizes and encodes uploaded photos.
//!
//! The interface has no generics, so the generic codecs compile into this crate, which is
//! optimized in development builds too.

mod color;
mod decode;

use base64::prelude::{BASE64_STANDARD, Engine};
use fast_image_resize::Resizer;
use fast_image_resize::images::{TypedImage, TypedImageRef};
use fast_image_resize::pixels::U8x3;
use image::{DynamicImage, RgbImage};
use jpeg_encoder::{ChromaSubsamplingMethod, ColorType, Encoder};

/// The largest accepted width times height.
const MAX_PIXEL_COUNT: u64 = 64_000_000;
/// JPEG's own limit. The resizer's memory grows with the edge length, whatever the pixel count.
const MAX_EDGE: u32 = 65_535;

const FULL_LONG_EDGE: u32 = 2048;
/// A 4:5 photo is then 864 px wide: 2.4 px per point on a full-width card of 358 pt.
const THUMBNAIL_LONG_EDGE: u32 = 1080;
const THUMBHASH_LONG_EDGE: u32 = 64;
const FULL_QUALITY: u8 = 86;
const THUMBNAIL_QUALITY: u8 = 80;

/// An upright sRGB photo without metadata.
#[derive(Debug)]
pub struct ProcessedImage {
    pub full_jpeg: Vec<u8>,
    pub thumbnail_jpeg: Vec<u8>,
    /// The width of `full_jpeg` in pixels.
    pub width: u16,
    /// The height of `full_jpeg` in pixels.
    pub height: u16,
    /// A ThumbHash in standard base64.
    pub thumbhash: String,
}

#[derive(Debug, thiserror::Error)]
pub enum ImagingError {
    #[error("the content is not JPEG, PNG or WebP")]
    UnsupportedFormat,
    #[error("{width}x{height} exceeds {MAX_PIXEL_COUNT} pixels in total or {MAX_EDGE} on an edge")]
    TooManyPixels { width: u32, height: u32 },
    #[error("failed to decode the image")]
    Corrupt(#[from] image::ImageError),
    #[error("failed to resize or encode the decoded image")]
    Internal(#[from] InternalError),
}

type InternalError = Box<dyn std::error::Error + Send + Sync>;

/// Produces the stored sizes of the JPEG, PNG or WebP in `content`. Blocks the calling thread.
pub fn process_image(content: &[u8]) -> Result<ProcessedImage, ImagingError> {
    Ok(render_sizes(decode::decode_image(content)?)?)
}

fn render_sizes(decoded: decode::DecodedImage) -> Result<ProcessedImage, InternalError> {
    // Downsizing comes first, so that the other steps handle at most 4 megapixels.
    let mut full = DynamicImage::from(downsize_image(decoded.pixels, FULL_LONG_EDGE)?);
    full.apply_orientation(decoded.orientation);
    let full = color::convert_to_srgb(full.into_rgb8(), decoded.icc_profile.as_deref());
    let (width, height) = (full.width().try_into()?, full.height().try_into()?);
    let full_jpeg = encode_jpeg(&full, FULL_QUALITY)?;
    let thumbnail = downsize_image(full, THUMBNAIL_LONG_EDGE)?;
    Ok(ProcessedImage {
        full_jpeg,
        thumbnail_jpeg: encode_jpeg(&thumbnail, THUMBNAIL_QUALITY)?,
        width,
        height,
        thumbhash: compute_thumbhash(thumbnail)?,
    })
}

/// Scales `image` so that neither edge exceeds `max_edge`. Never upscales.
fn downsize_image(image: RgbImage, max_edge: u32) -> Result<RgbImage, InternalError> {
    let (source_width, source_height) = image.dimensions();
    let scale = f64::from(max_edge) / f64::from(source_width.max(source_height));
    if scale >= 1.0 {
        return Ok(image);
    }
    let scale_edge = |edge: u32| ((f64::from(edge) * scale).round() as u32).max(1);
    let (width, height) = (scale_edge(source_width), scale_edge(source_height));
    let mut resized = RgbImage::new(width, height);
    Resizer::new().resize_typed(
        &TypedImageRef::<U8x3>::from_buffer(source_width, source_height, &image)?,
        &mut TypedImage::<U8x3>::from_buffer(width, height, &mut resized)?,
        None,
    )?;
    Ok(resized)
}

fn encode_jpeg(image: &RgbImage, quality: u8) -> Result<Vec<u8>, InternalError> {
    let (width, height) = (image.width().try_into()?, image.height().try_into()?);
    let mut jpeg = Vec::new();
    let mut encoder = Encoder::new(&mut jpeg, quality);
    encoder.set_chroma_subsampling_method(ChromaSubsamplingMethod::Average);
    encoder.encode(image, width, height, ColorType::Rgb)?;
    Ok(jpeg)
}

fn compute_thumbhash(image: RgbImage) -> Result<String, InternalError> {
    let sample = DynamicImage::from(downsize_image(image, THUMBHASH_LONG_EDGE)?).into_rgba8();
    let (width, height) = (sample.width().try_into()?, sample.height().try_into()?);
    Ok(BASE64_STANDARD.encode(thumbhash::rgba_to_thumb_hash(width, height, &sample)))
}
