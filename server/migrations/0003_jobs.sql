-- The outbox. A row is deleted only when its job has succeeded or was cancelled.
CREATE TABLE jobs (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    kind text NOT NULL,
    payload jsonb NOT NULL DEFAULT 'null',
    -- Identifies the job within its kind, for rescheduling and cancelling.
    unique_key text,
    run_at timestamptz NOT NULL DEFAULT now(),
    failure_count integer NOT NULL DEFAULT 0,
    last_error text,
    -- Set while a worker runs the job. Only the holder of lease_id can complete it.
    lease_id uuid,
    lease_expires_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT jobs_key_unique UNIQUE (kind, unique_key),
    CONSTRAINT jobs_lease_complete CHECK ((lease_id IS NULL) = (lease_expires_at IS NULL))
);

CREATE INDEX jobs_kind_run_at_index ON jobs (kind, run_at, id);

CREATE FUNCTION notify_job_workers() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    NOTIFY job_due;
    RETURN NULL;
END
$$;

CREATE TRIGGER jobs_notify_workers
    AFTER INSERT OR UPDATE OF run_at ON jobs
    FOR EACH ROW WHEN (NEW.run_at <= clock_timestamp())
    EXECUTE FUNCTION notify_job_workers();

-- The process that advances next_run_at enqueues the task's job.
CREATE TABLE periodic_tasks (
    kind text PRIMARY KEY,
    next_run_at timestamptz NOT NULL
);
