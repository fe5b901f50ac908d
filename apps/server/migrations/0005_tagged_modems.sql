CREATE TABLE "tagged_modems" (
	"acs_id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
-- The collector tags each modem, so every line takes its turn at once.
UPDATE "collector_turns" SET "due_at" = 0;
