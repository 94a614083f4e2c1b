use std::io::{Cursor, ErrorKind};

use image::metadata::Orientation;
use image::{DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, RgbImage};

use crate::{ImagingError, MAX_EDGE, MAX_PIXEL_COUNT, color};

/// Opaque pixels, with the metadata that determines how they are displayed.
pub struct DecodedImage {
    pub pixels: RgbImage,
    pub orientation: Orientation,
    pub icc_profile: Option<Vec<u8>>,
}

/// Detects the format of `content` and checks the header's dimensions before decoding any pixel.
pub fn decode_image(content: &[u8]) -> Result<DecodedImage, ImagingError> {
    let Ok(format @ (ImageFormat::Jpeg | ImageFormat::Png | ImageFormat::WebP)) =
        image::guess_format(content)
    else {
        return Err(ImagingError::UnsupportedFormat);
    };
    let mut decoder = ImageReader::with_format(Cursor::new(content), format).into_decoder()?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_PIXEL_COUNT || width.max(height) > MAX_EDGE {
        return Err(ImagingError::TooManyPixels { width, height });
    }
    if format == ImageFormat::Jpeg && !has_jpeg_end_marker(content) {
        return Err(ImageError::IoError(ErrorKind::UnexpectedEof.into()).into());
    }
    Ok(DecodedImage {
        orientation: read_orientation(&mut decoder)?,
        icc_profile: decoder.icc_profile()?,
        pixels: color::flatten_on_white(DynamicImage::from_decoder(decoder)?),
    })
}

/// Some WebP encoders keep JPEG's `Exif` header, with which `decoder.orientation()` finds no tag.
fn read_orientation(decoder: &mut impl ImageDecoder) -> Result<Orientation, ImageError> {
    let exif = decoder.exif_metadata()?.unwrap_or_default();
    let tiff = exif.strip_prefix(b"Exif\0\0").unwrap_or(&exif);
    Ok(Orientation::from_exif_chunk(tiff).unwrap_or(Orientation::NoTransforms))
}

/// Detects truncation, which the JPEG decoder tolerates by filling the missing rows with gray.
/// Skips the segments before the first scan, because they may hold the bytes of an end marker, as
/// an EXIF thumbnail does.
fn has_jpeg_end_marker(content: &[u8]) -> bool {
    let mut offset = 2;
    while let Some(&[0xFF, 0xC0..=0xCF | 0xDB..=0xFE, length_high, length_low]) =
        content.get(offset..offset + 4)
    {
        offset += 2 + usize::from(u16::from_be_bytes([length_high, length_low]));
    }
    content
        .windows(2)
        .skip(offset)
        .any(|marker| marker == [0xFF, 0xD9])
}
