CREATE TABLE "held_figures" (
	"user_id" uuid NOT NULL,
	"figure" text NOT NULL,
	"value" integer NOT NULL,
	"changed_at" timestamp (3) with time zone,
	CONSTRAINT "held_figures_user_id_figure_value_pk" PRIMARY KEY("user_id","figure","value")
);
--> statement-breakpoint
ALTER TABLE "profiles" ALTER COLUMN "baths" SET DATA TYPE real;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "features_present" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "features_absent" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "strata_quarterly_aud" integer;--> statement-breakpoint
ALTER TABLE "held_figures" ADD CONSTRAINT "held_figures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;