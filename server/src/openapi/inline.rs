//! Moves the limits of validated types onto the properties that use them, where the app's forms
//! read them. utoipa alone would refer to a component for each.

use std::borrow::Cow;

use serde_json::{Map, Value, json};

use super::list_children_mut;
use super::references::get_referenced_name;

const INLINE_PREFIX: &str = "Inline.";
/// These become components when they are the type argument of `List`, `Patch` or `Page`.
const PRIMITIVE_NAMES: [&str; 6] = ["String", "Uuid", "bool", "f64", "i32", "i64"];

/// Returns a schema name that marks its schema for inlining. `name` must be unique to the schema.
/// A derived schema gets one with `#[schema(as = Inline::Name)]`.
pub fn build_inline_name(name: &str) -> Cow<'static, str> {
    format!("{INLINE_PREFIX}{name}").into()
}

pub fn inline_schemas(document: &mut Value) {
    let Value::Object(schemas) = document["components"]["schemas"].take() else {
        return;
    };
    let (inlined, named): (Map<_, _>, Map<_, _>) = schemas.into_iter().partition(|(name, _)| {
        name.starts_with(INLINE_PREFIX) || PRIMITIVE_NAMES.contains(&name.as_str())
    });
    document["components"]["schemas"] = named.into();
    replace_references(document, &inlined);
}

fn replace_references(value: &mut Value, inlined: &Map<String, Value>) {
    while let Some(schema) = get_referenced_name(value).and_then(|name| inlined.get(name)) {
        replace_keyword(value, "$ref", schema.clone());
    }
    for child in list_children_mut(value) {
        replace_references(child, inlined);
    }
    flatten_nullable(value);
}

/// Rewrites `oneOf: [{ type: T, ... }, { type: null }]` as `type: [T, null], ...`.
fn flatten_nullable(schema: &mut Value) {
    if let Some([variant, null]) = schema["oneOf"].as_array().map(Vec::as_slice)
        && null["type"] == "null"
        && variant["type"].is_string()
        && variant["enum"].is_null()
    {
        let mut flattened = variant.clone();
        flattened["type"] = json!([variant["type"], "null"]);
        replace_keyword(schema, "oneOf", flattened);
    }
}

/// Replaces `keyword` with the keywords of `replacement`. Those that `schema` has, such as its
/// description, take precedence.
fn replace_keyword(schema: &mut Value, keyword: &str, replacement: Value) {
    if let (Value::Object(schema), Value::Object(replacement)) = (schema, replacement) {
        schema.remove(keyword);
        for (key, value) in replacement {
            schema.entry(key).or_insert(value);
        }
    }
}
