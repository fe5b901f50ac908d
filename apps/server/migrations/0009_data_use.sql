CREATE TABLE "data_plans" (
	"line_id" text PRIMARY KEY NOT NULL,
	"allowance_bytes" bigint,
	"start_day" integer NOT NULL,
	"told_for" bigint,
	"told_percent" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "line_data_days" (
	"line_id" text NOT NULL,
	"start" bigint NOT NULL,
	"down_bytes" bigint NOT NULL,
	"up_bytes" bigint NOT NULL,
	"counted_ms" integer NOT NULL,
	"short" boolean NOT NULL,
	"shared" boolean NOT NULL,
	CONSTRAINT "line_data_days_line_id_start_pk" PRIMARY KEY("line_id","start")
);
--> statement-breakpoint
ALTER TABLE "wifi_memory" ADD COLUMN "settings" json;--> statement-breakpoint
ALTER TABLE "data_plans" ADD CONSTRAINT "data_plans_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_data_days" ADD CONSTRAINT "line_data_days_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "line_data_days_start_index" ON "line_data_days" USING btree ("start");