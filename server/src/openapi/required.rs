//! Serde writes a `None` field as null, so in a response it is required and nullable. utoipa alone
//! would declare it optional.

use serde_json::Value;

use super::list_children;
use super::references::collect_references;

/// Requires the nullable properties of every schema that only responses use.
pub fn require_response_fields(document: &mut Value) {
    let paths = list_children(&document["paths"]);
    let operations: Vec<&Value> = paths.into_iter().flat_map(list_children).collect();
    let collect_names = |part: &str| {
        let roots = operations.iter().map(|operation| &operation[part]);
        collect_references(document, roots.collect())
    };
    let (response_names, request_names) =
        (collect_names("responses"), collect_names("requestBody"));
    for name in response_names.difference(&request_names) {
        require_nullable_properties(&mut document["components"]["schemas"][name]);
    }
}

fn require_nullable_properties(schema: &mut Value) {
    if let Some(properties) = schema["properties"].as_object() {
        let declared = list_children(&schema["required"]);
        let required: Vec<String> = properties
            .iter()
            .filter(|(name, property)| {
                is_nullable(property) || declared.iter().any(|item| item == name)
            })
            .map(|(name, _)| name.clone())
            .collect();
        schema["required"] = required.into();
    }
    for keyword in ["allOf", "oneOf"] {
        if let Some(Value::Array(parts)) = schema.get_mut(keyword) {
            parts.iter_mut().for_each(require_nullable_properties);
        }
    }
}

fn is_nullable(schema: &Value) -> bool {
    schema["type"] == "null"
        || list_children(&schema["type"])
            .into_iter()
            .any(|name| name == "null")
        || list_children(&schema["oneOf"]).into_iter().any(is_nullable)
}
