//! Detects the content with which scammers move a trade out of Twofold.

use std::sync::LazyLock;

use regex::Regex;
use serde::{Deserialize, Serialize};
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "safety_notice", rename_all = "snake_case")]
pub enum SafetyNotice {
    Link,
    BankAccount,
    MessengerId,
}

// The patterns match the output of `fold_text`. `(?-u:\b)` is an ASCII word boundary, which also
// lies before a Korean particle ("bit.ly로").
static LINK: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"h[tx]{2}ps?:// | www\.[a-z0-9]
        | [a-z0-9] (\.|\[\.\]|\(\.\)|\s\.\s)
          (com|net|org|kr|co|io|ly|me|gl|gg|cc|cn|xyz|top|shop|site|link|app|info|biz|store|online) (?-u:\b)
        | [a-z0-9] \. [a-z]{2,} / [a-z0-9]
        | [a-z0-9] \s? (닷|쩜) \s? (컴|넷|com|net)",
    )
});

static MESSENGER: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        // U+110F and U+1110 are the NFKC forms of ㅋ and ㅌ.
        r"[카까\x{110F}] [\s.\-_]? [톡똑] | 카카오\s?톡 | \x{110F}\x{1110} | 오픈\s?(채팅|톡|챗) | 옾[챗톡]
        | 텔레그램 | 텔그 | 위챗 | 왓츠앱
        | (카카오|톡|라인|텔레|인스타(그램)?) \s? (아이디|id|친추|디엠|dm)
        | (^|\s) (라인|텔레|인스타) \s? (으?로 \s? (연락|문의|주세요|와) | 추가 | :)
        | (?-u:\b) (kakao\s?talk|katalk|kkt|telegram|whats\s?app|wechat) (?-u:\b)
        | (?-u:\b) (kakao|line|insta(gram)?|ig) \s? (id(?-u:\b) | 아이디 | [:@])
        | (?-u:\b) me \s on \s (kakao|line|insta(gram)?) (?-u:\b)",
    )
});

static BANK_TERM: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"계좌 | 입금 | 송금 | 이체 | 예금주 | 은행 | 뱅크 | [카케토]뱅 | 국민 | 신한 | 농협 | 수협 | 신협 | 기업
        | 우체국 | 새마을 | 토스 | (우리|하나)\s?[0-9] | bank | account | transfer",
    )
});

static PARCEL_TERM: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(r"송장 | 택배 | 등기 | 대한통운 | 주문\s?번호 | tracking | parcel")
});
static PHONE_NUMBER: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"^(0|820?) (1[016-9]|2|[3-7][0-9]) [0-9]{7,8}$"));
/// Groups of at least two digits, joined by hyphens, dots or spaces, and an optional check digit.
static NUMBER: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"[0-9]{2,} ([\s.\p{Pd}]{1,3} [0-9]{2,})* (\p{Pd}[0-9])?"));
static DATE: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(r"^20[0-9]{2} [\s.\-]+ [01][0-9] [\s.\-]+ [0-3][0-9] (?-u:\b)")
});

/// Returns the most dangerous kind of content in `text`.
pub fn detect_safety_notice(text: &str) -> Option<SafetyNotice> {
    let text = fold_text(text);
    if LINK.is_match(&text) {
        Some(SafetyNotice::Link)
    } else if contains_account_number(&text) {
        Some(SafetyNotice::BankAccount)
    } else {
        MESSENGER
            .is_match(&text)
            .then_some(SafetyNotice::MessengerId)
    }
}

/// Folds case and width, and removes zero-width characters.
fn fold_text(text: &str) -> String {
    text.nfkc()
        .filter(|character| !matches!(character, '\u{200B}'..='\u{200F}' | '\u{2060}' | '\u{FEFF}'))
        .map(|character| character.to_ascii_lowercase())
        .collect()
}

/// Korean account numbers have 10 to 14 digits. So do phone numbers and tracking numbers, which
/// count only beside a banking term.
fn contains_account_number(text: &str) -> bool {
    NUMBER.find_iter(text).any(|number| {
        let digits: String = number.as_str().matches(char::is_numeric).collect();
        if !(10..=14).contains(&digits.len()) || DATE.is_match(number.as_str()) {
            return false;
        }
        let is_ambiguous = PHONE_NUMBER.is_match(&digits) || PARCEL_TERM.is_match(text);
        !is_ambiguous || BANK_TERM.is_match(text)
    })
}

/// Whitespace in `pattern` is ignored.
fn compile_pattern(pattern: &str) -> Regex {
    Regex::new(&format!("(?x){pattern}")).expect("the pattern is valid")
}

#[cfg(test)]
mod tests {
    use super::*;

    fn assert_notice(expected: Option<SafetyNotice>, texts: &[&str]) {
        for text in texts {
            assert_eq!(detect_safety_notice(text), expected, "{text}");
        }
    }

    #[test]
    fn detects_links() {
        assert_notice(
            Some(SafetyNotice::Link),
            &[
                "I'll pay through this link: safe-pay.example/t/88",
                "HTTPS://pay.example",
                "안전결제는 pay-example.com으로 해주세요",
                "ｗｗｗ．ｐａｙ．ｅｘａｍｐｌｅ",
                "example[.]com",
                "example 닷컴",
                "exam\u{200B}ple.c\u{200B}om",
            ],
        );
    }

    #[test]
    fn detects_bank_account_numbers() {
        assert_notice(
            Some(SafetyNotice::BankAccount),
            &[
                "국민 123456-01-123456",
                "110-123-456789로 보내주세요",
                "카뱅3333011234567",
                "1002 123 456789 김민지",
                "３０２．１２３４．５６７８．９１",
                "기업은행 010-1234-5678 입금 부탁드려요",
                "택배비 포함해서 신한 110123456789",
            ],
        );
    }

    #[test]
    fn detects_outside_messengers() {
        assert_notice(
            Some(SafetyNotice::MessengerId),
            &[
                "카톡 tiger88 추가해 주세요",
                "ㅋㅌ tiger88",
                "ㅋ톡으로 얘기해요",
                "카.톡 주세요",
                "오픈채팅으로 오세요",
                "라인 아이디 tiger88",
                "텔레로 연락 주세요",
                "My Kakao ID is tiger88",
                "Add me on Telegram",
            ],
        );
    }

    #[test]
    fn ignores_ordinary_messages() {
        assert_notice(
            None,
            &[
                "248,000원에 가능할까요? ㅋㅋㅋ",
                "010-1234-5678로 전화 주세요",
                "+82 10 1234 5678",
                "송장번호 6543-2109-8765 입니다",
                "2027-01-15 19:00 합정역",
                "온라인으로 문의했는데 라인이 예뻐요",
                "Worn once.Box included",
                "jun.archive said it fits 265/270",
                "See you on line 2",
            ],
        );
    }
}
