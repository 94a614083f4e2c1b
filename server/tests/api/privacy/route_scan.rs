//! Calls every GET route of the OpenAPI document with every value of its parameters.

use std::collections::BTreeSet;

use twofold_server::configure_routes;
use twofold_server::openapi::build_document;

use super::fixture::{SEARCH_TERM, Scenario};
use crate::support::*;

/// The operation ID, and the URL with the body, of each successful response.
pub struct RouteScan(Vec<(String, String)>);

impl RouteScan {
    pub async fn run(scenario: &Scenario) -> Self {
        let document = build_document(configure_routes).unwrap();
        let arguments = Arguments {
            document: &document,
            ids: scenario.list_ids(),
        };
        let mut responses = Vec::new();
        for (path, methods) in document["paths"].as_object().unwrap() {
            if let Some(operation) = methods.get("get")
                && !path.starts_with("/auth/")
            {
                for text in read_operation(&scenario.viewer, path, operation, &arguments).await {
                    responses.push((operation.get_string("operationId"), text));
                }
            }
        }
        Self(responses)
    }

    /// Returns the sorted IDs of the operations that disclose any of `texts`.
    pub fn find_operations(&self, texts: &[impl AsRef<str>]) -> Vec<&str> {
        let matches = self
            .0
            .iter()
            .filter(|(_, response)| texts.iter().any(|text| response.contains(text.as_ref())));
        Vec::from_iter(matches.map(|(id, _)| id.as_str()).collect::<BTreeSet<_>>())
    }
}

/// Tries each combination of the required parameters and, where that succeeds, each optional one.
async fn read_operation(
    client: &TestClient,
    path: &str,
    operation: &Value,
    arguments: &Arguments<'_>,
) -> Vec<String> {
    let parameters = operation["parameters"].as_array().into_iter().flatten();
    let (required, optional): (Vec<_>, Vec<_>) =
        parameters.partition(|parameter| parameter["required"] == true);
    let mut urls = vec![format!("{path}?")];
    for parameter in required {
        urls = arguments.expand_urls(&urls, parameter);
        assert!(
            !urls.is_empty(),
            "{path}: add values for {} to list_values",
            parameter["name"]
        );
    }
    let (successful_urls, mut texts) = read_urls(client, urls).await;
    for parameter in optional {
        texts.extend(
            read_urls(client, arguments.expand_urls(&successful_urls, parameter))
                .await
                .1,
        );
    }
    texts
}

async fn read_urls(client: &TestClient, urls: Vec<String>) -> (Vec<String>, Vec<String>) {
    let mut successes = Vec::new();
    for url in urls {
        let response = client.get(&url).await;
        assert!(response.status < 500, "{url}: {}", response.get_text());
        if response.status == 200 {
            let text = format!("{url} {}", response.get_text());
            successes.push((url, text));
        }
    }
    successes.into_iter().unzip()
}

struct Arguments<'a> {
    document: &'a Value,
    ids: Vec<String>,
}

impl Arguments<'_> {
    fn expand_urls(&self, urls: &[String], parameter: &Value) -> Vec<String> {
        let name = parameter.get_string("name");
        let mut expanded_urls = Vec::new();
        for value in self.list_values(&name, &parameter["schema"]) {
            expanded_urls.extend(urls.iter().map(|url| match parameter["in"].as_str() {
                Some("path") => url.replace(&format!("{{{name}}}"), &value),
                _ => format!("{url}&{name}={value}"),
            }));
        }
        expanded_urls
    }

    fn list_values(&self, name: &str, schema: &Value) -> Vec<String> {
        if let Some(reference) = schema["$ref"].as_str() {
            let pointer = reference.trim_start_matches('#');
            self.list_values(name, self.document.pointer(pointer).unwrap())
        } else if let Some(variants) = schema["oneOf"].as_array() {
            variants
                .iter()
                .flat_map(|variant| self.list_values(name, variant))
                .collect()
        } else if let Some(values) = schema["enum"].as_array() {
            values
                .iter()
                .filter_map(Value::as_str)
                .map(String::from)
                .collect()
        } else if schema["format"] == "uuid" {
            self.ids.clone()
        } else if ["q", "nickname"].contains(&name) {
            vec![SEARCH_TERM.to_owned()]
        } else {
            Vec::new()
        }
    }
}
