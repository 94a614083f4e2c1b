//! Reduces what a socket retains of its HTTP upgrade request.

use hyper::Request;
use hyper::header::SEC_WEBSOCKET_KEY;

/// Copies the URI and the one header that Engine.IO reads. A socket keeps its request, and hyper's
/// URI and headers are slices that would keep the connection's 8 KiB read buffer allocated.
pub fn compact_request<Body>(request: Request<Body>) -> hyper::http::Result<Request<Body>> {
    let (parts, body) = request.into_parts();
    let mut builder = Request::builder()
        .method(parts.method)
        .uri(parts.uri.to_string());
    if let Some(key) = parts.headers.get(SEC_WEBSOCKET_KEY) {
        builder = builder.header(SEC_WEBSOCKET_KEY, key.as_bytes());
    }
    let mut compacted = builder.body(body)?;
    *compacted.extensions_mut() = parts.extensions;
    Ok(compacted)
}
