#![cfg(test)]

use std::io::Cursor;

use base64::prelude::{BASE64_STANDARD, Engine};
use image::codecs::png::PngEncoder;
use image::codecs::webp::WebPEncoder;
use image::{
    DynamicImage, GrayImage, ImageEncoder, ImageFormat, Luma, Rgb, RgbImage, Rgba, RgbaImage,
};
use jpeg_encoder::{ColorType, Encoder};
use twofold_imaging::{ImagingError, process_image};

const RED: [u8; 3] = [255, 0, 0];
const BLUE: [u8; 3] = [0, 0, 255];

/// Draws a blue image whose top left quadrant is red.
fn draw_marked_image(width: u32, height: u32) -> RgbImage {
    RgbImage::from_fn(width, height, |x, y| {
        Rgb(if x < width / 2 && y < height / 2 {
            RED
        } else {
            BLUE
        })
    })
}

fn encode_image(image: impl Into<DynamicImage>, format: ImageFormat) -> Vec<u8> {
    let mut content = Cursor::new(Vec::new());
    image.into().write_to(&mut content, format).unwrap();
    content.into_inner()
}

fn encode_jpeg(image: &RgbImage, add_metadata: impl Fn(&mut Encoder<&mut Vec<u8>>)) -> Vec<u8> {
    let mut content = Vec::new();
    let mut encoder = Encoder::new(&mut content, 95);
    add_metadata(&mut encoder);
    let (width, height) = (image.width() as u16, image.height() as u16);
    encoder
        .encode(image, width, height, ColorType::Rgb)
        .unwrap();
    content
}

/// Builds big-endian EXIF with an orientation, and a GPS directory whose map datum is `WGS`.
fn build_exif(orientation: u8) -> Vec<u8> {
    let parts: [&[u8]; 8] = [
        b"MM\0*\0\0\0\x08",
        &[0, 2],
        &[0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0],
        &[0x88, 0x25, 0, 4, 0, 0, 0, 1, 0, 0, 0, 38],
        &[0; 4],
        &[0, 1],
        &[0, 0x12, 0, 2, 0, 0, 0, 4, b'W', b'G', b'S', 0],
        &[0; 4],
    ];
    parts.concat()
}

fn encode_oriented_jpeg(width: u32, height: u32, orientation: u8) -> Vec<u8> {
    encode_jpeg(&draw_marked_image(width, height), |encoder| {
        encoder.add_exif_metadata(&build_exif(orientation)).unwrap();
    })
}

/// Encodes a 64×32 image.
fn encode_with_exif(mut encoder: impl ImageEncoder, exif: Vec<u8>) {
    encoder.set_exif_metadata(exif).unwrap();
    draw_marked_image(64, 32)
        .write_with_encoder(encoder)
        .unwrap();
}

fn decode_jpeg(content: &[u8]) -> RgbImage {
    image::load_from_memory_with_format(content, ImageFormat::Jpeg)
        .unwrap()
        .into_rgb8()
}

fn find_bytes(content: &[u8], pattern: &[u8]) -> Option<usize> {
    content
        .windows(pattern.len())
        .position(|window| window == pattern)
}

#[track_caller]
fn assert_color(actual: Rgb<u8>, expected: [u8; 3]) {
    let is_close = (0..3).all(|channel| actual[channel].abs_diff(expected[channel]) <= 4);
    assert!(is_close, "expected {expected:?}, got {actual:?}");
}

#[test]
fn camera_photo_with_orientation_6_is_upright_in_both_sizes() {
    let processed = process_image(&encode_oriented_jpeg(4032, 3024, 6)).unwrap();

    let full = decode_jpeg(&processed.full_jpeg);
    let thumbnail = decode_jpeg(&processed.thumbnail_jpeg);
    assert_eq!((processed.width, processed.height), (1536, 2048));
    assert_eq!(full.dimensions(), (1536, 2048));
    assert_eq!(thumbnail.dimensions(), (810, 1080));
    assert_color(full[(1500, 20)], RED);
    assert_color(thumbnail[(800, 20)], RED);
}

