use std::collections::HashMap;
use std::fmt::Display;
use std::str::FromStr;

/// Names the variable and never its value, which may be a secret.
#[derive(Debug, thiserror::Error)]
pub enum ConfigError {
    #[error("{name} is not set")]
    Missing { name: String },
    #[error("{name} is invalid: {reason}")]
    Invalid { name: String, reason: String },
}

impl ConfigError {
    pub fn invalid(name: &str, reason: impl Display) -> Self {
        Self::Invalid {
            name: name.to_owned(),
            reason: reason.to_string(),
        }
    }
}

/// A set of environment variables. A blank variable counts as unset.
#[derive(Clone)]
pub struct Environment(HashMap<String, String>);

impl Environment {
    pub fn from_process() -> Self {
        std::env::vars_os()
            .filter_map(|(name, value)| name.into_string().ok().zip(value.into_string().ok()))
            .collect()
    }

    pub fn require<T: FromStr<Err: Display>>(&self, name: &str) -> Result<T, ConfigError> {
        self.get_optional(name)?
            .ok_or_else(|| ConfigError::Missing {
                name: name.to_owned(),
            })
    }

    pub fn get_optional<T: FromStr<Err: Display>>(
        &self,
        name: &str,
    ) -> Result<Option<T>, ConfigError> {
        match self.get_text(name) {
            "" => Ok(None),
            text => parse_variable(name, text).map(Some),
        }
    }

    pub fn get_or<T: FromStr<Err: Display>>(
        &self,
        name: &str,
        default: T,
    ) -> Result<T, ConfigError> {
        Ok(self.get_optional(name)?.unwrap_or(default))
    }

    /// Reads a comma-separated list, which is empty when the variable is unset.
    pub fn get_list<T: FromStr<Err: Display>>(&self, name: &str) -> Result<Vec<T>, ConfigError> {
        self.get_text(name)
            .split(',')
            .map(str::trim)
            .filter(|item| !item.is_empty())
            .map(|item| parse_variable(name, item))
            .collect()
    }

    fn get_text(&self, name: &str) -> &str {
        self.0.get(name).map_or("", |value| value.trim())
    }
}

impl<Name: Into<String>, Value: Into<String>> FromIterator<(Name, Value)> for Environment {
    fn from_iter<I: IntoIterator<Item = (Name, Value)>>(variables: I) -> Self {
        let to_strings = |(name, value): (Name, Value)| (name.into(), value.into());
        Self(variables.into_iter().map(to_strings).collect())
    }
}

fn parse_variable<T: FromStr<Err: Display>>(name: &str, text: &str) -> Result<T, ConfigError> {
    text.parse()
        .map_err(|reason| ConfigError::invalid(name, reason))
}
