//! The server reads an empty JSON body as `{}`, and an empty query parameter as absent. utoipa
//! alone would declare both invalid.

use serde_json::Value;

use super::references::get_referenced_name;
use super::{list_children, list_operations_mut};

/// Marks a JSON request body as optional when its schema requires no property.
pub fn mark_optional_bodies(document: &mut Value) {
    let schemas = document["components"]["schemas"].clone();
    for operation in list_operations_mut(document) {
        if let Some(body) = operation.get_mut("requestBody")
            && let Some(schema) = body.pointer("/content/application~1json/schema")
            && accepts_empty_object(schema, &schemas)
        {
            body["required"] = false.into();
        }
    }
}

/// Sets `allowEmptyValue` on every optional query parameter.
pub fn allow_empty_parameters(document: &mut Value) {
    let parameters = list_operations_mut(document)
        .filter_map(|operation| operation.get_mut("parameters")?.as_array_mut())
        .flatten();
    for parameter in parameters {
        if parameter["in"] == "query" && parameter["required"] != true {
            parameter["allowEmptyValue"] = true.into();
        }
    }
}

fn accepts_empty_object(schema: &Value, schemas: &Value) -> bool {
    match get_referenced_name(schema) {
        Some(name) => accepts_empty_object(&schemas[name], schemas),
        None => schema["type"] == "object" && list_children(&schema["required"]).is_empty(),
    }
}
