//! A source file in `documents/` is a subset of Markdown: a `# ` title, then `## ` sections of
//! one-line paragraphs followed by `- ` list items. `{operator}` stands for the operator's name.

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::TERMS_VERSION;
use super::operator::{Operator, OperatorDetail};
use crate::language::Language;

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "kebab-case")]
pub enum LegalDocumentName {
    Terms,
    Privacy,
    Community,
    Reviews,
    Contact,
}

impl LegalDocumentName {
    fn get_source(self, language: Language) -> &'static str {
        match (self, language) {
            (Self::Terms, Language::En) => include_str!("documents/terms.en.md"),
            (Self::Terms, Language::Ko) => include_str!("documents/terms.ko.md"),
            (Self::Privacy, Language::En) => include_str!("documents/privacy.en.md"),
            (Self::Privacy, Language::Ko) => include_str!("documents/privacy.ko.md"),
            (Self::Community, Language::En) => include_str!("documents/community.en.md"),
            (Self::Community, Language::Ko) => include_str!("documents/community.ko.md"),
            (Self::Reviews, Language::En) => include_str!("documents/reviews.en.md"),
            (Self::Reviews, Language::Ko) => include_str!("documents/reviews.ko.md"),
            (Self::Contact, Language::En) => include_str!("documents/contact.en.md"),
            (Self::Contact, Language::Ko) => include_str!("documents/contact.ko.md"),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LegalDocument {
    pub name: LegalDocumentName,
    pub title: String,
    /// States the effective date.
    pub subtitle: String,
    pub sections: Vec<LegalSection>,
    /// Shown at the end of the last section.
    pub operator_details: Vec<OperatorDetail>,
    pub operator_email: String,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LegalSection {
    pub heading: String,
    pub paragraphs: Vec<String>,
    pub list_items: Vec<String>,
}

impl LegalDocument {
    pub fn build(name: LegalDocumentName, language: Language, operator: &Operator) -> Self {
        let mut parts = name.get_source(language).split("\n## ");
        let title = parts.next().unwrap_or_default().trim_start_matches("# ");
        Self {
            name,
            title: title.trim_end().to_owned(),
            subtitle: format_effective_date(TERMS_VERSION, language),
            sections: parts
                .map(|source| parse_section(source, operator))
                .collect(),
            operator_details: operator.list_details(language),
            operator_email: operator.email.clone(),
        }
    }
}

fn format_effective_date(date: NaiveDate, language: Language) -> String {
    let format = language.select("Effective %B %-d, %Y", "시행일 %Y년 %-m월 %-d일");
    date.format(format).to_string()
}

/// The first line of `source` is the heading.
fn parse_section(source: &str, operator: &Operator) -> LegalSection {
    let fill_in = |text: &str| text.replace("{operator}", &operator.name);
    let mut lines = source.lines().filter(|line| !line.is_empty());
    let mut section = LegalSection {
        heading: lines.next().unwrap_or_default().to_owned(),
        ..LegalSection::default()
    };
    for line in lines {
        match line.strip_prefix("- ") {
            Some(list_item) => section.list_items.push(fill_in(list_item)),
            None => section.paragraphs.push(fill_in(line)),
        }
    }
    section
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn formats_the_effective_date_for_each_language() {
        let date = "2027-03-02".parse().unwrap();

        let subtitles =
            [Language::En, Language::Ko].map(|language| format_effective_date(date, language));

        assert_eq!(
            subtitles,
            ["Effective March 2, 2027", "시행일 2027년 3월 2일"]
        );
    }
}
