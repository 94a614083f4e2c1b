use std::collections::HashMap;

use sqlx::PgPool;
use uuid::Uuid;

use super::tokens::Claims;
use super::{Role, Session, UserStatus};
use crate::error::ApiResult;

/// Returns the session of each token in order, or `None` where it has ended.
pub async fn find_sessions(pool: PgPool, tokens: Vec<Claims>) -> ApiResult<Vec<Option<Session>>> {
    let session_ids: Vec<Uuid> = tokens.iter().map(|claims| claims.session_id).collect();
    // The subquery hides the length of the array, for which PostgreSQL would plan each call anew.
    let rows = sqlx::query!(
        r#"SELECT sessions.id, sessions.user_id, users.brand_id,
                  users.roles AS "roles: Vec<Role>", users.status AS "status: UserStatus",
                  users.registered_at IS NOT NULL AS "is_registered!"
           FROM sessions JOIN users ON users.id = sessions.user_id
           WHERE sessions.id = ANY (ARRAY(SELECT unnest($1::uuid[]))) AND users.deleted_at IS NULL"#,
        &session_ids,
    )
    .fetch_all(&pool)
    .await?;

    let rows_by_id: HashMap<_, _> = rows.iter().map(|row| (row.id, row)).collect();
    let find_session = |claims: &Claims| {
        rows_by_id.get(&claims.session_id).map(|row| Session {
            id: row.id,
            user_id: row.user_id,
            roles: row.roles.clone(),
            brand_id: row.brand_id,
            status: row.status,
            is_registered: row.is_registered,
            token_expires_at: claims.expires_at,
        })
    };
    Ok(tokens.iter().map(find_session).collect())
}
