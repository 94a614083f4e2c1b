use futures_util::future::BoxFuture;
use reqwest::multipart::Form;
use serde_json::Value;

use super::{TestResponse, WAIT_TIMEOUT};

pub use reqwest::Method;

/// An HTTP client of one server. It follows no redirects.
#[derive(Clone)]
pub struct TestClient {
    http: reqwest::Client,
    base_url: url::Url,
    access_token: Option<String>,
}

impl TestClient {
    pub fn new(base_url: &str) -> Self {
        let builder = reqwest::Client::builder()
            .no_proxy()
            // Loading the system's root certificates is slow, and tests use plain HTTP.
            .tls_certs_only([])
            .redirect(reqwest::redirect::Policy::none())
            .timeout(WAIT_TIMEOUT);
        Self {
            http: builder.build().unwrap(),
            base_url: base_url.parse().unwrap(),
            access_token: None,
        }
    }

    pub fn with_token(&self, access_token: &str) -> Self {
        Self {
            access_token: Some(access_token.to_owned()),
            ..self.clone()
        }
    }

    pub fn get(&self, path: impl AsRef<str>) -> TestRequest {
        self.request(Method::GET, path)
    }

    pub fn post(&self, path: impl AsRef<str>, body: Value) -> TestRequest {
        self.request(Method::POST, path).json(&body)
    }

    pub fn put(&self, path: impl AsRef<str>, body: Value) -> TestRequest {
        self.request(Method::PUT, path).json(&body)
    }

    pub fn patch(&self, path: impl AsRef<str>, body: Value) -> TestRequest {
        self.request(Method::PATCH, path).json(&body)
    }

    pub fn delete(&self, path: impl AsRef<str>) -> TestRequest {
        self.request(Method::DELETE, path)
    }

    /// `path` may also be an absolute URL that the server returned.
    pub fn request(&self, method: Method, path: impl AsRef<str>) -> TestRequest {
        let url = self.base_url.join(path.as_ref()).unwrap();
        let builder = self.http.request(method, url);
        TestRequest(match &self.access_token {
            Some(token) => builder.bearer_auth(token),
            None => builder,
        })
    }
}

/// A request that is sent when it is awaited.
#[must_use]
pub struct TestRequest(reqwest::RequestBuilder);

impl TestRequest {
    pub fn header(self, name: &str, value: &str) -> Self {
        Self(self.0.header(name, value))
    }

    pub fn query(self, name: &str, value: &str) -> Self {
        Self(self.0.query(&[(name, value)]))
    }

    pub fn json(self, body: &Value) -> Self {
        Self(self.0.json(body))
    }

    pub fn body(self, body: impl Into<reqwest::Body>) -> Self {
        Self(self.0.body(body))
    }

    pub fn multipart(self, form: Form) -> Self {
        Self(self.0.multipart(form))
    }
}

impl IntoFuture for TestRequest {
    type Output = TestResponse;
    type IntoFuture = BoxFuture<'static, TestResponse>;

    fn into_future(self) -> Self::IntoFuture {
        Box::pin(async { TestResponse::read(self.0.send().await.unwrap()).await })
    }
}

/// Sends `requests` at the same time and returns their responses in order.
pub async fn send_concurrently(
    requests: impl IntoIterator<Item = TestRequest>,
) -> Vec<TestResponse> {
    futures_util::future::join_all(requests.into_iter().map(IntoFuture::into_future)).await
}
