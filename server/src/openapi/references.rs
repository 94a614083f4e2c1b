//! Follows `$ref` links between schemas.

use std::collections::BTreeSet;

use anyhow::ensure;
use serde_json::Value;

use super::list_children;

pub fn get_referenced_name(schema: &Value) -> Option<&str> {
    schema["$ref"]
        .as_str()?
        .strip_prefix("#/components/schemas/")
}

/// Returns the names of the schemas that `roots` refer to, directly or indirectly.
pub fn collect_references<'a>(document: &'a Value, roots: Vec<&'a Value>) -> BTreeSet<String> {
    let mut names = BTreeSet::new();
    let mut pending = roots;
    while let Some(value) = pending.pop() {
        if let Some(name) = get_referenced_name(value)
            && names.insert(name.to_owned())
        {
            pending.push(&document["components"]["schemas"][name]);
        }
        pending.extend(list_children(value));
    }
    names
}

pub fn check_references(document: &Value) -> anyhow::Result<()> {
    for name in collect_references(document, vec![&document["paths"]]) {
        ensure!(
            document["components"]["schemas"].get(&name).is_some(),
            "the schema {name} is not defined; add #[param(inline)] to the parameter of that type"
        );
    }
    Ok(())
}
