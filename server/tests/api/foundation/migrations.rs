//! Migrations that transform existing rows.

use sqlx::{Connection, PgConnection};
use twofold_server::database::MIGRATOR;

use crate::support::*;

const CARDS_VERSION: i64 = 18;

/// An active and a suspended user, who each follow one brand and like one target.
const USERS_WITH_ACTIVITY: &str = "
    INSERT INTO users (status) VALUES ('active'), ('suspended');
    INSERT INTO brands (name, kind) VALUES ('Ridge', 'brand');
    INSERT INTO follows (follower_id, target_type, target_id) SELECT users.id, 'brand', brands.id FROM users, brands;
    INSERT INTO likes (user_id, target_type, target_id) SELECT id, 'post', md5('post')::uuid FROM users;
";

#[tokio::test]
async fn counts_omit_a_member_who_was_suspended_before_the_upgrade() {
    let database = TestDatabase::create_with("TEMPLATE template0 ENCODING 'UTF8'").await;
    let mut connection = PgConnection::connect(&database.url).await.unwrap();
    let earlier_migrations = MIGRATOR.run_to(CARDS_VERSION - 1, &mut connection);
    earlier_migrations.await.unwrap();
    let inserts = sqlx::raw_sql(USERS_WITH_ACTIVITY).execute(&mut connection);
    inserts.await.unwrap();

    MIGRATOR.run(&mut connection).await.unwrap();

    let query = sqlx::query_as(
        "SELECT count_followers(gen_random_uuid(), id, follower_count), count_likes(md5('post')::uuid, 2) FROM brands",
    );
    let counts: (i32, i32) = query.fetch_one(&mut connection).await.unwrap();
    assert_eq!(counts, (1, 1));
}
