import type { MigrationInterface, QueryRunner } from 'typeorm';

/**
 * Written by hand, because the gazetteer has no entities. `loadGazetteer` creates the search
 * indexes after its bulk insert, which is several times faster than maintaining them row by row.
 */
export class CreateGazetteer1799500000001 implements MigrationInterface {
  name = 'CreateGazetteer1799500000001';

  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE EXTENSION IF NOT EXISTS pg_trgm;
      CREATE TABLE places (
        id integer PRIMARY KEY,
        name text NOT NULL,
        country_code text NOT NULL,
        region_code text NOT NULL,
        subregion_code text NOT NULL,
        population integer NOT NULL,
        lat double precision NOT NULL,
        lng double precision NOT NULL,
        feature_code text NOT NULL
      );
      CREATE TABLE place_names (
        place_id integer NOT NULL,
        search_name text COLLATE "C" NOT NULL,
        kind text NOT NULL,
        alias text
      )`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE place_names, places');
  }
}
