CREATE TYPE image_purpose AS ENUM ('public', 'chat');

CREATE TABLE images (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    uploader_id uuid REFERENCES users (id) ON DELETE SET NULL,
    purpose image_purpose NOT NULL DEFAULT 'public',
    width integer NOT NULL,
    height integer NOT NULL,
    thumbhash text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    -- The time of the upload or of the latest release. The cleanup examines the image 24 hours
    -- later: it deletes an image without attachments, and sets this column to NULL otherwise.
    released_at timestamptz DEFAULT now(),
    CONSTRAINT images_dimensions_positive CHECK (width > 0 AND height > 0)
);

CREATE INDEX images_uploader_id_index ON images (uploader_id);
CREATE INDEX images_released_at_index ON images (released_at) WHERE released_at IS NOT NULL;

ALTER TABLE users ADD FOREIGN KEY (avatar_image_id) REFERENCES images (id);
CREATE INDEX users_avatar_image_index ON users (avatar_image_id) WHERE avatar_image_id IS NOT NULL;

-- The records that reference an image. The record's own row holds the order.
CREATE TABLE image_attachments (
    owner_type text NOT NULL,
    owner_id uuid NOT NULL,
    image_id uuid NOT NULL REFERENCES images (id),
    PRIMARY KEY (owner_type, owner_id, image_id)
);

CREATE INDEX image_attachments_image_id_index ON image_attachments (image_id);

CREATE FUNCTION build_image_url(image images, file_name text) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
RETURN current_setting('twofold.public_url')
    || '/media/' || (image).purpose::text || '/' || (image).id::text || '/' || file_name;

CREATE FUNCTION describe_image_row(image images) RETURNS jsonb
LANGUAGE sql STABLE PARALLEL SAFE
RETURN jsonb_build_object(
    'url', build_image_url(image, 'full.jpg'),
    'thumbnailUrl', build_image_url(image, 'thumbnail.jpg'),
    'width', (image).width,
    'height', (image).height,
    'thumbhash', (image).thumbhash
);

-- Returns the API's `Image`, or NULL when image_id is NULL or unknown.
CREATE FUNCTION describe_image(image_id uuid) RETURNS jsonb
LANGUAGE plpgsql STABLE STRICT PARALLEL SAFE AS $$
BEGIN
    RETURN (SELECT describe_image_row(images) FROM images WHERE id = image_id);
END
$$;

-- Returns an array of the API's `Image` in the order of image_ids, never NULL.
CREATE FUNCTION describe_images(image_ids uuid[]) RETURNS jsonb
LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
DECLARE
    image_id uuid;
    descriptions jsonb[] := '{}';
BEGIN
    -- A query over unnest(image_ids) would be planned again on every call.
    FOREACH image_id IN ARRAY coalesce(image_ids, '{}') LOOP
        descriptions := array_append(descriptions, describe_image(image_id));
    END LOOP;
    RETURN to_jsonb(array_remove(descriptions, NULL));
END
$$;

-- A private image is readable by its uploader and by whoever one of its owners permits. A feature
-- that attaches private images defines can_view_<owner_type>_images(viewer_id uuid, owner_id uuid).
CREATE FUNCTION can_view_private_image(viewer_id uuid, private_image_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
DECLARE
    attachment image_attachments;
    is_permitted boolean;
BEGIN
    IF EXISTS (SELECT FROM images WHERE id = private_image_id AND uploader_id = viewer_id) THEN
        RETURN true;
    END IF;
    FOR attachment IN SELECT * FROM image_attachments WHERE image_id = private_image_id LOOP
        EXECUTE format('SELECT %I($1, $2)', 'can_view_' || attachment.owner_type || '_images')
            INTO is_permitted USING viewer_id, attachment.owner_id;
        IF is_permitted THEN
            RETURN true;
        END IF;
    END LOOP;
    RETURN false;
END
$$;