#[test]
fn every_exif_orientation_is_applied() {
    let red_positions = [
        (8, 8),
        (56, 8),
        (56, 56),
        (8, 56),
        (8, 8),
        (56, 8),
        (56, 56),
        (8, 56),
    ];
    for (orientation, position) in (1..).zip(red_positions) {
        let processed = process_image(&encode_oriented_jpeg(64, 64, orientation)).unwrap();

        assert_color(decode_jpeg(&processed.full_jpeg)[position], RED);
    }
}

#[test]
fn orientation_of_a_png_is_applied() {
    let mut content = Vec::new();
    encode_with_exif(PngEncoder::new(&mut content), build_exif(6));

    let processed = process_image(&content).unwrap();

    assert_eq!((processed.width, processed.height), (32, 64));
}

#[test]
fn orientation_of_a_webp_is_applied_with_or_without_the_exif_header() {
    for header in [b"".as_slice(), b"Exif\0\0"] {
        let mut content = Vec::new();
        let exif = [header, &build_exif(6)].concat();
        encode_with_exif(WebPEncoder::new_lossless(&mut content), exif);

        let processed = process_image(&content).unwrap();

        assert_eq!((processed.width, processed.height), (32, 64), "{header:?}");
    }
}

#[test]
fn exif_and_xmp_are_absent_from_both_sizes() {
    let content = encode_jpeg(&draw_marked_image(64, 64), |encoder| {
        encoder.add_exif_metadata(&build_exif(1)).unwrap();
        let xmp = b"http://ns.adobe.com/xap/1.0/\0<x:xmpmeta>37.5665N</x:xmpmeta>";
        encoder.add_app_segment(1, xmp.to_vec()).unwrap();
    });

    let processed = process_image(&content).unwrap();

    for marker in [b"Exif".as_slice(), b"WGS", b"xmpmeta"] {
        assert!(find_bytes(&content, marker).is_some());
        assert_eq!(find_bytes(&processed.full_jpeg, marker), None);
        assert_eq!(find_bytes(&processed.thumbnail_jpeg, marker), None);
    }
}

#[test]
fn small_image_of_any_accepted_format_keeps_its_size() {
    for format in [ImageFormat::Jpeg, ImageFormat::Png, ImageFormat::WebP] {
        let processed = process_image(&encode_image(draw_marked_image(300, 200), format)).unwrap();

        assert_eq!(decode_jpeg(&processed.full_jpeg).dimensions(), (300, 200));
        assert_eq!(
            decode_jpeg(&processed.thumbnail_jpeg).dimensions(),
            (300, 200)
        );
    }
}

#[test]
fn short_edge_is_at_least_one_pixel() {
    let content = encode_image(draw_marked_image(10_000, 1), ImageFormat::Png);

    let processed = process_image(&content).unwrap();

    assert_eq!((processed.width, processed.height), (2048, 1));
}

#[test]
fn transparency_is_flattened_on_white() {
    for (alpha, expected) in [(0, [255; 3]), (128, [127; 3]), (255, [0; 3])] {
        let image = RgbaImage::from_pixel(16, 16, Rgba([0, 0, 0, alpha]));

        let processed = process_image(&encode_image(image, ImageFormat::Png)).unwrap();

        assert_color(decode_jpeg(&processed.full_jpeg)[(8, 8)], expected);
    }
}

#[test]
fn grayscale_jpeg_keeps_its_tone() {
    let content = encode_image(GrayImage::from_pixel(16, 16, Luma([90])), ImageFormat::Jpeg);

    let processed = process_image(&content).unwrap();

    assert_color(decode_jpeg(&processed.full_jpeg)[(8, 8)], [90; 3]);
}

