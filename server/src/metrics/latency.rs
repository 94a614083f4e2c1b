//! The histograms that requests update. Every label has a bounded set of values.

use std::time::Duration;

use actix_web::http::{Method, StatusCode};
use prometheus_client::encoding::EncodeLabelSet;
use prometheus_client::metrics::family::Family;
use prometheus_client::metrics::histogram::Histogram;
use prometheus_client::registry::Registry;

const BUCKET_SECONDS: [f64; 11] = [0.005, 0.01, 0.02, 0.05, 0.1, 0.25, 0.5, 1.0, 2.5, 5.0, 10.0];
const KNOWN_METHODS: [&str; 5] = ["GET", "POST", "PUT", "PATCH", "DELETE"];

#[derive(Clone, Debug, PartialEq, Eq, Hash, EncodeLabelSet)]
struct HttpLabels {
    method: &'static str,
    route: String,
    status: u16,
}

#[derive(Clone, Debug, PartialEq, Eq, Hash, EncodeLabelSet)]
struct SocketLabels {
    event: &'static str,
    status: u16,
}

pub struct LatencyMetrics {
    http_requests: Family<HttpLabels, Histogram>,
    socket_events: Family<SocketLabels, Histogram>,
}

impl Default for LatencyMetrics {
    fn default() -> Self {
        let create_histogram: fn() -> Histogram = || Histogram::new(BUCKET_SECONDS);
        Self {
            http_requests: Family::new_with_constructor(create_histogram),
            socket_events: Family::new_with_constructor(create_histogram),
        }
    }
}

impl LatencyMetrics {
    /// `route` is the matched pattern, and never the path.
    pub fn record_http_request(
        &self,
        method: &Method,
        route: Option<String>,
        status: StatusCode,
        duration: Duration,
    ) {
        let known_method = KNOWN_METHODS.into_iter().find(|name| method == name);
        let labels = HttpLabels {
            method: known_method.unwrap_or("other"),
            route: route.unwrap_or_else(|| "unmatched".to_owned()),
            status: status.as_u16(),
        };
        let histogram = self.http_requests.get_or_create(&labels);
        histogram.observe(duration.as_secs_f64());
    }

    pub fn record_socket_event(&self, event: &'static str, status: StatusCode, duration: Duration) {
        let status = status.as_u16();
        let histogram = self
            .socket_events
            .get_or_create(&SocketLabels { event, status });
        histogram.observe(duration.as_secs_f64());
    }

    pub(super) fn register_histograms(&self, registry: &mut Registry) {
        registry.register(
            "http_request_duration_seconds",
            "Time until the response of an HTTP request",
            self.http_requests.clone(),
        );
        registry.register(
            "socket_event_duration_seconds",
            "Time until the acknowledgement of a socket event",
            self.socket_events.clone(),
        );
    }
}
