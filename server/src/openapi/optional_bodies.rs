//! The server reads an empty JSON body as `{}`. utoipa alone would declare every body required.

use serde_json::Value;

use super::references::get_referenced_name;
use super::{list_children, list_children_mut};

/// Marks a JSON request body as optional when its schema requires no property.
pub fn mark_optional_bodies(document: &mut Value) {
    let schemas = document["components"]["schemas"].clone();
    let paths = list_children_mut(&mut document["paths"]);
    for operation in paths.into_iter().flat_map(list_children_mut) {
        if let Some(body) = operation.get_mut("requestBody")
            && let Some(schema) = body.pointer("/content/application~1json/schema")
            && accepts_empty_object(schema, &schemas)
        {
            body["required"] = false.into();
        }
    }
}

fn accepts_empty_object(schema: &Value, schemas: &Value) -> bool {
    match get_referenced_name(schema) {
        Some(name) => accepts_empty_object(&schemas[name], schemas),
        None => schema["type"] == "object" && list_children(&schema["required"]).is_empty(),
    }
}
