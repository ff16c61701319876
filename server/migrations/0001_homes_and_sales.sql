CREATE TABLE "homes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"sold_elsewhere_at" timestamp (3) with time zone,
	"bought_elsewhere_at" timestamp (3) with time zone,
	"moved_out_at" timestamp (3) with time zone,
	"last_facts" jsonb
);
--> statement-breakpoint
CREATE TABLE "sale_steps" (
	"sale_id" uuid NOT NULL,
	"step" text NOT NULL,
	"ticked_by" text NOT NULL,
	"ticked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sale_steps_sale_id_step_pk" PRIMARY KEY("sale_id","step")
);
--> statement-breakpoint
CREATE TABLE "sales" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"offer_id" uuid NOT NULL,
	"buyer_id" uuid,
	"seller_id" uuid,
	"home_id" uuid,
	"buyer_home_id" uuid,
	"status" text NOT NULL,
	"is_contested" boolean DEFAULT false NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"called_off_by" text,
	"reason" text
);
--> statement-breakpoint
DROP INDEX "offers_buyer_id_index";--> statement-breakpoint
DROP INDEX "offers_accepted_by_home";--> statement-breakpoint
ALTER TABLE "profiles" ALTER COLUMN "property_id" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "home_a_id" uuid;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "home_b_id" uuid;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "viewing_id" uuid;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "home_id" uuid;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "home_state" text DEFAULT 'forSale' NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "is_looking" boolean DEFAULT true NOT NULL;--> statement-breakpoint
-- Each profile's property id becomes the identity of a home, which its chats and offers then refer to.
INSERT INTO "homes" ("id", "owner_id") SELECT "property_id", "user_id" FROM "profiles";--> statement-breakpoint
UPDATE "conversations" SET
	"home_a_id" = (SELECT "property_id" FROM "profiles" WHERE "user_id" = "member_a_id"),
	"home_b_id" = (SELECT "property_id" FROM "profiles" WHERE "user_id" = "member_b_id");--> statement-breakpoint
UPDATE "offers" SET "home_id" = "property_id" FROM "profiles" WHERE "user_id" = "seller_id";--> statement-breakpoint
-- The newest acceptance for each pair and home becomes a sale. A block, a suspension or a deletion has called it off.
INSERT INTO "sales" ("conversation_id", "offer_id", "buyer_id", "seller_id", "home_id", "buyer_home_id", "status", "started_at", "ended_at")
SELECT "conversation_id", "id", "buyer_id", "seller_id", "home_id", "buyer_home_id",
	CASE WHEN "stopped_at" IS NULL THEN 'active' ELSE 'calledOff' END, "accepted_at", "stopped_at"
FROM (
	SELECT DISTINCT ON (o."conversation_id", o."seller_id") o.*, p."property_id" AS "buyer_home_id",
		coalesce(o."closed_at", o."created_at") AS "accepted_at",
		coalesce(
			least(c."blocked_at", b."suspended_at", b."deletion_requested_at", s."suspended_at", s."deletion_requested_at"),
			CASE WHEN b."id" IS NULL OR s."id" IS NULL THEN c."last_message_at" END
		) AS "stopped_at"
	FROM "offers" o
	JOIN "conversations" c ON c."id" = o."conversation_id"
	LEFT JOIN "users" b ON b."id" = o."buyer_id"
	LEFT JOIN "users" s ON s."id" = o."seller_id"
	LEFT JOIN "profiles" p ON p."user_id" = o."buyer_id"
	WHERE o."status" = 'accepted'
	ORDER BY o."conversation_id", o."seller_id", o."closed_at" DESC NULLS LAST, o."created_at" DESC, o."id"
) "newest";--> statement-breakpoint
-- A home with several keeps them all, until its seller chooses.
UPDATE "sales" SET "is_contested" = true WHERE "status" = 'active'
	AND "home_id" IN (SELECT "home_id" FROM "sales" WHERE "status" = 'active' GROUP BY "home_id" HAVING count(*) > 1);--> statement-breakpoint
UPDATE "profiles" SET "home_state" = 'underOffer' WHERE "property_id" IN (SELECT "home_id" FROM "sales" WHERE "status" = 'active');--> statement-breakpoint
UPDATE "profiles" SET "is_looking" = false WHERE "property_id" IN (SELECT "buyer_home_id" FROM "sales" WHERE "status" = 'active');--> statement-breakpoint
ALTER TABLE "homes" ADD CONSTRAINT "homes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_steps" ADD CONSTRAINT "sale_steps_sale_id_sales_id_fk" FOREIGN KEY ("sale_id") REFERENCES "public"."sales"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_conversation_id_conversations_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_buyer_home_id_homes_id_fk" FOREIGN KEY ("buyer_home_id") REFERENCES "public"."homes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "homes_owner_id_index" ON "homes" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "homes_one_current_per_owner" ON "homes" USING btree ("owner_id") WHERE "homes"."last_facts" is null;--> statement-breakpoint
CREATE INDEX "sales_conversation_id_index" ON "sales" USING btree ("conversation_id");--> statement-breakpoint
CREATE INDEX "sales_offer_id_index" ON "sales" USING btree ("offer_id");--> statement-breakpoint
CREATE INDEX "sales_buyer_id_started_at_index" ON "sales" USING btree ("buyer_id","started_at");--> statement-breakpoint
CREATE INDEX "sales_seller_id_started_at_index" ON "sales" USING btree ("seller_id","started_at");--> statement-breakpoint
CREATE INDEX "sales_home_id_index" ON "sales" USING btree ("home_id");--> statement-breakpoint
CREATE INDEX "sales_buyer_home_id_index" ON "sales" USING btree ("buyer_home_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sales_one_per_home" ON "sales" USING btree ("home_id") WHERE "sales"."status" <> 'calledOff' and not "sales"."is_contested";--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_home_a_id_homes_id_fk" FOREIGN KEY ("home_a_id") REFERENCES "public"."homes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_home_b_id_homes_id_fk" FOREIGN KEY ("home_b_id") REFERENCES "public"."homes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_property_id_homes_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."homes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "conversations_home_a_id_index" ON "conversations" USING btree ("home_a_id");--> statement-breakpoint
CREATE INDEX "conversations_home_b_id_index" ON "conversations" USING btree ("home_b_id");--> statement-breakpoint
CREATE INDEX "offers_home_id_created_at_index" ON "offers" USING btree ("home_id","created_at");--> statement-breakpoint
CREATE INDEX "offers_buyer_id_created_at_index" ON "offers" USING btree ("buyer_id","created_at");