//! A small feature that uses every part of the infrastructure, served beside the real routes.

use std::net::TcpListener;

use actix_web::web::{Data, Path};
use actix_web::{get, post};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use twofold_server::error::{ApiError, ApiResult, MapConstraint, NOT_FOUND, StatusCode};
use twofold_server::http::{self, ClientIp, Created, Json, NoContent, Query};
use twofold_server::idempotency::IdempotencyKey;
use twofold_server::pagination::{Cursor, Page, PageQuery};
use twofold_server::search::{SearchQuery, begin_search};
use twofold_server::session::{Admin, BrandManager, Editor, Member, Moderator, Session};
use twofold_server::state::AppState;
use twofold_server::validation::{HttpsUrl, Integer, List, Patch, Text, Timestamp};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::support::*;

const CREATE_TABLE: &str = "
    CREATE TABLE notes (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        author_id uuid NOT NULL,
        title text NOT NULL,
        hidden_at timestamptz,
        created_at timestamptz NOT NULL DEFAULT now(),
        search_text text GENERATED ALWAYS AS (build_search_text(title)) STORED,
        search_grams text[] GENERATED ALWAYS AS (build_search_grams(build_search_text(title))) STORED,
        CONSTRAINT notes_title_unique UNIQUE (author_id, title)
    );
    CREATE INDEX notes_order_index ON notes (created_at, id);
    CREATE INDEX notes_search_index ON notes USING gin (search_grams)";

const TITLE_TAKEN: ApiError = ApiError::new(
    StatusCode::CONFLICT,
    "title_taken",
    "You already have a note called {title}.",
    "이미 같은 제목의 메모가 있어요: {title}",
);

/// Spawns an app whose clients reach the fixture's routes.
pub async fn spawn_notes_app(overrides: &[(&str, &str)]) -> TestApp {
    let mut app = TestApp::spawn_with(overrides).await;
    app.execute_sql(CREATE_TABLE).await;
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    app.anonymous = TestClient::new(&format!("http://{}", listener.local_addr().unwrap()));
    let state = app.state.clone();
    std::thread::spawn(move || {
        build_runtime().block_on(async {
            let server = http::start_server(listener, state.clone(), configure_routes).unwrap();
            state.shutdown.cancelled().await;
            server.stop(false).await;
        });
    });
    app
}

pub fn post_note(author: &TestUser, title: &str) -> TestRequest {
    author.post("/notes", json!({ "title": title }))
}

/// Inserts notes titled 1 to `count`, created `interval` apart.
pub async fn insert_notes(app: &TestApp, author: &TestUser, count: u32, interval: &str) {
    app.execute_sql(format!(
        "INSERT INTO notes (author_id, title, created_at)
         SELECT '{}', number, now() - ({count} - number) * interval '{interval}'
         FROM generate_series(1, {count}) AS number",
        author.id
    ))
    .await;
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_note)
        .service(list_notes)
        .service(get_note)
        .service(get_session_user_id)
        .service(get_managed_brand_id)
        .service(echo_editor_form)
        .service(check_moderator)
        .service(check_admin)
        .service(get_client_ip)
        .service(create_copy);
}

#[derive(Deserialize, ToSchema)]
struct NewNote {
    title: Text<1, 80>,
}

