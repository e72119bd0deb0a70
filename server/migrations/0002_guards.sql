GRANT SELECT, UPDATE (locale) ON users TO app_user;--> statement-breakpoint
GRANT SELECT, DELETE ON tokens, passkeys TO app_user;--> statement-breakpoint
GRANT SELECT, INSERT, UPDATE, DELETE ON ads, reports, seller_entries, media_files TO app_user;--> statement-breakpoint
GRANT SELECT, INSERT, UPDATE (checked, checked_at) ON checklist_items TO app_user;--> statement-breakpoint
GRANT SELECT, INSERT, UPDATE ON purchases TO app_user;--> statement-breakpoint
GRANT SELECT, INSERT ON credit_ledger, handled_requests, spent_receipts TO app_user;--> statement-breakpoint

-- Counters are written at every request and are worthless after a crash.
ALTER TABLE rate_counters SET UNLOGGED;--> statement-breakpoint

-- A ledger entry outlives its report.
ALTER TABLE credit_ledger ADD CONSTRAINT credit_ledger_report
  FOREIGN KEY (report_id, user_id) REFERENCES reports (id, user_id) ON DELETE SET NULL (report_id);
--> statement-breakpoint

-- The balance equals the sum of the ledger because nothing else may write it.
CREATE FUNCTION apply_ledger_entry() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER SET search_path = '' AS $$
BEGIN
  UPDATE public.users SET credits = credits + NEW.delta WHERE id = NEW.user_id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER apply_ledger_entry AFTER INSERT ON credit_ledger FOR EACH ROW EXECUTE FUNCTION apply_ledger_entry();
--> statement-breakpoint

CREATE FUNCTION only_quotes_removed(old_content jsonb, new_content jsonb) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT old_content - 'findings' IS NOT DISTINCT FROM new_content - 'findings' AND NOT EXISTS (
    SELECT FROM ROWS FROM (jsonb_array_elements(old_content -> 'findings'), jsonb_array_elements(new_content -> 'findings')) finding (was, becomes)
    WHERE finding.was - 'citations' IS DISTINCT FROM finding.becomes - 'citations' OR EXISTS (
      SELECT FROM ROWS FROM (jsonb_array_elements(finding.was -> 'citations'), jsonb_array_elements(finding.becomes -> 'citations')) citation (was, becomes)
      WHERE citation.becomes IS DISTINCT FROM citation.was AND citation.becomes IS DISTINCT FROM citation.was || '{"quote": null}'
    )
  )
$$;
--> statement-breakpoint
CREATE FUNCTION guard_finished_report() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF to_jsonb(OLD) - 'content' <> to_jsonb(NEW) - 'content' OR NOT public.only_quotes_removed(OLD.content, NEW.content) THEN
    RAISE check_violation USING MESSAGE = 'A finished report cannot be overwritten', CONSTRAINT = 'finished_report_is_final';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- AFTER, since generated columns have no value yet in a BEFORE trigger.
CREATE TRIGGER guard_finished_report AFTER UPDATE ON reports
  FOR EACH ROW WHEN (OLD.status IN ('ready', 'failed')) EXECUTE FUNCTION guard_finished_report();
--> statement-breakpoint
-- Nor can a version be deleted and written again. It goes only with its ad: cascades ignore policies.
CREATE POLICY ready_report_stays ON reports AS RESTRICTIVE FOR DELETE TO app_user USING (status = 'failed');
--> statement-breakpoint

-- The planner keeps samples of each column, which would outlive their rows.
DO $$
DECLARE
  private_column record;
BEGIN
  FOR private_column IN
    SELECT table_name, column_name FROM information_schema.columns
    WHERE table_schema = 'public' AND data_type IN ('text', 'jsonb')
      AND table_name IN (SELECT tablename FROM pg_policies WHERE policyname = 'owner_only')
  LOOP
    EXECUTE format('ALTER TABLE %I ALTER COLUMN %I SET STATISTICS 0', private_column.table_name, private_column.column_name);
  END LOOP;
END $$;
