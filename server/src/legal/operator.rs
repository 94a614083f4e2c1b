use serde::Serialize;
use utoipa::ToSchema;

use crate::config::{Config, ConfigError};
use crate::language::Language;

/// The business that runs this installation, as Korean e-commerce law requires it to be named.
pub struct Operator {
    pub name: String,
    pub email: String,
    representative: Option<String>,
    registration_number: Option<String>,
    address: Option<String>,
    phone: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct OperatorDetail {
    pub label: &'static str,
    pub value: String,
}

impl Operator {
    pub fn read(config: &Config) -> Result<Self, ConfigError> {
        let environment = &config.environment;
        Ok(Self {
            name: environment.get_or("OPERATOR_NAME", "Twofold".to_owned())?,
            email: environment
                .get_or("OPERATOR_EMAIL", config.mail_from.email.clone())?
                .to_string(),
            representative: environment.get_optional("OPERATOR_REPRESENTATIVE")?,
            registration_number: environment.get_optional("OPERATOR_REGISTRATION_NUMBER")?,
            address: environment.get_optional("OPERATOR_ADDRESS")?,
            phone: environment.get_optional("OPERATOR_PHONE")?,
        })
    }

    /// Lists the details that are configured.
    pub fn list_details(&self, language: Language) -> Vec<OperatorDetail> {
        let details = [
            ("Business name", "상호", Some(&self.name)),
            ("Representative", "대표자", self.representative.as_ref()),
            (
                "Business registration number",
                "사업자등록번호",
                self.registration_number.as_ref(),
            ),
            ("Address", "주소", self.address.as_ref()),
            ("Phone", "전화번호", self.phone.as_ref()),
            ("Email", "이메일", Some(&self.email)),
        ];
        details
            .into_iter()
            .filter_map(|(english_label, korean_label, value)| {
                Some(OperatorDetail {
                    label: language.select(english_label, korean_label),
                    value: value?.clone(),
                })
            })
            .collect()
    }
}
