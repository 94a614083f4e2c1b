//! The rows that the migration `visibility_and_notices` transforms.

use sqlx::{Connection, PgConnection};
use twofold_server::database::MIGRATOR;

use crate::support::*;

const PREVIOUS_VERSION: i64 = 21;

/// A member, and the collab "Runner", which was unpublished and is scheduled for tomorrow.
const COMMON_ROWS: &str = "
    INSERT INTO users (status) VALUES ('active');
    INSERT INTO brands (name, kind) VALUES ('Ridge', 'brand'), ('Jogak', 'brand');
    INSERT INTO collabs (
        title, owner_brand_id, partner_ids, image_ids, category_id, release_at, is_limited, published_at, unpublished_at
    )
    SELECT 'Runner', (array_agg(id))[1], array_agg(id), ARRAY[gen_random_uuid()], (SELECT id FROM categories LIMIT 1),
        now() + interval '2 days', true, now() + interval '1 day', now()
    FROM brands;
";

/// Runs `inserts` on the previous schema, migrates, and returns the text column of `query`.
async fn query_after_upgrade(inserts: &'static str, query: &'static str) -> Vec<String> {
    let database = TestDatabase::create_with("TEMPLATE template0 ENCODING 'UTF8'").await;
    let mut connection = PgConnection::connect(&database.url).await.unwrap();
    let earlier_migrations = MIGRATOR.run_to(PREVIOUS_VERSION, &mut connection);
    earlier_migrations.await.unwrap();
    for sql in [COMMON_ROWS, inserts] {
        sqlx::raw_sql(sql).execute(&mut connection).await.unwrap();
    }
    MIGRATOR.run(&mut connection).await.unwrap();
    sqlx::query_scalar(query)
        .fetch_all(&mut connection)
        .await
        .unwrap()
}

#[tokio::test]
async fn listings_and_posts_lose_the_text_of_an_unpublished_collab() {
    let inserts = "
        INSERT INTO listings (seller_id, collab_id, category_id, title, size, condition, price_krw, image_ids)
        SELECT users.id, collabs.id, category_id, 'Item', 'FREE', 'new', 1000, image_ids FROM users, collabs;
        INSERT INTO posts (author_id, collab_ids, image_ids) SELECT users.id, ARRAY[collabs.id], image_ids FROM users, collabs;
    ";
    let query = "SELECT search_text FROM listings UNION ALL SELECT search_text FROM posts";

    let texts = query_after_upgrade(inserts, query).await;

    assert_eq!(texts.len(), 2);
    assert!(!texts.concat().contains("runner"), "{texts:?}");
}

#[tokio::test]
async fn a_scheduled_collab_refreshes_search_at_its_publication() {
    let query =
        "SELECT payload ->> 'scope' FROM jobs JOIN collabs ON run_at = published_at ORDER BY 1";

    let scopes = query_after_upgrade("", query).await;

    assert_eq!(scopes, ["collab_listings", "collab_posts"]);
}

#[tokio::test]
async fn only_the_reported_photo_of_a_deleted_account_becomes_private() {
    let inserts = "
        INSERT INTO images (thumbhash, uploader_id, width, height)
        VALUES ('deleted account', NULL, 1, 1), ('brand logo', NULL, 1, 1), ('member', (SELECT id FROM users), 1, 1);
        INSERT INTO image_attachments SELECT 'report', gen_random_uuid(), id FROM images;
        INSERT INTO image_attachments SELECT 'brand_logo', gen_random_uuid(), id FROM images WHERE thumbhash = 'brand logo';
    ";
    let query = "
        SELECT concat_ws(': ', thumbhash, kind)
        FROM images LEFT JOIN jobs ON payload ->> 'image_id' = images.id::text WHERE purpose = 'chat'
    ";

    let private_images = query_after_upgrade(inserts, query).await;

    assert_eq!(
        private_images,
        ["deleted account: make_image_files_private"]
    );
}

#[tokio::test]
async fn the_notice_of_a_hidden_message_targets_the_message() {
    let inserts = "
        INSERT INTO moderation_cases (target_id, target_type, owner_id) SELECT gen_random_uuid(), 'message', id FROM users;
        INSERT INTO moderation_actions (id, target_id, action) SELECT gen_random_uuid(), target_id, 'hide' FROM moderation_cases;
        INSERT INTO notification_contents (deduplication_key, kind, message, target_type, target_id)
        SELECT format('moderation_auto_hidden:%s:::%s', thread_id, id), 'moderation', '{}', 'thread', thread_id
        FROM moderation_actions, gen_random_uuid() AS thread_id;
    ";
    let query = "SELECT content.target_type FROM notification_contents AS content JOIN moderation_cases USING (target_id)";

    assert_eq!(
        query_after_upgrade(inserts, query).await,
        ["hidden_content"]
    );
}

#[tokio::test]
async fn a_postponed_release_can_be_announced_again() {
    let inserts = "
        INSERT INTO notification_fan_outs (deduplication_key, target_id, template_name, state)
        SELECT format('%s:%s:::', name, id), id, name, 'finished'
        FROM collabs, unnest(ARRAY['new_collab', 'collab_released']) AS name;
    ";
    let query = "SELECT template_name FROM notification_fan_outs";

    assert_eq!(query_after_upgrade(inserts, query).await, ["new_collab"]);
}
