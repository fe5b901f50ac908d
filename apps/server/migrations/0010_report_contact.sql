ALTER TABLE "tickets" ADD COLUMN "contact_number" text;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "request_id" uuid;