use std::time::Instant;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;

use crate::error::{
    ApiError, BODY_TOO_LARGE, INTERNAL_ERROR, MALFORMED_REQUEST, NOT_FOUND, StatusCode,
};

/// Renders every error, Actix's own included, as JSON in the request's language.
pub async fn render_error(
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> actix_web::Result<ServiceResponse> {
    let response = next.call(request).await?;
    let Some(error) = response.response().error().map(to_api_error) else {
        return Ok(response.map_into_boxed_body());
    };
    let language = response.request().into();
    Ok(response.into_response(error.to_response(language)))
}

/// Logs the route pattern, because a path or a query string can hold a token or a search term.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let started_at = Instant::now();
    let response = next.call(request).await?;
    let duration_ms = started_at.elapsed().as_micros() as f64 / 1000.0;
    let method = response.request().method().as_str();
    let route = response.request().match_pattern();
    let status = response.status().as_u16();
    match response.response().error() {
        Some(error) if response.status().is_server_error() => {
            tracing::error!(method, route, status, duration_ms, %error, "request");
        }
        error => {
            let code = error.map(|error| to_api_error(error).code);
            tracing::info!(method, route, status, duration_ms, code, "request");
        }
    }
    Ok(response)
}

fn to_api_error(error: &actix_web::Error) -> ApiError {
    if let Some(error) = error.as_error::<ApiError>() {
        return error.clone();
    }
    match error.as_response_error().status_code() {
        StatusCode::NOT_FOUND => NOT_FOUND,
        StatusCode::PAYLOAD_TOO_LARGE => BODY_TOO_LARGE,
        status if status.is_client_error() => MALFORMED_REQUEST,
        _ => INTERNAL_ERROR,
    }
}