#[test]
fn display_p3_is_converted_to_srgb() {
    let profile = moxcms::ColorProfile::new_display_p3().encode().unwrap();
    let image = RgbImage::from_pixel(16, 16, Rgb([200, 100, 50]));
    let content = encode_jpeg(&image, |encoder| encoder.add_icc_profile(&profile).unwrap());

    let processed = process_image(&content).unwrap();

    assert_color(decode_jpeg(&processed.full_jpeg)[(8, 8)], [215, 93, 31]);
}

#[test]
fn invalid_color_profile_is_ignored() {
    let image = RgbImage::from_pixel(16, 16, Rgb([200, 100, 50]));
    let content = encode_jpeg(&image, |encoder| {
        encoder.add_icc_profile(&[7; 200]).unwrap()
    });

    let processed = process_image(&content).unwrap();

    assert_color(decode_jpeg(&processed.full_jpeg)[(8, 8)], [200, 100, 50]);
}

#[test]
fn thumbhash_holds_the_average_color() {
    let content = encode_image(RgbImage::from_pixel(400, 300, Rgb(RED)), ImageFormat::Png);

    let hash = BASE64_STANDARD
        .decode(process_image(&content).unwrap().thumbhash)
        .unwrap();

    let (red, green, blue, _) = thumbhash::thumb_hash_to_average_rgba(&hash).unwrap();
    assert_color(
        Rgb([red, green, blue].map(|value| (value * 255.0) as u8)),
        RED,
    );
}

#[test]
fn other_formats_are_unsupported() {
    for content in [
        b"\0\0\0\x18ftypheic\0\0\0\0mif1heic".as_slice(),
        b"GIF89a",
        b"<svg/>",
        b"",
    ] {
        assert!(matches!(
            process_image(content),
            Err(ImagingError::UnsupportedFormat)
        ));
    }
}

#[test]
fn header_over_64_megapixels_is_refused() {
    let mut content = encode_image(draw_marked_image(16, 16), ImageFormat::Jpeg);
    let size_offset = find_bytes(&content, b"\xff\xc0").unwrap() + 5;
    let size = [8000_u16.to_be_bytes(), 8001_u16.to_be_bytes()].concat();
    content[size_offset..size_offset + 4].copy_from_slice(&size);

    let result = process_image(&content);

    assert!(matches!(
        result,
        Err(ImagingError::TooManyPixels {
            width: 8001,
            height: 8000
        })
    ));
}

#[test]
fn edge_over_65535_pixels_is_refused() {
    let result = process_image(&encode_image(GrayImage::new(65_536, 1), ImageFormat::Png));

    assert!(matches!(result, Err(ImagingError::TooManyPixels { .. })));
}

#[test]
fn truncated_png_is_corrupt() {
    let content = encode_image(draw_marked_image(300, 200), ImageFormat::Png);

    let result = process_image(&content[..content.len() / 2]);

    assert!(matches!(result, Err(ImagingError::Corrupt(_))));
}

#[test]
fn truncated_jpeg_is_corrupt_despite_a_complete_exif_thumbnail() {
    let exif = [
        build_exif(1),
        encode_image(draw_marked_image(8, 8), ImageFormat::Jpeg),
    ]
    .concat();
    let content = encode_jpeg(&draw_marked_image(600, 400), |encoder| {
        encoder.add_exif_metadata(&exif).unwrap();
    });

    let result = process_image(&content[..content.len() - 500]);

    assert!(matches!(result, Err(ImagingError::Corrupt(_))));
}

#[test]
fn truncated_jpeg_is_corrupt_despite_an_end_marker_in_a_comment() {
    let mut content = encode_image(draw_marked_image(600, 400), ImageFormat::Jpeg);
    let comment_segment = [0xFF, 0xFE, 0, 4, 0xFF, 0xD9];
    content.splice(2..2, comment_segment);

    let result = process_image(&content[..content.len() - 500]);

    assert!(matches!(result, Err(ImagingError::Corrupt(_))));
}
