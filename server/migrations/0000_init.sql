CREATE TABLE "reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"role" text DEFAULT 'member' NOT NULL,
	"first_name" text NOT NULL,
	"last_initial" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paused" boolean DEFAULT false NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"deletion_requested_at" timestamp (3) with time zone,
	"status" text GENERATED ALWAYS AS (case when deletion_requested_at is not null then 'deletionRequested' when suspended_at is not null then 'suspended' when paused then 'paused' else 'active' end) STORED NOT NULL,
	"verification_status" text DEFAULT 'none' NOT NULL,
	"push_token" text,
	"notifications" jsonb DEFAULT '{"message":true,"offer":true,"connect":true}'::jsonb NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"staff_id" uuid,
	"action" text NOT NULL,
	"member_id" uuid,
	"record_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_a_id" uuid,
	"member_b_id" uuid,
	"pinned_owner_id" uuid,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	"blocked_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "conversations_memberAId_memberBId_unique" UNIQUE("member_a_id","member_b_id")
);
--> statement-breakpoint
CREATE TABLE "inbox_entries" (
	"conversation_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	"unread_count" integer DEFAULT 0 NOT NULL,
	"read_seq" integer DEFAULT 0 NOT NULL,
	"other_read_seq" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "inbox_entries_conversation_id_user_id_pk" PRIMARY KEY("conversation_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender_id" uuid,
	"client_id" text,
	"kind" text NOT NULL,
	"text" text,
	"offer_id" uuid,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "messages_conversation_id_seq_pk" PRIMARY KEY("conversation_id","seq"),
	CONSTRAINT "messages_senderId_clientId_unique" UNIQUE("sender_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "match_choices" (
	"user_id" uuid NOT NULL,
	"other_id" uuid NOT NULL,
	"connected_at" timestamp (3) with time zone,
	"hidden_at" timestamp (3) with time zone,
	CONSTRAINT "match_choices_user_id_other_id_pk" PRIMARY KEY("user_id","other_id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid,
	"reported_id" uuid NOT NULL,
	"conversation_id" uuid,
	"reason" text,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"from_user_id" uuid,
	"to_user_id" uuid,
	"buyer_id" uuid,
	"seller_id" uuid,
	"client_id" text,
	"home" jsonb,
	"amount_aud" integer,
	"settlement_date" date,
	"conditions" text,
	"swap_note" text,
	"status" text NOT NULL,
	"parent_offer_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "offers_fromUserId_clientId_unique" UNIQUE("from_user_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "deletions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"purge_at" timestamp (3) with time zone NOT NULL,
	"files_erased_at" timestamp (3) with time zone,
	"purged_at" timestamp (3) with time zone,
	"cleaned_at" timestamp (3) with time zone,
	CONSTRAINT "deletions_memberId_unique" UNIQUE("member_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"suburb_id" integer NOT NULL,
	"beds" smallint NOT NULL,
	"baths" smallint NOT NULL,
	"cars" smallint NOT NULL,
	"land_sqm" integer,
	"est_value_aud" integer NOT NULL,
	"wanted_types" text[] NOT NULL,
	"beds_min" smallint NOT NULL,
	"beds_max" smallint NOT NULL,
	"price_min_aud" integer NOT NULL,
	"price_max_aud" integer NOT NULL,
	"area_suburb_ids" integer[] NOT NULL,
	"earliest" date NOT NULL,
	"latest" date NOT NULL,
	"finance_mode" text NOT NULL,
	"must_haves" text[] NOT NULL,
	"description" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "profiles_propertyId_unique" UNIQUE("property_id")
);
--> statement-breakpoint
CREATE TABLE "suburbs" (
	"id" integer PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "suburbs_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"state" text NOT NULL,
	"postcode" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "suburbs_name_state_postcode_unique" UNIQUE("name","state","postcode")
);
--> statement-breakpoint
CREATE TABLE "settlement_agents" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"firm" text NOT NULL,
	"licence" text NOT NULL,
	"phone" text,
	"email" text,
	"source" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "team_contacts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"key" text NOT NULL,
	"contact" jsonb NOT NULL,
	"last_assigned_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "team_contacts_kind_key_unique" UNIQUE("kind","key")
);
--> statement-breakpoint
CREATE TABLE "team_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"topics" text[] NOT NULL,
	"note" text,
	"phone" text,
	"status" text NOT NULL,
	"contact" jsonb,
	"timeline" jsonb NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "team_requests_assigned_has_contact" CHECK (status <> 'contactAssigned' or contact is not null)
);
--> statement-breakpoint
CREATE TABLE "image_disposals" (
	"folder" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "verifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"sealed_details" text NOT NULL,
	"status" text NOT NULL,
	"reason" text,
	"reviewed_by" uuid,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"reviewed_at" timestamp (3) with time zone,
	"unlocked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "server_state" (
	"key" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_member_a_id_users_id_fk" FOREIGN KEY ("member_a_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_member_b_id_users_id_fk" FOREIGN KEY ("member_b_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_pinned_owner_id_users_id_fk" FOREIGN KEY ("pinned_owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_entries" ADD CONSTRAINT "inbox_entries_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_entries" ADD CONSTRAINT "inbox_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_choices" ADD CONSTRAINT "match_choices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_choices" ADD CONSTRAINT "match_choices_other_id_users_id_fk" FOREIGN KEY ("other_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reported_id_users_id_fk" FOREIGN KEY ("reported_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_suburb_id_suburbs_id_fk" FOREIGN KEY ("suburb_id") REFERENCES "public"."suburbs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlement_agents" ADD CONSTRAINT "settlement_agents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_requests" ADD CONSTRAINT "team_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verifications" ADD CONSTRAINT "verifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verifications" ADD CONSTRAINT "verifications_reviewed_by_users_id_fk" FOREIGN KEY ("reviewed_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_name_search" ON "users" USING btree ((lower(first_name || ' ' || last_initial) collate "C"),"id");--> statement-breakpoint
CREATE INDEX "users_email_search" ON "users" USING btree ((email collate "C"),"id");--> statement-breakpoint
CREATE INDEX "audit_log_at_id_index" ON "audit_log" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "audit_log_staff_id_index" ON "audit_log" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "audit_log_member_id_index" ON "audit_log" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "conversations_member_b_id_index" ON "conversations" USING btree ("member_b_id");--> statement-breakpoint
CREATE INDEX "conversations_pinned_owner_id_index" ON "conversations" USING btree ("pinned_owner_id");--> statement-breakpoint
CREATE INDEX "inbox_entries_user_id_last_message_at_conversation_id_index" ON "inbox_entries" USING btree ("user_id","last_message_at","conversation_id");--> statement-breakpoint
CREATE INDEX "inbox_entries_user_id_index" ON "inbox_entries" USING btree ("user_id") WHERE unread_count > 0;--> statement-breakpoint
CREATE INDEX "match_choices_other_id_index" ON "match_choices" USING btree ("other_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "reports_status_created_at_id_index" ON "reports" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_reported_id_index" ON "reports" USING btree ("reported_id");--> statement-breakpoint
CREATE INDEX "reports_conversation_id_index" ON "reports" USING btree ("conversation_id");--> statement-breakpoint
CREATE INDEX "offers_conversation_id_created_at_id_index" ON "offers" USING btree ("conversation_id","created_at","id");--> statement-breakpoint
CREATE INDEX "offers_to_user_id_index" ON "offers" USING btree ("to_user_id");--> statement-breakpoint
CREATE INDEX "offers_buyer_id_index" ON "offers" USING btree ("buyer_id");--> statement-breakpoint
CREATE INDEX "offers_seller_id_index" ON "offers" USING btree ("seller_id");--> statement-breakpoint
CREATE UNIQUE INDEX "offers_one_open_per_sender" ON "offers" USING btree ("conversation_id","from_user_id") WHERE "offers"."status" = 'open';--> statement-breakpoint
CREATE INDEX "offers_open_by_expiry" ON "offers" USING btree ("expires_at") WHERE "offers"."status" = 'open';--> statement-breakpoint
CREATE INDEX "offers_accepted_by_home" ON "offers" USING btree ("conversation_id","seller_id","created_at") WHERE "offers"."status" = 'accepted';--> statement-breakpoint
CREATE INDEX "deletions_waiting" ON "deletions" USING btree ("purge_at","id") WHERE purged_at is null;--> statement-breakpoint
CREATE INDEX "deletions_receipts" ON "deletions" USING btree ("purged_at","id") WHERE purged_at is not null;--> statement-breakpoint
CREATE INDEX "photos_user_id_position_index" ON "photos" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "team_contacts_kind_last_assigned_at_index" ON "team_contacts" USING btree ("kind","last_assigned_at");--> statement-breakpoint
CREATE UNIQUE INDEX "team_requests_one_open" ON "team_requests" USING btree ("user_id","kind") WHERE status <> 'closed';--> statement-breakpoint
CREATE INDEX "team_requests_user_id_created_at_id_index" ON "team_requests" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "team_requests_created_at_id_index" ON "team_requests" USING btree ("created_at","id") WHERE status <> 'closed';--> statement-breakpoint
CREATE INDEX "team_requests_kind_created_at_id_index" ON "team_requests" USING btree ("kind","created_at","id") WHERE status <> 'closed';--> statement-breakpoint
CREATE INDEX "team_requests_status_created_at_id_index" ON "team_requests" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "team_requests_status_kind_created_at_id_index" ON "team_requests" USING btree ("status","kind","created_at","id");--> statement-breakpoint
CREATE INDEX "verifications_status_submitted_at_id_index" ON "verifications" USING btree ("status","submitted_at","id");--> statement-breakpoint
CREATE INDEX "verifications_user_id_submitted_at_index" ON "verifications" USING btree ("user_id","submitted_at");--> statement-breakpoint
CREATE INDEX "verifications_reviewed_by_index" ON "verifications" USING btree ("reviewed_by");--> statement-breakpoint
CREATE UNIQUE INDEX "verifications_one_pending" ON "verifications" USING btree ("user_id") WHERE status = 'pending';