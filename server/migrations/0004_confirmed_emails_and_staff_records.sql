CREATE TABLE "known_sources" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"fingerprint" text NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "known_sources_user_id_fingerprint_pk" PRIMARY KEY("user_id","fingerprint")
);
--> statement-breakpoint
CREATE TABLE "photo_removals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"removed_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
DROP INDEX "users_name_search";--> statement-breakpoint
ALTER TABLE "reset_codes" DROP CONSTRAINT "reset_codes_pkey";--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_code_hash_pk" PRIMARY KEY("user_id","code_hash");--> statement-breakpoint
ALTER TABLE "reset_codes" ADD COLUMN "is_mailed" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "email_confirmed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "audit_log" ADD COLUMN "staff_ref" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "is_suspension_lifted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "known_sources" ADD CONSTRAINT "known_sources_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_removals" ADD CONSTRAINT "photo_removals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "photo_removals_user_id_index" ON "photo_removals" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_admins" ON "users" USING btree ("id") WHERE role = 'admin';--> statement-breakpoint
CREATE INDEX "users_name_search" ON "users" USING btree ((lower(case when octet_length(first_name || ' ' || last_initial) = length(first_name || ' ' || last_initial) then first_name || ' ' || last_initial else translate(regexp_replace(normalize(first_name || ' ' || last_initial, NFKD), '[\u0300-\u036f]', '', 'g'), 'ĐđØøŁłı’', 'DdOoLli''') end) collate "C"),"id");--> statement-breakpoint
UPDATE "audit_log" SET "staff_ref" = upper(left("staff_id"::text, 6)) WHERE "staff_id" IS NOT NULL;--> statement-breakpoint
-- A suspension has been lifted if its member is not suspended now, or was reinstated after it.
UPDATE "reports" SET "is_suspension_lifted" = true
FROM "users"
WHERE "users"."id" = "reports"."reported_id" AND "reports"."status" = 'actioned' AND (
	"users"."suspended_at" IS NULL OR EXISTS (
		SELECT FROM "audit_log" "suspension"
		JOIN "audit_log" "lifting" ON "lifting"."member_id" = "suspension"."member_id" AND "lifting"."at" > "suspension"."at"
		WHERE "suspension"."member_id" = "reports"."reported_id" AND "suspension"."record_id" = "reports"."id"
			AND "suspension"."action" = 'member.suspend' AND "lifting"."action" = 'member.reinstate'
	)
);
