use actix_web::body::BoxBody;
use actix_web::{HttpRequest, HttpResponse, Responder};
use serde::Serialize;

use super::Json;

/// A 201 response with a JSON body.
pub struct Created<T>(pub T);

/// The response of a create that is safe to repeat: 201 when `is_new`, else 200, with a JSON body.
pub struct CreatedOrExisting<T> {
    pub body: T,
    pub is_new: bool,
}

/// A 204 response.
pub struct NoContent;

impl<T: Serialize> Responder for Json<T> {
    type Body = BoxBody;

    fn respond_to(self, _: &HttpRequest) -> HttpResponse {
        HttpResponse::Ok().json(self.0)
    }
}

impl<T: Serialize> Responder for Created<T> {
    type Body = BoxBody;

    fn respond_to(self, _: &HttpRequest) -> HttpResponse {
        HttpResponse::Created().json(self.0)
    }
}

impl<T: Serialize> Responder for CreatedOrExisting<T> {
    type Body = BoxBody;

    fn respond_to(self, request: &HttpRequest) -> HttpResponse {
        if self.is_new {
            Created(self.body).respond_to(request)
        } else {
            Json(self.body).respond_to(request)
        }
    }
}

impl Responder for NoContent {
    type Body = BoxBody;

    fn respond_to(self, _: &HttpRequest) -> HttpResponse {
        HttpResponse::NoContent().finish()
    }
}
