//! Builds the OpenAPI document from the registered routes.

mod inline;
mod optional_bodies;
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
    optional_bodies::mark_optional_bodies(&mut document);
    document.sort_all_objects();
    Ok(document)
}

/// Adds the schema of `T`, and those that it refers to, to the document's components.
pub fn register_schema<T: ToSchema>(schemas: &mut NamedSchemas) {
    schemas.push((T::name().into_owned(), T::schema()));
    T::schemas(schemas);
}

fn add_error_responses(document: &mut Value) {
    document["components"]["responses"]["Error"] = json!({
        "description": "An error.",
        "content": {
            "application/json": { "schema": { "$ref": "#/components/schemas/ErrorBody" } },
        },
    });
    let paths = list_children_mut(&mut document["paths"]);
    for operation in paths.into_iter().flat_map(list_children_mut) {
        for status in ["4XX", "5XX"] {
            operation["responses"][status] = json!({ "$ref": "#/components/responses/Error" });
        }
    }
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
