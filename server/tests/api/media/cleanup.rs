use twofold_server::media;

use super::fixture::*;
use crate::support::*;

async fn advance_hours(app: &TestApp, hours: u32) {
    app.execute_sql(format!(
        "UPDATE images SET released_at = released_at - interval '{hours} hours'"
    ))
    .await;
}

async fn run_cleanup_after_hours(app: &TestApp, hours: u32) {
    advance_hours(app, hours).await;
    app.run_periodic_task("delete_expired_images").await;
}

#[tokio::test]
async fn an_unreferenced_upload_is_deleted_after_24_hours() {
    let (app, member) = spawn_app_with_member().await;
    let url = member.upload_image().await;

    run_cleanup_after_hours(&app, 23).await;
    member.get(&url).await.expect_status(200);
    run_cleanup_after_hours(&app, 1).await;

    member.get(&url).await.expect_status(404);
    member
        .get(url.replace("full", "thumbnail"))
        .await
        .expect_status(404);
    assert_eq!(app.count_rows("images").await, 0);
}

#[tokio::test]
async fn a_replaced_image_is_deleted_24_hours_after_the_edit() {
    let (app, member) = spawn_app_with_member().await;
    let (removed, retained) = (member.upload_image().await, member.upload_image().await);
    replace_album_photos(&app, &member, &[&removed, &retained])
        .await
        .unwrap();
    run_cleanup_after_hours(&app, 48).await;

    replace_album_photos(&app, &member, &[&retained])
        .await
        .unwrap();
    run_cleanup_after_hours(&app, 23).await;
    member.get(&removed).await.expect_status(200);
    run_cleanup_after_hours(&app, 1).await;

    member.get(&removed).await.expect_status(404);
    member.get(&retained).await.expect_status(200);
}

#[tokio::test]
async fn an_image_stays_until_its_last_record_releases_it() {
    let (app, member) = spawn_app_with_member().await;
    let url = member.upload_image().await;
    let image_ids = replace_album_photos(&app, &member, &[&url]).await.unwrap();
    let mut connection = app.pool.acquire().await.unwrap();
    media::attach_images(&mut connection, "album_copy", ALBUM_ID, &image_ids)
        .await
        .unwrap();

    for (owner_type, expected_status) in [("album", 200), ("album_copy", 404)] {
        media::release_images(&mut connection, owner_type, &[ALBUM_ID])
            .await
            .unwrap();
        run_cleanup_after_hours(&app, 24).await;

        member.get(&url).await.expect_status(expected_status);
    }
}

#[tokio::test]
async fn the_cleanup_skips_an_image_that_is_being_attached() {
    let (app, member) = spawn_app_with_member().await;
    let url = member.upload_image().await;
    advance_hours(&app, 24).await;
    let mut transaction = app.pool.begin().await.unwrap();
    media::replace_images(&mut transaction, ALBUM_PHOTOS, ALBUM_ID, member.id, &[&url])
        .await
        .unwrap();

    app.run_periodic_task("delete_expired_images").await;
    transaction.commit().await.unwrap();

    member.get(&url).await.expect_status(200);
}

#[tokio::test]
async fn an_image_that_is_being_deleted_cannot_be_attached() {
    let (app, member) = spawn_app_with_member().await;
    let url = member.upload_image().await;
    let deletion = app
        .pool
        .begin_with("BEGIN; DELETE FROM images")
        .await
        .unwrap();

    let urls = [url.as_str()];
    let (result, ()) = tokio::join!(replace_album_photos(&app, &member, &urls), async {
        app.wait_for_row(
            "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
        )
        .await;
        deletion.commit().await.unwrap();
    });

    assert_eq!(result.unwrap_err().code, "image_unavailable");
}

#[tokio::test]
async fn one_cleanup_deletes_more_than_one_batch() {
    let app = TestApp::spawn().await;
    app.execute_sql(
        "INSERT INTO images (width, height, thumbhash) SELECT 1, 1, '' FROM generate_series(1, 250)",
    )
    .await;

    run_cleanup_after_hours(&app, 24).await;

    assert_eq!(app.count_rows("images").await, 0);
}
