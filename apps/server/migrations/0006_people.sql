CREATE TABLE "device_strangers" (
	"line_id" text NOT NULL,
	"mac" text NOT NULL,
	"name" text,
	CONSTRAINT "device_strangers_line_id_mac_pk" PRIMARY KEY("line_id","mac")
);
--> statement-breakpoint
CREATE TABLE "households" (
	"line_id" text PRIMARY KEY NOT NULL,
	"rules" json NOT NULL,
	"enforcement" json NOT NULL,
	"due_at" timestamp with time zone,
	"seen_version" integer,
	"operation_id" text
);
--> statement-breakpoint
ALTER TABLE "device_labels" ADD COLUMN "known" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "device_strangers" ADD CONSTRAINT "device_strangers_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "households" ADD CONSTRAINT "households_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "households_due_at_index" ON "households" USING btree ("due_at");--> statement-breakpoint
-- A pause's timer becomes a rule, with the modem's entry marked as ours to remove.
INSERT INTO "households" ("line_id", "rules", "enforcement", "due_at")
SELECT "line_id",
	json_build_object('people', '[]'::json, 'devices', json_object_agg("target", json_build_object(
		'blocked', false,
		'pausedUntil', to_char("ends_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
		'setAt', to_char("set_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')))),
	json_build_object('capacity', null, 'addresses', json_object_agg("target", json_build_object(
		'blocked', null, 'seenAt', 0, 'ours', true))),
	min("set_at")
FROM "operation_timers" WHERE "target" <> 'guest' GROUP BY "line_id";--> statement-breakpoint
DELETE FROM "operation_timers" WHERE "target" <> 'guest';
