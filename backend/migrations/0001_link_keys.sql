ALTER TABLE "accounts" ADD COLUMN "link_salt" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "drive_links" ADD COLUMN "legacy" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "drive_links" SET "legacy" = true;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD COLUMN "used" boolean DEFAULT false NOT NULL;