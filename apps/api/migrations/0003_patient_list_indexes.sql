DROP INDEX "log_entries_last_authored";--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "search_text" text GENERATED ALWAYS AS (regexp_replace(normalize(name || ' ' || email, NFD), '[\u0300-\u036f\u0027\u2019]', '', 'g')) STORED;--> statement-breakpoint
CREATE INDEX "patients_name_order" ON "patients" USING btree (lower(name) nulls first,"id");--> statement-breakpoint
CREATE INDEX "log_entries_last_authored" ON "log_entries" USING btree ("patient_id","local_date","at","utc_offset_minutes") WHERE source <> 'health' and deleted_at is null;