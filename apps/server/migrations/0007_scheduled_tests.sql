CREATE TABLE "test_schedules" (
	"line_id" text PRIMARY KEY NOT NULL,
	"due_at" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "lines" ADD COLUMN "min_down_kbps" integer;--> statement-breakpoint
ALTER TABLE "lines" ADD COLUMN "min_up_kbps" integer;--> statement-breakpoint
ALTER TABLE "test_schedules" ADD CONSTRAINT "test_schedules_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "test_schedules_due_at_index" ON "test_schedules" USING btree ("due_at");