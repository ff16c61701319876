CREATE TABLE "shared_details" (
	"user_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"sealed_details" text NOT NULL,
	"is_address_held" boolean NOT NULL,
	"shares_agent" boolean NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shared_details_user_id_recipient_id_pk" PRIMARY KEY("user_id","recipient_id")
);
--> statement-breakpoint
CREATE TABLE "viewings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"visitor_id" uuid NOT NULL,
	"home_id" uuid NOT NULL,
	"home" jsonb NOT NULL,
	"time_zone" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL,
	"proposed_by" text NOT NULL,
	"cancelled_by" text,
	"version" integer DEFAULT 1 NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "worksheets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"sealed_figures" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "settlement_agents" DROP CONSTRAINT "settlement_agents_pkey";--> statement-breakpoint
ALTER TABLE "settlement_agents" ADD COLUMN "purpose" text DEFAULT 'main' NOT NULL;--> statement-breakpoint
ALTER TABLE "settlement_agents" ADD CONSTRAINT "settlement_agents_user_id_purpose_pk" PRIMARY KEY("user_id","purpose");--> statement-breakpoint
ALTER TABLE "team_requests" ADD COLUMN "purpose" text DEFAULT 'main' NOT NULL;--> statement-breakpoint
ALTER TABLE "shared_details" ADD CONSTRAINT "shared_details_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_details" ADD CONSTRAINT "shared_details_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "viewings" ADD CONSTRAINT "viewings_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "viewings" ADD CONSTRAINT "viewings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "viewings" ADD CONSTRAINT "viewings_visitor_id_users_id_fk" FOREIGN KEY ("visitor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "worksheets" ADD CONSTRAINT "worksheets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "shared_details_recipient_id_index" ON "shared_details" USING btree ("recipient_id");--> statement-breakpoint
CREATE INDEX "viewings_conversation_id_starts_at_index" ON "viewings" USING btree ("conversation_id","starts_at");--> statement-breakpoint
CREATE INDEX "viewings_owner_id_starts_at_index" ON "viewings" USING btree ("owner_id","starts_at");--> statement-breakpoint
CREATE INDEX "viewings_visitor_id_starts_at_index" ON "viewings" USING btree ("visitor_id","starts_at");