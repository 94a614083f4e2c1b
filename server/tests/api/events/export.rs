use crate::support::*;

/// Exports the one claim of an event, in Korean.
async fn export_claim(delivery_overrides: Value, tracking_number: &str) -> TestResponse {
    let app = TestApp::spawn().await;
    let event = app.create_event(json!({})).await;
    let [winner] = app.draw_entrants(&event).await;
    let request = winner.post(
        event.build_path("claim"),
        build_delivery(delivery_overrides),
    );
    let claim = request.await.expect_status(200);
    let fulfillment = json!({ "trackingNumber": tracking_number });
    event
        .post_claim_action(&claim, "fulfill", fulfillment)
        .await
        .expect_status(200);
    event
        .manager
        .get(event.build_path("claims.csv"))
        .header("Accept-Language", "ko")
        .await
}

/// Returns the recipient, phone, address and tracking number of the first row.
fn parse_delivery_cells(response: &TestResponse) -> Vec<String> {
    let mut reader = csv::Reader::from_reader(response.bytes.as_ref());
    let row: Vec<String> = reader.deserialize().next().unwrap().unwrap();
    row[4..8].to_vec()
}

#[tokio::test]
async fn the_file_is_utf_8_with_a_byte_order_mark() {
    let response = export_claim(json!({}), "").await;

    assert_eq!(
        response.get_header("Content-Type"),
        "text/csv; charset=utf-8"
    );
    assert!(
        response
            .get_text()
            .starts_with("\u{FEFF}\"순위\",\"닉네임\",")
    );
}

#[tokio::test]
async fn no_cell_loses_digits_as_a_number() {
    let response = export_claim(json!({ "postalCode": "03041" }), "680012345678").await;

    assert_eq!(
        parse_delivery_cells(&response),
        [
            "김하은",
            "010-1234-5678",
            "(03041) 서울 종로구 자하문로 21",
            "'680012345678"
        ]
    );
}

#[tokio::test]
async fn user_text_is_never_a_formula_and_stays_in_its_cell() {
    let overrides = json!({ "recipientName": "\t=1+1", "address": "@A1\",=B1\n-C1" });

    let response = export_claim(overrides, "＋82").await;

    assert_eq!(
        parse_delivery_cells(&response),
        ["'=1+1", "010-1234-5678", "'@A1\",=B1\n-C1", "'＋82"]
    );
}
