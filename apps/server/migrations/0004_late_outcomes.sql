ALTER TABLE "operations" ADD COLUMN "check_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "operations" ADD COLUMN "sealed_record" text;--> statement-breakpoint
ALTER TABLE "wifi_memory" ADD COLUMN "guest_timed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "operations_check_at_index" ON "operations" USING btree ("check_at") WHERE "operations"."check_at" is not null;--> statement-breakpoint
UPDATE "operations" SET "check_at" = "due_at" WHERE "state" <> 'done' AND NOT ("state" = 'running' AND "route" = 'remote') AND ("state" <> 'failed' OR "operation"::text LIKE '%"problem":"silent"%');--> statement-breakpoint
UPDATE "wifi_memory" SET "guest_timed" = true WHERE "line_id" IN (SELECT "line_id" FROM "operation_timers" WHERE "target" = 'guest');
