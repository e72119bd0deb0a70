-- Roles belong to the cluster, so another database, or its administrator, may have made this one.
DO $$
BEGIN
  IF to_regrole('app_user') IS NULL THEN
    CREATE ROLE app_user NOLOGIN;
    GRANT app_user TO CURRENT_USER;
  ELSIF NOT pg_has_role('app_user', 'MEMBER') THEN
    GRANT app_user TO CURRENT_USER;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
  NULL;
END $$;
--> statement-breakpoint

-- The user that this transaction acts for, unless they have asked to be deleted. Every policy compares with it.
CREATE FUNCTION current_owner() RETURNS uuid LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = '' AS $$
BEGIN
  RETURN (
    SELECT id FROM public.users
    WHERE id = nullif(current_setting('app.user_id', true), '')::uuid AND deletion_requested_at IS NULL
  );
END $$;
