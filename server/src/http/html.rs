use actix_web::HttpResponse;
use actix_web::http::header::{CONTENT_SECURITY_POLICY, ContentType};
use anyhow::Context;
use askama::Template;

use crate::error::{ApiResult, StatusCode};

const PAGE_POLICY: &str =
    "default-src 'none'; style-src 'unsafe-inline'; img-src *; frame-ancestors 'none'";

/// Renders a template that extends `page.html`. The page cannot run scripts.
pub fn render_page(status: StatusCode, template: &impl Template) -> ApiResult<HttpResponse> {
    let html = template.render().context("cannot render the page")?;
    Ok(HttpResponse::build(status)
        .content_type(ContentType::html())
        .insert_header((CONTENT_SECURITY_POLICY, PAGE_POLICY))
        .body(html))
}
