//! Prometheus metrics, on a private address. See docs/configuration.md.

mod gauges;
mod latency;
mod server;

pub use latency::LatencyMetrics;
pub use server::start_server;
