//! Pages of a thread's messages. The caller checks that the viewer can view the thread.

use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::models::Message;
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};

pub async fn list_newest_messages(
    pool: &PgPool,
    viewer_id: Uuid,
    thread_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<Message>> {
    let before_sequence = page.decode_descending::<i32>()?.key;
    let rows = sqlx::query_scalar!(
        r#"SELECT describe_message($1, messages) AS "message!: Json<Message>"
           FROM messages
           WHERE thread_id = $2 AND sequence < $3
           ORDER BY sequence DESC
           LIMIT 21"#,
        viewer_id,
        thread_id,
        before_sequence,
    )
    .fetch_all(pool)
    .await?;
    Ok(build_page(rows))
}

pub async fn list_messages_after(
    pool: &PgPool,
    viewer_id: Uuid,
    thread_id: Uuid,
    after_sequence: i32,
    page: &PageQuery,
) -> ApiResult<Page<Message>> {
    let cursor = page.decode_ascending::<i32>()?;
    let rows = sqlx::query_scalar!(
        r#"SELECT describe_message($1, messages) AS "message!: Json<Message>"
           FROM messages
           WHERE thread_id = $2 AND sequence > $3
           ORDER BY sequence
           LIMIT 21"#,
        viewer_id,
        thread_id,
        after_sequence.max(cursor.key),
    )
    .fetch_all(pool)
    .await?;
    Ok(build_page(rows))
}

fn build_page(rows: Vec<Json<Message>>) -> Page<Message> {
    Page::from_rows(rows, |message| (message.sequence, message.id)).map(|Json(message)| message)
}
