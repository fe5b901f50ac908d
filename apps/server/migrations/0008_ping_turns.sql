CREATE TABLE "ping_turns" (
	"line_id" text PRIMARY KEY NOT NULL,
	"due_at" bigint NOT NULL,
	"asked" integer
);
--> statement-breakpoint
ALTER TABLE "ping_turns" ADD CONSTRAINT "ping_turns_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ping_turns_due_at_index" ON "ping_turns" USING btree ("due_at");