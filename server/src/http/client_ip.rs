use std::future::{Ready, ready};
use std::net::IpAddr;

use actix_web::dev::Payload;
use actix_web::http::header::X_FORWARDED_FOR;
use actix_web::web::Data;
use actix_web::{FromRequest, HttpRequest};
use anyhow::Context;

use crate::config::ProxyNetwork;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// The client's address. `X-Forwarded-For` counts only as far as `TRUSTED_PROXIES` wrote it.
pub struct ClientIp(pub IpAddr);

impl FromRequest for ClientIp {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(read_client_ip(request).map(Self))
    }
}

fn read_client_ip(request: &HttpRequest) -> ApiResult<IpAddr> {
    let state: &Data<AppState> = request.app_data().context("AppState is not registered")?;
    let peer = request
        .peer_addr()
        .context("the connection has no peer address")?;
    let hops: Vec<&str> = request
        .headers()
        .get_all(X_FORWARDED_FOR)
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .map(|hop| str::from_utf8(hop).unwrap_or_default())
        .collect();
    Ok(resolve_client_ip(
        peer.ip(),
        &hops,
        &state.config.trusted_proxies,
    ))
}

/// Each proxy appends its peer to `hops`, so the last untrusted address is the client.
fn resolve_client_ip(peer: IpAddr, hops: &[&str], proxies: &[ProxyNetwork]) -> IpAddr {
    let mut client = peer.to_canonical();
    for hop in hops.iter().rev() {
        let is_trusted = proxies.iter().any(|proxy| proxy.0.contains(&client));
        match hop.trim().parse::<IpAddr>() {
            Ok(address) if is_trusted => client = address.to_canonical(),
            _ => break,
        }
    }
    client
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_behind_proxy(peer: &str, hops: &[&str]) -> String {
        let proxies = ["10.0.0.0/8".parse().unwrap()];
        resolve_client_ip(peer.parse().unwrap(), hops, &proxies).to_string()
    }

    #[test]
    fn ignores_the_header_of_an_untrusted_peer() {
        assert_eq!(
            resolve_behind_proxy("192.0.2.1", &["192.0.2.9"]),
            "192.0.2.1"
        );
    }

    #[test]
    fn takes_the_last_untrusted_hop() {
        let hops = ["192.0.2.9", " 192.0.2.1", " 10.0.0.2"];
        assert_eq!(resolve_behind_proxy("10.0.0.1", &hops), "192.0.2.1");
    }

    #[test]
    fn stops_at_a_malformed_hop() {
        assert_eq!(
            resolve_behind_proxy("10.0.0.1", &["192.0.2.9", "unknown"]),
            "10.0.0.1"
        );
    }

    #[test]
    fn recognizes_a_proxy_by_its_ipv4_mapped_address() {
        assert_eq!(
            resolve_behind_proxy("::ffff:10.0.0.1", &["192.0.2.1"]),
            "192.0.2.1"
        );
    }
}
