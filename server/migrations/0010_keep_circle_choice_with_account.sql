ALTER TABLE "users" ADD COLUMN "joins_circles" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" DROP COLUMN "joins_circles";