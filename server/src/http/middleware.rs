use std::pin::pin;
use std::rc::Rc;
use std::time::{Duration, Instant};

use actix_web::body::{BoxBody, MessageBody};
use actix_web::dev::{Extensions, ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;
use actix_web::web::{Data, PayloadConfig};

use crate::capacity::Permit;
use crate::error::{
    ApiError, BODY_TOO_LARGE, INTERNAL_ERROR, MALFORMED_REQUEST, NOT_FOUND, StatusCode,
};
use crate::state::AppState;

/// The server's own waits time out sooner, so a longer request is waiting for its client's body.
const PERMIT_LIFETIME: Duration = Duration::from_secs(15);
const MAX_LARGE_BODY_BYTES: usize = 1024 * 1024;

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

/// Raises the body limit of one route from 256 KiB to `MAX_LARGE_BODY_BYTES`.
pub async fn allow_large_body(
    mut request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let mut route_data = Extensions::new();
    route_data.insert(PayloadConfig::new(MAX_LARGE_BODY_BYTES));
    request.add_data_container(Rc::new(route_data));
    next.call(request).await
}

/// Refuses a request past `MAX_CONCURRENT_REQUESTS` before any other work. The health check is
/// exempt, so that a load balancer does not remove a process for being busy.
pub async fn limit_concurrency(
    state: Data<AppState>,
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> actix_web::Result<ServiceResponse> {
    if request.path() == "/health" {
        return next.call(request).await;
    }
    let permit = match state.http_requests.take_permit() {
        Ok(permit) => permit,
        Err(error) => return Ok(request.error_response(error)),
    };
    await_with_permit(next.call(request), permit).await
}

/// Holds `permit` until `response` is ready, but for at most `PERMIT_LIFETIME`.
async fn await_with_permit<Response: Future>(
    response: Response,
    permit: Permit,
) -> Response::Output {
    let mut response = pin!(response);
    match tokio::time::timeout(PERMIT_LIFETIME, &mut response).await {
        Ok(result) => result,
        Err(_) => {
            drop(permit);
            response.await
        }
    }
}

/// Logs and measures a request by its route pattern, because a path or a query string can hold a
/// token or a search term.
pub async fn record_request(
    state: Data<AppState>,
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let started_at = Instant::now();
    let response = next.call(request).await?;
    let duration = started_at.elapsed();
    let duration_ms = duration.as_micros() as f64 / 1000.0;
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
    let (method, status) = (response.request().method(), response.status());
    state
        .latencies
        .record_http_request(method, route, status, duration);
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

#[cfg(test)]
mod tests {
    use std::future::pending;
    use std::num::NonZeroU32;

    use tokio::time::sleep;

    use super::*;
    use crate::capacity::Capacity;

    const MARGIN: Duration = Duration::from_millis(10);

    #[tokio::test(start_paused = true)]
    async fn a_pending_request_holds_its_permit_for_the_permit_lifetime() {
        let capacity = Capacity::new(NonZeroU32::MIN);
        let permit = capacity.take_permit().unwrap();
        tokio::spawn(await_with_permit(pending::<()>(), permit));

        sleep(PERMIT_LIFETIME - MARGIN).await;
        assert_eq!(capacity.count_taken_permits(), 1);

        sleep(MARGIN * 2).await;
        assert_eq!(capacity.count_taken_permits(), 0);
    }

    #[tokio::test(start_paused = true)]
    async fn a_request_completes_after_the_permit_lifetime() {
        let permit = Capacity::new(NonZeroU32::MIN).take_permit().unwrap();
        let slow_response = async {
            sleep(PERMIT_LIFETIME * 2).await;
            StatusCode::OK
        };

        assert_eq!(
            await_with_permit(slow_response, permit).await,
            StatusCode::OK
        );
    }
}
