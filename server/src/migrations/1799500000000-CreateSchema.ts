import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSchema1799500000000 implements MigrationInterface {
  name = 'CreateSchema1799500000000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "users" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "auth_subject" text NOT NULL,
                "email" text,
                "display_name" text NOT NULL,
                "is_profile_complete" boolean NOT NULL DEFAULT false,
                "theme" text NOT NULL DEFAULT 'system',
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_e83f7dd44dba1fcd1e20a94b734" UNIQUE ("auth_subject"),
                CONSTRAINT "UQ_97672ac88f789774dd47f7c8be3" UNIQUE ("email"),
                CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "daily_usage" (
                "user_id" uuid NOT NULL,
                "feature" text NOT NULL,
                "usage_date" date NOT NULL,
                "request_count" integer NOT NULL,
                CONSTRAINT "PK_2481d465942217449eae7e3cfba" PRIMARY KEY ("user_id", "feature", "usage_date")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "email_codes" (
                "email" text NOT NULL,
                "code_hash" text NOT NULL,
                "attempt_count" integer NOT NULL DEFAULT '0',
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_7f04654f5cfac4e128544497541" PRIMARY KEY ("email")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "identities" (
                "provider" text NOT NULL,
                "subject" text NOT NULL,
                "user_id" uuid NOT NULL,
                "refresh_token" text,
                "client_id" text,
                CONSTRAINT "PK_1bc5204ff62050c3d9d946cc57b" PRIMARY KEY ("provider", "subject")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_88e77c008cfcfa6a87027a99bd" ON "identities" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "sessions" (
                "token_hash" text NOT NULL,
                "user_id" uuid NOT NULL,
                "last_used_at" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_abaa9e068cdd390bc5210f79884" PRIMARY KEY ("token_hash")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_085d540d9f418cfbdc7bd55bb1" ON "sessions" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "rate_limits" (
                "key" character varying(255) NOT NULL,
                "points" integer NOT NULL DEFAULT '0',
                "expire" bigint,
                CONSTRAINT "PK_8cb6aa4831e3e775ccf370521db" PRIMARY KEY ("key")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "fleets" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "name" text NOT NULL,
                "invite_code" text NOT NULL,
                "owner_id" uuid NOT NULL,
                "revision" integer NOT NULL DEFAULT '0',
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "UQ_f6a90284d68175f0a42b2af993f" UNIQUE ("invite_code"),
                CONSTRAINT "PK_18a71e919faac62c1da6b5f8754" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_05d3adedb827c99fefddd360a6" ON "fleets" ("owner_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "find_tombstones" (
                "id" uuid NOT NULL,
                "fleet_id" uuid NOT NULL,
                "revision" integer NOT NULL,
                CONSTRAINT "PK_01f01dbab3e71703f203d44e2f8" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e92dbd3c58b775915872cd9fa2" ON "find_tombstones" ("fleet_id", "revision")
        `);
    await queryRunner.query(`
            CREATE TABLE "finds" (
                "id" uuid NOT NULL,
                "fleet_id" uuid NOT NULL,
                "author_id" uuid NOT NULL,
                "ingredient" text NOT NULL,
                "category" text NOT NULL,
                "supplier_name" text,
                "notes_quality" text,
                "notes_price" text,
                "notes_availability" text,
                "notes_sourcing" text,
                "price_amount" numeric,
                "price_currency" text,
                "price_unit" text,
                "lat" double precision NOT NULL,
                "lng" double precision NOT NULL,
                "place_label" text,
                "ai_assisted" boolean NOT NULL DEFAULT false,
                "status" text NOT NULL,
                "search_text" text NOT NULL DEFAULT '',
                "revision" integer NOT NULL,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "PK_12f129d63e14fe511f190d38b8c" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_ec3da113610f61a256d8643691" ON "finds" ("deleted_at")
            WHERE deleted_at IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_409dbbb27eb8c62f30da19a06c" ON "finds" ("author_id", "created_at")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_34ce1a101582738dce2c21c698" ON "finds" ("fleet_id", "author_id")
            WHERE status = 'published'
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7d82023371e73832e6430decf1" ON "finds" ("fleet_id", "lng", "lat")
            WHERE deleted_at IS NULL
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_3a7be4428b1c0e5f0303306695" ON "finds" ("fleet_id", "revision")
        `);
    await queryRunner.query(`
            CREATE TABLE "memberships" (
                "user_id" uuid NOT NULL,
                "fleet_id" uuid NOT NULL,
                "joined_at" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_7c1e2fdfed4f6838e0c05ae5051" PRIMARY KEY ("user_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7c2b0f770ab6c7abfca238a8d1" ON "memberships" ("fleet_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "past_memberships" (
                "fleet_id" uuid NOT NULL,
                "user_id" uuid NOT NULL,
                CONSTRAINT "PK_dbc70a52d1eeeaffd75993d9647" PRIMARY KEY ("fleet_id", "user_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_29e5b81aa36fd8cffab915553c" ON "past_memberships" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "explored_entries" (
                "user_id" uuid NOT NULL,
                "find_id" uuid NOT NULL,
                "last_opened_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_a2277eeb768243983139c56b1de" PRIMARY KEY ("user_id", "find_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b94df025c9498857f96a6ee21d" ON "explored_entries" ("find_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_a9e06803dafbf401562bbe6d02" ON "explored_entries" ("user_id", "last_opened_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "file_deletions" (
                "storage_key" text NOT NULL,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_ee5c5b6275af338ca3e233a4eba" PRIMARY KEY ("storage_key")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "media_items" (
                "id" uuid NOT NULL,
                "find_id" uuid NOT NULL,
                "kind" text NOT NULL,
                "storage_key" uuid,
                "width" integer NOT NULL,
                "height" integer NOT NULL,
                "duration_sec" integer,
                "order" integer NOT NULL,
                "upload_state" text NOT NULL DEFAULT 'local',
                "upload_byte_size" integer NOT NULL DEFAULT '0',
                "upload_offset" integer NOT NULL DEFAULT '0',
                "fragment_keys" text array NOT NULL DEFAULT '{}',
                "upload_updated_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "UQ_5ed97418d171b4bfe3b035c8676" UNIQUE ("storage_key"),
                CONSTRAINT "PK_c23c721eba990b8d9c28c48592c" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d501bf8f3931722e5b5b2e1a8b" ON "media_items" ("find_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7ef2b87beb9fbd59fd0160e207" ON "media_items" ("upload_updated_at")
            WHERE upload_state = 'uploading'
        `);
    await queryRunner.query(`
            CREATE TABLE "reports" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "topic" text NOT NULL,
                "subject_id" uuid,
                "message" text NOT NULL,
                "mailed_at" TIMESTAMP WITH TIME ZONE,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_d9013193989303580053c0b5ef6" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_ca7a21eb95ca4625bd5eaef7e0" ON "reports" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "substitute_results" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "ingredient" text NOT NULL,
                "context" text,
                "excluded_ingredients" text array NOT NULL,
                "suggestions" jsonb NOT NULL,
                "model" text NOT NULL,
                "find_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "PK_03a9edb465a1d918e6954438908" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_812d5ff150823e463f799ef226" ON "substitute_results" ("find_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3f3c19f7aefabfd45983302aff" ON "substitute_results" ("user_id", "created_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "visits" (
                "id" uuid NOT NULL,
                "find_id" uuid NOT NULL,
                "user_id" uuid NOT NULL,
                "visited_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "visit_date" date NOT NULL,
                "note" text,
                "outcome" text NOT NULL DEFAULT 'found',
                "search_text" text NOT NULL DEFAULT '',
                CONSTRAINT "PK_0b0b322289a41015c6ea4e8bf30" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_12fdbc410584c31ce857a83a7e" ON "visits" ("user_id", "visited_at")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_1d063564c7028ee8325f7a01cc" ON "visits" ("find_id", "user_id", "visit_date")
        `);
    await queryRunner.query(`
            ALTER TABLE "daily_usage"
            ADD CONSTRAINT "FK_a082e398adfbfc6778659718f32" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "identities"
            ADD CONSTRAINT "FK_88e77c008cfcfa6a87027a99bde" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "fleets"
            ADD CONSTRAINT "FK_05d3adedb827c99fefddd360a69" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "find_tombstones"
            ADD CONSTRAINT "FK_c15dbc176a9bf48681e9c88c761" FOREIGN KEY ("fleet_id") REFERENCES "fleets"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "finds"
            ADD CONSTRAINT "FK_f9519642043e68ccfc7a004050c" FOREIGN KEY ("fleet_id") REFERENCES "fleets"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "finds"
            ADD CONSTRAINT "FK_2b7727191469e0aea9aa20bf5e6" FOREIGN KEY ("author_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "memberships"
            ADD CONSTRAINT "FK_7c1e2fdfed4f6838e0c05ae5051" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "memberships"
            ADD CONSTRAINT "FK_7c2b0f770ab6c7abfca238a8d1c" FOREIGN KEY ("fleet_id") REFERENCES "fleets"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "past_memberships"
            ADD CONSTRAINT "FK_af8126ce3bc142b7465605335a0" FOREIGN KEY ("fleet_id") REFERENCES "fleets"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "past_memberships"
            ADD CONSTRAINT "FK_29e5b81aa36fd8cffab915553ca" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "explored_entries"
            ADD CONSTRAINT "FK_4b59f39b38e379d01b028c2e234" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "explored_entries"
            ADD CONSTRAINT "FK_b94df025c9498857f96a6ee21d0" FOREIGN KEY ("find_id") REFERENCES "finds"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "media_items"
            ADD CONSTRAINT "FK_d501bf8f3931722e5b5b2e1a8b5" FOREIGN KEY ("find_id") REFERENCES "finds"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "reports"
            ADD CONSTRAINT "FK_ca7a21eb95ca4625bd5eaef7e0c" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "substitute_results"
            ADD CONSTRAINT "FK_279238ebe5406d40859785735a9" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "substitute_results"
            ADD CONSTRAINT "FK_812d5ff150823e463f799ef2262" FOREIGN KEY ("find_id") REFERENCES "finds"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "visits"
            ADD CONSTRAINT "FK_4d12cc69d3ecc57f4b5b7b370df" FOREIGN KEY ("find_id") REFERENCES "finds"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "visits"
            ADD CONSTRAINT "FK_194460786aece8cab095bec7a75" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "visits" DROP CONSTRAINT "FK_194460786aece8cab095bec7a75"
        `);
    await queryRunner.query(`
            ALTER TABLE "visits" DROP CONSTRAINT "FK_4d12cc69d3ecc57f4b5b7b370df"
        `);
    await queryRunner.query(`
            ALTER TABLE "substitute_results" DROP CONSTRAINT "FK_812d5ff150823e463f799ef2262"
        `);
    await queryRunner.query(`
            ALTER TABLE "substitute_results" DROP CONSTRAINT "FK_279238ebe5406d40859785735a9"
        `);
    await queryRunner.query(`
            ALTER TABLE "reports" DROP CONSTRAINT "FK_ca7a21eb95ca4625bd5eaef7e0c"
        `);
    await queryRunner.query(`
            ALTER TABLE "media_items" DROP CONSTRAINT "FK_d501bf8f3931722e5b5b2e1a8b5"
        `);
    await queryRunner.query(`
            ALTER TABLE "explored_entries" DROP CONSTRAINT "FK_b94df025c9498857f96a6ee21d0"
        `);
    await queryRunner.query(`
            ALTER TABLE "explored_entries" DROP CONSTRAINT "FK_4b59f39b38e379d01b028c2e234"
        `);
    await queryRunner.query(`
            ALTER TABLE "past_memberships" DROP CONSTRAINT "FK_29e5b81aa36fd8cffab915553ca"
        `);
    await queryRunner.query(`
            ALTER TABLE "past_memberships" DROP CONSTRAINT "FK_af8126ce3bc142b7465605335a0"
        `);
    await queryRunner.query(`
            ALTER TABLE "memberships" DROP CONSTRAINT "FK_7c2b0f770ab6c7abfca238a8d1c"
        `);
    await queryRunner.query(`
            ALTER TABLE "memberships" DROP CONSTRAINT "FK_7c1e2fdfed4f6838e0c05ae5051"
        `);
    await queryRunner.query(`
            ALTER TABLE "finds" DROP CONSTRAINT "FK_2b7727191469e0aea9aa20bf5e6"
        `);
    await queryRunner.query(`
            ALTER TABLE "finds" DROP CONSTRAINT "FK_f9519642043e68ccfc7a004050c"
        `);
    await queryRunner.query(`
            ALTER TABLE "find_tombstones" DROP CONSTRAINT "FK_c15dbc176a9bf48681e9c88c761"
        `);
    await queryRunner.query(`
            ALTER TABLE "fleets" DROP CONSTRAINT "FK_05d3adedb827c99fefddd360a69"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19"
        `);
    await queryRunner.query(`
            ALTER TABLE "identities" DROP CONSTRAINT "FK_88e77c008cfcfa6a87027a99bde"
        `);
    await queryRunner.query(`
            ALTER TABLE "daily_usage" DROP CONSTRAINT "FK_a082e398adfbfc6778659718f32"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_1d063564c7028ee8325f7a01cc"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_12fdbc410584c31ce857a83a7e"
        `);
    await queryRunner.query(`
            DROP TABLE "visits"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3f3c19f7aefabfd45983302aff"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_812d5ff150823e463f799ef226"
        `);
    await queryRunner.query(`
            DROP TABLE "substitute_results"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_ca7a21eb95ca4625bd5eaef7e0"
        `);
    await queryRunner.query(`
            DROP TABLE "reports"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7ef2b87beb9fbd59fd0160e207"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d501bf8f3931722e5b5b2e1a8b"
        `);
    await queryRunner.query(`
            DROP TABLE "media_items"
        `);
    await queryRunner.query(`
            DROP TABLE "file_deletions"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a9e06803dafbf401562bbe6d02"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b94df025c9498857f96a6ee21d"
        `);
    await queryRunner.query(`
            DROP TABLE "explored_entries"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_29e5b81aa36fd8cffab915553c"
        `);
    await queryRunner.query(`
            DROP TABLE "past_memberships"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7c2b0f770ab6c7abfca238a8d1"
        `);
    await queryRunner.query(`
            DROP TABLE "memberships"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3a7be4428b1c0e5f0303306695"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7d82023371e73832e6430decf1"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_34ce1a101582738dce2c21c698"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_409dbbb27eb8c62f30da19a06c"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_ec3da113610f61a256d8643691"
        `);
    await queryRunner.query(`
            DROP TABLE "finds"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e92dbd3c58b775915872cd9fa2"
        `);
    await queryRunner.query(`
            DROP TABLE "find_tombstones"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_05d3adedb827c99fefddd360a6"
        `);
    await queryRunner.query(`
            DROP TABLE "fleets"
        `);
    await queryRunner.query(`
            DROP TABLE "rate_limits"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_085d540d9f418cfbdc7bd55bb1"
        `);
    await queryRunner.query(`
            DROP TABLE "sessions"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_88e77c008cfcfa6a87027a99bd"
        `);
    await queryRunner.query(`
            DROP TABLE "identities"
        `);
    await queryRunner.query(`
            DROP TABLE "email_codes"
        `);
    await queryRunner.query(`
            DROP TABLE "daily_usage"
        `);
    await queryRunner.query(`
            DROP TABLE "users"
        `);
  }
}
