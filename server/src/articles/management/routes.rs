//! A write reads its response before it commits, so the response's version is that write's own.

use actix_web::middleware::from_fn;
use actix_web::web::{Data, Path};
use actix_web::{delete, get, patch, post};
use uuid::Uuid;

use super::models::{
    ArticleChanges, ArticlePublication, ManagedArticle, ManagedArticleFilter, NewArticle,
};
use super::{editing, publishing, queries};
use crate::articles::models::Article;
use crate::articles::queries::get_article;
use crate::error::ApiResult;
use crate::http::{Created, Json, NoContent, Query, allow_large_body};
use crate::idempotency::IdempotencyKey;
use crate::pagination::{Page, PageQuery};
use crate::session::Editor;
use crate::state::AppState;

/// Lists the articles in every status, most recently created first.
#[utoipa::path(
    params(ManagedArticleFilter, PageQuery),
    responses((status = OK, body = Page<ManagedArticle>)),
)]
#[get("/studio/articles")]
pub async fn list_managed_articles(
    _editor: Editor,
    state: Data<AppState>,
    Query(filter): Query<ManagedArticleFilter>,
    page: PageQuery,
) -> ApiResult<Json<Page<ManagedArticle>>> {
    let cursor = page.decode_descending()?;
    let articles = queries::list_managed_articles(&state.pool, filter.status, cursor).await?;
    Ok(Json(articles))
}

/// Creates a draft.
#[utoipa::path(params(IdempotencyKey), responses((status = CREATED, body = Article)))]
#[post("/articles", wrap = "from_fn(allow_large_body)")]
pub async fn create_article(
    editor: Editor,
    state: Data<AppState>,
    key: IdempotencyKey,
    Json(article): Json<NewArticle>,
) -> ApiResult<Created<Article>> {
    let id = key
        .create_once(&state.pool, editor.id, async |connection, id| {
            editing::insert_draft(connection, editor, id, article).await
        })
        .await?;
    Ok(Created(get_article(&state.pool, editor.id, id).await?))
}

/// Edits an article in any status.
#[utoipa::path(responses((status = OK, body = Article)))]
#[patch("/articles/{id}", wrap = "from_fn(allow_large_body)")]
pub async fn update_article(
    editor: Editor,
    state: Data<AppState>,
    id: Path<Uuid>,
    Json(changes): Json<ArticleChanges>,
) -> ApiResult<Json<Article>> {
    let mut transaction = state.pool.begin().await?;
    editing::update_article(&mut transaction, editor, *id, &changes).await?;
    let article = get_article(&mut *transaction, editor.id, *id).await?;
    transaction.commit().await?;
    Ok(Json(article))
}

/// Deletes a draft, with its likes and the banners that target it.
#[utoipa::path(responses((status = NO_CONTENT)))]
#[delete("/articles/{id}")]
pub async fn delete_article(
    _editor: Editor,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    editing::delete_draft(&mut transaction, *id).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

/// Publishes an article now or at `publishAt`. It needs a cover and at least one block.
#[utoipa::path(responses((status = OK, body = Article)))]
#[post("/articles/{id}/publish")]
pub async fn publish_article(
    editor: Editor,
    state: Data<AppState>,
    id: Path<Uuid>,
    Json(publication): Json<ArticlePublication>,
) -> ApiResult<Json<Article>> {
    let mut transaction = state.pool.begin().await?;
    publishing::publish_article(&mut transaction, *id, &publication).await?;
    let article = get_article(&mut *transaction, editor.id, *id).await?;
    transaction.commit().await?;
    Ok(Json(article))
}

/// Makes a published or scheduled article a draft again.
#[utoipa::path(responses((status = OK, body = Article)))]
#[post("/articles/{id}/unpublish")]
pub async fn unpublish_article(
    editor: Editor,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<Article>> {
    let mut transaction = state.pool.begin().await?;
    publishing::unpublish_article(&mut transaction, *id).await?;
    let article = get_article(&mut *transaction, editor.id, *id).await?;
    transaction.commit().await?;
    Ok(Json(article))
}
