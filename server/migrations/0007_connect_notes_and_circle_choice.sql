CREATE TABLE "connect_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sender_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"text" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"is_latest" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
ALTER TABLE "match_choices" ADD COLUMN "is_about_own_home" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "joins_circles" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "connect_notes" ADD CONSTRAINT "connect_notes_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connect_notes" ADD CONSTRAINT "connect_notes_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "connect_notes_sender_id_recipient_id_index" ON "connect_notes" USING btree ("sender_id","recipient_id");--> statement-breakpoint
CREATE INDEX "connect_notes_recipient_id_index" ON "connect_notes" USING btree ("recipient_id");