use actix_web::get;
use actix_web::web::{Data, Path};
use uuid::Uuid;

use super::models::{Article, ArticleCard, ArticleFilter};
use super::queries;
use crate::error::ApiResult;
use crate::http::{Json, Query};
use crate::pagination::{Page, PageQuery};
use crate::session::Member;
use crate::state::AppState;

/// Lists published articles, newest first.
#[utoipa::path(
    params(ArticleFilter, PageQuery),
    responses((status = OK, body = Page<ArticleCard>)),
)]
#[get("/articles")]
pub async fn list_articles(
    member: Member,
    state: Data<AppState>,
    Query(filter): Query<ArticleFilter>,
    page: PageQuery,
) -> ApiResult<Json<Page<ArticleCard>>> {
    queries::list_article_cards(&state.pool, member.id, &filter, page.decode_descending()?)
        .await
        .map(Json)
}

/// Returns an article. Editors also see it while it is not published.
#[utoipa::path(responses((status = OK, body = Article)))]
#[get("/articles/{id}")]
pub async fn get_article(
    member: Member,
    state: Data<AppState>,
    id: Path<Uuid>,
) -> ApiResult<Json<Article>> {
    let article = queries::get_article(&state.pool, member.id, *id).await?;
    Ok(Json(article))
}
