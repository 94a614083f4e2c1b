//! An event's claims as a CSV file for Excel.

use chrono::{DateTime, Utc};
use chrono_tz::Asia::Seoul;
use csv::{QuoteStyle, Terminator, WriterBuilder};

use super::models::ManagedClaim;
use crate::claims::models::{ClaimStatus, DeliveryDetails};
use crate::language::Language;

/// Without it, Excel decodes the file in the system's code page and garbles Korean text.
const BYTE_ORDER_MARK: &str = "\u{FEFF}";
/// The characters with which a formula starts. East Asian versions also accept full-width forms.
const FORMULA_PREFIXES: [char; 8] = ['=', '+', '-', '@', '＝', '＋', '－', '＠'];
/// Excel shows a longer number in scientific notation.
const MAX_PLAIN_DIGITS: usize = 11;

const COLUMN_COUNT: usize = 11;
const HEADERS: [(&str, &str); COLUMN_COUNT] = [
    ("Rank", "순위"),
    ("Nickname", "닉네임"),
    ("Size", "사이즈"),
    ("Status", "상태"),
    ("Recipient", "받는 사람"),
    ("Phone", "전화번호"),
    ("Address", "주소"),
    ("Tracking number", "운송장 번호"),
    ("Claimed (KST)", "신청 일시(KST)"),
    ("Deadline (KST)", "수령 기한(KST)"),
    ("Fulfilled (KST)", "전달 일시(KST)"),
];

pub fn write_csv(claims: &[ManagedClaim], language: Language) -> anyhow::Result<Vec<u8>> {
    let mut writer = WriterBuilder::new()
        .terminator(Terminator::CRLF)
        // Quotes keep a semicolon or a tab from starting a cell where that is a separator too.
        .quote_style(QuoteStyle::Always)
        .from_writer(Vec::from(BYTE_ORDER_MARK));
    writer.write_record(HEADERS.map(|(english, korean)| language.select(english, korean)))?;
    for claim in claims {
        let cells = list_cells(claim, language);
        writer.write_record(cells.map(|cell| escape_cell(cell.unwrap_or_default())))?;
    }
    Ok(writer.into_inner()?)
}

fn list_cells(claim: &ManagedClaim, language: Language) -> [Option<String>; COLUMN_COUNT] {
    let summary = &claim.summary;
    let delivery = summary.delivery.as_ref();
    [
        Some(summary.rank.to_string()),
        claim.winner.as_ref().map(|winner| winner.nickname.clone()),
        summary.size.clone(),
        Some(format_status(summary.status, language).to_owned()),
        delivery.map(|delivery| delivery.recipient_name.clone()),
        delivery.map(|delivery| delivery.phone.clone()),
        delivery.map(format_address),
        summary.tracking_number.clone(),
        summary.claimed_at.map(format_time),
        summary.fulfill_by.map(format_time),
        summary.fulfilled_at.map(format_time),
    ]
}

/// Prefixes an apostrophe to text that Excel would evaluate, or alter as a number.
fn escape_cell(text: String) -> String {
    let is_altered_number = text.bytes().all(|byte| byte.is_ascii_digit())
        && (text.starts_with('0') || text.len() > MAX_PLAIN_DIGITS);
    if is_altered_number || text.starts_with(FORMULA_PREFIXES) {
        format!("'{text}")
    } else {
        text
    }
}

/// The postal code shares the address's cell, where it keeps its leading zero.
fn format_address(delivery: &DeliveryDetails) -> String {
    let parts = [
        delivery
            .postal_code
            .as_ref()
            .map(|code| format!("({code})")),
        Some(delivery.address.clone()),
        delivery.address_detail.clone(),
    ];
    parts.into_iter().flatten().collect::<Vec<_>>().join(" ")
}

fn format_time(time: DateTime<Utc>) -> String {
    time.with_timezone(&Seoul)
        .format("%Y-%m-%d %H:%M")
        .to_string()
}

fn format_status(status: ClaimStatus, language: Language) -> &'static str {
    match status {
        ClaimStatus::Pending => language.select("Pending", "신청 대기"),
        ClaimStatus::Claimed => language.select("Claimed", "신청 완료"),
        ClaimStatus::Fulfilled => language.select("Fulfilled", "전달 완료"),
        ClaimStatus::Declined => language.select("Declined", "포기"),
        ClaimStatus::Expired => language.select("Expired", "만료"),
    }
}
