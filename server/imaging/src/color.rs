use image::{DynamicImage, Rgb, RgbImage};
use moxcms::{CmsError, ColorProfile, Layout, TransformOptions};

/// Composites `image` over a white background, because JPEG has no alpha channel.
pub fn flatten_on_white(image: DynamicImage) -> RgbImage {
    if !image.has_alpha() {
        return image.into_rgb8();
    }
    let image = image.into_rgba8();
    RgbImage::from_fn(image.width(), image.height(), |x, y| {
        let [red, green, blue, alpha] = image[(x, y)].0.map(u32::from);
        Rgb([red, green, blue].map(|channel| (255 - (255 - channel) * alpha / 255) as u8))
    })
}

/// Converts `image` from `icc_profile` to sRGB, so that a Display P3 photo keeps its colors
/// without the profile. Like image viewers, ignores a profile that is invalid or not RGB.
pub fn convert_to_srgb(image: RgbImage, icc_profile: Option<&[u8]>) -> RgbImage {
    icc_profile
        .and_then(|profile| transform_colors(&image, profile).ok())
        .unwrap_or(image)
}

fn transform_colors(image: &RgbImage, icc_profile: &[u8]) -> Result<RgbImage, CmsError> {
    let transform = ColorProfile::new_from_slice(icc_profile)?.create_transform_8bit(
        Layout::Rgb,
        &ColorProfile::new_srgb(),
        Layout::Rgb,
        TransformOptions::default(),
    )?;
    let mut converted = RgbImage::new(image.width(), image.height());
    transform.transform(image, &mut converted)?;
    Ok(converted)
}
