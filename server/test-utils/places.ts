import type { TestServer } from './test-server.js';

/**
 * Inserts Antibes (43.58127, 7.12487), Palma (39.56939, 2.65024) and Papeete (-17.5347,
 * -149.56843), from GeoNames (CC BY 4.0). The rows stay in the database that test files share.
 */
export async function insertPlaces(server: TestServer) {
  await server.dependencies.dataSource.query(`
    WITH inserted AS (
      INSERT INTO places VALUES
        (3037456, 'Antibes', 'FR', 'FR.93', 'FR.93.06', 76393, 43.58127, 7.12487, 'PPL'),
        (2512989, 'Palma', 'ES', 'ES.07', 'ES.07.PM', 409661, 39.56939, 2.65024, 'PPLA'),
        (4033936, 'Papeete', 'PF', 'PF.01', 'PF.01.', 26357, -17.5347, -149.56843, 'PPLC')
      ON CONFLICT DO NOTHING RETURNING id, name
    )
    INSERT INTO place_names SELECT id, lower(name), 'primary' FROM inserted`);
}
