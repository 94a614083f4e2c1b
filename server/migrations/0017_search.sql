-- Renames

-- A rename can change the search_text of any number of listings and posts, so a job rewrites them.

DROP TRIGGER collabs_refresh_listing_search ON collabs;
DROP TRIGGER categories_refresh_listing_search ON categories;
DROP TRIGGER collabs_refresh_post_search ON collabs;
DROP FUNCTION refresh_listing_search_text, refresh_post_search_text;

-- Enqueues one job for each trigger argument, which is a scope of the job RefreshSearchText.
CREATE FUNCTION enqueue_search_text_refresh() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO jobs (kind, payload)
    SELECT 'refresh_search_text', jsonb_build_object('scope', scope, 'renamed_id', NEW.id)
    FROM unnest(TG_ARGV) AS scope;
    RETURN NULL;
END $$;

CREATE TRIGGER collabs_enqueue_search_text_refresh
    AFTER UPDATE ON collabs
    FOR EACH ROW WHEN (OLD.search_text <> NEW.search_text)
    EXECUTE FUNCTION enqueue_search_text_refresh('collab_listings', 'collab_posts');

CREATE TRIGGER categories_enqueue_search_text_refresh
    AFTER UPDATE OF name, name_ko ON categories
    FOR EACH ROW WHEN ((OLD.name, OLD.name_ko) <> (NEW.name, NEW.name_ko))
    EXECUTE FUNCTION enqueue_search_text_refresh('category_listings');

-- Substring checks

-- The words of query. They are empty for a query of invisible characters.
CREATE FUNCTION split_query_words(query text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_remove(regexp_split_to_array(normalize_search_text(query), '\s+'), '');

CREATE FUNCTION get_longest_word_length(query text) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (SELECT max(length(word)) FROM unnest(split_query_words(query)) AS word);

CREATE FUNCTION build_substring_patterns(words text[]) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(SELECT '%' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%' FROM unnest(words) AS word);

-- The planner inlines this function, and a custom plan computes the patterns once.
CREATE OR REPLACE FUNCTION contains_all_words(search_text text, words text[]) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN search_text LIKE ALL (build_substring_patterns(words));

-- Lets a search filter nicknames in result order without reading the table.
DROP INDEX users_search_order_index;
CREATE INDEX users_search_order_index ON users (length(search_text), id) INCLUDE (search_text);

-- Bucket lookups

CREATE FUNCTION append_bucket(grams text[], bucket integer) RETURNS text[]
LANGUAGE sql IMMUTABLE
RETURN ARRAY(SELECT unnest(grams) || ' ' || bucket::text);

-- True when row_bucket is bucket and search_text has all of grams, which start with the rarest.
-- The planner inlines this function, so a bucketed GIN index serves it. GIN tests every entry of
-- the rarest n-gram within one condition, but skips ahead between two conditions.
CREATE FUNCTION matches_bucket_grams(search_text text, row_bucket integer, grams text[], bucket integer)
RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN build_bucket_grams(build_search_grams(search_text), row_bucket) @> ARRAY[coalesce(grams[1], '') || ' ' || bucket::text]
    AND (
        cardinality(grams) < 2
        OR build_bucket_grams(build_search_grams(search_text), row_bucket) @> append_bucket(grams[2:], bucket)
    );

-- The listings of a bucket that have all of grams. OFFSET 0 keeps the caller's conditions and
-- order out of this scan, so that it always uses the GIN index.
DROP FUNCTION search_listing_bucket;
CREATE FUNCTION search_listing_bucket(grams text[], sort text, bucket integer) RETURNS SETOF listings
LANGUAGE sql STABLE AS $$
    SELECT * FROM listings
    WHERE matches_bucket_grams(
        search_text,
        CASE sort WHEN 'newest' THEN get_week_bucket(created_at) ELSE get_price_bucket(price_krw) END,
        grams,
        bucket
    )
    OFFSET 0
$$;
