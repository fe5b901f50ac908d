CREATE TABLE "accounts" (
	"id" text PRIMARY KEY NOT NULL,
	"username" text NOT NULL,
	"kind" text NOT NULL,
	"display_name" text NOT NULL,
	"contact_number" text,
	"password_hash" text,
	CONSTRAINT "accounts_username_unique" UNIQUE("username")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" text NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "guides" (
	"id" text PRIMARY KEY NOT NULL,
	"guide" jsonb
);
--> statement-breakpoint
CREATE TABLE "service_links" (
	"id" text PRIMARY KEY NOT NULL,
	"link" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shops" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"city" text NOT NULL,
	"postcode" text NOT NULL,
	"phone" text,
	"hours" text,
	"latitude" double precision NOT NULL,
	"longitude" double precision NOT NULL,
	"search_text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_events" (
	"line_id" text NOT NULL,
	"mac" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"kind" text NOT NULL,
	"band" text,
	"repeater_id" text,
	CONSTRAINT "device_events_line_id_mac_at_pk" PRIMARY KEY("line_id","mac","at")
);
--> statement-breakpoint
CREATE TABLE "device_labels" (
	"line_id" text NOT NULL,
	"mac" text NOT NULL,
	"name" text,
	"type" text,
	"room_id" uuid,
	"merged_into" text,
	CONSTRAINT "device_labels_line_id_mac_pk" PRIMARY KEY("line_id","mac")
);
--> statement-breakpoint
CREATE TABLE "device_ledgers" (
	"line_id" text PRIMARY KEY NOT NULL,
	"ledger" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_periods" (
	"line_id" text NOT NULL,
	"span" text NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone NOT NULL,
	"tallies" jsonb NOT NULL,
	CONSTRAINT "device_periods_line_id_span_end_at_pk" PRIMARY KEY("line_id","span","end_at")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"line_id" text NOT NULL,
	"name" text NOT NULL,
	"x" integer,
	"y" integer,
	"w" integer,
	"h" integer,
	"revision" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "firmware_images" (
	"file" text PRIMARY KEY NOT NULL,
	"version" text NOT NULL,
	"models" text[] NOT NULL,
	"from_versions" text[] NOT NULL,
	"notes" text,
	"listed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "collector_turns" (
	"line_id" text PRIMARY KEY NOT NULL,
	"due_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "line_interruptions" (
	"line_id" text NOT NULL,
	"start" bigint NOT NULL,
	"cause" text NOT NULL,
	"end" bigint,
	"at_least" boolean NOT NULL,
	CONSTRAINT "line_interruptions_line_id_start_cause_pk" PRIMARY KEY("line_id","start","cause")
);
--> statement-breakpoint
CREATE TABLE "line_states" (
	"line_id" text PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"reading" json NOT NULL,
	"facts" json NOT NULL,
	"capabilities" json NOT NULL,
	"track" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "line_stats" (
	"line_id" text NOT NULL,
	"span" text NOT NULL,
	"start" bigint NOT NULL,
	"totals" json NOT NULL,
	CONSTRAINT "line_stats_line_id_span_start_pk" PRIMARY KEY("line_id","span","start")
);
--> statement-breakpoint
CREATE TABLE "outages" (
	"id" text PRIMARY KEY NOT NULL,
	"area" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"expected_fix" timestamp with time zone,
	"resolved_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "checkup_schedules" (
	"line_id" text PRIMARY KEY NOT NULL,
	"frequency" text NOT NULL,
	"set_at" timestamp with time zone NOT NULL,
	"next_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coverage_samples" (
	"room_id" uuid PRIMARY KEY NOT NULL,
	"line_id" text NOT NULL,
	"rssi_dbm" integer NOT NULL,
	"source" text NOT NULL,
	"band" text,
	"correction_db" double precision,
	"taken_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "managed_wifi" (
	"line_id" text PRIMARY KEY NOT NULL,
	"next_at" timestamp with time zone,
	"operation_id" text,
	"last_at" timestamp with time zone,
	"last_outcome" text
);
--> statement-breakpoint
CREATE TABLE "plan_pins" (
	"line_id" text NOT NULL,
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"room_id" uuid NOT NULL,
	"x" double precision NOT NULL,
	"y" double precision NOT NULL,
	CONSTRAINT "plan_pins_line_id_kind_id_pk" PRIMARY KEY("line_id","kind","id")
);
--> statement-breakpoint
CREATE TABLE "modem_tests" (
	"line_id" text PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"phase" text,
	"failure" text,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "test_results" (
	"line_id" text NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ran_on" text NOT NULL,
	"status" text NOT NULL,
	"data" jsonb NOT NULL,
	CONSTRAINT "test_results_line_id_id_pk" PRIMARY KEY("line_id","id")
);
--> statement-breakpoint
CREATE TABLE "test_setups" (
	"area" text PRIMARY KEY NOT NULL,
	"setup" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "line_wakes" (
	"line_id" text PRIMARY KEY NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lines" (
	"id" text PRIMARY KEY NOT NULL,
	"account_id" text NOT NULL,
	"number" text NOT NULL,
	"address_label" text NOT NULL,
	"technology" text NOT NULL,
	"has_tv" boolean NOT NULL,
	"has_voip" boolean NOT NULL,
	"plan_down_kbps" integer,
	"plan_up_kbps" integer,
	"area" text,
	"time_zone" text NOT NULL,
	"acs_id" text,
	"lan_url" text,
	"lan_driver" text,
	"lan_username" text,
	"sealed_lan_password" text,
	"modem_serial" text,
	"modem_since" timestamp with time zone NOT NULL,
	CONSTRAINT "lines_number_unique" UNIQUE("number"),
	CONSTRAINT "lines_acsId_unique" UNIQUE("acs_id")
);
--> statement-breakpoint
CREATE TABLE "operation_timers" (
	"line_id" text NOT NULL,
	"target" text NOT NULL,
	"request" json NOT NULL,
	"set_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"operation_id" text,
	CONSTRAINT "operation_timers_line_id_target_pk" PRIMARY KEY("line_id","target")
);
--> statement-breakpoint
CREATE TABLE "operations" (
	"line_id" text NOT NULL,
	"id" text NOT NULL,
	"route" text NOT NULL,
	"state" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"operation" json NOT NULL,
	"sealed_job" text,
	"due_at" timestamp with time zone NOT NULL,
	"claim" uuid,
	CONSTRAINT "operations_line_id_id_pk" PRIMARY KEY("line_id","id")
);
--> statement-breakpoint
CREATE TABLE "push_messages" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"line_id" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"kind" text NOT NULL,
	"data" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_registrations" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sms_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"outage_id" text NOT NULL,
	"account_id" text NOT NULL,
	"contact_number" text NOT NULL,
	"language" text NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" text PRIMARY KEY NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "tickets_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"line_id" text NOT NULL,
	"service" text NOT NULL,
	"description" text NOT NULL,
	"slot" text NOT NULL,
	"state" text NOT NULL,
	"events" json NOT NULL,
	"evidence" json NOT NULL,
	CONSTRAINT "tickets_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "tv_models" (
	"id" text PRIMARY KEY NOT NULL,
	"model" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wifi_backups" (
	"line_id" text NOT NULL,
	"id" text NOT NULL,
	"position" bigserial NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"reason" text NOT NULL,
	"sealed_content" text NOT NULL,
	CONSTRAINT "wifi_backups_line_id_id_pk" PRIMARY KEY("line_id","id")
);
--> statement-breakpoint
CREATE TABLE "wifi_memory" (
	"line_id" text PRIMARY KEY NOT NULL,
	"sealed_passphrases" text NOT NULL,
	"chosen_channels" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "key_checks" (
	"id" text PRIMARY KEY NOT NULL,
	"sealed" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_events" ADD CONSTRAINT "device_events_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_labels" ADD CONSTRAINT "device_labels_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_labels" ADD CONSTRAINT "device_labels_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_ledgers" ADD CONSTRAINT "device_ledgers_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_periods" ADD CONSTRAINT "device_periods_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collector_turns" ADD CONSTRAINT "collector_turns_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_interruptions" ADD CONSTRAINT "line_interruptions_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_states" ADD CONSTRAINT "line_states_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_stats" ADD CONSTRAINT "line_stats_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkup_schedules" ADD CONSTRAINT "checkup_schedules_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coverage_samples" ADD CONSTRAINT "coverage_samples_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coverage_samples" ADD CONSTRAINT "coverage_samples_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "managed_wifi" ADD CONSTRAINT "managed_wifi_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_pins" ADD CONSTRAINT "plan_pins_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_pins" ADD CONSTRAINT "plan_pins_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "modem_tests" ADD CONSTRAINT "modem_tests_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "test_results" ADD CONSTRAINT "test_results_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_wakes" ADD CONSTRAINT "line_wakes_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lines" ADD CONSTRAINT "lines_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operation_timers" ADD CONSTRAINT "operation_timers_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operations" ADD CONSTRAINT "operations_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_messages" ADD CONSTRAINT "push_messages_session_id_push_registrations_session_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."push_registrations"("session_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_messages" ADD CONSTRAINT "push_messages_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_registrations" ADD CONSTRAINT "push_registrations_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_requests" ADD CONSTRAINT "sms_requests_outage_id_outages_id_fk" FOREIGN KEY ("outage_id") REFERENCES "public"."outages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_requests" ADD CONSTRAINT "sms_requests_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wifi_backups" ADD CONSTRAINT "wifi_backups_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wifi_memory" ADD CONSTRAINT "wifi_memory_line_id_lines_id_fk" FOREIGN KEY ("line_id") REFERENCES "public"."lines"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "device_events_at_index" ON "device_events" USING btree ("at");--> statement-breakpoint
CREATE INDEX "device_labels_room_id_index" ON "device_labels" USING btree ("room_id");--> statement-breakpoint
CREATE INDEX "device_periods_span_end_at_index" ON "device_periods" USING btree ("span","end_at");--> statement-breakpoint
CREATE INDEX "rooms_line_id_index" ON "rooms" USING btree ("line_id");--> statement-breakpoint
CREATE INDEX "collector_turns_due_at_index" ON "collector_turns" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "line_interruptions_end_index" ON "line_interruptions" USING btree ("end");--> statement-breakpoint
CREATE INDEX "line_stats_span_start_index" ON "line_stats" USING btree ("span","start");--> statement-breakpoint
CREATE UNIQUE INDEX "outages_area_index" ON "outages" USING btree ("area") WHERE resolved_at is null;--> statement-breakpoint
CREATE INDEX "checkup_schedules_next_at_index" ON "checkup_schedules" USING btree ("next_at");--> statement-breakpoint
CREATE INDEX "coverage_samples_line_id_index" ON "coverage_samples" USING btree ("line_id");--> statement-breakpoint
CREATE INDEX "managed_wifi_next_at_index" ON "managed_wifi" USING btree ("next_at");--> statement-breakpoint
CREATE INDEX "managed_wifi_operation_id_index" ON "managed_wifi" USING btree ("operation_id");--> statement-breakpoint
CREATE INDEX "plan_pins_room_id_index" ON "plan_pins" USING btree ("room_id");--> statement-breakpoint
CREATE INDEX "test_results_line_id_started_at_index" ON "test_results" USING btree ("line_id","started_at");--> statement-breakpoint
CREATE INDEX "lines_account_id_index" ON "lines" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "lines_area_index" ON "lines" USING btree ("area");--> statement-breakpoint
CREATE INDEX "operation_timers_due_at_index" ON "operation_timers" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "operations_line_id_started_at_index" ON "operations" USING btree ("line_id","started_at");--> statement-breakpoint
CREATE INDEX "operations_due_at_index" ON "operations" USING btree ("due_at") WHERE "operations"."state" = 'running';--> statement-breakpoint
CREATE INDEX "push_messages_session_id_index" ON "push_messages" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "push_messages_line_id_index" ON "push_messages" USING btree ("line_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sms_requests_account_id_outage_id_index" ON "sms_requests" USING btree ("account_id","outage_id");--> statement-breakpoint
CREATE INDEX "sms_requests_outage_id_index" ON "sms_requests" USING btree ("outage_id");--> statement-breakpoint
CREATE UNIQUE INDEX "tickets_line_id_service_index" ON "tickets" USING btree ("line_id","service") WHERE state in ('open', 'in_progress', 'scheduled');--> statement-breakpoint
CREATE INDEX "tickets_line_id_number_index" ON "tickets" USING btree ("line_id","number");--> statement-breakpoint
CREATE INDEX "tickets_state_number_index" ON "tickets" USING btree ("state","number");