#[derive(Serialize, ToSchema, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
struct Note {
    id: Uuid,
    title: String,
    hidden_at: Option<DateTime<Utc>>,
    created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EditorForm {
    rating: Option<Integer<1, 5>>,
    tags: List<Text<1, 20>, 1, 3>,
    note_ids: List<Uuid, 0, 2>,
    due_at: Timestamp,
    #[serde(default)]
    link: Patch<HttpsUrl>,
}

#[utoipa::path(params(IdempotencyKey), responses((status = CREATED, body = Note)))]
#[post("/notes")]
async fn create_note(
    member: Member,
    state: Data<AppState>,
    key: IdempotencyKey,
    Json(note): Json<NewNote>,
) -> ApiResult<Created<Note>> {
    let id = key
        .create_once(&state.pool, member.id, async |transaction, id| {
            insert_note(transaction, id, member.id, &note.title).await
        })
        .await?;
    Ok(Created(find_note(&state.pool, member.id, id).await?))
}

#[utoipa::path(params(IdempotencyKey))]
#[post("/copies")]
async fn create_copy(
    member: Member,
    state: Data<AppState>,
    key: IdempotencyKey,
) -> ApiResult<Created<Uuid>> {
    let id = key.create_once(&state.pool, member.id, async |transaction, id| {
        insert_note(transaction, id, member.id, "Copy").await
    });
    Ok(Created(id.await?))
}

#[utoipa::path(params(PageQuery, SearchQuery), responses((status = OK, body = Page<Note>)))]
#[get("/notes")]
async fn list_notes(
    member: Member,
    state: Data<AppState>,
    page: PageQuery,
    Query(search): Query<SearchQuery>,
) -> ApiResult<Json<Page<Note>>> {
    let cursor: Cursor = page.decode_descending()?;
    let rows: Vec<Note> = sqlx::query_as(
        "SELECT * FROM notes
         WHERE (created_at, id) < ($2, $3) AND matches_search(search_text, search_grams, $4)
             AND can_view_content($1, author_id, hidden_at)
         ORDER BY created_at DESC, id DESC LIMIT 21",
    )
    .bind(member.id)
    .bind(cursor.key)
    .bind(cursor.id)
    .bind(search.as_deref())
    .fetch_all(&mut *begin_search(&state.pool).await?)
    .await?;
    Ok(Json(Page::from_rows(rows, |note| {
        (note.created_at, note.id)
    })))
}

#[utoipa::path(responses((status = OK, body = Note)))]
#[get("/notes/{id}")]
async fn get_note(member: Member, state: Data<AppState>, id: Path<Uuid>) -> ApiResult<Json<Note>> {
    Ok(Json(find_note(&state.pool, member.id, *id).await?))
}

#[utoipa::path()]
#[get("/session")]
async fn get_session_user_id(session: Session) -> Json<Uuid> {
    Json(session.user_id)
}

#[utoipa::path()]
#[get("/brand-manager")]
async fn get_managed_brand_id(manager: BrandManager) -> Json<Uuid> {
    Json(manager.brand_id)
}

#[utoipa::path()]
#[post("/editor")]
async fn echo_editor_form(_: Editor, Json(form): Json<EditorForm>) -> Json<Value> {
    let link = form.link.as_deref();
    Json(json!([
        form.rating,
        form.tags,
        form.note_ids,
        form.due_at,
        link
    ]))
}

#[utoipa::path()]
#[get("/moderator")]
async fn check_moderator(_: Moderator) -> NoContent {
    NoContent
}

#[utoipa::path()]
#[get("/admin")]
async fn check_admin(_: Admin) -> NoContent {
    NoContent
}

#[utoipa::path(security(()))]
#[get("/client-ip")]
async fn get_client_ip(ClientIp(address): ClientIp) -> Json<String> {
    Json(address.to_string())
}

async fn insert_note(
    connection: &mut PgConnection,
    id: Uuid,
    author_id: Uuid,
    title: &str,
) -> ApiResult<()> {
    let title_taken = TITLE_TAKEN
        .with_parameter("title", title)
        .with_field("title");
    sqlx::query("INSERT INTO notes (id, author_id, title) VALUES ($1, $2, $3)")
        .bind(id)
        .bind(author_id)
        .bind(title)
        .execute(connection)
        .await
        .map_constraint("notes_title_unique", title_taken)?;
    Ok(())
}

async fn find_note(pool: &PgPool, viewer_id: Uuid, id: Uuid) -> ApiResult<Note> {
    sqlx::query_as(
        "SELECT * FROM notes WHERE id = $2 AND can_view_content($1, author_id, hidden_at)",
    )
    .bind(viewer_id)
    .bind(id)
    .fetch_optional(pool)
    .await?
    .ok_or(NOT_FOUND)
}
