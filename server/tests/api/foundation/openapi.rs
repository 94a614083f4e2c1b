use std::collections::HashSet;
use std::sync::LazyLock;

use regex::Regex;
use twofold_server::configure_routes;
use twofold_server::openapi::build_document;

use super::fixture;
use crate::support::*;

/// Every route that needs no access token starts with one of these.
const PUBLIC_PATH_PREFIXES: [&str; 7] = [
    "/account-deletion",
    "/auth/",
    "/config",
    "/health",
    "/legal/",
    "/media/",
    "/share/",
];

static PATH_PARAMETER: LazyLock<Regex> = LazyLock::new(|| Regex::new(r"\{\w+\}").unwrap());

pub struct Operation {
    pub id: String,
    method: Method,
    path: String,
    definition: Value,
}

impl Operation {
    pub fn is_public(&self) -> bool {
        let requirements = self.definition["security"].as_array();
        requirements.is_some_and(|requirements| requirements.contains(&json!({})))
    }

    pub fn is_create(&self) -> bool {
        self.definition["responses"].get("201").is_some()
    }

    pub fn has_parameter(&self, name: &str) -> bool {
        let mut parameters = self.definition["parameters"]
            .as_array()
            .into_iter()
            .flatten();
        parameters.any(|parameter| parameter["name"] == name)
    }

    /// Sends no body, and the nil UUID for every path parameter.
    pub fn send_request(&self, client: &TestClient) -> TestRequest {
        let path = PATH_PARAMETER.replace_all(&self.path, Uuid::nil().to_string());
        client.request(self.method.clone(), path)
    }
}

pub fn list_operations() -> Vec<Operation> {
    let document = build_document(configure_routes).unwrap();
    let mut operations = Vec::new();
    for (path, methods) in document["paths"].as_object().unwrap() {
        for (method, definition) in methods.as_object().unwrap() {
            operations.push(Operation {
                id: definition.get_string("operationId"),
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
                definition: definition.clone(),
            });
        }
    }
    operations
}

fn get_fixture_schema(name: &str) -> Value {
    build_document(fixture::configure_routes).unwrap()["components"]["schemas"][name].take()
}

#[test]
fn the_committed_document_is_current() {
    let path = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");
    let committed: Value = serde_json::from_slice(&std::fs::read(path).unwrap()).unwrap();

    let is_current = committed == build_document(configure_routes).unwrap();

    assert!(
        is_current,
        "openapi.json is outdated; run `npm run generate`"
    );
}

#[test]
fn operation_ids_are_unique() {
    let mut ids = HashSet::new();
    for Operation { id, .. } in list_operations() {
        assert!(ids.insert(id.clone()), "two handlers are named {id}");
    }
}

#[test]
fn only_listed_routes_are_public() {
    for Operation { path, .. } in list_operations().into_iter().filter(Operation::is_public) {
        let is_listed = PUBLIC_PATH_PREFIXES
            .iter()
            .any(|prefix| path.starts_with(prefix));
        assert!(is_listed, "{path} is public");
    }
}

#[tokio::test]
async fn every_other_route_refuses_a_missing_token() {
    let app = TestApp::spawn().await;

    for operation in list_operations()
        .iter()
        .filter(|operation| !operation.is_public())
    {
        let response = operation.send_request(&app.anonymous).await;
        assert_eq!(
            response.status, 401,
            "{} {}",
            operation.method, operation.path
        );
    }
}

#[test]
fn validated_types_write_their_limits_on_the_property() {
    let properties = get_fixture_schema("EditorForm")["properties"].take();

    let rating = json!({ "type": ["integer", "null"], "minimum": 1, "maximum": 5 });
    let tag = json!({ "type": "string", "minLength": 1, "maxLength": 20 });
    let tags = json!({ "type": "array", "items": tag, "minItems": 1, "maxItems": 3 });
    assert_eq!(properties["rating"], rating);
    assert_eq!(properties["tags"], tags);
    assert_eq!(properties["noteIds"]["items"]["type"], "string");
    assert_eq!(properties["dueAt"]["format"], "date-time");
    assert_eq!(properties["link"]["maxLength"], 2000);
}

#[test]
fn a_patch_field_is_optional_and_nullable() {
    let schema = get_fixture_schema("EditorForm");

    assert_eq!(schema["required"], json!(["tags", "noteIds", "dueAt"]));
    assert_eq!(
        schema["properties"]["link"]["type"],
        json!(["string", "null"])
    );
}

#[test]
fn a_nullable_response_field_is_required() {
    let schema = get_fixture_schema("Note");

    assert_eq!(
        schema["required"],
        json!(["createdAt", "hiddenAt", "id", "title"])
    );
}

#[test]
fn a_page_refers_to_its_item_schema() {
    let schema = get_fixture_schema("Page_Note");

    assert_eq!(
        schema["properties"]["items"]["items"]["$ref"],
        "#/components/schemas/Note"
    );
}

#[test]
fn a_body_is_required_only_when_it_has_a_required_property() {
    let paths = build_document(configure_routes).unwrap()["paths"].take();

    let is_required = |path: &str| paths[path]["post"]["requestBody"]["required"].clone();
    assert_eq!(is_required("/events/{id}/entries"), false);
    assert_eq!(is_required("/posts"), true);
}

#[test]
fn an_optional_query_parameter_may_be_empty() {
    let paths = build_document(configure_routes).unwrap()["paths"].take();

    let parameter = &paths["/blocks"]["get"]["parameters"][0];
    assert_eq!(parameter["name"], "page");
    assert_eq!(parameter["allowEmptyValue"], true);
}

#[test]
fn the_errors_of_a_page_may_be_html() {
    let paths = build_document(configure_routes).unwrap()["paths"].take();

    let response = &paths["/account-deletion"]["post"]["responses"]["4XX"];
    assert_eq!(response["$ref"], "#/components/responses/PageError");
}
