CREATE TABLE "alert_settings" (
	"line_id" text PRIMARY KEY NOT NULL,
	"settings" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hearing" (
	"id" integer PRIMARY KEY NOT NULL,
	"since" bigint NOT NULL,
	"until" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "line_alerts" (
	"line_id" text NOT NULL,
	"kind" text NOT NULL,
	"since" bigint NOT NULL,
	"data" json NOT NULL,
	"due_at" bigint,
	CONSTRAINT "line_alerts_line_id_kind_since_pk" PRIMARY KEY("line_id","kind","since")
);
--> statement-breakpoint
CREATE TABLE "line_spells" (
	"line_id" text NOT NULL,
	"start" bigint NOT NULL,
	"code" text NOT NULL,
	"end" bigint,
	"confirmed" boolean NOT NULL,
	"details" json NOT NULL,
	CONSTRAINT "line_spells_line_id_start_code_pk" PRIMARY KEY("line_id","start","code")
);
--> statement-breakpoint
CREATE TABLE "quiet_lines" (
	"line_id" text PRIMARY KEY NOT NULL,
	"last_report_at" bigint NOT NULL,
	"checked_at" bigint NOT NULL,
	"back_at" bigint,
	"down" boolean DEFAULT false NOT NULL,
	"outage_id" text
);
--> statement-breakpoint
CREATE TABLE "suspected_outages" (
	"id" text PRIMARY KEY NOT NULL,
	"area" text NOT NULL,
	"start" bigint NOT NULL,
	"end" bigint,
	"silent" integer NOT NULL,
	"modems" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "worsening_lines" (
	"line_id" text PRIMARY KEY NOT NULL,
	"since" bigint NOT NULL,
	"seen_at" bigint NOT NULL,
	"declines" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alert_settings" ADD CONSTRAINT "alert_settings_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_alerts" ADD CONSTRAINT "line_alerts_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_spells" ADD CONSTRAINT "line_spells_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiet_lines" ADD CONSTRAINT "quiet_lines_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "worsening_lines" ADD CONSTRAINT "worsening_lines_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "line_alerts_due_at_index" ON "line_alerts" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "line_spells_line_id_end_index" ON "line_spells" USING btree ("line_id","end");--> statement-breakpoint
CREATE INDEX "suspected_outages_area_start_index" ON "suspected_outages" USING btree ("area","start");--> statement-breakpoint
CREATE UNIQUE INDEX "suspected_outages_area_index" ON "suspected_outages" USING btree ("area") WHERE "end" is null;