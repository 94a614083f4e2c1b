use std::collections::HashSet;

use sqlx::PgPool;
use uuid::Uuid;

use crate::language::Language;

pub async fn get_user_language(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Language> {
    sqlx::query_scalar!(
        r#"SELECT language AS "language: Language" FROM users WHERE id = $1"#,
        user_id
    )
    .fetch_one(pool)
    .await
}

/// Returns those `session_ids` that exist and belong to an active user.
pub async fn find_active_sessions(
    pool: &PgPool,
    session_ids: &[Uuid],
) -> sqlx::Result<HashSet<Uuid>> {
    sqlx::query_scalar!(
        "SELECT sessions.id FROM sessions JOIN users ON users.id = sessions.user_id
         WHERE sessions.id = ANY ($1) AND users.status = 'active' AND users.deleted_at IS NULL",
        session_ids,
    )
    .fetch_all(pool)
    .await
    .map(HashSet::from_iter)
}
