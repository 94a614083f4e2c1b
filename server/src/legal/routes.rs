use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, get};
use askama::Template;
use serde::Deserialize;
use utoipa::IntoParams;

use super::Operator;
use super::document::{LegalDocument, LegalDocumentName};
use crate::error::{ApiResult, StatusCode};
use crate::http::{Json, Query, render_page};
use crate::language::Language;

#[derive(Template)]
#[template(path = "legal/document.html")]
struct LegalPage {
    language: Language,
    document: LegalDocument,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
struct DocumentPath {
    document: LegalDocumentName,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct LanguageQuery {
    /// Overrides `Accept-Language`.
    pub language: Option<Language>,
}

/// Shows a legal document as a web page.
#[utoipa::path(
    security(()),
    params(DocumentPath, LanguageQuery),
    responses((status = OK, body = String, content_type = "text/html")),
)]
#[get("/legal/{document}")]
pub async fn get_legal_page(
    operator: Data<Operator>,
    path: Path<DocumentPath>,
    header_language: Language,
    Query(query): Query<LanguageQuery>,
) -> ApiResult<HttpResponse> {
    let language = query.language.unwrap_or(header_language);
    let document = LegalDocument::build(path.document, language, &operator);
    render_page(StatusCode::OK, &LegalPage { language, document })
}

/// Returns the text of a legal document in the language of `Accept-Language`.
#[utoipa::path(security(()), params(DocumentPath), responses((status = OK, body = LegalDocument)))]
#[get("/legal/{document}/content")]
pub async fn get_legal_document(
    operator: Data<Operator>,
    path: Path<DocumentPath>,
    language: Language,
) -> Json<LegalDocument> {
    Json(LegalDocument::build(path.document, language, &operator))
}
