//! Builds the OpenAPI document from the registered routes.

mod empty_inputs;
mod inline;
mod references;
mod required;

use actix_web::App;
use serde_json::{Value, json};
use utoipa::openapi::{RefOr, Schema};
use utoipa::{OpenApi, ToSchema};
use utoipa_actix_web::AppExt;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ErrorBody;

pub use inline::build_inline_name;
/// utoipa's macros require this trait, in place of `PartialSchema`, of a type with type parameters.
pub use utoipa::__dev::ComposeSchema;

pub type NamedSchemas = Vec<(String, RefOr<Schema>)>;

#[derive(OpenApi)]
#[openapi(
    info(title = "Twofold API", description = "The HTTP API of the Twofold app."),
    components(schemas(ErrorBody)),
    security(("bearer" = [])),
)]
struct BaseDocument;

/// Every operation requires a bearer token unless it declares `security(())`.
pub fn build_document(configure_routes: impl FnOnce(&mut ServiceConfig)) -> anyhow::Result<Value> {
    let (_, mut openapi) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(configure_routes)
        .split_for_parts();
    openapi.info.license = None;

    let mut document = serde_json::to_value(openapi)?;
    document["components"]["securitySchemes"] =
        json!({ "bearer": { "type": "http", "scheme": "bearer", "bearerFormat": "JWT" } });
    add_error_responses(&mut document);
    inline::inline_schemas(&mut document);
    references::check_references(&document)?;
    required::require_response_fields(&mut document);
    empty_inputs::mark_optional_bodies(&mut document);
    empty_inputs::allow_empty_parameters(&mut document);
    document.sort_all_objects();
    Ok(document)
}

/// Adds the schema of `T`, and those that it refers to, to the document's components.
pub fn register_schema<T: ToSchema>(schemas: &mut NamedSchemas) {
    schemas.push((T::name().into_owned(), T::schema()));
    T::schemas(schemas);
}

fn add_error_responses(document: &mut Value) {
    let json_content = json!({ "schema": { "$ref": "#/components/schemas/ErrorBody" } });
    document["components"]["responses"] = json!({
        "Error": { "description": "An error.", "content": { "application/json": json_content } },
        "PageError": {
            "description": "A page that explains the error, or JSON if the request is malformed.",
            "content": {
                "application/json": json_content,
                "text/html": { "schema": { "type": "string" } },
            },
        },
    });
    for operation in list_operations_mut(document) {
        let is_page = list_children(&operation["responses"])
            .iter()
            .any(|response| response["content"]["text/html"].is_object());
        let name = if is_page { "PageError" } else { "Error" };
        for status in ["4XX", "5XX"] {
            operation["responses"][status] =
                json!({ "$ref": format!("#/components/responses/{name}") });
        }
    }
}

fn list_operations_mut(document: &mut Value) -> impl Iterator<Item = &mut Value> {
    let paths = list_children_mut(&mut document["paths"]);
    paths.into_iter().flat_map(list_children_mut)
}

fn list_children(value: &Value) -> Vec<&Value> {
    match value {
        Value::Object(object) => object.values().collect(),
        Value::Array(array) => array.iter().collect(),
        _ => Vec::new(),
    }
}

fn list_children_mut(value: &mut Value) -> Vec<&mut Value> {
    match value {
        Value::Object(object) => object.values_mut().collect(),
        Value::Array(array) => array.iter_mut().collect(),
        _ => Vec::new(),
    }
}
