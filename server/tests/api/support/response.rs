use bytes::Bytes;
use reqwest::header::HeaderMap;
use serde_json::Value;
use uuid::Uuid;

#[derive(Debug)]
#[must_use = "check the status with expect_status or expect_error"]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Bytes,
    /// The parsed body; null when it is not JSON.
    pub body: Value,
}

impl TestResponse {
    pub(super) async fn read(response: reqwest::Response) -> Self {
        let status = response.status().as_u16();
        let headers = response.headers().clone();
        let bytes = response.bytes().await.unwrap();
        let body = serde_json::from_slice(&bytes).unwrap_or_default();
        Self {
            status,
            headers,
            bytes,
            body,
        }
    }

    /// Asserts the status and returns the JSON body.
    #[track_caller]
    pub fn expect_status(&self, expected: u16) -> Value {
        assert_eq!(self.status, expected, "body: {}", self.get_text());
        self.body.clone()
    }

    /// Asserts the status and the error code, and returns the JSON body.
    #[track_caller]
    pub fn expect_error(&self, status: u16, code: &str) -> Value {
        let body = self.expect_status(status);
        assert_eq!(body["code"], code, "body: {body}");
        body
    }

    /// Asserts a 422 with an error for the field at `path`, and returns that message.
    #[track_caller]
    pub fn expect_field_error(&self, path: &str) -> String {
        self.expect_status(422)["fieldErrors"].get_string(path)
    }

    /// Asserts a 200 and returns the `items` of the list.
    #[track_caller]
    pub fn expect_items(&self) -> Vec<Value> {
        self.expect_status(200)["items"].as_array().unwrap().clone()
    }

    #[track_caller]
    pub fn get_header(&self, name: &str) -> &str {
        self.headers[name].to_str().unwrap()
    }

    pub fn get_text(&self) -> String {
        String::from_utf8_lossy(&self.bytes).into_owned()
    }
}

/// Typed access to the fields of a JSON object.
pub trait JsonFields {
    fn get_string(&self, field: &str) -> String;

    #[track_caller]
    fn get_id(&self) -> Uuid {
        self.get_string("id").parse().unwrap()
    }
}

impl JsonFields for Value {
    #[track_caller]
    fn get_string(&self, field: &str) -> String {
        match self[field].as_str() {
            Some(text) => text.to_owned(),
            None => panic!("expected the string field {field} in {self}"),
        }
    }
}

/// Returns the string `field` of each item.
pub fn collect_strings(items: &[Value], field: &str) -> Vec<String> {
    items.iter().map(|item| item.get_string(field)).collect()
}

pub fn collect_ids(items: &[Value]) -> Vec<Uuid> {
    items.iter().map(Value::get_id).collect()
}

/// Returns the statuses in ascending order, for concurrent requests that may finish in any order.
pub fn sort_statuses(responses: &[TestResponse]) -> Vec<u16> {
    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort_unstable();
    statuses
}
