use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::errors::{CATEGORY_IN_USE, CATEGORY_NAME_TAKEN, CATEGORY_ORDER_OUTDATED};
use super::models::{Category, CategoryChanges, NewCategory, parse_sizes};
use crate::error::{ApiResult, MapConstraint, NOT_FOUND};
use crate::pagination::Page;

pub async fn list_categories(pool: &PgPool) -> sqlx::Result<Page<Category>> {
    let items = sqlx::query_as!(
        Category,
        "SELECT id, name, name_ko, sizes FROM categories ORDER BY position, id"
    )
    .fetch_all(pool)
    .await?;
    Ok(Page::from_all(items))
}

pub async fn get_category(pool: &PgPool, id: Uuid) -> ApiResult<Category> {
    sqlx::query_as!(
        Category,
        "SELECT id, name, name_ko, sizes FROM categories WHERE id = $1",
        id
    )
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)
}

pub async fn insert_category(
    connection: &mut PgConnection,
    id: Uuid,
    category: &NewCategory,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO categories (id, name, name_ko, sizes, position)
         SELECT $1, $2, $3, $4, coalesce(max(position), 0) + 1 FROM categories",
        id,
        category.name.as_str(),
        category.name_ko.as_deref().unwrap_or(&category.name),
        &parse_sizes(&category.sizes)?,
    )
    .execute(connection)
    .await
    .map_constraint(
        "categories_name_unique",
        CATEGORY_NAME_TAKEN.with_field("name"),
    )?;
    Ok(())
}

pub async fn update_category(
    pool: &PgPool,
    id: Uuid,
    changes: &CategoryChanges,
) -> ApiResult<Category> {
    let sizes = changes.sizes.as_ref().map(parse_sizes).transpose()?;
    sqlx::query_as!(
        Category,
        "UPDATE categories
         SET name = coalesce($2, name), name_ko = coalesce($3, name_ko), sizes = coalesce($4, sizes)
         WHERE id = $1
         RETURNING id, name, name_ko, sizes",
        id,
        changes.name.as_deref(),
        changes.name_ko.as_deref(),
        sizes.as_deref(),
    )
    .fetch_optional(pool)
    .await
    .map_constraint(
        "categories_name_unique",
        CATEGORY_NAME_TAKEN.with_field("name"),
    )?
    .ok_or(NOT_FOUND)
}

pub async fn reorder_categories(pool: &PgPool, category_ids: &[Uuid]) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE categories SET position = array_position($1, id)
         WHERE ARRAY(SELECT unnest($1::uuid[]) ORDER BY 1) = ARRAY(SELECT id FROM categories ORDER BY 1)",
        category_ids,
    )
    .execute(pool)
    .await?;
    match result.rows_affected() {
        0 => Err(CATEGORY_ORDER_OUTDATED),
        _ => Ok(()),
    }
}

pub async fn delete_category(pool: &PgPool, id: Uuid) -> ApiResult<()> {
    let deletion = sqlx::query!("DELETE FROM categories WHERE id = $1", id);
    match deletion.execute(pool).await {
        Ok(result) if result.rows_affected() == 0 => Err(NOT_FOUND),
        Ok(_) => Ok(()),
        Err(sqlx::Error::Database(error)) if error.is_foreign_key_violation() => {
            Err(CATEGORY_IN_USE)
        }
        Err(error) => Err(error.into()),
    }
}
