use askama::Template;

use super::CODE_LIFETIME;
use super::models::Code;
use crate::accounts::email::Email;
use crate::language::Language;
use crate::mail::Mail;

/// Selects the wording of the mail. Every code proves the same thing: access to the mailbox.
#[derive(Clone, Copy)]
pub enum CodePurpose {
    SignIn,
    AccountDeletion,
}

impl CodePurpose {
    fn get_heading(self, language: Language) -> &'static str {
        match self {
            Self::SignIn => language.select("Your sign-in code", "로그인 인증 코드"),
            Self::AccountDeletion => {
                language.select("Your code to delete your account", "회원 탈퇴 인증 코드")
            }
        }
    }

    fn format_instruction(self, language: Language) -> String {
        let minutes = CODE_LIFETIME.as_secs() / 60;
        match self {
            Self::SignIn => language.select(
                format!("Enter this code in the Twofold app within {minutes} minutes."),
                format!("{minutes}분 안에 Twofold 앱에 입력해 주세요."),
            ),
            Self::AccountDeletion => language.select(
                format!("Enter this code on the deletion page within {minutes} minutes."),
                format!("{minutes}분 안에 회원 탈퇴 페이지에 입력해 주세요."),
            ),
        }
    }
}

#[derive(Template)]
#[template(path = "auth/code_mail.html")]
struct CodeMail<'a> {
    language: Language,
    heading: &'a str,
    code: &'a str,
    instruction: &'a str,
    warning: &'a str,
}

pub fn build_code_mail(
    email: &Email,
    code: &Code,
    purpose: CodePurpose,
    language: Language,
) -> askama::Result<Mail> {
    let code = code.as_str();
    let heading = purpose.get_heading(language);
    let instruction = &purpose.format_instruction(language);
    let warning = language.select(
        "Never share this code: no one from Twofold will ask for it. \
         If you didn't request it, you can ignore this email.",
        "Twofold는 인증 코드를 묻지 않으니 누구에게도 알려 주지 마세요. \
         직접 요청하지 않았다면 이 메일은 무시해도 괜찮아요.",
    );
    let template = CodeMail {
        language,
        heading,
        code,
        instruction,
        warning,
    };
    Ok(Mail {
        to: email.as_str().to_owned(),
        subject: language.select(
            format!("{code} is your Twofold code"),
            format!("[Twofold] 인증 코드 {code}"),
        ),
        text: format!("{heading}: {code}\n\n{instruction}\n\n{warning}\n"),
        html: Some(template.render()?),
    })
}
