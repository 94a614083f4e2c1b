use std::ops::Deref;

use serde::{Deserialize, Serialize};
use url::Url;
use utoipa::ToSchema;

use super::errors::URL_NOT_HTTPS;
use super::{InvalidValue, Text};

type UrlText = Text<1, 2000>;

/// An absolute https URL without credentials.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "UrlText")]
#[schema(as = Inline::HttpsUrl)]
pub struct HttpsUrl(UrlText);

impl HttpsUrl {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<UrlText> for HttpsUrl {
    type Error = InvalidValue;

    fn try_from(text: UrlText) -> Result<Self, InvalidValue> {
        let url = Url::parse(&text).map_err(|_| URL_NOT_HTTPS)?;
        if url.scheme() != "https" || !url.username().is_empty() || url.password().is_some() {
            return Err(URL_NOT_HTTPS.into());
        }
        String::from(url).try_into().map(Self)
    }
}

impl Deref for HttpsUrl {
    type Target = str;

    fn deref(&self) -> &str {
        &self.0
    }
}
