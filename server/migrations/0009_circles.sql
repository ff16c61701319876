CREATE TABLE "circle_members" (
	"circle_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"home_id" uuid,
	"home" jsonb NOT NULL,
	"joined_at" timestamp (3) with time zone,
	"has_left" boolean DEFAULT false NOT NULL,
	CONSTRAINT "circle_members_circle_id_user_id_pk" PRIMARY KEY("circle_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "circles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"status" text NOT NULL,
	"shared_from" date NOT NULL,
	"shared_to" date NOT NULL,
	"settlement_date" date,
	"expires_at" timestamp (3) with time zone,
	"broken_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "circle_members" ADD CONSTRAINT "circle_members_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_members" ADD CONSTRAINT "circle_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_members" ADD CONSTRAINT "circle_members_home_id_homes_id_fk" FOREIGN KEY ("home_id") REFERENCES "public"."homes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "circle_members_user_id_index" ON "circle_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "circle_members_home_id_index" ON "circle_members" USING btree ("home_id");--> statement-breakpoint
CREATE INDEX "circles_expires_at_index" ON "circles" USING btree ("expires_at") WHERE expires_at is not null;