use std::collections::BTreeSet;

use twofold_server::configure_routes;
use twofold_server::openapi::build_document;

use crate::support::*;

/// The server parses, hashes or looks up these fields, and never stores their text.
const UNSTORED_FIELD_SUFFIXES: [&str; 11] = [
    "Id",
    "Ids",
    "ids",
    "Url",
    "Urls",
    "Token",
    "code",
    "codeVerifier",
    "email",
    "error",
    "state",
];

/// Returns the names of the string fields in `schema` that have no maximum length, format or enum.
fn list_unlimited_fields(document: &Value, name: &str, schema: &Value) -> BTreeSet<String> {
    if let Some(reference) = schema["$ref"].as_str() {
        let target = document.pointer(reference.trim_start_matches('#')).unwrap();
        return list_unlimited_fields(document, name, target);
    }
    let mut names = BTreeSet::new();
    let is_string = schema["type"] == "string" || schema["type"][0] == "string";
    let has_limit = ["maxLength", "format", "enum"]
        .iter()
        .any(|keyword| schema.get(keyword).is_some());
    if is_string && !has_limit {
        names.insert(name.to_owned());
    }
    for (property_name, property) in schema["properties"].as_object().into_iter().flatten() {
        names.extend(list_unlimited_fields(document, property_name, property));
    }
    let variants = ["oneOf", "allOf"]
        .iter()
        .filter_map(|keyword| schema[keyword].as_array());
    for subschema in variants.flatten().chain(schema.get("items")) {
        names.extend(list_unlimited_fields(document, name, subschema));
    }
    names
}

#[test]
fn every_stored_text_of_a_request_has_a_maximum_length() {
    let document = build_document(configure_routes).unwrap();
    let paths = document["paths"].as_object().unwrap().values();
    let operations = paths.flat_map(|methods| methods.as_object().unwrap().values());
    let contents =
        operations.filter_map(|operation| operation["requestBody"]["content"].as_object());

    let mut names: BTreeSet<_> = contents
        .flat_map(|content| content.values())
        .flat_map(|body| list_unlimited_fields(&document, "body", &body["schema"]))
        .collect();

    assert!(
        names.contains("refreshToken"),
        "the scan found only {names:?}"
    );
    names.retain(|name| {
        !UNSTORED_FIELD_SUFFIXES
            .iter()
            .any(|suffix| name.ends_with(suffix))
    });
    assert!(
        names.is_empty(),
        "these fields have no maxLength: {names:?}"
    );
}
