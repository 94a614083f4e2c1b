use std::io::Cursor;

use image::{ImageFormat, Rgb, RgbImage};
use reqwest::multipart::{Form, Part};

use super::{JsonFields, Method, TestClient, TestRequest};

impl TestClient {
    /// Uploads a public 40×30 image and returns its URL.
    pub async fn upload_image(&self) -> String {
        let response = self.post_media(build_image_form()).await;
        response.expect_status(201).get_string("url")
    }

    /// Uploads a private 40×30 image and returns its URL.
    pub async fn upload_chat_image(&self) -> String {
        let response = self
            .post_media(build_image_form().text("purpose", "chat"))
            .await;
        response.expect_status(201).get_string("url")
    }

    pub fn post_media(&self, form: Form) -> TestRequest {
        self.request(Method::POST, "/media").multipart(form)
    }
}

pub fn build_image_form() -> Form {
    build_file_form(encode_image(40, 30, ImageFormat::Png))
}

/// Names the file `a.jpg`, whatever `content` is.
pub fn build_file_form(content: Vec<u8>) -> Form {
    Form::new().part("file", Part::bytes(content).file_name("a.jpg"))
}

pub fn encode_image(width: u32, height: u32, format: ImageFormat) -> Vec<u8> {
    let mut content = Cursor::new(Vec::new());
    let image = RgbImage::from_pixel(width, height, Rgb([200, 60, 40]));
    image.write_to(&mut content, format).unwrap();
    content.into_inner()
}
